from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from evenhour.partners.models import Partnership, PartnershipStatus


async def delete_ended_partnerships(session: AsyncSession) -> None:
    await session.execute(delete(Partnership).where(Partnership.status == PartnershipStatus.ENDED))
