from uuid import UUID

from sqlalchemy import ColumnElement, Select, delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from evenhour.errors import ApiError, ErrorCode
from evenhour.events.bus import EventBus
from evenhour.events.schemas import PARTNERS_CHANGED, PLANS_CHANGED, PartnerInvitedEvent
from evenhour.partners import schemas
from evenhour.partners.models import (
    OPEN_STATUSES,
    Partnership,
    PartnershipStatus,
    build_partner_id_column,
    involves_user,
)
from evenhour.profiles.locks import lock_users
from evenhour.profiles.models import User
from evenhour.profiles.schemas import PublicProfile
from evenhour.shared_plans.models import SharedPlan

MAX_PARTNERSHIPS_PER_USER = 50


def is_open_for(user_id: UUID) -> ColumnElement[bool]:
    return involves_user(user_id) & Partnership.status.in_(OPEN_STATUSES)


def select_open_partnerships(user_id: UUID) -> Select[Partnership, User]:
    """Select the pending and active partnerships of `user_id`, each with the other user."""
    return (
        select(Partnership, User)
        .join_from(Partnership, User, User.id == build_partner_id_column(user_id))
        .where(is_open_for(user_id))
    )


def build_response(partnership: Partnership, partner: User) -> schemas.Partnership:
    return schemas.Partnership(
        id=partnership.id,
        status=partnership.status,
        direction="incoming" if partnership.inviter_id == partner.id else "outgoing",
        partner=PublicProfile.from_user(partner),
        created_at=partnership.created_at,
    )


async def list_partnerships(session: AsyncSession, user_id: UUID) -> list[schemas.Partnership]:
    rows = await session.execute(
        select_open_partnerships(user_id).order_by(Partnership.created_at.desc())
    )
    return [build_response(partnership, partner) for partnership, partner in rows]


async def invite_partner(
    session: AsyncSession, events: EventBus, user_id: UUID, code: str
) -> schemas.Partnership:
    inviter, invitee = await lock_inviter_and_invitee(session, user_id, code)
    existing_partnership = await session.scalar(
        select(Partnership).where(is_open_for(inviter.id), involves_user(invitee.id))
    )
    if existing_partnership is not None:
        return build_response(existing_partnership, invitee)

    await check_partnership_limit(session, inviter.id)
    await check_partnership_limit(session, invitee.id)
    partnership = Partnership(
        inviter_id=inviter.id, invitee_id=invitee.id, status=PartnershipStatus.PENDING
    )
    session.add(partnership)
    await session.commit()
    event = PartnerInvitedEvent(partnership_id=partnership.id, display_name=inviter.public_name)
    await events.publish([invitee.id], event)
    return build_response(partnership, invitee)


async def accept_partnership(
    session: AsyncSession, events: EventBus, user_id: UUID, partnership_id: UUID
) -> schemas.Partnership:
    partnership, partner = await lock_partnership(session, user_id, partnership_id)
    if partnership.invitee_id != user_id:
        raise ApiError(ErrorCode.NOT_INVITEE, "Only the invitee can accept a partnership")
    partnership.status = PartnershipStatus.ACTIVE
    await session.commit()
    await events.publish([user_id, partner.id], PARTNERS_CHANGED)
    return build_response(partnership, partner)


async def end_partnership(
    session: AsyncSession, events: EventBus, user_id: UUID, partnership_id: UUID
) -> None:
    partnership, partner = await lock_partnership(session, user_id, partnership_id)
    partnership.status = PartnershipStatus.ENDED
    await session.execute(delete(SharedPlan).where(SharedPlan.partnership_id == partnership_id))
    await session.commit()
    await events.publish([user_id, partner.id], PARTNERS_CHANGED, PLANS_CHANGED)


async def lock_inviter_and_invitee(
    session: AsyncSession, user_id: UUID, code: str
) -> tuple[User, User]:
    invitee_ids = (await session.scalars(select(User.id).where(User.partner_code == code))).all()
    if user_id in invitee_ids:
        raise ApiError(ErrorCode.OWN_PARTNER_CODE, "code is the caller's own partner code")
    users_by_id = await lock_users(session, user_id, *invitee_ids)
    inviter = users_by_id.pop(user_id)
    if not users_by_id:
        raise ApiError(ErrorCode.PARTNER_CODE_NOT_FOUND, "code matches no user")
    [invitee] = users_by_id.values()
    return inviter, invitee


async def lock_partnership(
    session: AsyncSession, user_id: UUID, partnership_id: UUID
) -> tuple[Partnership, User]:
    rows = await session.execute(
        select_open_partnerships(user_id)
        .where(Partnership.id == partnership_id)
        .with_for_update(of=Partnership)
    )
    row = rows.one_or_none()
    if row is None:
        message = f"The caller has no pending or active partnership {partnership_id}"
        raise ApiError(ErrorCode.PARTNERSHIP_NOT_FOUND, message)
    partnership, partner = row
    return partnership, partner


async def check_partnership_limit(session: AsyncSession, user_id: UUID) -> None:
    partnership_count = await session.execute(select(func.count()).where(is_open_for(user_id)))
    if partnership_count.scalar_one() >= MAX_PARTNERSHIPS_PER_USER:
        message = f"A user has at most {MAX_PARTNERSHIPS_PER_USER} pending or active partnerships"
        raise ApiError(ErrorCode.PARTNER_LIMIT_REACHED, message)
