import json
from datetime import UTC, datetime, timedelta

import pytest
from celery.beat import Scheduler
from sqlalchemy import func, update

from evenhour.jobs import DELETE_EXPIRED_RECORDS, ROLL_OVER_WEEK, create_celery_app
from evenhour.models import AuthSession, FocusTotal, Partnership, SharedPlan, SignInCode
from tests.support.factory import WEEK_START


@pytest.fixture
def run_scheduled_job(settings):
    celery = create_celery_app(settings)
    return lambda name: celery.tasks[celery.conf.beat_schedule[name]["task"]].apply(throw=True)


@pytest.mark.parametrize(
    ("last_run_time", "current_time", "expected_task_names"),
    [
        ("2030-01-07T11:59Z", "2030-01-07T12:00Z", ["roll_over_week"]),
        ("2030-01-08T11:59Z", "2030-01-08T12:00Z", []),
        ("2030-01-08T12:29Z", "2030-01-08T12:30Z", ["delete_expired_records"]),
    ],
    ids=["Monday noon", "Tuesday noon", "half past the hour"],
)
def test_scheduler_queues_the_due_jobs(
    settings, redis, empty_storage, last_run_time, current_time, expected_task_names
):
    celery = create_celery_app(settings)
    celery.now = lambda: datetime.fromisoformat(last_run_time)
    scheduler = Scheduler(celery)
    celery.now = lambda: datetime.fromisoformat(current_time)

    scheduler.tick()

    messages = map(json.loads, redis.lrange("celery", 0, -1))
    assert [message["headers"]["task"] for message in messages] == expected_task_names


def test_rollover_keeps_eight_past_weeks(factory, user, run_scheduled_job):
    for age_weeks in (0, 8, 9):
        factory.create_total(user, age_weeks, WEEK_START - timedelta(weeks=age_weeks))

    run_scheduled_job(ROLL_OVER_WEEK)

    assert sorted(factory.list_values(FocusTotal.minutes)) == [0, 8]


def test_deletes_expired_codes(factory, run_scheduled_job):
    factory.create_sign_in_code("expired@example.com")
    factory.execute(update(SignInCode).values(expires_at=func.now()))
    factory.create_sign_in_code("valid@example.com")

    run_scheduled_job(DELETE_EXPIRED_RECORDS)

    assert factory.list_values(SignInCode.email) == ["valid@example.com"]


def test_deletes_expired_sessions(factory, user, other_user, run_scheduled_job):
    factory.execute(
        update(AuthSession).where(AuthSession.user_id == user.id).values(expires_at=func.now())
    )

    run_scheduled_job(DELETE_EXPIRED_RECORDS)

    assert factory.list_values(AuthSession.user_id) == [other_user.id]


def test_deletes_plans_after_thirty_days(factory, user, other_user, run_scheduled_job):
    partnership = factory.create_partnership(user, other_user)
    recent_plan, _ = (
        factory.create_plan(partnership, created_at=datetime.now(UTC) - timedelta(days=age_days))
        for age_days in (29, 31)
    )

    run_scheduled_job(DELETE_EXPIRED_RECORDS)

    assert factory.list_values(SharedPlan.id) == [recent_plan.id]


def test_deletes_ended_partnerships(factory, user, run_scheduled_job):
    for status in ("pending", "active", "ended"):
        factory.create_partnership(user, factory.create_user(), status)

    run_scheduled_job(DELETE_EXPIRED_RECORDS)

    assert sorted(factory.list_values(Partnership.status)) == ["active", "pending"]
