"""Translates exceptions into the API's error shape."""

import logging

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from kombu.exceptions import OperationalError as BrokerError
from redis import RedisError
from sqlalchemy.exc import OperationalError as DatabaseError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from evenhour.errors import STATUS_BY_CODE, ApiError, ErrorCode, ErrorResponse

logger = logging.getLogger(__name__)

MAX_REPORTED_FIELD_COUNT = 10
DATABASE_OUTAGE_ERRORS = (DatabaseError, PoolTimeoutError, TimeoutError)
CODE_BY_FRAMEWORK_STATUS = {
    404: ErrorCode.ROUTE_NOT_FOUND,
    405: ErrorCode.METHOD_NOT_ALLOWED,
    413: ErrorCode.BODY_TOO_LARGE,
}


def build_error_response(error: ApiError) -> JSONResponse:
    body = ErrorResponse(code=error.code, message=error.message)
    return JSONResponse(body.model_dump(), STATUS_BY_CODE[error.code], error.headers)


async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
    return build_error_response(error)


async def handle_framework_error(_request: Request, error: HTTPException) -> JSONResponse:
    code = CODE_BY_FRAMEWORK_STATUS.get(error.status_code, ErrorCode.MALFORMED_REQUEST)
    return build_error_response(ApiError(code, error.detail, dict(error.headers or {})))


async def handle_validation_error(_request: Request, error: RequestValidationError) -> JSONResponse:
    message = "; ".join(
        f"{'.'.join(map(str, detail['loc']))}: {detail['msg']}"
        for detail in error.errors()[:MAX_REPORTED_FIELD_COUNT]
    )
    return build_error_response(ApiError(ErrorCode.VALIDATION_FAILED, message))


async def handle_outage(_request: Request, error: Exception) -> JSONResponse:
    service_name = "PostgreSQL" if isinstance(error, DATABASE_OUTAGE_ERRORS) else "Redis"
    logger.error("%s is unavailable: %r", service_name, error)
    message = f"{service_name} is unavailable"
    return build_error_response(ApiError(ErrorCode.SERVICE_UNAVAILABLE, message))


async def handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
    # Starlette re-raises the exception after this response, and Uvicorn logs it.
    return build_error_response(ApiError(ErrorCode.INTERNAL_ERROR, "Internal server error"))


def register_error_handlers(app: FastAPI) -> None:
    app.exception_handler(ApiError)(handle_api_error)
    app.exception_handler(HTTPException)(handle_framework_error)
    app.exception_handler(RequestValidationError)(handle_validation_error)
    for error_type in (*DATABASE_OUTAGE_ERRORS, RedisError, BrokerError):
        app.exception_handler(error_type)(handle_outage)
    app.exception_handler(Exception)(handle_unexpected_error)
