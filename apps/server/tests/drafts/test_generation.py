import asyncio
from datetime import timedelta

import pytest

from dev.fake_llm import LlmBehaviour
from dev.sample_media import create_image
from mouy.core.clock import get_current_time


@pytest.fixture
async def photo_conversation(bot, find_conversation):
    await bot.send_photo("1001", create_image())
    return await find_conversation(bot)


async def test_draft_states_the_discounted_price(draft):
    assert draft["text"] == "Hi! Silk scarf is $10.80."


async def test_draft_is_not_sent_automatically(draft, bot):
    assert (draft["status"], bot.received) == ("proposed", [])


async def test_draft_refers_to_last_customer_message(draft, scarf_conversation):
    assert draft["forMessageId"] == scarf_conversation["lastMessageId"]


async def test_finished_draft_is_pushed(events, draft):
    assert await events.receive("draft.ready") == draft


async def test_catalogue_price_is_verified(draft):
    assert draft["unverifiedAmounts"] == []


async def test_invented_price_is_unverified(fake_llm, generate_draft, scarf_conversation):
    fake_llm.set_behaviour(LlmBehaviour(reply="It is $9.5"))

    draft = await generate_draft(scarf_conversation)

    assert draft["unverifiedAmounts"] == [{"currency": "USD", "amount": "9.50"}]


@pytest.mark.parametrize("outcome", ["fail", "refuse", "truncate"])
async def test_llm_failure_fails_the_draft(fake_llm, generate_draft, conversation, outcome):
    fake_llm.set_behaviour(LlmBehaviour(outcome=outcome))

    draft = await generate_draft(conversation)

    assert (draft["status"], draft["text"]) == ("failed", "")


@pytest.mark.parametrize(
    ("changes", "expected_text"),
    [
        ({"price": "15"}, "Hi! Silk scarf is $15.00."),
        ({"stock": 0}, "Hi! Silk scarf is $12.00. It is sold out at the moment."),
        ({"name": "Umbrella"}, "Hi! Let me check for you. Which product do you mean?"),
        ({"active": False}, "Hi! Let me check for you. Which product do you mean?"),
    ],
)
async def test_product_edit_shows_in_next_draft(
    client, create_product, receive_message, generate_draft, changes, expected_text
):
    product = await create_product()
    conversation = await receive_message("how much is the silk scarf?")
    await generate_draft(conversation)

    await client.patch(f"/products/{product['id']}", json=changes)

    assert (await generate_draft(conversation))["text"] == expected_text


async def test_photo_without_text_needs_a_product(generate_draft, photo_conversation):
    assert (await generate_draft(photo_conversation))["needsProduct"] is True


async def test_draft_uses_the_picked_product(create_product, generate_draft, photo_conversation):
    await create_product()
    hat = await create_product(name="Hat", price="7")

    draft = await generate_draft(photo_conversation, productId=hat["id"])

    assert (draft["text"], draft["needsProduct"]) == ("Hi! Hat is $7.00.", False)


async def test_closed_reply_window_refuses_a_draft(client, page, receive_message):
    sent_at = get_current_time() - timedelta(hours=25)
    conversation = await receive_message(channel=page, sent_at=sent_at)

    response = await client.post(f"/conversations/{conversation['id']}/draft")

    assert response.status_code == 409


async def test_requests_are_limited_to_60_a_minute(client, conversation):
    path = f"/conversations/{conversation['id']}/draft"

    responses = await asyncio.gather(*(client.post(path) for _ in range(61)))

    assert sorted(response.status_code for response in responses) == [202] * 60 + [429]
