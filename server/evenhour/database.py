"""The declarative base and the connection pool."""

import asyncio
from collections.abc import Mapping, Sequence
from datetime import datetime
from typing import Any, ClassVar

from pydantic import PostgresDsn
from sqlalchemy import URL, DateTime, Executable, MetaData, Row, make_url
from sqlalchemy.exc import DBAPIError
from sqlalchemy.ext.asyncio import async_sessionmaker, create_async_engine
from sqlalchemy.orm import DeclarativeBase

from evenhour.checkout_timeout import enforce_checkout_timeout
from evenhour.settings import DatabaseSettings

# The pool and connect timeouts add up to less than the app's 10-second request timeout.
POOL_TIMEOUT_SECONDS = 6
STATEMENT_TIMEOUT_SECONDS = 4
# A responsive server gets this long to report its own statement timeout.
CHECKOUT_GRACE_SECONDS = 1
CONNECT_ARGUMENTS = {"connect_timeout": 3, "tcp_user_timeout": 5000}


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "uq": "uq_%(table_name)s_%(column_0_name)s",
            "ix": "ix_%(table_name)s_%(column_0_name)s",
        }
    )
    type_annotation_map: ClassVar = {datetime: DateTime(timezone=True)}


def build_engine_url(database_url: PostgresDsn | str) -> URL:
    return make_url(str(database_url)).set(drivername="postgresql+psycopg")


class Database:
    """One pool with two entry points: transactional sessions and single-statement reads."""

    def __init__(
        self, settings: DatabaseSettings, statement_timeout_seconds: int = STATEMENT_TIMEOUT_SECONDS
    ) -> None:
        options = f"-c statement_timeout={statement_timeout_seconds}s"
        self.engine = create_async_engine(
            build_engine_url(settings.database_url),
            isolation_level="AUTOCOMMIT",
            pool_size=settings.database_pool_size,
            max_overflow=0,
            pool_timeout=POOL_TIMEOUT_SECONDS,
            connect_args={**CONNECT_ARGUMENTS, "options": options},
            hide_parameters=True,
        )
        enforce_checkout_timeout(self.engine, statement_timeout_seconds + CHECKOUT_GRACE_SECONDS)
        self.create_session = async_sessionmaker(
            self.engine.execution_options(isolation_level="READ COMMITTED"), expire_on_commit=False
        )
        # The pool lets a new request overtake waiting ones, which starves some under load.
        # A semaphore admits them in arrival order.
        self._read_semaphore = asyncio.Semaphore(settings.database_pool_size)

    async def fetch_rows(
        self, statement: Executable, parameters: Mapping[str, object] | None = None
    ) -> Sequence[Row[*tuple[Any, ...]]]:
        """Run one read-only `statement` without the BEGIN and ROLLBACK round trips.

        A stale pooled connection invalidates the whole pool and the read is repeated once. Every
        authenticated request starts with such a read, so no ping is needed at checkout.
        """
        async with asyncio.timeout(POOL_TIMEOUT_SECONDS), self._read_semaphore:
            try:
                return await self._execute(statement, parameters)
            except DBAPIError as error:
                if not error.connection_invalidated:
                    raise
                return await self._execute(statement, parameters)

    async def _execute(
        self, statement: Executable, parameters: Mapping[str, object] | None
    ) -> Sequence[Row[*tuple[Any, ...]]]:
        async with self.engine.connect() as connection:
            return (await connection.execute(statement, parameters)).all()
