from mouy.providers.errors import (
    BrokenChannelError,
    FailureReason,
    ProviderError,
    RejectedError,
    RetryableError,
)
from mouy.providers.messenger.graph_schemas import GraphError
from mouy.providers.transport import build_unanswered_error

UNKNOWN_ERROR_CODE = 1
TEMPORARY_FAILURE_CODES = (2, 1200)
RATE_LIMIT_CODES = (4, 17, 32, 613, 80001, 80006)
INVALID_TOKEN_CODES = (102, 190)
INVALID_TOKEN_SUBCODES = (458, 459, 460, 463, 464, 467, 492)
PERMISSION_CODES = (10, *range(200, 300))
REASONS_BY_SUBCODE: dict[int | None, FailureReason] = {
    2018278: "window_closed",
    2018065: "window_closed",
    2534022: "window_closed",
    1545041: "customer_blocked",
    2018108: "customer_blocked",
    2018028: "app_not_approved",
    1893063: "page_restricted",
    2018300: "thread_controlled",
    2018321: "thread_controlled",
    2018001: "customer_not_found",
    2018008: "media_rejected",
    2018047: "media_rejected",
    2018109: "media_too_large",
}
REASONS_BY_CODE: dict[int, FailureReason] = {
    551: "customer_blocked",
    368: "page_restricted",
    2022: "page_restricted",
}


class PermissionDeniedError(RejectedError):
    """Graph uses the same codes for a permission that the seller withdrew and for other causes."""


def classify_error(error: GraphError, *, is_idempotent: bool) -> ProviderError:
    """Classify by subcode, then by code. Graph's own message is omitted: it can quote a token."""
    code, subcode = error.code, error.error_subcode
    message = f"Graph error code={code} error_subcode={subcode}"

    if reason := REASONS_BY_SUBCODE.get(subcode) or REASONS_BY_CODE.get(code):
        return RejectedError(reason, message)
    if subcode in INVALID_TOKEN_SUBCODES or code in INVALID_TOKEN_CODES:
        return BrokenChannelError("token_revoked", message)
    if code in RATE_LIMIT_CODES:
        return RetryableError("rate_limited", message)
    if code in TEMPORARY_FAILURE_CODES:
        return RetryableError("provider_unavailable", message)
    if code in PERMISSION_CODES:
        return PermissionDeniedError("app_not_approved" if code == 200 else "rejected", message)
    if code == UNKNOWN_ERROR_CODE:
        return build_unanswered_error(message, is_idempotent=is_idempotent)
    return RejectedError("rejected", message)
