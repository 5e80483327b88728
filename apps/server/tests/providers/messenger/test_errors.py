import pytest

from mouy.providers.errors import (
    BrokenChannelError,
    RejectedError,
    RetryableError,
    UnknownOutcomeError,
)
from mouy.providers.messenger.errors import classify_error
from mouy.providers.messenger.graph_schemas import GraphError


def classify_send_error(code, subcode=None):
    return classify_error(GraphError(code=code, error_subcode=subcode), is_idempotent=False)


@pytest.mark.parametrize(("code", "subcode"), [(190, None), (102, None), (190, 460), (200, 492)])
def test_invalid_token_breaks_the_channel(code, subcode):
    assert isinstance(classify_send_error(code, subcode), BrokenChannelError)


@pytest.mark.parametrize("code", [4, 17, 32, 613, 80001, 80006, 2, 1200])
def test_rate_limit_or_temporary_failure_is_retryable(code):
    assert isinstance(classify_send_error(code), RetryableError)


@pytest.mark.parametrize("subcode", [None, 1357046])
def test_unknown_error_has_an_unknown_outcome(subcode):
    assert isinstance(classify_send_error(1, subcode), UnknownOutcomeError)


@pytest.mark.parametrize(
    ("code", "subcode", "expected_reason"),
    [
        (10, 2018278, "window_closed"),
        (10, 2018065, "window_closed"),
        (10, 2534022, "window_closed"),
        (551, None, "customer_blocked"),
        (200, 1545041, "customer_blocked"),
        (10, 2018108, "customer_blocked"),
        (200, None, "app_not_approved"),
        (200, 2018028, "app_not_approved"),
        (230, None, "rejected"),
        (10, 1893063, "page_restricted"),
        (2022, None, "page_restricted"),
        (368, None, "page_restricted"),
        (10, 2018300, "thread_controlled"),
        (10, 2018321, "thread_controlled"),
        (100, None, "rejected"),
        (100, 2018001, "customer_not_found"),
        (100, 2018008, "media_rejected"),
        (100, 2018047, "media_rejected"),
        (100, 2018109, "media_too_large"),
    ],
)
def test_rejection_has_a_reason(code, subcode, expected_reason):
    error = classify_send_error(code, subcode)

    assert isinstance(error, RejectedError)
    assert error.reason == expected_reason
