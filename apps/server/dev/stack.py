"""The addresses and settings of `npm run dev`."""

import os

from dev.environment import (
    DATA_DIRECTORY,
    DATABASE_URL,
    HOST,
    REDIS_URL,
    Ports,
    build_environment,
    get_database_name,
)
from mouy.core.settings import Settings

BASE_PORT = int(os.environ.get("MOUY_DEV_PORT", "8000"))
PORTS = Ports(api=BASE_PORT, providers=BASE_PORT + 1, smtp=BASE_PORT + 3)
API_URL = f"http://{HOST}:{PORTS.api}"
PREVIEW_PORT = BASE_PORT + 2
MEDIA_DIRECTORY = DATA_DIRECTORY / get_database_name(DATABASE_URL)


def build_dev_environment() -> dict[str, str]:
    return build_environment(PORTS, DATABASE_URL, REDIS_URL, MEDIA_DIRECTORY)


def uses_fake_channels(settings: Settings) -> bool:
    """Return False if the environment points a channel at its real provider."""
    defaults = build_dev_environment()
    return (
        settings.telegram_api_url == defaults["TELEGRAM_API_URL"]
        and settings.graph_api_url == defaults["GRAPH_API_URL"]
    )
