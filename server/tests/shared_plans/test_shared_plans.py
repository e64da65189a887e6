from unittest.mock import ANY

import pytest

from evenhour.models import SharedPlan
from tests.support.factory import build_plan, build_task, get_error
from tests.support.servers import run_concurrently

NO_PLANS = {"received": [], "sent": []}


@pytest.fixture(autouse=True)
def partnership(factory, user, other_user):
    return factory.create_partnership(user, other_user)


def send_plan(user, plan):
    return user.post("/shared-plans", json=plan)


def list_plans(user):
    return user.get("/shared-plans").json()


def test_plan_is_listed_for_its_recipient_and_its_owner(user, other_user):
    plan = build_plan(other_user)

    send_plan(user, plan)

    expected_plan = {
        "id": plan["id"],
        "owner": {"userId": str(user.id), "displayName": "Ada"},
        "recipient": {"userId": str(other_user.id), "displayName": "Ben"},
        "date": "2030-01-07",
        "tasks": [build_task()],
        "createdAt": ANY,
    }
    assert list_plans(other_user) == {"received": [expected_plan], "sent": []}
    assert list_plans(user) == {"received": [], "sent": [expected_plan]}


def test_invitee_can_send_too(user, other_user):
    assert send_plan(other_user, build_plan(user)).status_code == 204


def test_lists_the_newest_plan_first(factory, partnership, user):
    older, newer = (str(factory.create_plan(partnership).id) for _ in range(2))

    assert [plan["id"] for plan in list_plans(user)["sent"]] == [newer, older]


def test_concurrent_retries_deliver_one_plan(factory, user, other_user):
    plan = build_plan(other_user)

    responses = run_concurrently(*[lambda: send_plan(user, plan)] * 3)

    assert [response.status_code for response in responses] == [204] * 3
    assert factory.count_rows(SharedPlan) == 1


def test_retry_does_not_restore_a_deleted_plan(user, other_user):
    plan = build_plan(other_user)
    send_plan(user, plan)
    other_user.delete(f"/shared-plans/{plan['id']}")

    response = send_plan(user, plan)

    assert (response.status_code, list_plans(other_user)) == (204, NO_PLANS)


def test_rejects_the_id_of_another_users_plan(factory, partnership, user, other_user):
    plan_id = str(factory.create_plan(partnership).id)

    response = send_plan(other_user, build_plan(user, id=plan_id))

    assert get_error(response) == (409, "plan_id_conflict")


def test_rejects_a_plan_for_the_caller(user):
    assert get_error(send_plan(user, build_plan(user))) == (404, "partnership_not_found")


def test_withdrawn_plan_is_hidden_from_its_recipient(factory, partnership, user, other_user):
    user.delete(f"/shared-plans/{factory.create_plan(partnership).id}")

    assert list_plans(other_user) == NO_PLANS


def test_withdrawal_erases_the_tasks(factory, partnership, user):
    user.delete(f"/shared-plans/{factory.create_plan(partnership).id}")

    assert factory.list_values(SharedPlan.tasks) == [None]


def test_notes_are_never_stored(factory, user, other_user):
    send_plan(user, build_plan(other_user, tasks=[build_task(notes="Private")]))

    assert "Private" not in str(factory.list_values(SharedPlan.tasks))


@pytest.mark.parametrize(
    "tasks",
    [
        [build_task(title="🙂" * 80)],
        [build_task(startMinute=1380, durationMinutes=60)],
        [build_task()] * 100,
    ],
)
def test_accepts_tasks_at_their_limits(user, other_user, tasks):
    send_plan(user, build_plan(other_user, tasks=tasks))

    assert list_plans(other_user)["received"][0]["tasks"] == tasks


@pytest.mark.parametrize(
    "tasks",
    [
        [],
        [build_task()] * 101,
        [build_task(title="   ")],
        [build_task(title="🙂" * 81)],
        [build_task(category="LEISURE")],
        [build_task(durationMinutes=4)],
        [build_task(startMinute=1410, durationMinutes=60)],
    ],
)
def test_rejects_invalid_tasks(user, other_user, tasks):
    response = send_plan(user, build_plan(other_user, tasks=tasks))

    assert get_error(response) == (422, "validation_failed")


def test_rejects_a_101st_plan_in_a_day(factory, partnership, user, other_user):
    for _ in range(100):
        factory.create_plan(partnership)

    assert get_error(send_plan(user, build_plan(other_user))) == (409, "plan_limit_reached")
