"""Row locks on users. To avoid deadlocks, a transaction locks users before any other row."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from evenhour.auth.tokens import UnauthenticatedError
from evenhour.profiles.models import User


async def lock_users(session: AsyncSession, caller_id: UUID, *other_ids: UUID) -> dict[UUID, User]:
    """Lock the users in id order and return those that exist, which includes `caller_id`."""
    users = await session.scalars(
        select(User)
        .where(User.id.in_([caller_id, *other_ids]))
        .order_by(User.id)
        .with_for_update(key_share=True)
    )
    users_by_id = {user.id: user for user in users}
    if caller_id not in users_by_id:
        raise UnauthenticatedError("The account was deleted")
    return users_by_id


async def lock_user(session: AsyncSession, caller_id: UUID) -> User:
    return (await lock_users(session, caller_id))[caller_id]
