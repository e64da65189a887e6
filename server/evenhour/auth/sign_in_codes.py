"""Creation and single-use verification of sign-in codes."""

import asyncio
import string
from datetime import timedelta

from passlib.context import CryptContext
from pydantic import SecretStr
from sqlalchemy import delete, func, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from evenhour.auth.models import SignInCode
from evenhour.codes import generate_code
from evenhour.errors import ApiError, ErrorCode

CODE_LIFETIME_MINUTES = 10
MAX_ATTEMPT_COUNT = 5

hash_context = CryptContext(schemes=["pbkdf2_sha256"])


def add_pepper(code: str, secret_key: SecretStr) -> str:
    """Without the secret, a leaked hash of six digits could be reversed by enumeration."""
    return secret_key.get_secret_value() + code


async def create_sign_in_code(session: AsyncSession, secret_key: SecretStr, email: str) -> str:
    """Store the hash of a new code for `email`, replacing any earlier code."""
    code = generate_code(string.digits)
    values = {
        "code_hash": await asyncio.to_thread(hash_context.hash, add_pepper(code, secret_key)),
        "attempt_count": 0,
        "expires_at": func.now() + timedelta(minutes=CODE_LIFETIME_MINUTES),
    }
    await session.execute(
        insert(SignInCode)
        .values(email=email, **values)
        .on_conflict_do_update(index_elements=[SignInCode.email], set_=values)
    )
    await session.commit()
    return code


async def consume_sign_in_code(
    session: AsyncSession, secret_key: SecretStr, email: str, code: str
) -> None:
    """Delete the code of `email` if it equals `code`. The caller commits the deletion."""
    code_hash = await record_attempt(session, email)
    # For a None hash passlib runs a dummy verification, so timing does not reveal a pending code.
    is_match = await asyncio.to_thread(hash_context.verify, add_pepper(code, secret_key), code_hash)
    # Of concurrent requests with the correct code, only one deletes the row.
    deletion = (
        delete(SignInCode)
        .where(SignInCode.email == email, SignInCode.code_hash == code_hash)
        .returning(SignInCode.email)
    )
    if not is_match or await session.scalar(deletion) is None:
        raise ApiError(ErrorCode.INVALID_SIGN_IN_CODE, "code is incorrect, expired or used")


async def record_attempt(session: AsyncSession, email: str) -> str | None:
    """Commit one attempt for `email` and return the hash of its code if it is still usable."""
    code_hash = await session.scalar(
        update(SignInCode)
        .where(
            SignInCode.email == email,
            SignInCode.attempt_count < MAX_ATTEMPT_COUNT,
            SignInCode.expires_at > func.now(),
        )
        .values(attempt_count=SignInCode.attempt_count + 1)
        .returning(SignInCode.code_hash)
    )
    await session.commit()
    return code_hash
