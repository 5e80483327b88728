import asyncio
from datetime import timedelta

import pytest

from mouy.core.clock import get_current_time
from mouy.providers.events import MessagePart, NewMessage
from mouy.webhooks.service import store_messenger_webhooks


async def test_verification_returns_the_challenge_as_plain_text(anonymous_client, settings):
    token = settings.meta_verify_token.get_secret_value()
    query = {"hub.mode": "subscribe", "hub.verify_token": token, "hub.challenge": "8812"}

    response = await anonymous_client.get("/webhooks/messenger", params=query)

    assert response.text == "8812"


async def test_verification_with_a_wrong_token_is_forbidden(anonymous_client):
    query = {"hub.mode": "subscribe", "hub.verify_token": "wrong", "hub.challenge": "8812"}

    response = await anonymous_client.get("/webhooks/messenger", params=query)

    assert response.status_code == 403


@pytest.mark.parametrize("headers", [{}, {"X-Hub-Signature-256": "sha256=00"}])
async def test_batch_without_a_valid_signature_is_forbidden(page, anonymous_client, headers):
    body = page.build_webhook_request([page.build_event("1001", {"text": "Hello"})]).content

    response = await anonymous_client.post("/webhooks/messenger", content=body, headers=headers)

    assert response.status_code == 403


async def test_khmer_text_passes_the_signature_check(page, get_last_message):
    await page.send_text("1001", "តម្លៃប៉ុន្មាន?")

    assert (await get_last_message())["text"] == "តម្លៃប៉ុន្មាន?"


async def test_event_of_an_unknown_page_is_acknowledged(fake_graph):
    page = fake_graph.create_page()

    response = await page.deliver_events([page.build_event("1001", {"text": "Hello"})])

    assert response.status_code == 200


async def test_unparsable_event_does_not_drop_its_batch(page, get_last_message):
    await page.deliver_events([{"message": 5}, page.build_event("1001", {"text": "Hello"})])

    assert (await get_last_message())["text"] == "Hello"


async def test_batch_of_1000_events_is_stored_whole(page, list_conversations):
    batch = [page.build_event(str(index % 10), {"text": "Hello"}) for index in range(1000)]

    await page.deliver_events(batch)

    assert [item["unreadCount"] for item in await list_conversations()] == [100] * 10


async def test_parallel_batches_in_opposite_order_are_both_stored(page, list_conversations):
    ascending = [page.build_event(str(index), {"text": "First"}) for index in range(30)]
    descending = [page.build_event(str(29 - index), {"text": "Second"}) for index in range(30)]

    await asyncio.gather(page.deliver_events(ascending), page.deliver_events(descending))

    assert [item["unreadCount"] for item in await list_conversations()] == [2] * 30


async def test_first_messages_in_parallel_transactions_create_one_conversation(
    context, page, list_conversations
):
    async def store_message(mid):
        event = NewMessage("1001", mid, get_current_time(), (MessagePart("text", "Hello"),))
        await store_messenger_webhooks(context, "10s", [{page.id: [event]}])

    await asyncio.gather(*map(store_message, "abcd"))

    assert [item["unreadCount"] for item in await list_conversations()] == [4]


async def test_redelivered_event_is_stored_once(page, find_conversation):
    event = page.build_event("1001", {"text": "Hello"})

    await page.deliver_events([event, event])
    await page.deliver_events([event])

    assert (await find_conversation(page))["unreadCount"] == 1


async def test_partly_redelivered_batch_counts_only_its_new_event(page, find_conversation):
    event = page.build_event("1001", {"text": "Hello"})
    await page.deliver_events([event])

    await page.deliver_events([event, page.build_event("1001", {"text": "How much?"})])

    assert (await find_conversation(page))["unreadCount"] == 2


async def test_newest_event_of_a_reordered_batch_is_the_snippet(page, find_conversation):
    minute_ago = get_current_time() - timedelta(minutes=1)
    later = page.build_event("1001", {"text": "Later"})

    await page.deliver_events([later, page.build_event("1001", {"text": "Earlier"}, minute_ago)])

    assert (await find_conversation(page))["lastSnippet"] == "Later"


async def test_reordered_events_sort_by_their_timestamps(page, page_conversation, list_messages):
    await page.send_text("1001", "Earlier", sent_at=get_current_time() - timedelta(minutes=1))

    assert [item["text"] for item in await list_messages(page_conversation)] == ["Earlier", "Hello"]


async def test_older_event_changes_neither_snippet_nor_window(
    page, page_conversation, get_conversation
):
    await page.send_text("1001", "Earlier", sent_at=get_current_time() - timedelta(hours=30))

    updated = await get_conversation(page_conversation)
    assert updated["lastSnippet"] == "Hello"
    assert updated["replyWindowEndsAt"] == page_conversation["replyWindowEndsAt"]


async def test_standby_message_is_stored(page, get_last_message):
    await page.deliver_events([page.build_event("1001", {"text": "Hello"})], field="standby")

    assert (await get_last_message())["text"] == "Hello"


async def test_message_is_stored_while_the_channel_has_an_error(
    page, page_conversation, run_jobs, find_conversation
):
    page.revoke_token()
    await run_jobs()

    await page.send_text("1001", "Anyone there?")

    updated = await find_conversation(page)
    assert (updated["channelStatus"], updated["lastSnippet"]) == ("error", "Anyone there?")
