from datetime import timedelta

from sqlalchemy import delete, func
from sqlalchemy.ext.asyncio import AsyncSession

from evenhour.shared_plans.models import SharedPlan

PLAN_RETENTION = timedelta(days=30)


async def delete_expired_plans(session: AsyncSession) -> None:
    is_expired = SharedPlan.created_at < func.now() - PLAN_RETENTION
    await session.execute(delete(SharedPlan).where(is_expired))
