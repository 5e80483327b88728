from mouy.providers.errors import (
    BrokenChannelError,
    FailureReason,
    ProviderError,
    RejectedError,
    RetryableError,
)
from mouy.providers.telegram.schemas import Failure
from mouy.providers.transport import build_unanswered_error

INVALID_TOKEN_CODES = (401, 404, 421)
REASONS_BY_DESCRIPTION: dict[str, FailureReason] = {
    "chat not found": "customer_not_found",
    "voice_messages_forbidden": "voice_forbidden",
    "restricted receiving of voice": "voice_forbidden",
    "file is too big": "media_too_large",
    "photo_invalid_dimensions": "media_rejected",
    "image_process_failed": "media_rejected",
    "method not found": "rejected",
}


def classify_failure(failure: Failure, *, is_idempotent: bool) -> ProviderError:
    code = failure.error_code
    description = failure.description.lower()
    message = f"Telegram error {code}: {failure.description}"

    if code >= 500:
        return build_unanswered_error(message, is_idempotent=is_idempotent)
    for fragment, reason in REASONS_BY_DESCRIPTION.items():
        if fragment in description:
            return RejectedError(reason, message)
    if code in INVALID_TOKEN_CODES or "logged out" in description:
        return BrokenChannelError("token_revoked", message)
    if code == 403:
        return RejectedError("customer_blocked", message)
    if code == 429:
        return RetryableError("rate_limited", message, failure.parameters.retry_after)
    if code == 409 or "temporarily unavailable" in description:
        return RetryableError("provider_unavailable", message)
    return RejectedError("rejected", message)
