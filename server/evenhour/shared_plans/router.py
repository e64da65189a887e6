from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from evenhour.auth.dependencies import Caller, declare_authenticated_errors
from evenhour.dependencies import ResourcesDep, SessionDep
from evenhour.errors import ErrorCode
from evenhour.shared_plans import service
from evenhour.shared_plans.schemas import PlanSubmission, SharedPlanLists

router = APIRouter(prefix="/shared-plans", tags=["shared plans"])


@router.get("", responses=declare_authenticated_errors())
async def list_shared_plans(caller: Caller, session: SessionDep) -> SharedPlanLists:
    return await service.list_plans(session, caller.user_id)


@router.post(
    "",
    status_code=204,
    responses=declare_authenticated_errors(
        ErrorCode.PARTNERSHIP_NOT_FOUND, ErrorCode.PLAN_ID_CONFLICT, ErrorCode.PLAN_LIMIT_REACHED
    ),
)
async def send_shared_plan(
    body: PlanSubmission, caller: Caller, resources: ResourcesDep, session: SessionDep
) -> None:
    """Send a plan to an active partner. Repeating an `id` succeeds and changes nothing."""
    await service.send_plan(session, resources.events, caller.user_id, body)


@router.delete(
    "/{planId}", status_code=204, responses=declare_authenticated_errors(ErrorCode.PLAN_NOT_FOUND)
)
async def remove_shared_plan(
    plan_id: Annotated[UUID, Path(alias="planId")],
    caller: Caller,
    resources: ResourcesDep,
    session: SessionDep,
) -> None:
    """Withdraw a sent plan or delete a received one. Both users lose access to it."""
    await service.remove_plan(session, resources.events, caller.user_id, plan_id)
