import pytest

from dev.sample_media import create_image


@pytest.fixture
def edit_message(bot):
    async def edit_message(external_id, edit_date=100, **content):
        fields = {"message_id": int(external_id), "edit_date": edit_date, **content}
        message = bot.build_update("1001", fields)["message"]
        (await bot.deliver_update({"update_id": 1, "edited_message": message})).raise_for_status()

    return edit_message


async def test_edit_pushes_the_new_text(bot, edit_message, events):
    external_id = await bot.send_text("1001", "Size M")

    await edit_message(external_id, text="Size L")

    message = await events.receive("message.updated")
    assert (message["text"], message["isEdited"], message["version"]) == ("Size L", True, 1)


async def test_edit_changes_the_snippet_but_not_the_unread_count(
    bot, edit_message, find_conversation
):
    external_id = await bot.send_text("1001", "Size M")

    await edit_message(external_id, text="Size L")

    conversation = await find_conversation(bot)
    assert (conversation["lastSnippet"], conversation["unreadCount"]) == ("Size L", 1)


async def test_older_edit_is_ignored(bot, edit_message, get_last_message):
    external_id = await bot.send_text("1001", "Size S")
    await edit_message(external_id, edit_date=200, text="Size L")

    await edit_message(external_id, edit_date=100, text="Size M")

    assert (await get_last_message())["text"] == "Size L"


async def test_edit_without_a_visible_change_is_not_marked(bot, edit_message, get_last_message):
    external_id = await bot.send_text("1001", "Size M")

    await edit_message(external_id, text="Size M")

    assert (await get_last_message())["isEdited"] is False


async def test_edit_of_an_unknown_message_is_stored(edit_message, get_last_message):
    await edit_message("7", text="Size L")

    assert (await get_last_message())["text"] == "Size L"


async def test_live_location_moves(bot, edit_message, get_last_message):
    external_id = await bot.send_location("1001", 11.5, 104.9)

    await edit_message(external_id, location={"latitude": 11.6, "longitude": 104.8})

    assert (await get_last_message())["location"] == {"latitude": 11.6, "longitude": 104.8}


async def test_caption_edit_keeps_the_photo(bot, receive_content, edit_message, get_last_message):
    photo = [{"file_id": bot.add_file(create_image()), "width": 80, "height": 60}]
    original = await receive_content(photo=photo)

    await edit_message(original["externalId"], photo=photo, caption="In red?")

    message = await get_last_message()
    assert (message["text"], message["mediaId"]) == ("In red?", original["mediaId"])


async def test_replaced_photo_is_downloaded(bot, edit_message, run_jobs, get_last_message):
    external_id = await bot.send_photo("1001", create_image(80, 60))
    await run_jobs()
    photo = [{"file_id": bot.add_file(create_image(200, 100)), "width": 200, "height": 100}]

    await edit_message(external_id, photo=photo)
    await run_jobs()

    assert (await get_last_message())["width"] == 200


async def test_block_flags_the_conversation_and_not_the_channel(bot, conversation, events):
    await bot.block_shop("1001")

    updated = await events.receive("conversation.updated")
    assert (updated["isBlocked"], updated["channelStatus"]) == (True, "connected")


async def test_unblock_clears_the_flag(bot, conversation, get_conversation):
    await bot.block_shop("1001")
    membership = {"chat": {"id": 1001, "type": "private"}, "new_chat_member": {"status": "member"}}

    await bot.deliver_update({"update_id": 1, "my_chat_member": membership})

    assert (await get_conversation(conversation))["isBlocked"] is False


async def test_new_message_clears_the_block_flag(bot, conversation, receive_message):
    await bot.block_shop("1001")

    assert (await receive_message())["isBlocked"] is False


async def test_block_by_an_unknown_user_creates_no_conversation(bot, list_conversations):
    await bot.block_shop("1001")

    assert await list_conversations() == []
