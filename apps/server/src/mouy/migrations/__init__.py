"""Alembic migrations, inside the package so that an installed wheel can migrate."""

from alembic import command
from alembic.config import Config

from mouy.core.settings import Settings


def create_alembic_config(settings: Settings) -> Config:
    config = Config(attributes={"settings": settings})
    config.set_main_option("script_location", "mouy:migrations")
    return config


def upgrade_database(settings: Settings) -> None:
    command.upgrade(create_alembic_config(settings), "head")
