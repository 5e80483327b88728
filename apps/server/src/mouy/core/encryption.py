import hmac

from cryptography.fernet import Fernet, MultiFernet

from mouy.core.settings import Settings


def encrypt_secret(settings: Settings, plaintext: str) -> str:
    return _create_cipher(settings).encrypt(plaintext.encode()).decode()


def decrypt_secret(settings: Settings, ciphertext: str) -> str:
    return _create_cipher(settings).decrypt(ciphertext).decode()


def calculate_keyed_hash(settings: Settings, purpose: str, value: str) -> str:
    """HMAC-SHA256 under SECRET_KEY. A hash made for one `purpose` is invalid for any other."""
    key = settings.secret_key.get_secret_value().encode()
    return hmac.digest(key, f"{purpose}:{value}".encode(), "sha256").hex()


def compare_secrets(actual: str, expected: str) -> bool:
    """Compare in constant time. Unlike `hmac.compare_digest`, accept non-ASCII text."""
    return hmac.compare_digest(actual.encode(), expected.encode())


def _create_cipher(settings: Settings) -> MultiFernet:
    return MultiFernet([Fernet(key.get_secret_value()) for key in settings.token_encryption_keys])
