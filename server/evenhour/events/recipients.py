from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import literal, select, union
from sqlalchemy.ext.asyncio import AsyncSession

from evenhour.groups.models import Membership
from evenhour.partners.models import PartnershipStatus, select_partner_ids


async def list_contact_ids(
    session: AsyncSession, user_id: UUID, *partnership_statuses: PartnershipStatus
) -> Sequence[UUID]:
    """List `user_id`, the members of their groups, and their partners in the given statuses."""
    group_ids = select(Membership.group_id).where(Membership.user_id == user_id)
    contact_ids = union(
        select(literal(user_id)),
        select(Membership.user_id).where(Membership.group_id.in_(group_ids)),
        select_partner_ids(literal(user_id), *partnership_statuses),
    )
    return (await session.scalars(contact_ids)).all()
