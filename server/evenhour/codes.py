"""Codes that people read aloud and type: join codes, partner codes and sign-in codes."""

import secrets
import unicodedata
from typing import Annotated

from pydantic import AfterValidator, Field
from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

CODE_LENGTH = 6
# 0, 1, I, L and O are omitted because they are easy to confuse.
CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"


def normalize_code(code: str) -> str:
    """NFKC converts the full-width characters of East Asian keyboards."""
    characters = unicodedata.normalize("NFKC", code)
    return "".join(character for character in characters if character.isalnum()).upper()


TypedCode = Annotated[
    str,
    Field(max_length=32, description="Letter case, spaces and hyphens are ignored."),
    AfterValidator(normalize_code),
]


def generate_code(alphabet: str) -> str:
    return "".join(secrets.choice(alphabet) for _ in range(CODE_LENGTH))


async def generate_unused_code(session: AsyncSession, column: InstrumentedAttribute[str]) -> str:
    while True:
        code = generate_code(CODE_ALPHABET)
        if not await session.scalar(select(exists().where(column == code))):
            return code
