import pytest
from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import inspect

from dev.databases import (
    add_database_suffix,
    build_alembic_config,
    create_sync_engine,
    prepare_database,
)
from evenhour.models import Base


@pytest.fixture
def database_url(variables):
    """A database that was migrated from empty."""
    database_url = add_database_suffix(variables["DATABASE_URL"], "migrations")
    prepare_database(database_url, reset=True)
    return database_url


def test_migrations_match_the_models(database_url):
    with create_sync_engine(database_url).connect() as connection:
        context = MigrationContext.configure(connection, opts={"compare_server_default": True})

        assert compare_metadata(context, Base.metadata) == []


def test_migrations_can_be_reverted(database_url):
    command.downgrade(build_alembic_config(database_url), "base")

    assert inspect(create_sync_engine(database_url)).get_table_names() == ["alembic_version"]
