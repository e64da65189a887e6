from datetime import timedelta

import pytest
from sqlalchemy import func, update

from evenhour.models import SignInCode, User
from tests.support.factory import get_error
from tests.support.servers import run_concurrently

EMAIL = "ada@example.com"
INVALID_CODE_ERROR = (400, "invalid_sign_in_code")


@pytest.fixture
def code(factory):
    return factory.create_sign_in_code(EMAIL)


def verify_code(client, code, email=EMAIL):
    return client.post("/auth/verify", json={"email": email, "code": code})


def send_incorrect_codes(client, attempt_count):
    for _ in range(attempt_count):
        verify_code(client, "incorrect")


def test_first_sign_in_creates_an_unnamed_account_that_shares_nothing(client, code):
    profile = verify_code(client, code).json()["profile"]

    assert (profile["displayName"], profile["shareFocusTotals"]) == (None, False)


def test_issued_token_authenticates_requests(client, code):
    token = verify_code(client, code).json()["token"]

    response = client.get("/profile", headers={"Authorization": f"Bearer {token}"})

    assert response.json()["email"] == EMAIL


def test_later_sign_in_returns_the_existing_account(client, factory, user):
    response = verify_code(client, factory.create_sign_in_code(user.email), user.email)

    assert response.json()["profile"]["userId"] == str(user.id)


@pytest.mark.parametrize("email", ["  Ada@EXAMPLE.com ", "\u202aada@example.com\u202c\u200b"])
def test_accepts_an_address_in_any_case_with_surrounding_blanks(client, code, email):
    response = verify_code(client, code, email)

    assert response.json()["profile"]["email"] == EMAIL


@pytest.mark.parametrize("template", [" {}{} ", "{} {}", "{}-{}", "{}\u00a0{}\n"])
def test_accepts_a_code_with_spaces_or_a_hyphen(client, code, template):
    assert verify_code(client, template.format(code[:3], code[3:])).status_code == 200


def test_accepts_a_code_in_full_width_digits(client, code):
    full_width_code = "".join(chr(0xFF10 + int(digit)) for digit in code)

    assert verify_code(client, full_width_code).status_code == 200


@pytest.mark.parametrize("incorrect_code", ["", "12345", "abcdef", "1234567", "\0"])
def test_incorrect_code_is_a_400(client, code, incorrect_code):
    assert get_error(verify_code(client, incorrect_code)) == INVALID_CODE_ERROR


def test_incorrect_code_creates_no_account(client, factory, code):
    send_incorrect_codes(client, 1)

    assert factory.count_rows(User) == 0


def test_code_of_another_address_is_rejected(client, code):
    assert get_error(verify_code(client, code, "ben@example.com")) == INVALID_CODE_ERROR


@pytest.mark.parametrize(("age_minutes", "expected_status"), [(9, 200), (10, 400)])
def test_code_expires_after_ten_minutes(client, factory, code, age_minutes, expected_status):
    age = timedelta(minutes=age_minutes)
    factory.execute(update(SignInCode).values(expires_at=SignInCode.expires_at - age))

    assert verify_code(client, code).status_code == expected_status


def test_code_works_once(client, code):
    verify_code(client, code)

    assert get_error(verify_code(client, code)) == INVALID_CODE_ERROR


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 400)])
def test_code_allows_five_attempts(client, code, failure_count, expected_status):
    send_incorrect_codes(client, failure_count)

    assert verify_code(client, code).status_code == expected_status


def test_new_code_replaces_an_expired_and_exhausted_one(client, factory, code):
    factory.execute(update(SignInCode).values(attempt_count=5, expires_at=func.now()))

    assert verify_code(client, factory.create_sign_in_code(EMAIL)).status_code == 200


def test_one_of_two_concurrent_verifications_succeeds(client, code):
    responses = run_concurrently(*[lambda: verify_code(client, code)] * 2)

    assert sorted(response.status_code for response in responses) == [200, 400]


def test_only_a_hash_of_the_code_is_stored(factory, code):
    [code_hash] = factory.list_values(SignInCode.code_hash)

    assert code_hash.startswith("$pbkdf2-sha256$")


def test_code_request_does_not_reveal_whether_an_account_exists(client, user):
    responses = [
        client.post("/auth/request-code", json={"email": email}) for email in (user.email, EMAIL)
    ]

    assert [(response.status_code, response.text) for response in responses] == [(204, "")] * 2


def test_failed_verification_does_not_reveal_whether_an_account_exists(client, user):
    known, unknown = (verify_code(client, "000000", email) for email in (user.email, EMAIL))

    assert known.json() == unknown.json()


@pytest.mark.parametrize(
    "email",
    [
        "",
        "ada",
        "ada@example",
        f"{EMAIL}\r\nBcc: ben@example.com",
        f"{EMAIL}, ben@example.com",
        "=?utf-8?q?ben?=@example.com",
    ],
)
def test_rejects_a_malformed_address(client, email):
    response = client.post("/auth/request-code", json={"email": email})

    assert get_error(response) == (422, "validation_failed")
