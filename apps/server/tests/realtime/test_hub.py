import asyncio
from contextlib import aclosing, closing
from urllib.parse import urlsplit

import httpx
import pytest
from redis.asyncio import Redis

from dev.environment import HOST, REDIS_URL
from mouy.realtime.hub import EventHub


class RedisProxy:
    """Forwards connections to Redis. While `is_stalled`, it keeps them open and drops the data."""

    is_stalled = False

    async def forward_connection(self, client_reader, client_writer):
        address = urlsplit(REDIS_URL)
        reader, writer = await asyncio.open_connection(address.hostname, address.port or 6379)
        await asyncio.gather(
            self._copy_stream(client_reader, writer), self._copy_stream(reader, client_writer)
        )

    async def _copy_stream(self, reader, writer):
        with closing(writer):
            while data := await reader.read(4096):
                if not self.is_stalled:
                    writer.write(data)


@pytest.fixture
def redis_proxy():
    return RedisProxy()


@pytest.fixture
async def hub(redis_proxy):
    async with await asyncio.start_server(redis_proxy.forward_connection, HOST) as server:
        url = httpx.URL(REDIS_URL).copy_with(host=HOST, port=server.sockets[0].getsockname()[1])
        redis = Redis.from_url(str(url), decode_responses=True)
        async with redis, aclosing(EventHub(redis)) as hub:
            yield hub


async def test_stream_ends_when_redis_stops_answering(hub, redis_proxy):
    async with hub.subscribe("example") as publications, asyncio.timeout(20):
        redis_proxy.is_stalled = True

        assert [publication async for publication in publications] == []
