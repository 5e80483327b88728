"""Media whose text the provider cannot attach takes a second call."""

import pytest

LONG_TEXT = "ក" * 1025


def list_received_kinds(channel):
    return [message.kind for message in channel.received]


@pytest.fixture
def send_photo_with_text(upload_media, send_reply, run_jobs):
    async def send_photo_with_text(conversation):
        photo = await upload_media()
        message = await send_reply(conversation, LONG_TEXT, kind="image", mediaId=photo["id"])
        await run_jobs()
        return message

    return send_photo_with_text


async def test_text_follows_the_photo(link_each_channel, receive_message, send_photo_with_text):
    channel = await link_each_channel()

    await send_photo_with_text(await receive_message(channel=channel))

    assert list_received_kinds(channel) == ["image", "text"]


async def test_message_keeps_the_id_of_its_photo(
    page, page_conversation, send_photo_with_text, get_last_message
):
    await send_photo_with_text(page_conversation)

    message = await get_last_message()
    assert (message["status"], message["externalId"]) == ("sent", page.received[0].external_id)


async def test_retry_after_a_failed_text_does_not_repeat_the_photo(
    client, link_each_channel, receive_message, send_photo_with_text, run_jobs
):
    channel = await link_each_channel()
    conversation = await receive_message(channel=channel)
    await run_jobs()
    channel.inject_fault("server_error", skip_count=1)
    message = await send_photo_with_text(conversation)

    await client.post(f"/messages/{message['id']}/retry")
    await run_jobs()

    assert list_received_kinds(channel) == ["image", "text"]


async def test_rate_limited_text_is_retried_automatically(
    bot, conversation, send_photo_with_text, recover_sends
):
    bot.inject_fault("rate_limit", operation="sendMessage")
    await send_photo_with_text(conversation)

    await recover_sends(after_seconds=5)

    assert list_received_kinds(bot) == ["image", "text"]


async def test_echo_of_the_photo_does_not_confirm_a_failed_text(
    page, page_conversation, send_photo_with_text, get_last_message
):
    page.inject_fault("server_error", operation="messages", skip_count=1)
    await send_photo_with_text(page_conversation)

    await page.deliver_echo(page.received[0])

    assert (await get_last_message())["status"] == "failed"


async def test_echoes_of_both_calls_add_no_message(
    page, page_conversation, send_photo_with_text, list_messages
):
    await send_photo_with_text(page_conversation)

    await page.deliver_events(list(map(page.build_echo, page.received)))

    assert len(await list_messages(page_conversation)) == 2
