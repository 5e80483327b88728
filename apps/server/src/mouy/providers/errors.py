"""Failures of a channel provider, classified by what the caller may do next."""

from typing import Literal

FailureReason = Literal[
    "app_not_approved",
    "channel_error",
    "customer_blocked",
    "customer_not_found",
    "media_rejected",
    "media_too_large",
    "outcome_unknown",
    "page_restricted",
    "provider_unavailable",
    "rate_limited",
    "rejected",
    "thread_controlled",
    "voice_forbidden",
    "window_closed",
]
ChannelErrorReason = Literal[
    "token_revoked", "permission_missing", "webhook_replaced", "subscription_dropped"
]


class ProviderError(Exception):
    """The message holds no token, URL or customer text."""

    def __init__(self, reason: FailureReason, message: str) -> None:
        super().__init__(message)
        self.reason: FailureReason = reason


class RetryableError(ProviderError):
    """The provider certainly did not act on the request, and may accept it later."""

    def __init__(
        self, reason: FailureReason, message: str, retry_after_seconds: int | None = None
    ) -> None:
        super().__init__(reason, message)
        self.retry_after_seconds = retry_after_seconds


class UnknownOutcomeError(ProviderError):
    """The customer may have received the message. Only `send_message` raises this."""

    def __init__(self, message: str) -> None:
        super().__init__("outcome_unknown", message)


class RejectedError(ProviderError):
    """The provider refused this request and would refuse it again. The channel still works."""


class BrokenChannelError(ProviderError):
    """The channel does not work until the seller relinks it."""

    def __init__(self, channel_reason: ChannelErrorReason, message: str) -> None:
        super().__init__("channel_error", message)
        self.channel_reason: ChannelErrorReason = channel_reason
