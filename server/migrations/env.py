"""Runs migrations on DATABASE_URL, or on the `database_url` attribute of the Alembic config."""

from alembic import context
from sqlalchemy import NullPool, create_engine

from evenhour.database import build_engine_url
from evenhour.models import Base
from evenhour.settings import DatabaseSettings

database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url

with create_engine(build_engine_url(database_url), poolclass=NullPool).connect() as connection:
    context.configure(
        connection=connection, target_metadata=Base.metadata, compare_server_default=True
    )
    with context.begin_transaction():
        context.run_migrations()
