"""Authentication of Meta's requests. Every check fails while the Meta app is not configured."""

import base64
import hmac

from mouy.core.encryption import compare_secrets
from mouy.core.settings import Settings
from mouy.providers.wire import WireModel, parse_json


class SignedRequest(WireModel):
    user_id: str


def verify_subscription(settings: Settings, mode: str, verify_token: str) -> bool:
    if settings.meta_verify_token is None or mode != "subscribe":
        return False
    return compare_secrets(verify_token, settings.meta_verify_token.get_secret_value())


def verify_signature(settings: Settings, body: bytes, header: str) -> bool:
    """Check X-Hub-Signature-256 against the raw `body`. Serialised again, Khmer text differs."""
    digest = _sign_content(settings, body)
    return digest is not None and compare_secrets(header, f"sha256={digest.hex()}")


def parse_signed_request(settings: Settings, signed_request: str) -> SignedRequest:
    """Parse `<signature>.<payload>`, or raise ValueError."""
    signature, _, payload = signed_request.partition(".")
    digest = _sign_content(settings, payload.encode())
    if digest is None or not hmac.compare_digest(_decode_base64url(signature), digest):
        raise ValueError("signed_request has an invalid signature")
    return parse_json(_decode_base64url(payload), SignedRequest)


def _sign_content(settings: Settings, content: bytes) -> bytes | None:
    if settings.meta_app_secret is None:
        return None
    return hmac.digest(settings.meta_app_secret.get_secret_value().encode(), content, "sha256")


def _decode_base64url(text: str) -> bytes:
    return base64.urlsafe_b64decode(text + "==")
