"""Settings that point the server at the fake providers."""

import base64
import os
import socket
from collections.abc import Mapping
from contextlib import ExitStack
from dataclasses import dataclass
from pathlib import Path
from urllib.parse import urlsplit

from mouy.core.settings import Settings

HOST = "127.0.0.1"
DATABASE_URL = os.environ.get("DATABASE_URL", f"postgresql://{HOST}:5432/mouy_dev")
REDIS_URL = os.environ.get("REDIS_URL", f"redis://{HOST}:6379/0")
DATA_DIRECTORY = Path(__file__).parent.parent / ".data"


@dataclass(frozen=True)
class Ports:
    api: int
    providers: int
    smtp: int


def find_free_ports(count: int) -> list[int]:
    with ExitStack() as stack:
        sockets = [stack.enter_context(socket.create_server((HOST, 0))) for _ in range(count)]
        return [listener.getsockname()[1] for listener in sockets]


def replace_url_path(url: str, path: str) -> str:
    """Return `url` with another database name or Redis database number."""
    parts = urlsplit(url)
    query = f"?{parts.query}" if parts.query else ""
    return f"{parts.scheme}://{parts.netloc}/{path}{query}"


def get_database_name(database_url: str) -> str:
    return urlsplit(database_url).path.lstrip("/")


def build_environment(
    ports: Ports, database_url: str, redis_url: str, media_directory: Path
) -> dict[str, str]:
    providers_url = f"http://{HOST}:{ports.providers}"
    return {
        "DATABASE_URL": database_url,
        "REDIS_URL": redis_url,
        "SECRET_KEY": "development-only-secret-key-0123456789",
        "TOKEN_ENCRYPTION_KEYS": base64.urlsafe_b64encode(b"development-only" * 2).decode(),
        "PUBLIC_BASE_URL": f"http://{HOST}:{ports.api}",
        "SMTP_URL": f"smtp://{HOST}:{ports.smtp}",
        "MAIL_FROM": "Mouy <sign-in@example.com>",
        "MEDIA_STORAGE_URL": media_directory.resolve().as_uri(),
        "LLM_BASE_URL": f"{providers_url}/llm",
        "LLM_API_KEY": "fake-llm-key",
        "LLM_MODEL": "fake-model",
        "TELEGRAM_API_URL": f"{providers_url}/telegram",
        "META_APP_ID": "100200300",
        "META_APP_SECRET": "fake-meta-app-secret",
        "META_VERIFY_TOKEN": "fake-meta-verify-token",
        "GRAPH_API_URL": f"{providers_url}/graph",
        "META_DIALOG_URL": f"{providers_url}/graph",
        "META_MEDIA_ORIGINS": providers_url,
    }


def parse_settings(environment: Mapping[str, str]) -> Settings:
    return Settings.model_validate({name.lower(): value for name, value in environment.items()})
