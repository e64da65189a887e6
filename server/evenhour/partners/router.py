from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Path

from evenhour.auth.dependencies import Caller, declare_authenticated_errors, limit_code_lookups
from evenhour.dependencies import ResourcesDep, SessionDep
from evenhour.errors import ErrorCode
from evenhour.partners import service
from evenhour.partners.schemas import PartnerInvitation, Partnership

router = APIRouter(prefix="/partners", tags=["partners"])

PartnershipId = Annotated[UUID, Path(alias="partnershipId")]


@router.get("", responses=declare_authenticated_errors())
async def list_partnerships(caller: Caller, session: SessionDep) -> list[Partnership]:
    """List the caller's pending and active partnerships, newest first."""
    return await service.list_partnerships(session, caller.user_id)


@router.post(
    "",
    dependencies=[Depends(limit_code_lookups)],
    responses=declare_authenticated_errors(
        ErrorCode.PARTNER_CODE_NOT_FOUND,
        ErrorCode.OWN_PARTNER_CODE,
        ErrorCode.PARTNER_LIMIT_REACHED,
        ErrorCode.RATE_LIMITED,
    ),
)
async def invite_partner(
    body: PartnerInvitation, caller: Caller, resources: ResourcesDep, session: SessionDep
) -> Partnership:
    """Invite the owner of a partner code. An open partnership of the pair is returned unchanged."""
    return await service.invite_partner(session, resources.events, caller.user_id, body.code)


@router.post(
    "/{partnershipId}/accept",
    responses=declare_authenticated_errors(ErrorCode.NOT_INVITEE, ErrorCode.PARTNERSHIP_NOT_FOUND),
)
async def accept_partnership(
    partnership_id: PartnershipId, caller: Caller, resources: ResourcesDep, session: SessionDep
) -> Partnership:
    return await service.accept_partnership(
        session, resources.events, caller.user_id, partnership_id
    )


@router.delete(
    "/{partnershipId}",
    status_code=204,
    responses=declare_authenticated_errors(ErrorCode.PARTNERSHIP_NOT_FOUND),
)
async def end_partnership(
    partnership_id: PartnershipId, caller: Caller, resources: ResourcesDep, session: SessionDep
) -> None:
    """Decline or cancel an invitation, or end a partnership and delete its plans."""
    await service.end_partnership(session, resources.events, caller.user_id, partnership_id)
