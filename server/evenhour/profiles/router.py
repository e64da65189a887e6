from fastapi import APIRouter

from evenhour.auth.dependencies import Caller, declare_authenticated_errors
from evenhour.dependencies import ResourcesDep, SessionDep
from evenhour.profiles import service
from evenhour.profiles.schemas import Profile, ProfileUpdate

router = APIRouter(prefix="/profile", tags=["profile"], responses=declare_authenticated_errors())


@router.get("")
async def get_profile(caller: Caller, session: SessionDep) -> Profile:
    return await service.get_profile(session, caller.user_id)


@router.put("")
async def update_profile(
    body: ProfileUpdate, caller: Caller, resources: ResourcesDep, session: SessionDep
) -> Profile:
    """Set the display name or the sharing switch. Turning sharing off deletes uploaded totals."""
    return await service.update_profile(session, resources.events, caller.user_id, body)


@router.post("/partner-code")
async def replace_partner_code(caller: Caller, session: SessionDep) -> Profile:
    """Replace the personal code. Existing partnerships and invitations are kept."""
    return await service.replace_partner_code(session, caller.user_id)


@router.delete("", status_code=204)
async def delete_account(caller: Caller, resources: ResourcesDep, session: SessionDep) -> None:
    """Delete the account with its sessions, memberships, totals, partnerships and plans."""
    await service.delete_account(session, resources.events, caller.user_id)
