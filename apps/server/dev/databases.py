import asyncio
from contextlib import suppress

import asyncpg

from dev.environment import get_database_name
from mouy.core.settings import Settings
from mouy.migrations import upgrade_database


async def create_database(database_url: str) -> None:
    with suppress(asyncpg.DuplicateDatabaseError):
        await _execute_on_server(database_url, "CREATE DATABASE {name}")


async def drop_database(database_url: str) -> None:
    await _execute_on_server(database_url, "DROP DATABASE IF EXISTS {name} WITH (FORCE)")


async def prepare_database(settings: Settings) -> None:
    """Create the database if it is missing, and migrate it."""
    await create_database(settings.database_url)
    await asyncio.to_thread(upgrade_database, settings)


async def _execute_on_server(database_url: str, template: str) -> None:
    connection = await asyncpg.connect(database_url, database="postgres")
    try:
        await connection.execute(template.format(name=f'"{get_database_name(database_url)}"'))
    finally:
        await connection.close()
