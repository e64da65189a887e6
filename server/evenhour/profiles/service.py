from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from evenhour.auth.models import SignInCode
from evenhour.auth.tokens import UnauthenticatedError
from evenhour.codes import generate_unused_code
from evenhour.events.bus import EventBus
from evenhour.events.recipients import list_contact_ids
from evenhour.events.schemas import GROUPS_CHANGED, PARTNERS_CHANGED, PLANS_CHANGED
from evenhour.groups.service import leave_all_groups
from evenhour.leaderboard.models import FocusTotal
from evenhour.partners.models import OPEN_STATUSES, Partnership, involves_user
from evenhour.profiles.locks import lock_user
from evenhour.profiles.models import User
from evenhour.profiles.schemas import Profile, ProfileUpdate

PROFILE_CHANGE_EVENTS = (GROUPS_CHANGED, PARTNERS_CHANGED, PLANS_CHANGED)


async def get_profile(session: AsyncSession, user_id: UUID) -> Profile:
    user = await session.get(User, user_id)
    if user is None:
        raise UnauthenticatedError("The account was deleted")
    return Profile.from_user(user)


async def update_profile(
    session: AsyncSession, events: EventBus, user_id: UUID, update: ProfileUpdate
) -> Profile:
    user = await lock_user(session, user_id)
    if update.display_name is not None:
        user.display_name = update.display_name
    if update.share_focus_totals is not None:
        user.share_focus_totals = update.share_focus_totals
    if not user.share_focus_totals:
        await session.execute(delete(FocusTotal).where(FocusTotal.user_id == user_id))
    contact_ids = await list_contact_ids(session, user_id, *OPEN_STATUSES)
    await session.commit()
    await events.publish(contact_ids, *PROFILE_CHANGE_EVENTS)
    return Profile.from_user(user)


async def replace_partner_code(session: AsyncSession, user_id: UUID) -> Profile:
    user = await lock_user(session, user_id)
    user.partner_code = await generate_unused_code(session, User.partner_code)
    await session.commit()
    return Profile.from_user(user)


async def delete_account(session: AsyncSession, events: EventBus, user_id: UUID) -> None:
    """Delete the user. Foreign keys cascade to sessions, totals and plans."""
    user = await lock_user(session, user_id)
    contact_ids = await list_contact_ids(session, user_id, *OPEN_STATUSES)
    await leave_all_groups(session, user_id)
    # Partnerships are locked before their plans, as in `end_partnership`, to avoid a deadlock.
    await session.execute(delete(Partnership).where(involves_user(user_id)))
    await session.execute(delete(SignInCode).where(SignInCode.email == user.email))
    await session.delete(user)
    await session.commit()
    await events.publish(contact_ids, *PROFILE_CHANGE_EVENTS)
