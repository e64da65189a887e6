"""Creates, migrates and empties local databases."""

from alembic import command
from alembic.config import Config
from sqlalchemy import Engine, NullPool, create_engine, text

from dev.environment import SERVER_DIRECTORY
from evenhour.database import build_engine_url


def create_sync_engine(database_url: str) -> Engine:
    return create_engine(
        build_engine_url(database_url),
        isolation_level="AUTOCOMMIT",
        poolclass=NullPool,
        connect_args={"connect_timeout": 3},
    )


def derive_database_url(database_url: str, database_name: str) -> str:
    """Return the URL of `database_name` on the server of `database_url`."""
    url = build_engine_url(database_url).set(database=database_name)
    return url.render_as_string(hide_password=False)


def add_database_suffix(database_url: str, suffix: str) -> str:
    return derive_database_url(database_url, f"{build_engine_url(database_url).database}_{suffix}")


def create_database_if_missing(database_url: str) -> None:
    name = build_engine_url(database_url).database or ""
    with create_sync_engine(derive_database_url(database_url, "postgres")).connect() as connection:
        query = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if not connection.scalar(query, {"name": name}):
            quoted_name = connection.dialect.identifier_preparer.quote(name)
            connection.execute(text(f"CREATE DATABASE {quoted_name}"))


def drop_all_tables(database_url: str) -> None:
    with create_sync_engine(database_url).connect() as connection:
        connection.execute(text("DROP SCHEMA public CASCADE; CREATE SCHEMA public"))


def build_alembic_config(database_url: str) -> Config:
    return Config(
        toml_file=SERVER_DIRECTORY / "pyproject.toml", attributes={"database_url": database_url}
    )


def prepare_database(database_url: str, *, reset: bool) -> None:
    """Create the database if it is missing and migrate it. `reset` deletes its data first."""
    create_database_if_missing(database_url)
    if reset:
        drop_all_tables(database_url)
    command.upgrade(build_alembic_config(database_url), "head")
