from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from evenhour.leaderboard.models import FocusTotal
from evenhour.leaderboard.weeks import get_oldest_retained_week_start


async def delete_expired_totals(session: AsyncSession) -> None:
    """Totals are keyed by week, so a new week starts at zero and only old weeks need removal."""
    is_expired = FocusTotal.week_start < get_oldest_retained_week_start()
    await session.execute(delete(FocusTotal).where(is_expired))
