import asyncio
from datetime import timedelta
from uuid import uuid4

import pytest

from dev.sample_media import create_image, create_m4a_recording
from mouy.core.clock import get_current_time


async def test_reply_is_accepted_as_sending(conversation, send_reply):
    message = await send_reply(conversation)

    assert (message["direction"], message["status"]) == ("out", "sending")


async def test_customer_receives_the_text(link_each_channel, receive_message, send_reply, run_jobs):
    channel = await link_each_channel()
    await send_reply(await receive_message(channel=channel), "១២ ដុល្លារ <3")

    await run_jobs()

    assert [(item.customer_id, item.text) for item in channel.received] == [("1001", "១២ ដុល្លារ <3")]


async def test_sent_status_is_pushed_with_the_providers_id(
    bot, conversation, send_reply, run_jobs, events
):
    await send_reply(conversation)

    await run_jobs()

    message = await events.receive("message.status")
    assert (message["status"], message["externalId"]) == ("sent", bot.received[0].external_id)


async def test_messenger_customer_receives_a_photo_and_its_text(
    page, page_conversation, upload_media, send_reply, run_jobs
):
    photo = await upload_media()
    await send_reply(page_conversation, "Silk scarf", kind="image", mediaId=photo["id"])

    await run_jobs()

    received = [(item.kind, item.text) for item in page.received]
    assert received == [("image", None), ("text", "Silk scarf")]


async def test_customer_receives_a_voice_note(
    bot, conversation, upload_media, send_reply, run_jobs
):
    voice = await upload_media(create_m4a_recording(2))
    await send_reply(conversation, None, kind="voice", mediaId=voice["id"])

    await run_jobs()

    assert [item.kind for item in bot.received] == ["voice"]


async def test_photo_reply_has_its_dimensions(conversation, upload_media, send_reply):
    photo = await upload_media(create_image(300, 200))

    message = await send_reply(conversation, None, kind="image", mediaId=photo["id"])

    assert (message["mediaUrl"], message["width"], message["height"]) == (photo["url"], 300, 200)


async def test_repeated_id_is_sent_once(bot, conversation, send_reply, run_jobs):
    message_id = str(uuid4())

    await asyncio.gather(*[send_reply(conversation, id=message_id) for _ in range(4)])
    await run_jobs()

    assert len(bot.received) == 1


async def test_id_from_another_conversation_is_refused(
    conversation, receive_message, send_reply, post_reply
):
    message = await send_reply(conversation)

    response = await post_reply(await receive_message(customer_id="1002"), id=message["id"])

    assert response.status_code == 404


@pytest.mark.parametrize("fields", [{"text": " \n"}, {"text": None}, {"kind": "image"}])
async def test_reply_without_content_is_refused(conversation, post_reply, fields):
    response = await post_reply(conversation, **fields)

    assert response.json()["code"] == "invalid_request"


async def test_media_of_another_kind_is_refused(conversation, upload_media, post_reply):
    photo = await upload_media()

    response = await post_reply(conversation, None, kind="voice", mediaId=photo["id"])

    assert response.json()["code"] == "invalid_request"


@pytest.mark.parametrize(("length", "expected_status"), [(4096, 201), (4097, 422)])
async def test_telegram_text_is_limited_to_4096_characters(
    conversation, post_reply, length, expected_status
):
    response = await post_reply(conversation, "ក" * length)

    assert response.status_code == expected_status


async def test_messenger_text_limit_counts_utf16_units(page_conversation, post_reply):
    response = await post_reply(page_conversation, "😍" * 1001)

    assert response.json()["code"] == "text_too_long"


@pytest.mark.parametrize(("age_hours", "expected_status"), [(23.9, 201), (24.1, 409)])
async def test_messenger_window_runs_from_the_events_timestamp(
    page, receive_message, post_reply, age_hours, expected_status
):
    sent_at = get_current_time() - timedelta(hours=age_hours)

    response = await post_reply(await receive_message(channel=page, sent_at=sent_at))

    assert response.status_code == expected_status


async def test_telegram_has_no_window(receive_message, post_reply):
    conversation = await receive_message(sent_at=get_current_time() - timedelta(days=30))

    assert (await post_reply(conversation)).status_code == 201


async def test_unlinked_conversation_is_read_only(client, conversation, post_reply):
    await client.delete(f"/channels/{conversation['channelId']}")

    response = await post_reply(conversation)

    assert (response.status_code, response.json()["code"]) == (409, "conversation_read_only")


async def test_relinking_makes_the_conversation_writable(
    client, bot, conversation, link_telegram, post_reply
):
    await client.delete(f"/channels/{conversation['channelId']}")

    await link_telegram(bot)

    assert (await post_reply(conversation)).status_code == 201
