from dataclasses import replace

from pydantic import SecretStr
from sqlalchemy import bindparam, delete, exists, select, true, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from evenhour.auth.models import AuthSession
from evenhour.auth.schemas import SignInResult
from evenhour.auth.sign_in_codes import consume_sign_in_code
from evenhour.auth.tokens import (
    TokenClaims,
    UnauthenticatedError,
    compute_token_expiry,
    encode_token,
)
from evenhour.codes import generate_unused_code
from evenhour.database import Database
from evenhour.events.bus import EventBus
from evenhour.events.schemas import ReadyEvent
from evenhour.profiles.models import User
from evenhour.profiles.schemas import Profile

SESSION_EXISTS = exists().where(AuthSession.id == bindparam("session_id"))
SELECT_SESSION = select(true()).where(SESSION_EXISTS)


async def sign_in(
    session: AsyncSession, secret_key: SecretStr, email: str, code: str
) -> SignInResult:
    """Exchange `code` for a token. The first sign-in of `email` creates its account."""
    await consume_sign_in_code(session, secret_key, email, code)
    await session.execute(
        insert(User)
        .values(email=email, partner_code=await generate_unused_code(session, User.partner_code))
        .on_conflict_do_nothing(index_elements=[User.email])
    )
    user = (await session.scalars(select(User).where(User.email == email))).one()
    auth_session = AuthSession(user_id=user.id, expires_at=compute_token_expiry())
    session.add(auth_session)
    await session.commit()
    claims = TokenClaims(user.id, auth_session.id, auth_session.expires_at)
    return SignInResult(token=encode_token(claims, secret_key), profile=Profile.from_user(user))


async def check_session(database: Database, claims: TokenClaims) -> None:
    """Raise `UnauthenticatedError` if the session of `claims` was revoked."""
    if not await database.fetch_rows(SELECT_SESSION, {"session_id": claims.session_id}):
        raise UnauthenticatedError("The token was revoked")


async def renew_token(database: Database, secret_key: SecretStr, claims: TokenClaims) -> str:
    """Extend the session. Earlier tokens stay valid, so concurrent requests are unaffected."""
    await check_session(database, claims)
    expires_at = compute_token_expiry()
    async with database.create_session.begin() as session:
        await session.execute(
            update(AuthSession)
            .where(AuthSession.id == claims.session_id)
            .values(expires_at=expires_at)
        )
    return encode_token(replace(claims, expires_at=expires_at), secret_key)


async def sign_out(session: AsyncSession, events: EventBus, claims: TokenClaims) -> None:
    await session.execute(delete(AuthSession).where(AuthSession.id == claims.session_id))
    await session.commit()
    # A WebSocket checks its token before each event, so this closes those of the revoked session.
    await events.publish([claims.user_id], ReadyEvent())
