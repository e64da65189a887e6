from dataclasses import replace
from datetime import UTC, datetime, timedelta

import jwt
import pytest

from evenhour.models import AuthSession
from tests.support.factory import get_error

UNAUTHENTICATED_ERROR = (401, "unauthenticated")


@pytest.fixture
def user_with_old_token(factory, user):
    return factory.create_session(user, datetime.now(UTC) + timedelta(days=1))


def renew_token(user):
    return replace(user, token=user.get("/profile").headers["X-Renewed-Token"])


def test_rejects_an_expired_token(factory, user):
    expired_user = factory.create_session(user, datetime.now(UTC) - timedelta(seconds=1))

    assert get_error(expired_user.get("/profile")) == UNAUTHENTICATED_ERROR


@pytest.mark.parametrize(
    ("key", "algorithm"), [(jwt.Key.load("k" * 32, "HS256"), "HS256"), (None, "none")]
)
def test_rejects_a_token_without_the_servers_signature(user, key, algorithm):
    payload = jwt.decode(user.token, options={"verify_signature": False})
    unsigned_user = replace(user, token=jwt.encode(payload, key, algorithm))

    assert get_error(unsigned_user.get("/profile")) == UNAUTHENTICATED_ERROR


def test_does_not_renew_a_recent_token(user):
    assert "X-Renewed-Token" not in user.get("/profile").headers


def test_renewed_token_lasts_ninety_days(user_with_old_token):
    token = renew_token(user_with_old_token).token

    expiry = jwt.decode(token, options={"verify_signature": False})["exp"]
    assert round((expiry - datetime.now(UTC).timestamp()) / 86400) == 90


def test_renews_a_token_on_a_response_without_content(user_with_old_token):
    assert "X-Renewed-Token" in user_with_old_token.upload_total(5).headers


def test_renewal_extends_the_stored_session(factory, user_with_old_token):
    renew_token(user_with_old_token)

    earliest_expiry = min(factory.list_values(AuthSession.expires_at))
    assert (earliest_expiry - datetime.now(UTC)).days == 89


def test_previous_token_stays_valid_after_renewal(user_with_old_token):
    renew_token(user_with_old_token)

    assert user_with_old_token.get("/profile").status_code == 200


def test_sign_out_revokes_the_token(user):
    user.post("/auth/sign-out")

    assert get_error(user.get("/profile")) == UNAUTHENTICATED_ERROR


def test_sign_out_revokes_earlier_tokens_of_the_session(user_with_old_token):
    renew_token(user_with_old_token).post("/auth/sign-out")

    assert get_error(user_with_old_token.get("/profile")) == UNAUTHENTICATED_ERROR


def test_does_not_renew_a_revoked_token(user_with_old_token):
    user_with_old_token.post("/auth/sign-out")

    assert "X-Renewed-Token" not in user_with_old_token.get("/profile").headers


def test_sign_out_keeps_other_devices_signed_in(factory, user):
    factory.create_session(user).post("/auth/sign-out")

    assert user.get("/profile").status_code == 200
