from dataclasses import dataclass

import httpx
from limits.aio.strategies import RateLimiter
from redis.asyncio import Redis
from redis.asyncio.retry import Retry
from redis.backoff import NoBackoff
from sqlalchemy.ext.asyncio import AsyncEngine

from mouy.core.database import create_engine
from mouy.core.job_queue import CeleryJobQueue, JobQueue
from mouy.core.rate_limit import create_rate_limiter
from mouy.core.settings import Settings

HTTP_TIMEOUT = httpx.Timeout(20, connect=5)
REDIS_TIMEOUT_SECONDS = 2
MAX_REDIS_CONNECTIONS = 1000


@dataclass(frozen=True)
class AppContext:
    """The connections of one process, shared by its requests or jobs."""

    settings: Settings
    engine: AsyncEngine
    redis: Redis
    http_client: httpx.AsyncClient
    job_queue: JobQueue
    rate_limiter: RateLimiter

    async def aclose(self) -> None:
        await self.http_client.aclose()
        await self.redis.aclose()
        await self.engine.dispose()


def create_context(settings: Settings, job_queue: JobQueue | None = None) -> AppContext:
    redis = Redis.from_url(
        settings.redis_url,
        decode_responses=True,
        max_connections=MAX_REDIS_CONNECTIONS,
        socket_timeout=REDIS_TIMEOUT_SECONDS,
        socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
        socket_keepalive=True,
        # A silent reconnection would hide from subscribers that they missed events.
        retry=Retry(NoBackoff(), retries=0),
    )
    return AppContext(
        settings=settings,
        engine=create_engine(settings),
        redis=redis,
        http_client=httpx.AsyncClient(timeout=HTTP_TIMEOUT),
        job_queue=job_queue or CeleryJobQueue(settings),
        rate_limiter=create_rate_limiter(redis),
    )
