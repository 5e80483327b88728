import hmac

import pytest

from mouy.providers.messenger import verify_signature, verify_subscription

BODY = rb'{"text":"\u1780"}'
SIGNATURE = "sha256=" + hmac.digest(b"fake-meta-app-secret", BODY, "sha256").hex()


def test_signature_of_the_raw_bytes_is_accepted(settings):
    assert verify_signature(settings, BODY, SIGNATURE)


def test_signature_does_not_cover_another_encoding_of_the_body(settings):
    assert not verify_signature(settings, '{"text":"ក"}'.encode(), SIGNATURE)


@pytest.mark.parametrize("header", ["", "sha256=", "sha256=ក", SIGNATURE.removeprefix("sha256=")])
def test_malformed_signature_is_refused(settings, header):
    assert not verify_signature(settings, BODY, header)


def test_signature_is_refused_without_a_meta_app(settings):
    unconfigured = settings.model_copy(update={"meta_app_secret": None})

    assert not verify_signature(unconfigured, BODY, SIGNATURE)


@pytest.mark.parametrize(
    ("mode", "verify_token", "expected"),
    [
        ("subscribe", "fake-meta-verify-token", True),
        ("subscribe", "wrong", False),
        ("unsubscribe", "fake-meta-verify-token", False),
    ],
)
def test_subscription_needs_the_verify_token(settings, mode, verify_token, expected):
    assert verify_subscription(settings, mode, verify_token) is expected
