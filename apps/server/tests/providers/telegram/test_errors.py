import pytest

from mouy.providers.errors import (
    BrokenChannelError,
    RejectedError,
    RetryableError,
    UnknownOutcomeError,
)
from mouy.providers.telegram.errors import classify_failure
from mouy.providers.telegram.schemas import Failure


def classify_send_failure(code, description):
    return classify_failure(Failure(error_code=code, description=description), is_idempotent=False)


@pytest.mark.parametrize(
    ("code", "description", "expected_class"),
    [
        (401, "Unauthorized", BrokenChannelError),
        (404, "Not Found", BrokenChannelError),
        (421, "Misdirected Request: forbidden token specified", BrokenChannelError),
        (400, "Logged out", BrokenChannelError),
        (400, "Bad Request: wrong file_id or the file is temporarily unavailable", RetryableError),
        (409, "Conflict: terminated by other setWebhook", RetryableError),
        (429, "Too Many Requests: retry after 5", RetryableError),
        (500, "Internal Server Error: restart", UnknownOutcomeError),
    ],
)
def test_failure_is_classified(code, description, expected_class):
    assert type(classify_send_failure(code, description)) is expected_class


@pytest.mark.parametrize(
    ("code", "description", "expected_reason"),
    [
        (403, "Forbidden: bot was blocked by the user", "customer_blocked"),
        (403, "Forbidden: user is deactivated", "customer_blocked"),
        (400, "Bad Request: chat not found", "customer_not_found"),
        (400, "Bad Request: VOICE_MESSAGES_FORBIDDEN", "voice_forbidden"),
        (400, "Bad Request: user restricted receiving of voice note messages", "voice_forbidden"),
        (400, "Bad Request: file is too big", "media_too_large"),
        (400, "Bad Request: PHOTO_INVALID_DIMENSIONS", "media_rejected"),
        (400, "Bad Request: message is too long", "rejected"),
        (404, "Not Found: method not found", "rejected"),
    ],
)
def test_rejection_has_a_reason(code, description, expected_reason):
    error = classify_send_failure(code, description)

    assert (type(error), error.reason) == (RejectedError, expected_reason)
