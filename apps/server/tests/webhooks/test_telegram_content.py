import pytest

from dev.sample_media import create_image, create_m4a_recording, create_ogg_recording

LOCATION = {"latitude": 11.5564, "longitude": 104.9282}
MP4_HEADER = b"\x00\x00\x00\x18ftypisom" + bytes(16)


async def test_customer_is_named_by_first_and_last_name(receive_content, list_conversations):
    await receive_content(
        text="Hi", **{"from": {"id": 1001, "first_name": "Sok", "last_name": "Ly"}}
    )

    assert (await list_conversations())[0]["customer"]["name"] == "Sok Ly"


async def test_formatted_text_is_stored_as_plain_text(receive_content):
    entities = [{"type": "bold", "offset": 3, "length": 3}]

    message = await receive_content(text="😍 <b>*M*", entities=entities)

    assert (message["kind"], message["text"]) == ("text", "😍 <b>*M*")


async def test_start_command_creates_a_conversation(receive_message):
    conversation = await receive_message("/start summer_sale")

    assert conversation["unreadCount"] == 1


async def test_largest_photo_size_is_downloaded(bot, receive_content):
    large = {"file_id": bot.add_file(create_image(800, 600)), "width": 800, "height": 600}
    small = {"file_id": bot.add_file(create_image(80, 60)), "width": 80, "height": 60}

    message = await receive_content(photo=[large, small])

    assert (message["kind"], message["width"], message["height"]) == ("image", 800, 600)


async def test_caption_is_the_text_of_the_photo(bot, get_last_message):
    await bot.send_photo("1001", create_image(), caption="មានពណ៌ក្រហមទេ")

    assert (await get_last_message())["text"] == "មានពណ៌ក្រហមទេ"


async def test_caption_is_in_the_draft_prompt(bot, find_conversation, generate_draft, fake_llm):
    await bot.send_photo("1001", create_image(), caption="មានពណ៌ក្រហមទេ")

    await generate_draft(await find_conversation(bot))

    assert "មានពណ៌ក្រហមទេ" in fake_llm.requests[-1].messages[-1].content


async def test_album_is_one_message_per_item(bot, receive_content, find_conversation):
    photo = [{"file_id": bot.add_file(create_image()), "width": 80, "height": 60}]

    await receive_content(photo=photo, media_group_id="55")
    await receive_content(photo=photo, media_group_id="55")

    assert (await find_conversation(bot))["unreadCount"] == 2


async def test_voice_note_is_transcoded_to_m4a(bot, receive_content, anonymous_client):
    voice = {"file_id": bot.add_file(create_ogg_recording(2)), "duration": 2}

    message = await receive_content(voice=voice)

    response = await anonymous_client.get(message["mediaUrl"])
    assert (message["kind"], response.headers["Content-Type"]) == ("voice", "audio/mp4")


async def test_voice_note_over_120_seconds_is_accepted(bot, receive_content):
    voice = {"file_id": bot.add_file(create_ogg_recording(125)), "duration": 125}

    message = await receive_content(voice=voice)

    assert (message["kind"], message["mediaStatus"]) == ("voice", "ready")


async def test_audio_file_is_playable(bot, receive_content):
    message = await receive_content(audio={"file_id": bot.add_file(create_m4a_recording(3))})

    assert (message["kind"], message["durationSec"]) == ("voice", 3)


@pytest.mark.parametrize("field", ["video", "video_note"])
async def test_video_keeps_its_duration(bot, receive_content, field):
    message = await receive_content(**{field: {"file_id": bot.add_file(MP4_HEADER), "duration": 9}})

    assert (message["kind"], message["mediaStatus"], message["durationSec"]) == (
        "video",
        "ready",
        9,
    )


async def test_sticker_is_an_image(bot, receive_content):
    message = await receive_content(sticker={"file_id": bot.add_file(create_image())})

    assert (message["kind"], message["mediaStatus"]) == ("image", "ready")


