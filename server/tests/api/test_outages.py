import pytest
from kombu.exceptions import OperationalError as BrokerError

from dev.environment import build_settings
from evenhour.auth.tasks import SEND_SIGN_IN_CODE
from evenhour.jobs import create_celery_app
from tests.support.events import (
    connect_websocket,
    open_event_stream,
    receive_close_code,
    receive_event,
    send_token,
)
from tests.support.factory import get_error, post_recording, request_code, verify_code
from tests.support.tcp_proxy import TcpProxy

UNAVAILABLE_ERROR = (503, "service_unavailable")


@pytest.fixture
def postgres_proxy(variables, exit_stack):
    return start_proxy(TcpProxy(variables["DATABASE_URL"], 5432), exit_stack)


@pytest.fixture
def redis_proxy(variables, exit_stack):
    return start_proxy(TcpProxy(variables["REDIS_URL"], 6379), exit_stack)


def start_proxy(proxy, exit_stack):
    proxy.start()
    exit_stack.callback(proxy.stop)
    return proxy


@pytest.fixture
def user(user, start_api, postgres_proxy, redis_proxy):
    """A user of an API whose pools already hold connections through both proxies."""
    user = user.with_client(start_api(DATABASE_URL=postgres_proxy.url, REDIS_URL=redis_proxy.url))
    user.get("/profile").raise_for_status()
    request_code(user).raise_for_status()
    return user


@pytest.fixture
def unresponsive_postgres(user, postgres_proxy, exit_stack):
    postgres_proxy.pause()
    exit_stack.callback(postgres_proxy.resume)
    return postgres_proxy


@pytest.fixture
def unresponsive_redis(user, redis_proxy, exit_stack):
    redis_proxy.pause()
    exit_stack.callback(redis_proxy.resume)
    return redis_proxy


@pytest.mark.parametrize("path", ["/health", "/profile"])
def test_answers_503_without_postgres(user, postgres_proxy, path):
    postgres_proxy.stop()

    assert get_error(user.get(path)) == UNAVAILABLE_ERROR


def test_answers_503_when_a_read_times_out(user, engine, monkeypatch):
    monkeypatch.setattr("evenhour.database.POOL_TIMEOUT_SECONDS", 0.2)

    with engine.begin() as connection:
        connection.exec_driver_sql("LOCK TABLE auth_sessions")

        assert get_error(user.get("/profile")) == UNAVAILABLE_ERROR


def test_read_answers_503_until_postgres_responds_again(user, unresponsive_postgres):
    first_response = user.get("/profile")
    unresponsive_postgres.resume()

    assert [first_response.status_code, user.get("/profile").status_code] == [503, 200]


def test_transaction_answers_503_until_postgres_responds_again(user, unresponsive_postgres):
    first_response = verify_code(user)
    unresponsive_postgres.resume()

    assert [first_response.status_code, verify_code(user).status_code] == [503, 400]


def test_websocket_asks_for_a_reconnection_without_postgres(user, postgres_proxy):
    postgres_proxy.stop()

    with connect_websocket(user.client) as websocket:
        send_token(websocket, user.token)

        assert receive_close_code(websocket) == 1013


def test_voice_works_without_postgres(user, postgres_proxy):
    postgres_proxy.stop()

    assert post_recording(user).status_code == 200


def test_first_request_after_a_postgres_restart_succeeds(user, postgres_proxy):
    postgres_proxy.stop()
    postgres_proxy.start()

    assert user.get("/profile").status_code == 200


@pytest.mark.parametrize("send_request", [request_code, post_recording])
def test_rate_limited_route_answers_503_without_redis(user, redis_proxy, send_request):
    redis_proxy.stop()

    assert get_error(send_request(user)) == UNAVAILABLE_ERROR


def test_upload_is_stored_without_redis(user, redis_proxy):
    redis_proxy.stop()

    response = user.upload_total(25)

    assert (response.status_code, user.get_ranking()) == (204, [("Ada", 25, 1)])


def test_rate_limited_route_answers_503_until_redis_responds_again(user, unresponsive_redis):
    first_response = request_code(user)
    unresponsive_redis.resume()

    assert [first_response.status_code, request_code(user).status_code] == [503, 204]


def test_profile_change_waits_for_one_timeout_of_redis(user, unresponsive_redis, caplog):
    response = user.put("/profile", json={"displayName": "Grace"})

    assert (response.status_code, caplog.text.count("Dropped")) == (200, 1)


def test_queueing_mail_fails_when_redis_does_not_respond(variables, unresponsive_redis):
    celery = create_celery_app(build_settings(variables | {"REDIS_URL": unresponsive_redis.url}))

    with pytest.raises(BrokerError, match="Timeout"):
        celery.tasks[SEND_SIGN_IN_CODE].delay("ada@example.com")


def test_first_request_after_a_redis_restart_succeeds(user, redis_proxy):
    redis_proxy.stop()
    redis_proxy.start()

    assert request_code(user).status_code == 204


def test_events_resume_after_a_redis_restart(user, redis_proxy):
    with open_event_stream(user) as websocket:
        redis_proxy.stop()
        redis_proxy.start()
        resubscription_event = receive_event(websocket)
        user.upload_total(25)

        assert [resubscription_event, receive_event(websocket)] == [
            {"type": "ready"},
            {"type": "leaderboard_changed"},
        ]
