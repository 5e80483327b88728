import asyncio
import json
from uuid import UUID, uuid4

import pytest

from mouy.webhooks.batching import Batcher
from mouy.webhooks.service import TelegramWebhook, store_telegram_webhooks


@pytest.fixture
def processed_batches():
    return []


@pytest.fixture
def batcher(processed_batches):
    async def parse_numbers(texts):
        processed_batches.append([int(text) for text in texts])

    return Batcher(parse_numbers, retry=parse_numbers)


async def test_concurrent_items_share_a_batch(batcher, processed_batches):
    await asyncio.gather(*map(batcher.submit_item, "123"))

    assert processed_batches == [[1, 2, 3]]


async def test_batch_size_is_limited(batcher, processed_batches):
    await asyncio.gather(*map(batcher.submit_item, "1" * 220))

    assert [len(batch) for batch in processed_batches] == [50, 50, 50, 50, 20]


async def test_error_reaches_only_the_item_that_caused_it(batcher):
    results = await asyncio.gather(*map(batcher.submit_item, "1x3"), return_exceptions=True)

    assert [isinstance(result, ValueError) for result in results] == [False, True, False]


async def test_other_items_of_a_failed_batch_are_processed(batcher, processed_batches):
    await asyncio.gather(*map(batcher.submit_item, "1x3"), return_exceptions=True)

    assert processed_batches == [[1], [3]]


async def test_cancelled_submitter_does_not_affect_its_batch(batcher, processed_batches):
    cancelled = asyncio.create_task(batcher.submit_item("1"))
    asyncio.get_running_loop().call_soon(cancelled.cancel)

    await asyncio.create_task(batcher.submit_item("2"))

    assert processed_batches == [[1, 2]]


async def test_refused_update_does_not_roll_back_its_batch(context, bot, list_conversations):
    body = json.dumps(bot.build_update("1001", {"text": "Hello"})).encode()
    authenticated = TelegramWebhook(UUID(bot.channel["id"]), bot.webhook.secret_token, body)

    await store_telegram_webhooks(
        context, "1s", [TelegramWebhook(uuid4(), "", body), authenticated]
    )

    assert len(await list_conversations()) == 1


async def test_each_update_of_a_batch_needs_the_secret(bot, anonymous_client, list_conversations):
    authenticated = bot.build_webhook_request(bot.build_update("1001", {"text": "With the secret"}))
    unauthenticated_update = bot.build_update("1002", {"text": "Without the secret"})

    await asyncio.gather(
        anonymous_client.send(authenticated),
        anonymous_client.post(bot.webhook.url, json=unauthenticated_update),
    )

    assert [item["lastSnippet"] for item in await list_conversations()] == ["With the secret"]
