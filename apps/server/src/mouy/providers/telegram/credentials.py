from hashlib import sha256

import regex

from mouy.core.encryption import compare_secrets
from mouy.core.text import convert_khmer_digits, remove_invisible_characters

BOT_TOKEN = regex.compile(r"(?<![0-9])[1-9][0-9]*:[A-Za-z0-9_-]+")
MAX_BOT_TOKEN_LENGTH = 80


def extract_bot_token(text: str) -> str | None:
    """Find the token in `text`, which may be BotFather's whole message."""
    candidates: list[str] = BOT_TOKEN.findall(
        convert_khmer_digits(remove_invisible_characters(text))
    )
    # A copied message can also contain its time, such as 10:45.
    token = max(candidates, key=len, default="")
    return token if 0 < len(token) <= MAX_BOT_TOKEN_LENGTH else None


def hash_secret_token(secret_token: str) -> str:
    # Unkeyed, so that registered webhooks outlive a rotation of SECRET_KEY.
    return sha256(secret_token.encode()).hexdigest()


def verify_secret_token(header: str, expected_hash: str | None) -> bool:
    """Check the X-Telegram-Bot-Api-Secret-Token header. An unlinked channel has no hash."""
    return expected_hash is not None and compare_secrets(hash_secret_token(header), expected_hash)
