import pytest

from evenhour.rate_limits import get_client_network
from tests.support.factory import get_error, post_recording, request_code, verify_code


def join_group(user):
    return user.post("/groups/join", json={"code": "000000"})


def invite_partner(user):
    return user.post("/partners", json={"code": "000000"})


PER_USER_LIMITS = [
    ("HOURLY_CODE_REQUESTS_PER_EMAIL", request_code),
    ("HOURLY_VERIFICATIONS_PER_EMAIL", verify_code),
    ("HOURLY_CODE_LOOKUPS_PER_USER", join_group),
    ("HOURLY_CODE_LOOKUPS_PER_USER", invite_partner),
]
SHARED_LIMITS = [
    ("HOURLY_CODE_REQUESTS_PER_IP", request_code),
    ("HOURLY_VERIFICATIONS_PER_IP", verify_code),
    ("HOURLY_CODE_LOOKUPS_PER_IP", join_group),
    ("HOURLY_VOICE_REQUESTS_PER_IP", post_recording),
    ("DAILY_VOICE_REQUESTS", post_recording),
]


@pytest.mark.parametrize(("variable", "send_request"), PER_USER_LIMITS)
def test_limit_applies_to_each_user_separately(start_api, user, other_user, variable, send_request):
    client = start_api(**{variable: "1"})

    responses = [send_request(caller.with_client(client)) for caller in (user, user, other_user)]

    assert [response.status_code == 429 for response in responses] == [False, True, False]


@pytest.mark.parametrize(("variable", "send_request"), SHARED_LIMITS)
def test_limit_is_shared_by_users(start_api, user, other_user, variable, send_request):
    client = start_api(**{variable: "1"})

    responses = [send_request(caller.with_client(client)) for caller in (user, other_user)]

    assert [response.status_code == 429 for response in responses] == [False, True]


def test_sixth_code_request_in_an_hour_says_when_to_retry(user):
    *_, response = [request_code(user) for _ in range(6)]

    assert get_error(response) == (429, "rate_limited")
    assert 0 < int(response.headers["Retry-After"]) <= 3600


@pytest.mark.parametrize(
    ("host", "expected_network"),
    [
        ("203.0.113.7", "203.0.113.7"),
        ("::ffff:203.0.113.7", "203.0.113.7"),
        ("2001:db8:1:2:3:4:5:6", "2001:db8:1:2::/64"),
    ],
)
def test_ipv6_clients_are_limited_by_their_prefix(host, expected_network):
    assert get_client_network(host) == expected_network
