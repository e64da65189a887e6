"""Carries events between API processes through one Redis pub/sub channel."""

import asyncio
import logging
from collections.abc import Iterable, Iterator
from contextlib import contextmanager
from uuid import UUID

from pydantic import BaseModel, ValidationError
from redis import RedisError
from redis.asyncio import Redis

from evenhour.events.schemas import ReadyEvent, ServerEvent

logger = logging.getLogger(__name__)

RESUBSCRIBE_DELAY_SECONDS = 1
POLL_TIMEOUT_SECONDS = 30
MAX_QUEUED_EVENT_COUNT = 100

EventQueue = asyncio.Queue[ServerEvent]


class Envelope(BaseModel):
    events: list[ServerEvent]
    recipient_ids: set[UUID]


def enqueue_event(queue: EventQueue, event: ServerEvent) -> None:
    """Add `event`. A full queue is replaced by one `ReadyEvent`, which supersedes its content."""
    if queue.full():
        while not queue.empty():
            queue.get_nowait()
        event = ReadyEvent()
    queue.put_nowait(event)


class EventBus:
    def __init__(self, redis: Redis) -> None:
        self._redis = redis
        # Channels are global across Redis databases, so the name includes the database number.
        database_number = redis.connection_pool.connection_kwargs.get("db", 0)
        self._channel = f"evenhour:events:{database_number}"
        self._queues_by_user_id: dict[UUID, set[EventQueue]] = {}

    async def publish(self, recipient_ids: Iterable[UUID], *events: ServerEvent) -> None:
        """Publish `events` best-effort. Call this after the commit that they describe.

        They share one message, so an unresponsive Redis delays the caller by one timeout.
        """
        envelope = Envelope(events=list(events), recipient_ids=set(recipient_ids))
        try:
            await self._redis.publish(self._channel, envelope.model_dump_json())
        except RedisError as error:
            logger.warning("Dropped the events %s: %s", [event.type for event in events], error)

    @contextmanager
    def subscribe(self, user_id: UUID) -> Iterator[EventQueue]:
        """Yield a queue of the events for `user_id`, starting with a `ReadyEvent`."""
        queue = EventQueue(MAX_QUEUED_EVENT_COUNT)
        queue.put_nowait(ReadyEvent())
        queues = self._queues_by_user_id.setdefault(user_id, set())
        queues.add(queue)
        try:
            yield queue
        finally:
            queues.remove(queue)
            if not queues:
                del self._queues_by_user_id[user_id]

    async def relay_events(self) -> None:
        """Forward channel messages to this process's subscribers until cancelled."""
        while True:
            try:
                await self._read_channel()
            except (RedisError, ValidationError) as error:
                logger.warning("The event subscription failed and will be retried: %s", error)
                await asyncio.sleep(RESUBSCRIBE_DELAY_SECONDS)

    async def _read_channel(self) -> None:
        async with self._redis.pubsub() as pubsub:
            await pubsub.subscribe(self._channel)
            while True:
                match await pubsub.get_message(timeout=POLL_TIMEOUT_SECONDS):
                    case {"type": "message", "data": data}:
                        envelope = Envelope.model_validate_json(data)
                        for event in envelope.events:
                            self._deliver(event, envelope.recipient_ids)
                    case {"type": "subscribe"}:
                        # Events published before this (re)subscription are lost.
                        self._deliver(ReadyEvent(), self._queues_by_user_id)
                    case None:
                        # A write exposes a connection that was dropped without a FIN.
                        await pubsub.ping()

    def _deliver(self, event: ServerEvent, recipient_ids: Iterable[UUID]) -> None:
        for user_id in recipient_ids:
            for queue in self._queues_by_user_id.get(user_id, ()):
                enqueue_event(queue, event)
