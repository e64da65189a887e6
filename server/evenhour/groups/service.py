from itertools import groupby
from uuid import UUID

from sqlalchemy import ColumnElement, delete, exists, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from evenhour.codes import generate_unused_code
from evenhour.errors import ApiError, ErrorCode
from evenhour.events.bus import EventBus
from evenhour.events.schemas import GROUPS_CHANGED
from evenhour.groups.models import FocusGroup, Membership
from evenhour.groups.schemas import Group
from evenhour.profiles.locks import lock_user
from evenhour.profiles.models import User
from evenhour.profiles.schemas import PublicProfile

MAX_MEMBER_COUNT = 50
MAX_GROUPS_PER_USER = 20


class GroupNotFoundError(ApiError):
    def __init__(self, group_id: UUID) -> None:
        super().__init__(ErrorCode.GROUP_NOT_FOUND, f"The caller is not in group {group_id}")


def has_member(user_id: UUID) -> ColumnElement[bool]:
    group_ids = select(Membership.group_id).where(Membership.user_id == user_id)
    return FocusGroup.id.in_(group_ids.correlate(None))


async def list_groups(session: AsyncSession, user_id: UUID) -> list[Group]:
    return await load_groups(session, has_member(user_id))


async def create_group(session: AsyncSession, events: EventBus, user_id: UUID, name: str) -> Group:
    await lock_user(session, user_id)
    join_code = await generate_unused_code(session, FocusGroup.join_code)
    group = FocusGroup(name=name, join_code=join_code)
    session.add(group)
    await session.flush()
    return await add_member(session, events, group.id, user_id)


async def join_group(session: AsyncSession, events: EventBus, user_id: UUID, code: str) -> Group:
    await lock_user(session, user_id)
    group = await lock_group(session, FocusGroup.join_code == code)
    if group is None:
        raise ApiError(ErrorCode.JOIN_CODE_NOT_FOUND, "code matches no group")
    if user_id in group.member_ids:
        return group
    if len(group.members) >= MAX_MEMBER_COUNT:
        raise ApiError(ErrorCode.GROUP_FULL, f"A group has at most {MAX_MEMBER_COUNT} members")
    return await add_member(session, events, group.id, user_id)


async def leave_group(
    session: AsyncSession, events: EventBus, user_id: UUID, group_id: UUID
) -> None:
    group = await lock_group_as_member(session, user_id, group_id)
    await delete_memberships(session, user_id, [group_id])
    await session.commit()
    await events.publish(group.member_ids, GROUPS_CHANGED)


async def leave_all_groups(session: AsyncSession, user_id: UUID) -> None:
    """Remove `user_id` from every group. The caller commits."""
    group_ids = await session.scalars(
        select(FocusGroup.id).where(has_member(user_id)).order_by(FocusGroup.id).with_for_update()
    )
    await delete_memberships(session, user_id, list(group_ids))


async def remove_member(
    session: AsyncSession, events: EventBus, user_id: UUID, group_id: UUID, member_id: UUID
) -> None:
    group = await lock_group_as_owner(session, user_id, group_id)
    if member_id not in group.member_ids:
        raise ApiError(ErrorCode.MEMBER_NOT_FOUND, f"User {member_id} is not in group {group_id}")
    await delete_memberships(session, member_id, [group_id])
    await session.commit()
    await events.publish(group.member_ids, GROUPS_CHANGED)


async def replace_join_code(
    session: AsyncSession, events: EventBus, user_id: UUID, group_id: UUID
) -> Group:
    group = await lock_group_as_owner(session, user_id, group_id)
    group.join_code = await generate_unused_code(session, FocusGroup.join_code)
    await session.execute(
        update(FocusGroup).where(FocusGroup.id == group_id).values(join_code=group.join_code)
    )
    await session.commit()
    await events.publish(group.member_ids, GROUPS_CHANGED)
    return group


async def add_member(
    session: AsyncSession, events: EventBus, group_id: UUID, user_id: UUID
) -> Group:
    """Commit the membership. The caller holds the lock on `user_id`."""
    group_count = await session.execute(select(func.count()).where(Membership.user_id == user_id))
    if group_count.scalar_one() >= MAX_GROUPS_PER_USER:
        message = f"A user is in at most {MAX_GROUPS_PER_USER} groups"
        raise ApiError(ErrorCode.GROUP_LIMIT_REACHED, message)
    session.add(Membership(group_id=group_id, user_id=user_id))
    [group] = await load_groups(session, FocusGroup.id == group_id)
    await session.commit()
    await events.publish(group.member_ids, GROUPS_CHANGED)
    return group


async def delete_memberships(session: AsyncSession, user_id: UUID, group_ids: list[UUID]) -> None:
    """Remove `user_id` from the locked `group_ids` and delete the groups that become empty."""
    await session.execute(
        delete(Membership).where(Membership.user_id == user_id, Membership.group_id.in_(group_ids))
    )
    is_empty = ~exists().where(Membership.group_id == FocusGroup.id)
    await session.execute(delete(FocusGroup).where(FocusGroup.id.in_(group_ids), is_empty))


async def load_groups(session: AsyncSession, condition: ColumnElement[bool]) -> list[Group]:
    rows = await session.execute(
        select(FocusGroup.id, FocusGroup.name, FocusGroup.join_code, User.id, User.public_name)
        .join_from(FocusGroup, Membership)
        .join(User)
        .where(condition)
        .order_by(func.lower(FocusGroup.name), FocusGroup.id, Membership.joined_at)
    )
    groups = []
    for (group_id, name, join_code), member_rows in groupby(rows, key=lambda row: row[:3]):
        members = [
            PublicProfile(user_id=user_id, display_name=display_name)
            for *_, user_id, display_name in member_rows
        ]
        owner_id = members[0].user_id
        groups.append(
            Group(id=group_id, name=name, join_code=join_code, owner_id=owner_id, members=members)
        )
    return groups


async def lock_group(session: AsyncSession, condition: ColumnElement[bool]) -> Group | None:
    """Lock the group, then read its members in a second statement, which sees the latest commit."""
    group_id = await session.scalar(select(FocusGroup.id).where(condition).with_for_update())
    if group_id is None:
        return None
    [group] = await load_groups(session, FocusGroup.id == group_id)
    return group


async def lock_group_as_member(session: AsyncSession, user_id: UUID, group_id: UUID) -> Group:
    group = await lock_group(session, FocusGroup.id == group_id)
    if group is None or user_id not in group.member_ids:
        raise GroupNotFoundError(group_id)
    return group


async def lock_group_as_owner(session: AsyncSession, user_id: UUID, group_id: UUID) -> Group:
    group = await lock_group_as_member(session, user_id, group_id)
    if group.owner_id != user_id:
        raise ApiError(ErrorCode.NOT_GROUP_OWNER, f"The caller does not own group {group_id}")
    return group
