import math
import time

from limits import RateLimitItem
from limits.aio.storage import RedisStorage
from limits.aio.strategies import FixedWindowRateLimiter, RateLimiter
from redis.asyncio import Redis

from mouy.core.errors import RateLimitedError


def create_rate_limiter(redis: Redis) -> RateLimiter:
    storage = RedisStorage(
        "async+redis://",
        implementation="redispy",
        connection_pool=redis.connection_pool,  # type: ignore[arg-type]  # Documented, but untyped.
    )
    return FixedWindowRateLimiter(storage)


async def enforce_rate_limit(rate_limiter: RateLimiter, limit: RateLimitItem, key: str) -> None:
    """Count one request for `key`, and raise RateLimitedError if that exceeds `limit`."""
    if await rate_limiter.hit(limit, key):
        return
    window = await rate_limiter.get_window_stats(limit, key)
    raise RateLimitedError(
        f"rate limit of {limit} exceeded",
        retry_after_seconds=max(1, math.ceil(window.reset_time - time.time())),
    )
