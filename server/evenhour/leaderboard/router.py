from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from evenhour.auth.dependencies import Caller, UncheckedCaller, declare_authenticated_errors
from evenhour.dependencies import ResourcesDep, SessionDep
from evenhour.errors import ErrorCode
from evenhour.leaderboard import service
from evenhour.leaderboard.schemas import Leaderboard, WeeklyFocusTotal, WeekStart

router = APIRouter(tags=["leaderboard"])


@router.get(
    "/leaderboard/weekly", responses=declare_authenticated_errors(ErrorCode.GROUP_NOT_FOUND)
)
async def get_weekly_leaderboard(
    caller: UncheckedCaller,
    resources: ResourcesDep,
    week_start: Annotated[WeekStart, Query(alias="weekStart")],
    group_id: Annotated[UUID | None, Query(alias="groupId")] = None,
) -> Leaderboard:
    """Rank a group's members or, without `groupId`, the caller and their active partners."""
    return await service.get_leaderboard(resources.database, caller, week_start, group_id)


@router.put(
    "/focus-total/weekly",
    status_code=204,
    responses=declare_authenticated_errors(ErrorCode.SHARING_DISABLED, ErrorCode.WEEK_OUT_OF_RANGE),
)
async def replace_weekly_focus_total(
    body: WeeklyFocusTotal, caller: Caller, resources: ResourcesDep, session: SessionDep
) -> None:
    """Replace the caller's total for one week, so a retry is harmless."""
    await service.replace_focus_total(session, resources.events, caller.user_id, body)
