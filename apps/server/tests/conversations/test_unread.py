import asyncio

import pytest


@pytest.fixture
def mark_read(client):
    """Mark `conversation` read up to the message that was its last when it was fetched."""

    async def mark_read(conversation):
        body = {"lastReadMessageId": conversation["lastMessageId"]}
        return await client.post(f"/conversations/{conversation['id']}/read", json=body)

    return mark_read


async def test_reading_the_last_message_pushes_a_zero_count(conversation, mark_read, events):
    await mark_read(conversation)

    assert (await events.receive("conversation.updated"))["unreadCount"] == 0


async def test_message_after_the_read_one_stays_unread(conversation, receive_message, mark_read):
    await receive_message("One more thing")

    response = await mark_read(conversation)

    assert response.json()["unreadCount"] == 1


async def test_stale_read_does_not_raise_the_count(conversation, receive_message, mark_read):
    await mark_read(await receive_message("One more thing"))

    response = await mark_read(conversation)

    assert response.json()["unreadCount"] == 0


async def test_count_is_right_when_reads_race_with_messages(
    bot, conversation, mark_read, get_conversation
):
    deliveries = map(bot.send_text, ["1001"] * 10, "abcdefghij")
    reads = map(mark_read, [conversation] * 10)

    await asyncio.gather(*deliveries, *reads)

    assert (await get_conversation(conversation))["unreadCount"] == 10


async def test_message_of_another_conversation_is_not_found(
    conversation, receive_message, mark_read
):
    other_conversation = await receive_message(customer_id="1002")

    response = await mark_read({**other_conversation, "id": conversation["id"]})

    assert response.status_code == 404


async def test_marking_unread_sets_a_count_of_one(client, conversation, mark_read):
    await mark_read(conversation)

    response = await client.post(f"/conversations/{conversation['id']}/unread")

    assert response.json()["unreadCount"] == 1


async def test_marking_unread_keeps_a_higher_count(client, conversation, receive_message):
    await receive_message("One more thing")

    response = await client.post(f"/conversations/{conversation['id']}/unread")

    assert response.json()["unreadCount"] == 2


async def test_each_change_raises_the_version(client, conversation, mark_read):
    read = (await mark_read(conversation)).json()
    unread = (await client.post(f"/conversations/{conversation['id']}/unread")).json()

    assert [conversation["version"], read["version"], unread["version"]] == [1, 2, 3]
