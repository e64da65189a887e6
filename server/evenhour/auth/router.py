import asyncio

from fastapi import APIRouter

from evenhour.auth import service
from evenhour.auth.dependencies import Caller, declare_authenticated_errors
from evenhour.auth.schemas import CodeRequest, CodeVerification, SignInResult
from evenhour.auth.tasks import SEND_SIGN_IN_CODE
from evenhour.dependencies import ClientIp, ResourcesDep, SessionDep
from evenhour.errors import ErrorCode, declare_errors

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/request-code", status_code=204, responses=declare_errors(ErrorCode.RATE_LIMITED))
async def request_sign_in_code(
    body: CodeRequest, client_ip: ClientIp, resources: ResourcesDep
) -> None:
    """Queue a mail with a six-digit code. The response is the same for every address."""
    limiter, settings = resources.rate_limiter, resources.settings
    await limiter.count_request(
        "code-requests-per-ip", client_ip, settings.hourly_code_requests_per_ip
    )
    await limiter.count_request(
        "code-requests-per-email", body.email, settings.hourly_code_requests_per_email
    )
    await asyncio.to_thread(resources.celery.tasks[SEND_SIGN_IN_CODE].delay, body.email)


@router.post(
    "/verify", responses=declare_errors(ErrorCode.INVALID_SIGN_IN_CODE, ErrorCode.RATE_LIMITED)
)
async def verify_sign_in_code(
    body: CodeVerification, client_ip: ClientIp, resources: ResourcesDep, session: SessionDep
) -> SignInResult:
    """Exchange a code for a token. The first sign-in of an address creates its account."""
    limiter, settings = resources.rate_limiter, resources.settings
    await limiter.count_request(
        "verifications-per-ip", client_ip, settings.hourly_verifications_per_ip
    )
    await limiter.count_request(
        "verifications-per-email", body.email, settings.hourly_verifications_per_email
    )
    return await service.sign_in(session, settings.secret_key, body.email, body.code)


@router.post("/sign-out", status_code=204, responses=declare_authenticated_errors())
async def sign_out(caller: Caller, resources: ResourcesDep, session: SessionDep) -> None:
    """Revoke every token of this sign-in. Other devices stay signed in."""
    await service.sign_out(session, resources.events, caller)
