import asyncio
from uuid import uuid4

import pytest
from sqlalchemy import text


@pytest.fixture
async def broken_storage(context):
    async with context.engine.begin() as connection:
        await connection.execute(text("ALTER TABLE messages ADD CONSTRAINT broken CHECK (false)"))
    yield
    async with context.engine.begin() as connection:
        await connection.execute(text("ALTER TABLE messages DROP CONSTRAINT broken"))


async def test_first_message_creates_an_unread_conversation(bot, list_conversations):
    bot.add_customer("1001", "សុខា")

    await bot.send_text("1001", "តម្លៃប៉ុន្មាន?")

    [conversation] = await list_conversations()
    assert conversation["customer"]["name"] == "សុខា"
    assert conversation["lastSnippet"] == "តម្លៃប៉ុន្មាន?"
    assert conversation["unreadCount"] == 1


async def test_acknowledgement_has_an_empty_body(bot):
    response = await bot.deliver_update(bot.build_update("1001", {"text": "Hello"}))

    assert (response.status_code, response.content) == (200, b"")


@pytest.mark.parametrize("headers", [{}, {"X-Telegram-Bot-Api-Secret-Token": "wrong"}])
async def test_update_without_the_secret_is_forbidden(bot, anonymous_client, headers):
    update = bot.build_update("1001", {"text": "Hello"})

    response = await anonymous_client.post(bot.webhook.url, json=update, headers=headers)

    assert response.status_code == 403


async def test_unknown_channel_is_not_found(anonymous_client):
    response = await anonymous_client.post(f"/webhooks/telegram/{uuid4()}", json={})

    assert response.status_code == 404


async def test_unlinked_channel_is_not_found(bot, client, anonymous_client):
    request = bot.build_webhook_request(bot.build_update("1001", {"text": "Hello"}))
    await client.delete(f"/channels/{bot.channel['id']}")

    response = await anonymous_client.send(request)

    assert response.status_code == 404


async def test_unparsable_update_is_acknowledged(bot):
    response = await bot.deliver_update({"message": "not an object"})

    assert response.status_code == 200


@pytest.mark.usefixtures("broken_storage")
async def test_storage_failure_asks_for_redelivery(bot):
    response = await bot.deliver_update(bot.build_update("1001", {"text": "Hello"}))

    assert response.status_code == 500


async def test_parallel_redeliveries_are_stored_once(bot, find_conversation, list_messages):
    update = bot.build_update("1001", {"text": "Hello"})

    await asyncio.gather(*map(bot.deliver_update, [update] * 8))

    conversation = await find_conversation(bot)
    assert conversation["unreadCount"] == 1
    assert len(await list_messages(conversation)) == 1


async def test_parallel_first_messages_create_one_conversation(bot, list_conversations):
    await asyncio.gather(*map(bot.send_text, ["1001"] * 8, "abcdefgh"))

    [conversation] = await list_conversations()
    assert conversation["unreadCount"] == 8


async def test_two_customers_can_share_a_message_id(bot, list_conversations):
    await bot.deliver_update(bot.build_update("1001", {"message_id": 7, "text": "First"}))
    await bot.deliver_update(bot.build_update("1002", {"message_id": 7, "text": "Second"}))

    assert [item["lastSnippet"] for item in await list_conversations()] == ["Second", "First"]


async def test_two_bots_can_share_a_customer_and_message_id(bot, link_telegram, list_conversations):
    second_bot = await link_telegram()
    update = bot.build_update("1001", {"text": "Hello"})

    await bot.deliver_update(update)
    await second_bot.deliver_update(update)

    assert [item["unreadCount"] for item in await list_conversations()] == [1, 1]


async def test_unstorable_characters_are_removed(receive_content):
    message = await receive_content(text="size\x00 M")

    assert message["text"] == "size M"


async def test_every_consecutive_message_is_pushed(bot, events):
    await asyncio.gather(*map(bot.send_text, ["1001"] * 9, "123456789"))

    texts = [(await events.receive("message.new"))["text"] for _ in range(9)]
    assert sorted(texts) == list("123456789")


async def test_pushed_message_equals_the_stored_one(bot, events, get_last_message):
    await bot.send_text("1001", "Hello")

    assert await events.receive("message.new") == await get_last_message()


async def test_pushed_conversation_equals_the_stored_one(bot, events, find_conversation):
    await bot.send_text("1001", "Hello")

    assert await events.receive("conversation.updated") == await find_conversation(bot)
