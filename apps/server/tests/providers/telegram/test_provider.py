import traceback
from uuid import uuid4

import httpx
import pytest

from dev.sample_media import create_image, create_m4a_recording
from mouy.providers.errors import ProviderError, RejectedError, RetryableError, UnknownOutcomeError
from mouy.providers.protocol import OutboundMedia, OutboundMessage
from mouy.providers.telegram import TelegramProvider

PHOTO = OutboundMedia("image", create_image(), "image/jpeg")


@pytest.fixture
def bot(fake_telegram):
    return fake_telegram.create_bot()


@pytest.fixture
def provider(context, bot):
    return TelegramProvider(context.settings, context.http_client, bot.token, uuid4())


@pytest.fixture
def create_stubbed_provider(settings):
    def create_stubbed_provider(handle_request):
        http_client = httpx.AsyncClient(transport=httpx.MockTransport(handle_request))
        return TelegramProvider(settings, http_client, "1:bot-secret", uuid4())

    return create_stubbed_provider


def build_message(text=None, media=None):
    return OutboundMessage(uuid4(), "42", text, media)


async def test_send_returns_telegrams_message_id(provider, bot):
    receipt = await provider.send_message(build_message("Hello"))

    assert receipt.external_id == bot.received[0].external_id


async def test_text_is_sent_without_parse_mode(provider, bot):
    await provider.send_message(build_message("Dara <3 *ក្រមា_"))

    assert bot.received[0].parameters == {"chat_id": "42", "text": "Dara <3 *ក្រមា_"}


async def test_photo_is_uploaded_with_its_caption(provider, bot):
    await provider.send_message(build_message("ក្រមា $12", PHOTO))

    [received] = bot.received
    assert (received.text, received.content) == ("ក្រមា $12", PHOTO.content)


async def test_text_over_the_caption_limit_is_not_attached(provider, bot):
    receipt = await provider.send_message(build_message("ក" * 1025, PHOTO))

    assert (receipt.is_complete, [item.text for item in bot.received]) == (False, [None])


async def test_recording_is_uploaded_as_a_voice_note_with_its_duration(provider, bot):
    recording = OutboundMedia("voice", create_m4a_recording(2), "audio/mp4", duration_sec=2)

    await provider.send_message(build_message(media=recording))

    [received] = bot.received
    assert (received.kind, received.parameters["duration"]) == ("voice", "2")


async def test_rate_limit_reports_the_delay(provider, bot):
    bot.inject_fault("rate_limit")

    with pytest.raises(RetryableError) as raised:
        await provider.send_message(build_message("Hello"))

    assert raised.value.retry_after_seconds == 1


async def test_file_is_downloaded(provider, bot):
    assert await provider.download_media(bot.add_file(b"content")) == b"content"


async def test_file_over_20_mb_is_too_large(provider, bot):
    with pytest.raises(RejectedError) as raised:
        await provider.download_media(bot.add_file(bytes(21 * 1024 * 1024)))

    assert raised.value.reason == "media_too_large"


async def test_server_error_on_a_download_is_retryable(provider, bot):
    bot.inject_fault("server_error")

    with pytest.raises(RetryableError):
        await provider.download_media(bot.add_file(b"content"))


async def test_profile_references_the_avatar(provider, bot):
    bot.add_customer("42", "Dara", avatar=b"avatar")

    profile = await provider.fetch_profile("42")

    assert await provider.download_media(profile.avatar_reference) == b"avatar"


async def test_non_json_response_to_a_send_has_an_unknown_outcome(create_stubbed_provider):
    provider = create_stubbed_provider(lambda _: httpx.Response(502, text="<h1>Bad Gateway</h1>"))

    with pytest.raises(UnknownOutcomeError):
        await provider.send_message(build_message("Hello"))


async def test_transport_error_does_not_expose_the_token(create_stubbed_provider):
    def fail_request(request):
        raise httpx.ConnectError(f"cannot connect to {request.url}")

    with pytest.raises(ProviderError) as raised:
        await create_stubbed_provider(fail_request).send_message(build_message("Hello"))

    assert "bot-secret" not in "".join(traceback.format_exception(raised.value))
