"""The Celery application: its tasks and their schedule."""

import asyncio
from collections.abc import Awaitable, Callable
from typing import TypeVar

from aiosmtplib import SMTPException
from celery import Celery
from celery.schedules import crontab
from sqlalchemy.exc import OperationalError
from sqlalchemy.ext.asyncio import AsyncSession

from evenhour.auth.tasks import SEND_SIGN_IN_CODE, delete_expired_credentials, send_sign_in_code
from evenhour.database import Database
from evenhour.leaderboard.tasks import delete_expired_totals
from evenhour.partners.tasks import delete_ended_partnerships
from evenhour.settings import Settings
from evenhour.shared_plans.tasks import delete_expired_plans

ROLL_OVER_WEEK = "roll_over_week"
DELETE_EXPIRED_RECORDS = "delete_expired_records"
BROKER_TIMEOUT_SECONDS = 2
JOB_STATEMENT_TIMEOUT_SECONDS = 300

Result = TypeVar("Result")


def run_with_session(
    settings: Settings, job: Callable[[AsyncSession], Awaitable[Result]]
) -> Result:
    """Run `job` in its own event loop. A pool cannot outlive its loop, so each run has its own."""

    async def run_job() -> Result:
        database = Database(settings, JOB_STATEMENT_TIMEOUT_SECONDS)
        try:
            async with database.create_session() as session:
                result = await job(session)
                await session.commit()
                return result
        finally:
            await database.engine.dispose()

    return asyncio.run(run_job())


def create_celery_app(settings: Settings) -> Celery:
    celery = Celery("evenhour", broker=str(settings.redis_url), set_as_current=False)
    celery.conf.update(
        task_ignore_result=True,
        task_acks_late=True,
        task_publish_retry_policy={"max_retries": 1, "interval_start": 0},
        broker_connection_max_retries=None,
        broker_connection_timeout=BROKER_TIMEOUT_SECONDS,
        broker_transport_options={
            "socket_connect_timeout": BROKER_TIMEOUT_SECONDS,
            "socket_timeout": BROKER_TIMEOUT_SECONDS,
        },
        beat_schedule={
            # At 12:00 UTC on Monday the previous week has ended in every time zone.
            ROLL_OVER_WEEK: {
                "task": ROLL_OVER_WEEK,
                "schedule": crontab(day_of_week="monday", hour=12, minute=0),
            },
            DELETE_EXPIRED_RECORDS: {
                "task": DELETE_EXPIRED_RECORDS,
                "schedule": crontab(minute=30),
            },
        },
    )

    @celery.task(
        name=SEND_SIGN_IN_CODE,
        shared=False,
        autoretry_for=(SMTPException, OSError, OperationalError),
        retry_backoff=True,
        retry_backoff_max=60,
        max_retries=20,
    )
    def run_send_sign_in_code(email: str) -> None:
        run_with_session(settings, lambda session: send_sign_in_code(session, settings, email))

    @celery.task(name=ROLL_OVER_WEEK, shared=False)
    def run_roll_over_week() -> None:
        run_with_session(settings, delete_expired_totals)

    @celery.task(name=DELETE_EXPIRED_RECORDS, shared=False)
    def run_delete_expired_records() -> None:
        for job in (delete_expired_credentials, delete_expired_plans, delete_ended_partnerships):
            run_with_session(settings, job)

    return celery
