from datetime import date
from typing import Any
from uuid import UUID

from sqlalchemy import CompoundSelect, Select, Uuid, bindparam, case, exists, func, select, union
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from evenhour.auth.service import SESSION_EXISTS, check_session
from evenhour.auth.tokens import TokenClaims
from evenhour.database import Database
from evenhour.errors import ApiError, ErrorCode
from evenhour.events.bus import EventBus
from evenhour.events.recipients import list_contact_ids
from evenhour.events.schemas import LEADERBOARD_CHANGED
from evenhour.groups.models import Membership
from evenhour.groups.service import GroupNotFoundError
from evenhour.leaderboard.models import FocusTotal
from evenhour.leaderboard.schemas import Leaderboard, WeeklyFocusTotal
from evenhour.leaderboard.weeks import (
    get_latest_accepted_week_start,
    get_oldest_retained_week_start,
)
from evenhour.partners.models import PartnershipStatus, select_partner_ids
from evenhour.profiles.locks import lock_user
from evenhour.profiles.models import User

CALLER_ID = bindparam("caller_id", type_=Uuid())


def select_entries(user_ids: Select[UUID] | CompoundSelect[UUID]) -> Select[*tuple[Any, ...]]:
    minutes = case((User.share_focus_totals, func.coalesce(FocusTotal.minutes, 0)))
    rank = case((User.share_focus_totals, func.rank().over(order_by=minutes.desc().nulls_last())))
    is_requested_total = (FocusTotal.user_id == User.id) & (
        FocusTotal.week_start == bindparam("week_start")
    )
    return (
        select(User.id, User.public_name, minutes, rank)
        .outerjoin(FocusTotal, is_requested_total)
        .where(User.id.in_(user_ids), SESSION_EXISTS)
        .order_by(minutes.desc().nulls_last(), func.lower(User.public_name), User.id)
    )


# The statements are built once: constructing them costs more than executing them.
IS_IN_GROUP = Membership.group_id == bindparam("group_id")
SELECT_GROUP_ENTRIES = select_entries(select(Membership.user_id).where(IS_IN_GROUP)).where(
    exists().where(IS_IN_GROUP, Membership.user_id == CALLER_ID)
)
SELECT_PARTNER_ENTRIES = select_entries(
    union(select(CALLER_ID), select_partner_ids(CALLER_ID, PartnershipStatus.ACTIVE))
)


async def get_leaderboard(
    database: Database, caller: TokenClaims, week_start: date, group_id: UUID | None
) -> Leaderboard:
    """Rank the members of `group_id`, or `caller` and their active partners if it is None.

    One statement checks the session and the membership and reads the totals, in one round trip.
    """
    statement = SELECT_PARTNER_ENTRIES if group_id is None else SELECT_GROUP_ENTRIES
    parameters = {
        "session_id": caller.session_id,
        "caller_id": caller.user_id,
        "group_id": group_id,
        "week_start": week_start,
    }
    rows = await database.fetch_rows(statement, parameters)
    if not rows:
        await check_session(database, caller)
    if not rows and group_id is not None:
        raise GroupNotFoundError(group_id)
    entries = [
        {"userId": entry_user_id, "displayName": name, "minutes": minutes, "rank": rank}
        for entry_user_id, name, minutes, rank in rows
    ]
    return Leaderboard.model_validate({"weekStart": week_start, "entries": entries})


async def replace_focus_total(
    session: AsyncSession, events: EventBus, user_id: UUID, total: WeeklyFocusTotal
) -> None:
    oldest, latest = get_oldest_retained_week_start(), get_latest_accepted_week_start()
    if not oldest <= total.week_start <= latest:
        message = f"weekStart {total.week_start} is outside {oldest} to {latest}"
        raise ApiError(ErrorCode.WEEK_OUT_OF_RANGE, message)
    # The lock orders this upload against a concurrent request that turns sharing off.
    user = await lock_user(session, user_id)
    if not user.share_focus_totals:
        raise ApiError(ErrorCode.SHARING_DISABLED, "shareFocusTotals is false")
    await session.execute(
        insert(FocusTotal)
        .values(user_id=user_id, week_start=total.week_start, minutes=total.minutes)
        .on_conflict_do_update(
            index_elements=[FocusTotal.user_id, FocusTotal.week_start],
            set_={"minutes": total.minutes},
        )
    )
    contact_ids = await list_contact_ids(session, user_id, PartnershipStatus.ACTIVE)
    await session.commit()
    await events.publish(contact_ids, LEADERBOARD_CHANGED)
