"""Exit with one line that names the first missing prerequisite of `npm run dev`."""

import asyncio
import socket
import sys
from dataclasses import astuple

import asyncpg
import typer
from redis import Redis, RedisError

from dev.databases import create_database
from dev.environment import DATABASE_URL, HOST, REDIS_URL
from dev.stack import PORTS, PREVIEW_PORT

METRO_PORT = 8081


def check_prerequisites(metro: bool = False) -> None:
    require_postgresql()
    require_redis()
    for port in (*astuple(PORTS), PREVIEW_PORT):
        if not is_port_free(port):
            sys.exit(f"Port {port} is in use. Stop the program that uses it, or set MOUY_DEV_PORT.")
    if metro and not is_port_free(METRO_PORT):
        sys.exit(f"Metro's port {METRO_PORT} is in use. Free it, or run: npm run dev -- --no-metro")


def require_postgresql() -> None:
    try:
        asyncio.run(create_database(DATABASE_URL))
    except (OSError, ValueError, asyncpg.PostgresError) as error:
        sys.exit(f"PostgreSQL is not usable ({error}). Start it, or set DATABASE_URL.")


def require_redis() -> None:
    try:
        with Redis.from_url(REDIS_URL) as redis:
            redis.ping()
    except (RedisError, ValueError) as error:
        sys.exit(f"Redis is not usable ({error}). Start it, or set REDIS_URL.")


def is_port_free(port: int) -> bool:
    try:
        socket.create_server((HOST, port)).close()
    except OSError:
        return False
    return True


if __name__ == "__main__":
    typer.run(check_prerequisites)
