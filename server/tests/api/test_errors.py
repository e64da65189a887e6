import pytest

from evenhour.errors import STATUS_BY_CODE, ErrorCode
from tests.support.factory import get_error, post_recording

JSON_HEADERS = {"Content-Type": "application/json"}


class FailingTranscriber:
    async def transcribe(self, recording):
        raise RuntimeError("internal detail")


def test_every_error_code_has_a_status():
    assert set(STATUS_BY_CODE) == set(ErrorCode)


def test_unknown_route_has_the_error_shape(client):
    assert client.get("/unknown").json() == {"code": "route_not_found", "message": "Not Found"}


def test_unsupported_method_has_the_error_shape(client):
    assert get_error(client.post("/health")) == (405, "method_not_allowed")


def test_validation_error_names_the_field(user):
    message = user.post("/groups", json={"name": "ab"}).json()["message"]

    assert message == "body.name: String should have at least 3 characters"


@pytest.mark.parametrize(
    ("body", "expected_error"),
    [
        (b"{", (422, "validation_failed")),
        (rb'{"email": "a@example.com", "code": "\ud800"}', (422, "validation_failed")),
        (b'{"email": "\xff"}', (400, "malformed_request")),
        (b"[" * 100_000, (400, "malformed_request")),
    ],
    ids=["truncated", "lone surrogate", "invalid UTF-8", "deeply nested"],
)
def test_rejects_malformed_json(client, body, expected_error):
    response = client.post("/auth/verify", content=body, headers=JSON_HEADERS)

    assert get_error(response) == expected_error


def test_rejects_a_chunked_body_above_the_limit(client):
    chunks = iter([b" " * 1024 * 1024, b"{}"])

    response = client.post("/auth/verify", content=chunks, headers=JSON_HEADERS)

    assert get_error(response) == (413, "body_too_large")


def test_unexpected_error_reveals_no_detail(start_api):
    response = post_recording(start_api(FailingTranscriber()))

    assert response.json() == {"code": "internal_error", "message": "Internal server error"}
