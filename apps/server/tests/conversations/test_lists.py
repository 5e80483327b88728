from datetime import datetime, timedelta

import pytest

from mouy.core.clock import get_current_time


def list_snippets(conversations):
    return [conversation["lastSnippet"] for conversation in conversations]


@pytest.fixture
async def mixed_inbox(client, page, receive_message, send_reply):
    read_conversation = await receive_message("Read", "1001")
    body = {"lastReadMessageId": read_conversation["lastMessageId"]}
    await client.post(f"/conversations/{read_conversation['id']}/read", json=body)
    await send_reply(await receive_message("Question", "1002"), "Answered")
    await receive_message("From Facebook", "1003", channel=page)


@pytest.mark.usefixtures("mixed_inbox")
@pytest.mark.parametrize(
    ("inbox_filter", "expected_snippets"),
    [
        ("all", ["From Facebook", "Answered", "Read"]),
        ("messenger", ["From Facebook"]),
        ("telegram", ["Answered", "Read"]),
        ("unread", ["From Facebook", "Answered"]),
        ("needs_reply", ["From Facebook", "Read"]),
    ],
)
async def test_filter_lists_newest_first(list_conversations, inbox_filter, expected_snippets):
    assert list_snippets(await list_conversations(filter=inbox_filter)) == expected_snippets


@pytest.mark.usefixtures("mixed_inbox")
async def test_cursor_continues_the_inbox(client, list_conversations):
    cursor = (await client.get("/conversations", params={"limit": 2})).json()["nextCursor"]

    assert list_snippets(await list_conversations(cursor=cursor)) == ["Read"]


async def test_unlinked_conversation_needs_no_reply(client, conversation, list_conversations):
    await client.delete(f"/channels/{conversation['channelId']}")

    assert await list_conversations(filter="needs_reply") == []
    assert (await list_conversations())[0]["needsReply"] is False


async def test_unlinked_conversation_stays_readable(client, conversation, get_last_message):
    await client.delete(f"/channels/{conversation['channelId']}")

    assert (await get_last_message())["text"] == "Hello"


async def test_snippet_is_cut_between_khmer_syllables(receive_message):
    conversation = await receive_message("ស្ត្រី" * 20)

    assert conversation["lastSnippet"] == "ស្ត្រី" * 13 + "…"


async def test_inbox_excludes_other_shops(conversation, other_client):
    assert (await other_client.get("/conversations")).json()["items"] == []


async def test_changed_since_lists_only_changed_conversations(
    client, receive_message, advance_clock, list_conversations
):
    renamed = await receive_message("Renamed", "1001")
    await receive_message("Unchanged", "1002")
    advance_clock(seconds=120)
    sync_cursor = (await client.get("/conversations")).json()["syncCursor"]

    await client.patch(f"/customers/{renamed['customerId']}", json={"name": "Bopha"})

    assert list_snippets(await list_conversations(changedSince=sync_cursor)) == ["Renamed"]


async def test_changed_since_includes_a_late_event(client, receive_message, list_conversations):
    sync_cursor = (await client.get("/conversations")).json()["syncCursor"]

    await receive_message("Late", sent_at=get_current_time() - timedelta(hours=3))

    assert list_snippets(await list_conversations(changedSince=sync_cursor)) == ["Late"]


async def test_changed_since_lists_only_changed_messages(
    client, conversation, send_reply, run_jobs, advance_clock
):
    url = f"/conversations/{conversation['id']}/messages"
    await send_reply(conversation)
    advance_clock(seconds=120)
    sync_cursor = (await client.get(url)).json()["syncCursor"]

    await run_jobs()

    response = await client.get(url, params={"changedSince": sync_cursor})
    assert [item["status"] for item in response.json()["items"]] == ["sent"]


async def test_cursor_continues_messages_with_equal_timestamps(client, receive_message):
    sent_at = get_current_time() - timedelta(minutes=1)
    await receive_message("One", sent_at=sent_at)
    await receive_message("Two", sent_at=sent_at)
    url = f"/conversations/{(await receive_message('Three', sent_at=sent_at))['id']}/messages"
    cursor = (await client.get(url, params={"limit": 1})).json()["nextCursor"]

    response = await client.get(url, params={"cursor": cursor})

    assert [item["text"] for item in response.json()["items"]] == ["Two", "One"]


async def test_answer_in_the_same_second_sorts_after_the_reply(
    conversation, send_reply, receive_message, list_messages
):
    reply = await send_reply(conversation, "Red or blue?")

    await receive_message("Red", sent_at=datetime.fromisoformat(reply["createdAt"]))

    messages = await list_messages(conversation)
    assert [item["text"] for item in messages] == ["Hello", "Red or blue?", "Red"]


async def test_malformed_cursor_is_refused(client):
    response = await client.get("/conversations", params={"cursor": "abc"})

    assert response.json()["code"] == "invalid_request"
