import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from dataclasses import dataclass, field

import structlog
from anyio import WouldBlock, create_memory_object_stream
from anyio.streams.memory import MemoryObjectReceiveStream, MemoryObjectSendStream
from redis.asyncio import Redis
from redis.exceptions import RedisError

from mouy.core.context import REDIS_TIMEOUT_SECONDS

logger = structlog.get_logger()

# Holds the events of Meta's largest webhook batch.
MAX_BUFFERED_PUBLICATIONS = 5000
SUBSCRIBE_TIMEOUT_SECONDS = 5
PING_INTERVAL_SECONDS = 0.5
# A publisher drops its events after REDIS_TIMEOUT_SECONDS, so a silence that long ends the streams.
MAX_SILENT_INTERVAL_COUNT = int(REDIS_TIMEOUT_SECONDS / PING_INTERVAL_SECONDS)


@dataclass(frozen=True)
class Publication:
    topic: str
    payload: str


@dataclass
class Subscription:
    streams: set[MemoryObjectSendStream[Publication]] = field(default_factory=set)
    confirmed: asyncio.Event = field(default_factory=asyncio.Event)


class EventHub:
    """Shares one Redis pub/sub connection between all sockets of a process."""

    def __init__(self, redis: Redis) -> None:
        self._pubsub = redis.pubsub()
        self._subscriptions: dict[str, Subscription] = {}
        self._lock = asyncio.Lock()
        self._reader: asyncio.Task[None] | None = None

    @asynccontextmanager
    async def subscribe(
        self, *topics: str
    ) -> AsyncIterator[MemoryObjectReceiveStream[Publication]]:
        """Yield every publication from now on. The stream ends as soon as one may be missing."""
        sender, receiver = create_memory_object_stream[Publication](MAX_BUFFERED_PUBLICATIONS)
        with sender, receiver:
            try:
                async with asyncio.timeout(SUBSCRIBE_TIMEOUT_SECONDS):
                    for topic in topics:
                        await self._add_stream(topic, sender)
                yield receiver
            finally:
                for topic in topics:
                    await self._remove_stream(topic, sender)

    async def aclose(self) -> None:
        if self._reader:
            self._reader.cancel()
        await self._reset_subscriptions()

    async def _add_stream(self, topic: str, stream: MemoryObjectSendStream[Publication]) -> None:
        async with self._lock:
            subscription = self._subscriptions.setdefault(topic, Subscription())
            subscription.streams.add(stream)
            await self._pubsub.subscribe(topic)
            if self._reader is None:
                self._reader = asyncio.create_task(self._read_messages())
        await subscription.confirmed.wait()

    async def _remove_stream(self, topic: str, stream: MemoryObjectSendStream[Publication]) -> None:
        async with self._lock:
            subscription = self._subscriptions.get(topic)
            if subscription is None:
                return
            subscription.streams.discard(stream)
            if not subscription.streams:
                del self._subscriptions[topic]
                with suppress(RedisError):
                    await self._pubsub.unsubscribe(topic)

    async def _read_messages(self) -> None:
        try:
            while True:
                message = await self._receive_message()
                if message["channel"] not in self._subscriptions:
                    continue
                if message["type"] == "subscribe":
                    self._subscriptions[message["channel"]].confirmed.set()
                elif message["type"] == "message":
                    self._deliver_publication(Publication(message["channel"], message["data"]))
        except Exception:
            logger.warning("subscription_lost", exc_info=True)
            await self._reset_subscriptions()

    async def _receive_message(self) -> dict[str, str]:
        # Unlike one long timeout, a count of intervals does not expire on a blocked event loop.
        for _ in range(MAX_SILENT_INTERVAL_COUNT):
            if message := await self._pubsub.get_message(timeout=PING_INTERVAL_SECONDS):
                return dict(message)
            await self._pubsub.ping()
        raise TimeoutError(f"Redis answered no PING within {REDIS_TIMEOUT_SECONDS} s")

    def _deliver_publication(self, publication: Publication) -> None:
        for stream in list(self._subscriptions[publication.topic].streams):
            try:
                stream.send_nowait(publication)
            except WouldBlock:
                stream.close()
                for subscription in self._subscriptions.values():
                    subscription.streams.discard(stream)

    async def _reset_subscriptions(self) -> None:
        async with self._lock:
            for subscription in self._subscriptions.values():
                for stream in subscription.streams:
                    stream.close()
            self._subscriptions.clear()
            self._reader = None
            await self._pubsub.aclose()
