"""The Telegram Bot API."""

from mouy.providers.telegram.credentials import (
    extract_bot_token,
    hash_secret_token,
    verify_secret_token,
)
from mouy.providers.telegram.parser import parse_update
from mouy.providers.telegram.provider import TelegramProvider, fetch_bot_identity

__all__ = [
    "TelegramProvider",
    "extract_bot_token",
    "fetch_bot_identity",
    "hash_secret_token",
    "parse_update",
    "verify_secret_token",
]
