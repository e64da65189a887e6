"""Fixtures. The API runs in Uvicorn on loopback, on real PostgreSQL and Redis."""

from contextlib import ExitStack
from unittest.mock import patch

import httpx
import pytest
from hypothesis import settings as hypothesis_settings
from redis import Redis
from sqlalchemy import create_engine

from dev.databases import prepare_database
from dev.environment import Addresses, build_local_variables, build_settings
from dev.mail_sink import MailSink, run_smtp_server
from dev.processes import find_free_port
from dev.transcriber import FixedTranscriber
from evenhour.app import create_app
from evenhour.database import build_engine_url
from evenhour.models import Base
from tests.support.factory import WEEK_START, Factory
from tests.support.servers import run_app

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")

TRANSCRIBER = FixedTranscriber("Call the dentist tomorrow at 9:30 am for 15 minutes")


@pytest.fixture(scope="session")
def variables():
    addresses = Addresses()
    prepare_database(addresses.test_database_url, reset=True)
    return build_local_variables(
        addresses.test_database_url, addresses.test_redis_url, find_free_port()
    )


@pytest.fixture(scope="session")
def settings(variables):
    return build_settings(variables)


@pytest.fixture(scope="session")
def engine(settings):
    engine = create_engine(build_engine_url(settings.database_url))
    yield engine
    engine.dispose()


@pytest.fixture(scope="session")
def redis(settings):
    with Redis.from_url(str(settings.redis_url)) as redis:
        yield redis


@pytest.fixture(scope="session")
def shared_client(settings):
    with run_app(create_app(settings, TRANSCRIBER)) as url, httpx.Client(base_url=url) as client:
        client.timeout = 30
        yield client


@pytest.fixture(scope="session", autouse=True)
def pin_current_week():
    """A run that crosses Monday 00:00 UTC must not move the range of accepted weeks."""
    with patch("evenhour.leaderboard.weeks.get_current_week_start", return_value=WEEK_START):
        yield


@pytest.fixture
def empty_storage(engine, redis):
    redis.flushdb()
    with engine.begin() as connection:
        for table in reversed(Base.metadata.sorted_tables):
            connection.execute(table.delete())


@pytest.fixture
def client(shared_client, empty_storage):
    """An anonymous client."""
    return shared_client


@pytest.fixture
def factory(client, engine, settings):
    return Factory(client, engine, settings)


@pytest.fixture
def user(factory):
    return factory.create_user("Ada")


@pytest.fixture
def other_user(factory):
    return factory.create_user("Ben")


@pytest.fixture
def exit_stack():
    with ExitStack() as stack:
        yield stack


@pytest.fixture
def start_api(variables, empty_storage, exit_stack):
    """Start another API with the given variables changed, and return its anonymous client."""

    def start(transcriber=TRANSCRIBER, **overrides):
        app = create_app(build_settings(variables | overrides), transcriber)
        url = exit_stack.enter_context(run_app(app))
        return exit_stack.enter_context(httpx.Client(base_url=url, timeout=30))

    return start


@pytest.fixture
def mailbox(settings):
    mails = []
    with run_smtp_server(MailSink(mails.append), settings.smtp_port):
        yield mails