async def test_animated_sticker_without_a_thumbnail_is_its_emoji(receive_content):
    message = await receive_content(sticker={"file_id": "a", "is_animated": True, "emoji": "🙏"})

    assert (message["kind"], message["text"]) == ("text", "🙏")


async def test_document_keeps_its_file_name(bot, receive_content):
    document = {"file_id": bot.add_file(b"%PDF-1.7"), "file_name": "receipt.pdf"}

    message = await receive_content(document=document)

    assert (message["kind"], message["fileName"], message["byteSize"]) == ("file", "receipt.pdf", 8)


async def test_document_that_is_an_image_is_shown_as_one(bot, receive_content, find_conversation):
    document = {"file_id": bot.add_file(create_image()), "mime_type": "application/pdf"}

    message = await receive_content(document=document)

    assert message["kind"] == "image"
    assert (await find_conversation(bot))["lastMessageKind"] == "image"


async def test_animation_is_stored_once(bot, receive_content, find_conversation):
    file = {"file_id": bot.add_file(MP4_HEADER)}

    await receive_content(animation=file, document=file)

    conversation = await find_conversation(bot)
    assert (conversation["lastMessageKind"], conversation["unreadCount"]) == ("video", 1)


async def test_live_photo_is_stored_once(bot, receive_content, find_conversation):
    photo = [{"file_id": bot.add_file(create_image()), "width": 80, "height": 60}]

    await receive_content(live_photo={"file_id": "clip"}, photo=photo)

    conversation = await find_conversation(bot)
    assert (conversation["lastMessageKind"], conversation["unreadCount"]) == ("image", 1)


async def test_venue_is_a_location_with_its_address(receive_content):
    venue = {"location": LOCATION, "title": "Central Market", "address": "Street 130"}

    message = await receive_content(venue=venue, location=LOCATION)

    assert (message["kind"], message["text"]) == ("location", "Central Market\nStreet 130")


async def test_location_keeps_its_coordinates(receive_content):
    message = await receive_content(location=LOCATION)

    assert message["location"] == {"latitude": 11.5564, "longitude": 104.9282}


async def test_contact_card_is_kept(receive_content):
    message = await receive_content(contact={"phone_number": "012345678", "first_name": "Bopha"})

    assert message["contact"] == {"name": "Bopha", "phone": "012345678"}


@pytest.mark.parametrize(("user_id", "expected_phone"), [(1001, "+85512345678"), (2002, None)])
async def test_only_the_senders_own_card_sets_their_phone(
    receive_content, list_conversations, user_id, expected_phone
):
    await receive_content(
        contact={"phone_number": "85512345678", "first_name": "Dara", "user_id": user_id}
    )

    assert (await list_conversations())[0]["customer"]["phone"] == expected_phone


async def test_reply_quotes_the_sellers_message(
    bot, conversation, send_reply, run_jobs, receive_content
):
    await send_reply(conversation, "Red or blue?")
    await run_jobs()
    original = {"message_id": int(bot.received[0].external_id)}

    message = await receive_content(text="Red", reply_to_message=original)

    assert message["quotedMessage"]["snippet"] == "Red or blue?"


async def test_reply_to_an_unknown_message_is_kept(receive_content):
    message = await receive_content(text="This one", reply_to_message={"message_id": 1})

    assert (message["text"], message["quotedMessage"]) == ("This one", None)


@pytest.mark.parametrize("field", ["rich_message", "story", "poll", "dice"])
async def test_unknown_content_is_a_placeholder(receive_content, field):
    message = await receive_content(**{field: {}})

    assert message["kind"] == "unsupported"


@pytest.mark.parametrize(
    "content",
    [
        {"pinned_message": {"message_id": 1}},
        {"text": "Hello", "chat": {"id": -1001, "type": "supergroup"}},
    ],
    ids=["service message", "group message"],
)
async def test_update_is_acknowledged_and_ignored(bot, list_conversations, content):
    response = await bot.deliver_update(bot.build_update("1001", content))

    assert response.status_code == 200
    assert await list_conversations() == []
