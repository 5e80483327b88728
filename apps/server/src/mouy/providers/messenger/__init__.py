"""The Messenger Platform and Facebook Login, both on Meta's Graph API."""

from mouy.providers.messenger.parser import parse_webhook
from mouy.providers.messenger.provider import MessengerProvider
from mouy.providers.messenger.signatures import (
    parse_signed_request,
    verify_signature,
    verify_subscription,
)

__all__ = [
    "MessengerProvider",
    "parse_signed_request",
    "parse_webhook",
    "verify_signature",
    "verify_subscription",
]
