import traceback
from uuid import UUID

import pytest

from dev.fake_graph.errors import build_graph_error
from mouy.providers.errors import BrokenChannelError, RejectedError
from mouy.providers.protocol import CustomerProfile, OutboundMedia, OutboundMessage

MESSAGE_ID = UUID(int=1)
PHOTO = OutboundMedia("image", b"photo", "image/jpeg")
RECORDING = OutboundMedia("voice", b"recording", "audio/mp4")
TEXT_MESSAGE = OutboundMessage(MESSAGE_ID, "42", "សួស្តី")
CAPTIONED_PHOTO = OutboundMessage(MESSAGE_ID, "42", "ក្រមា $12", PHOTO)


async def test_send_returns_the_mid(provider, page):
    receipt = await provider.send_message(TEXT_MESSAGE)

    assert receipt.external_id == page.received[0].external_id


async def test_reply_is_a_response_without_a_tag(provider, page):
    await provider.send_message(TEXT_MESSAGE)

    parameters = page.received[0].parameters
    assert (parameters["messaging_type"], parameters.get("tag")) == ("RESPONSE", None)


@pytest.mark.parametrize("media", [PHOTO, RECORDING])
async def test_media_is_uploaded(provider, page, media):
    await provider.send_message(OutboundMessage(MESSAGE_ID, "42", media=media))

    [received] = page.received
    assert (received.kind, received.content) == (media.kind, media.content)


async def test_photo_with_text_is_sent_without_the_text(provider, page):
    receipt = await provider.send_message(CAPTIONED_PHOTO)

    assert (receipt.is_complete, [item.text for item in page.received]) == (False, [None])


async def test_withdrawn_permission_breaks_the_channel(provider, page):
    page.owner.granted_scopes -= {"pages_messaging"}

    with pytest.raises(BrokenChannelError) as raised:
        await provider.send_message(TEXT_MESSAGE)

    assert raised.value.channel_reason == "permission_missing"


async def test_unconfirmed_permission_error_only_rejects_the_message(provider, page):
    page.inject_fault(build_graph_error(230))

    with pytest.raises(RejectedError):
        await provider.send_message(TEXT_MESSAGE)


async def test_error_does_not_quote_the_token(provider, page):
    revoked_token = page.token
    page.revoke_token()

    with pytest.raises(BrokenChannelError) as raised:
        await provider.send_message(TEXT_MESSAGE)

    assert revoked_token not in "".join(traceback.format_exception(raised.value))


async def test_file_from_an_allowed_origin_is_downloaded(provider, page):
    assert await provider.download_media(page.add_file(b"photo")) == b"photo"


async def test_file_from_another_origin_is_rejected(provider, settings):
    with pytest.raises(RejectedError, match="not allowed"):
        await provider.download_media(f"{settings.public_base_url}/health")


async def test_profile_with_only_a_name_is_used(provider, page):
    page.add_customer("42", "ចាន់ ដារ៉ា")

    assert await provider.fetch_profile("42") == CustomerProfile("ចាន់ ដារ៉ា", None)


async def test_missing_profile_falls_back_to_the_participant_name(provider, page):
    page.add_customer("42", "Sreyneang")
    page.add_history("42", "Hello")
    page.inject_fault(build_graph_error(100, 2018218))

    assert (await provider.fetch_profile("42")).name == "Sreyneang"


async def test_unknown_customer_has_no_name(provider):
    assert await provider.fetch_profile("42") == CustomerProfile(None, None)
