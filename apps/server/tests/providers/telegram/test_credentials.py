import pytest

from mouy.providers.telegram import extract_bot_token, hash_secret_token, verify_secret_token


@pytest.mark.parametrize(
    "text",
    [
        "123456:AAE-x_9z",
        "  123456:AAE-x_9z\n",
        "\u200b123456:AAE\u200b-x_9z",
        "១២៣៤៥៦:AAE-x_9z",
        "BotFather, [8 Jan 2027 10:45]\nUse this token:\n123456:AAE-x_9z\nKeep it secure.",
        "https://api.telegram.org/bot123456:AAE-x_9z/getMe",
    ],
)
def test_token_is_extracted(text):
    assert extract_bot_token(text) == "123456:AAE-x_9z"


@pytest.mark.parametrize("text", ["", "@SokhaSilkBot", "123456", "123456:", "1:" + "a" * 79])
def test_text_without_a_token_yields_none(text):
    assert extract_bot_token(text) is None


@pytest.mark.parametrize(("header", "expected"), [("secret", True), ("", False), ("ក", False)])
def test_secret_token_must_match(header, expected):
    assert verify_secret_token(header, hash_secret_token("secret")) is expected


def test_unlinked_channel_accepts_no_secret_token():
    assert not verify_secret_token("", None)
