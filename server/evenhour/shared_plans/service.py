from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from evenhour.errors import ApiError, ErrorCode
from evenhour.events.bus import EventBus
from evenhour.events.schemas import PLANS_CHANGED, PlanReceivedEvent
from evenhour.partners.models import (
    Partnership,
    PartnershipStatus,
    build_partner_id_column,
    involves_user,
)
from evenhour.profiles.locks import lock_users
from evenhour.profiles.models import User
from evenhour.profiles.schemas import PublicProfile
from evenhour.shared_plans import schemas
from evenhour.shared_plans.models import SharedPlan

MAX_PLANS_PER_DAY = 100
MAX_LISTED_PLAN_COUNT = 100

Owner = aliased(User)
Recipient = aliased(User)


async def list_plans(session: AsyncSession, user_id: UUID) -> schemas.SharedPlanLists:
    return schemas.SharedPlanLists(
        received=await load_plans(session, SharedPlan.recipient_id == user_id),
        sent=await load_plans(session, SharedPlan.owner_id == user_id),
    )


async def send_plan(
    session: AsyncSession, events: EventBus, user_id: UUID, plan: schemas.PlanSubmission
) -> None:
    owner = (await lock_users(session, user_id, plan.recipient_id))[user_id]
    partnership_id = await lock_active_partnership(session, user_id, plan.recipient_id)
    if await is_retry(session, user_id, plan):
        return
    await check_daily_limit(session, user_id)
    inserted_id = await session.scalar(
        insert(SharedPlan)
        .values(partnership_id=partnership_id, owner_id=user_id, **plan.model_dump())
        .on_conflict_do_nothing()
        .returning(SharedPlan.id)
    )
    if inserted_id is None:
        raise ApiError(ErrorCode.PLAN_ID_CONFLICT, f"id {plan.id} belongs to another plan")
    await session.commit()
    event = PlanReceivedEvent(plan_id=plan.id, display_name=owner.public_name)
    await events.publish([plan.recipient_id], event)


async def remove_plan(
    session: AsyncSession, events: EventBus, user_id: UUID, plan_id: UUID
) -> None:
    is_party = (SharedPlan.owner_id == user_id) | (SharedPlan.recipient_id == user_id)
    rows = await session.execute(
        update(SharedPlan)
        .where(SharedPlan.id == plan_id, is_party)
        .values(tasks=None)
        .returning(SharedPlan.owner_id, SharedPlan.recipient_id)
    )
    party_ids = rows.one_or_none()
    if party_ids is None:
        raise ApiError(ErrorCode.PLAN_NOT_FOUND, f"The caller has no plan {plan_id}")
    await session.commit()
    await events.publish(party_ids, PLANS_CHANGED)


async def load_plans(
    session: AsyncSession, condition: ColumnElement[bool]
) -> list[schemas.SharedPlan]:
    rows = await session.execute(
        select(SharedPlan, Owner, Recipient)
        .join(Owner, Owner.id == SharedPlan.owner_id)
        .join(Recipient, Recipient.id == SharedPlan.recipient_id)
        .where(condition, SharedPlan.tasks.is_not(None))
        .order_by(SharedPlan.created_at.desc())
        .limit(MAX_LISTED_PLAN_COUNT)
    )
    return [
        schemas.SharedPlan(
            id=plan.id,
            owner=PublicProfile.from_user(owner),
            recipient=PublicProfile.from_user(recipient),
            date=plan.date,
            tasks=plan.tasks,
            created_at=plan.created_at,
        )
        for plan, owner, recipient in rows
    ]


async def lock_active_partnership(session: AsyncSession, user_id: UUID, partner_id: UUID) -> UUID:
    """The lock orders a new plan against a concurrent request that ends the partnership."""
    partnership_id = await session.scalar(
        select(Partnership.id)
        .where(
            involves_user(user_id),
            build_partner_id_column(user_id) == partner_id,
            Partnership.status == PartnershipStatus.ACTIVE,
        )
        .with_for_update(read=True)
    )
    if partnership_id is None:
        message = f"recipientId {partner_id} is not an active partner"
        raise ApiError(ErrorCode.PARTNERSHIP_NOT_FOUND, message)
    return partnership_id


async def is_retry(session: AsyncSession, user_id: UUID, plan: schemas.PlanSubmission) -> bool:
    existing_id = await session.scalar(
        select(SharedPlan.id).where(
            SharedPlan.id == plan.id,
            SharedPlan.owner_id == user_id,
            SharedPlan.recipient_id == plan.recipient_id,
        )
    )
    return existing_id is not None


async def check_daily_limit(session: AsyncSession, user_id: UUID) -> None:
    plan_count = await session.execute(
        select(func.count()).where(
            SharedPlan.owner_id == user_id, SharedPlan.created_at > func.now() - timedelta(days=1)
        )
    )
    if plan_count.scalar_one() >= MAX_PLANS_PER_DAY:
        message = f"A user sends at most {MAX_PLANS_PER_DAY} plans in 24 hours"
        raise ApiError(ErrorCode.PLAN_LIMIT_REACHED, message)
