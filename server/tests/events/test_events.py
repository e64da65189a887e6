from contextlib import ExitStack

import httpx
import pytest
from sqlalchemy import delete

from dev.processes import run_api_process
from evenhour.events.bus import EventQueue, enqueue_event
from evenhour.events.schemas import GROUPS_CHANGED, ReadyEvent
from evenhour.models import AuthSession
from tests.support.events import (
    connect_websocket,
    open_event_stream,
    receive_close_code,
    receive_event,
    send_token,
)
from tests.support.factory import build_plan


@pytest.fixture(scope="module")
def second_process_client(variables):
    with ExitStack() as stack:
        url = stack.enter_context(run_api_process("evenhour.asgi:app", variables))
        yield stack.enter_context(httpx.Client(base_url=url))


@pytest.fixture
def websocket(user, second_process_client):
    """The events of `user`, from another process than the one that handles the requests."""
    with open_event_stream(user.with_client(second_process_client)) as websocket:
        yield websocket


def test_group_members_upload_changes_the_leaderboard(factory, user, other_user, websocket):
    factory.create_group(user, other_user)

    other_user.upload_total(25)

    assert receive_event(websocket) == {"type": "leaderboard_changed"}


def test_partners_upload_changes_the_leaderboard(factory, user, other_user, websocket):
    factory.create_partnership(user, other_user)

    other_user.upload_total(25)

    assert receive_event(websocket) == {"type": "leaderboard_changed"}


@pytest.mark.parametrize("status", ["pending", "ended"])
def test_inactive_partners_upload_sends_no_event(factory, user, other_user, websocket, status):
    factory.create_partnership(user, other_user, status)

    other_user.upload_total(25)

    # Events arrive in order, so the upload's event would precede this one.
    user.post("/groups", json={"name": "Thesis club"})
    assert receive_event(websocket) == {"type": "groups_changed"}


def test_join_is_announced_to_members(factory, user, other_user, websocket):
    other_user.post("/groups/join", json={"code": factory.create_group(user).join_code})

    assert receive_event(websocket) == {"type": "groups_changed"}


def test_removal_is_announced_to_the_removed_member(factory, user, other_user, websocket):
    other_user.delete(f"/groups/{factory.create_group(other_user, user).id}/members/{user.id}")

    assert receive_event(websocket) == {"type": "groups_changed"}


def test_profile_change_is_announced_to_group_members(factory, user, other_user, websocket):
    factory.create_group(user, other_user)

    other_user.put("/profile", json={"shareFocusTotals": False})

    assert receive_event(websocket) == {"type": "groups_changed"}


def test_invitation_names_the_inviter(user, other_user, websocket):
    partnership = other_user.post("/partners", json={"code": user.partner_code}).json()

    assert receive_event(websocket) == {
        "type": "partner_invited",
        "partnershipId": partnership["id"],
        "displayName": "Ben",
    }


def test_acceptance_is_announced_to_the_inviter(factory, user, other_user, websocket):
    partnership = factory.create_partnership(user, other_user, "pending")

    other_user.post(f"/partners/{partnership.id}/accept")

    assert receive_event(websocket) == {"type": "partners_changed"}


def test_plan_is_announced_to_its_recipient(factory, user, other_user, websocket):
    factory.create_partnership(user, other_user)
    plan = build_plan(user)

    other_user.post("/shared-plans", json=plan)

    expected_event = {"type": "plan_received", "planId": plan["id"], "displayName": "Ben"}
    assert receive_event(websocket) == expected_event


def test_withdrawal_is_announced_to_the_recipient(factory, user, other_user, websocket):
    plan = factory.create_plan(factory.create_partnership(other_user, user))

    other_user.delete(f"/shared-plans/{plan.id}")

    assert receive_event(websocket) == {"type": "plans_changed"}


@pytest.mark.parametrize(("method", "path"), [("POST", "/auth/sign-out"), ("DELETE", "/profile")])
def test_revocation_closes_the_websocket(user, websocket, method, path):
    user.request(method, path)

    assert receive_close_code(websocket) == 4401


def test_unannounced_revocation_stops_events(factory, user, other_user, websocket):
    factory.execute(delete(AuthSession).where(AuthSession.user_id == user.id))

    other_user.post("/partners", json={"code": user.partner_code})

    assert receive_close_code(websocket) == 4401


@pytest.mark.parametrize("token", ["", "invalid", "é.é.é"])
def test_invalid_token_closes_the_websocket(client, token):
    with connect_websocket(client) as websocket:
        send_token(websocket, token)

        assert receive_close_code(websocket) == 4401


@pytest.mark.parametrize("message", ["hello", "{}", b"\x00"])
def test_malformed_first_message_closes_the_websocket(client, message):
    with connect_websocket(client) as websocket:
        websocket.send(message)

        assert receive_close_code(websocket) == 1008


def test_authentication_timeout_closes_the_websocket(client, monkeypatch):
    monkeypatch.setattr("evenhour.events.router.AUTHENTICATION_TIMEOUT_SECONDS", 0.01)

    with connect_websocket(client) as websocket:
        assert receive_close_code(websocket) == 1008


def test_full_queue_collapses_to_a_ready_event():
    queue = EventQueue(2)

    for _ in range(3):
        enqueue_event(queue, GROUPS_CHANGED)

    assert (queue.get_nowait(), queue.qsize()) == (ReadyEvent(), 0)
