from typing import Annotated, Any

from fastapi import Depends, Response
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from evenhour.auth.service import check_session, renew_token
from evenhour.auth.tokens import TokenClaims, UnauthenticatedError, decode_token
from evenhour.dependencies import ClientIp, ResourcesDep
from evenhour.errors import ErrorCode, declare_errors

RENEWED_TOKEN_HEADER = "X-Renewed-Token"  # noqa: S105 (a header name, not a credential)

bearer_scheme = HTTPBearer(auto_error=False)


async def read_bearer_token(
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
    resources: ResourcesDep,
    response: Response,
) -> TokenClaims:
    if credentials is None:
        raise UnauthenticatedError("The Authorization header must hold a bearer token")
    database, secret_key = resources.database, resources.settings.secret_key
    claims = decode_token(credentials.credentials, secret_key)
    if claims.is_due_for_renewal:
        response.headers[RENEWED_TOKEN_HEADER] = await renew_token(database, secret_key, claims)
    return claims


# The token may be revoked: a route that takes this must include `SESSION_EXISTS` in its query.
UncheckedCaller = Annotated[TokenClaims, Depends(read_bearer_token)]


async def authenticate_request(claims: UncheckedCaller, resources: ResourcesDep) -> TokenClaims:
    await check_session(resources.database, claims)
    return claims


Caller = Annotated[TokenClaims, Depends(authenticate_request)]


async def limit_code_lookups(caller: Caller, client_ip: ClientIp, resources: ResourcesDep) -> None:
    """Bound the guessing of join codes and partner codes, which share one allowance."""
    limiter, settings = resources.rate_limiter, resources.settings
    await limiter.count_request(
        "code-lookups-per-user", caller.user_id, settings.hourly_code_lookups_per_user
    )
    await limiter.count_request(
        "code-lookups-per-ip", client_ip, settings.hourly_code_lookups_per_ip
    )


def declare_authenticated_errors(*codes: ErrorCode) -> dict[int | str, dict[str, Any]]:
    return declare_errors(ErrorCode.UNAUTHENTICATED, *codes)
