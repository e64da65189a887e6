from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Path

from evenhour.auth.dependencies import Caller, declare_authenticated_errors, limit_code_lookups
from evenhour.dependencies import ResourcesDep, SessionDep
from evenhour.errors import ErrorCode
from evenhour.groups import service
from evenhour.groups.schemas import Group, GroupCreation, GroupJoinRequest

router = APIRouter(prefix="/groups", tags=["groups"])

GroupId = Annotated[UUID, Path(alias="groupId")]


@router.get("", responses=declare_authenticated_errors())
async def list_groups(caller: Caller, session: SessionDep) -> list[Group]:
    """List the caller's groups by name."""
    return await service.list_groups(session, caller.user_id)


@router.post(
    "", status_code=201, responses=declare_authenticated_errors(ErrorCode.GROUP_LIMIT_REACHED)
)
async def create_group(
    body: GroupCreation, caller: Caller, resources: ResourcesDep, session: SessionDep
) -> Group:
    return await service.create_group(session, resources.events, caller.user_id, body.name)


@router.post(
    "/join",
    dependencies=[Depends(limit_code_lookups)],
    responses=declare_authenticated_errors(
        ErrorCode.JOIN_CODE_NOT_FOUND,
        ErrorCode.GROUP_FULL,
        ErrorCode.GROUP_LIMIT_REACHED,
        ErrorCode.RATE_LIMITED,
    ),
)
async def join_group(
    body: GroupJoinRequest, caller: Caller, resources: ResourcesDep, session: SessionDep
) -> Group:
    """Join by code. For an existing member this only returns the group."""
    return await service.join_group(session, resources.events, caller.user_id, body.code)


@router.delete(
    "/{groupId}/membership",
    status_code=204,
    responses=declare_authenticated_errors(ErrorCode.GROUP_NOT_FOUND),
)
async def leave_group(
    group_id: GroupId, caller: Caller, resources: ResourcesDep, session: SessionDep
) -> None:
    """Leave. Ownership passes to the earliest remaining member; an empty group is deleted."""
    await service.leave_group(session, resources.events, caller.user_id, group_id)


@router.delete(
    "/{groupId}/members/{userId}",
    status_code=204,
    responses=declare_authenticated_errors(
        ErrorCode.NOT_GROUP_OWNER, ErrorCode.GROUP_NOT_FOUND, ErrorCode.MEMBER_NOT_FOUND
    ),
)
async def remove_group_member(
    group_id: GroupId,
    member_id: Annotated[UUID, Path(alias="userId")],
    caller: Caller,
    resources: ResourcesDep,
    session: SessionDep,
) -> None:
    """Remove a member, who can join again until the join code is replaced."""
    await service.remove_member(session, resources.events, caller.user_id, group_id, member_id)


@router.post(
    "/{groupId}/join-code",
    responses=declare_authenticated_errors(ErrorCode.NOT_GROUP_OWNER, ErrorCode.GROUP_NOT_FOUND),
)
async def replace_join_code(
    group_id: GroupId, caller: Caller, resources: ResourcesDep, session: SessionDep
) -> Group:
    return await service.replace_join_code(session, resources.events, caller.user_id, group_id)
