"""Write a migration from the difference between the models and the dev database."""

import asyncio

import typer
from alembic import command
from alembic.script import ScriptDirectory

from dev.databases import prepare_database
from dev.environment import parse_settings
from dev.stack import build_dev_environment
from mouy.migrations import create_alembic_config


def create_migration(message: str) -> None:
    settings = parse_settings(build_dev_environment())
    asyncio.run(prepare_database(settings))
    config = create_alembic_config(settings)
    last_revision = int(ScriptDirectory.from_config(config).get_current_head() or 0)
    command.revision(config, message, autogenerate=True, rev_id=f"{last_revision + 1:04d}")


if __name__ == "__main__":
    typer.run(create_migration)
