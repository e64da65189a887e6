"""The clients that one API process shares between its requests."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass

from celery import Celery
from redis.asyncio import BlockingConnectionPool, Redis
from redis.asyncio.retry import Retry
from redis.backoff import NoBackoff
from redis.exceptions import ConnectionError as RedisConnectionError

from evenhour.database import Database
from evenhour.events.bus import EventBus
from evenhour.jobs import create_celery_app
from evenhour.rate_limits import RateLimiter
from evenhour.settings import Settings
from evenhour.voice.transcription import Transcriber

REDIS_TIMEOUT_SECONDS = 2


@dataclass(frozen=True)
class Resources:
    settings: Settings
    database: Database
    rate_limiter: RateLimiter
    events: EventBus
    celery: Celery
    transcriber: Transcriber | None


def create_redis(settings: Settings) -> Redis:
    pool = BlockingConnectionPool.from_url(
        str(settings.redis_url),
        timeout=REDIS_TIMEOUT_SECONDS,
        socket_timeout=REDIS_TIMEOUT_SECONDS,
        socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
        # One immediate retry replaces a connection that a Redis restart closed.
        retry=Retry(NoBackoff(), retries=1, supported_errors=(RedisConnectionError,)),
    )
    return Redis.from_pool(pool)


@asynccontextmanager
async def open_resources(
    settings: Settings, transcriber: Transcriber | None
) -> AsyncIterator[Resources]:
    """Create the clients. They connect lazily, so the API also starts during an outage."""
    database = Database(settings)
    redis = create_redis(settings)
    events = EventBus(redis)
    celery = create_celery_app(settings)
    relay_task = asyncio.create_task(events.relay_events())
    try:
        yield Resources(settings, database, RateLimiter(redis), events, celery, transcriber)
    finally:
        relay_task.cancel()
        await asyncio.wait([relay_task])
        celery.close()
        await redis.aclose()
        await database.engine.dispose()
