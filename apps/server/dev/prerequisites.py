import socket
import sys
from collections.abc import Iterable

import asyncpg
from redis.asyncio import Redis
from redis.exceptions import RedisError

from dev.databases import create_database
from dev.environment import HOST
from mouy.core.settings import Settings


async def check_prerequisites(settings: Settings, ports: Iterable[int]) -> None:
    """Exit with one line that names the first missing prerequisite."""
    try:
        await create_database(settings.database_url)
    except (OSError, asyncpg.PostgresError) as error:
        sys.exit(f"PostgreSQL is not usable ({error}). Start it, or set DATABASE_URL.")

    try:
        async with Redis.from_url(settings.redis_url) as redis:
            await redis.ping()
    except RedisError as error:
        sys.exit(f"Redis is not reachable ({error}). Start it, or set REDIS_URL.")

    for port in ports:
        try:
            socket.create_server((HOST, port)).close()
        except OSError:
            sys.exit(f"Port {port} is in use. Stop the program that uses it, or set MOUY_DEV_PORT.")
