"""Every failure that the API reports, in one shape with a stable code."""

from collections import defaultdict
from enum import StrEnum, auto
from typing import Any

from evenhour.schemas import Schema


class ErrorCode(StrEnum):
    MALFORMED_REQUEST = auto()
    INVALID_SIGN_IN_CODE = auto()
    UNAUTHENTICATED = auto()
    NOT_GROUP_OWNER = auto()
    NOT_INVITEE = auto()
    ROUTE_NOT_FOUND = auto()
    GROUP_NOT_FOUND = auto()
    JOIN_CODE_NOT_FOUND = auto()
    MEMBER_NOT_FOUND = auto()
    PARTNER_CODE_NOT_FOUND = auto()
    PARTNERSHIP_NOT_FOUND = auto()
    PLAN_NOT_FOUND = auto()
    METHOD_NOT_ALLOWED = auto()
    GROUP_FULL = auto()
    GROUP_LIMIT_REACHED = auto()
    OWN_PARTNER_CODE = auto()
    PARTNER_LIMIT_REACHED = auto()
    PLAN_ID_CONFLICT = auto()
    PLAN_LIMIT_REACHED = auto()
    SHARING_DISABLED = auto()
    BODY_TOO_LARGE = auto()
    UNSUPPORTED_AUDIO = auto()
    VALIDATION_FAILED = auto()
    WEEK_OUT_OF_RANGE = auto()
    AUDIO_TOO_LONG = auto()
    NO_SPEECH = auto()
    RATE_LIMITED = auto()
    INTERNAL_ERROR = auto()
    SERVICE_UNAVAILABLE = auto()
    TRANSCRIPTION_UNAVAILABLE = auto()


STATUS_BY_CODE = {
    ErrorCode.MALFORMED_REQUEST: 400,
    ErrorCode.INVALID_SIGN_IN_CODE: 400,
    ErrorCode.UNAUTHENTICATED: 401,
    ErrorCode.NOT_GROUP_OWNER: 403,
    ErrorCode.NOT_INVITEE: 403,
    ErrorCode.ROUTE_NOT_FOUND: 404,
    ErrorCode.GROUP_NOT_FOUND: 404,
    ErrorCode.JOIN_CODE_NOT_FOUND: 404,
    ErrorCode.MEMBER_NOT_FOUND: 404,
    ErrorCode.PARTNER_CODE_NOT_FOUND: 404,
    ErrorCode.PARTNERSHIP_NOT_FOUND: 404,
    ErrorCode.PLAN_NOT_FOUND: 404,
    ErrorCode.METHOD_NOT_ALLOWED: 405,
    ErrorCode.GROUP_FULL: 409,
    ErrorCode.GROUP_LIMIT_REACHED: 409,
    ErrorCode.OWN_PARTNER_CODE: 409,
    ErrorCode.PARTNER_LIMIT_REACHED: 409,
    ErrorCode.PLAN_ID_CONFLICT: 409,
    ErrorCode.PLAN_LIMIT_REACHED: 409,
    ErrorCode.SHARING_DISABLED: 409,
    ErrorCode.BODY_TOO_LARGE: 413,
    ErrorCode.UNSUPPORTED_AUDIO: 415,
    ErrorCode.VALIDATION_FAILED: 422,
    ErrorCode.WEEK_OUT_OF_RANGE: 422,
    ErrorCode.AUDIO_TOO_LONG: 422,
    ErrorCode.NO_SPEECH: 422,
    ErrorCode.RATE_LIMITED: 429,
    ErrorCode.INTERNAL_ERROR: 500,
    ErrorCode.SERVICE_UNAVAILABLE: 503,
    ErrorCode.TRANSCRIPTION_UNAVAILABLE: 503,
}

COMMON_ERROR_CODES = (
    ErrorCode.MALFORMED_REQUEST,
    ErrorCode.BODY_TOO_LARGE,
    ErrorCode.VALIDATION_FAILED,
    ErrorCode.INTERNAL_ERROR,
    ErrorCode.SERVICE_UNAVAILABLE,
)

RETRY_AFTER_HEADER = {
    "Retry-After": {"description": "Seconds until the limit resets.", "schema": {"type": "integer"}}
}


class ErrorResponse(Schema):
    """`code` is stable and selects the text that users see; `message` is for developers."""

    code: ErrorCode
    message: str


class ApiError(Exception):
    def __init__(
        self, code: ErrorCode, message: str, headers: dict[str, str] | None = None
    ) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.headers = headers


def declare_errors(*codes: ErrorCode) -> dict[int | str, dict[str, Any]]:
    """Build a route's OpenAPI `responses` from `codes` and `COMMON_ERROR_CODES`."""
    codes_by_status = defaultdict(list)
    for code in (*codes, *COMMON_ERROR_CODES):
        codes_by_status[STATUS_BY_CODE[code]].append(code)
    responses: dict[int | str, dict[str, Any]] = {
        status: {"model": ErrorResponse, "description": ", ".join(status_codes)}
        for status, status_codes in sorted(codes_by_status.items())
    }
    if ErrorCode.RATE_LIMITED in codes:
        responses[429]["headers"] = RETRY_AFTER_HEADER
    return responses
