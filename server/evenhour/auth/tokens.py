"""Session tokens: JWTs that name an `AuthSession`."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from functools import cache
from uuid import UUID

import jwt
from pydantic import SecretStr

from evenhour.errors import ApiError, ErrorCode

ALGORITHM = "HS256"
TOKEN_LIFETIME = timedelta(days=90)
RENEWAL_AGE = timedelta(days=1)


class UnauthenticatedError(ApiError):
    def __init__(self, message: str) -> None:
        super().__init__(ErrorCode.UNAUTHENTICATED, message, {"WWW-Authenticate": "Bearer"})


@dataclass(frozen=True)
class TokenClaims:
    user_id: UUID
    session_id: UUID
    expires_at: datetime

    @property
    def is_due_for_renewal(self) -> bool:
        return self.expires_at < compute_token_expiry() - RENEWAL_AGE


def compute_token_expiry() -> datetime:
    return datetime.now(UTC) + TOKEN_LIFETIME


@cache
def load_signing_key(secret_key: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret_key.get_secret_value(), ALGORITHM)


def encode_token(claims: TokenClaims, secret_key: SecretStr) -> str:
    payload = {"sub": str(claims.user_id), "sid": str(claims.session_id), "exp": claims.expires_at}
    return jwt.encode(payload, load_signing_key(secret_key), ALGORITHM)


def decode_token(token: str, secret_key: SecretStr) -> TokenClaims:
    """Verify the signature and expiry of `token`. The caller must check for revocation."""
    try:
        payload = jwt.decode(
            token,
            load_signing_key(secret_key),
            [ALGORITHM],
            options={"require": ["sub", "sid", "exp"]},
        )
    except jwt.InvalidTokenError as error:
        raise UnauthenticatedError("The token is invalid or expired") from error
    expires_at = datetime.fromtimestamp(payload["exp"], UTC)
    return TokenClaims(UUID(payload["sub"]), UUID(payload["sid"]), expires_at)
