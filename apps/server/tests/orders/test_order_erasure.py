from uuid import UUID

import pytest

from mouy.core.transaction import begin_transaction
from mouy.orders.erasure import erase_order_recipients

HEADERS = {"Idempotency-Key": "operation-1"}
RECIPIENT = {"recipientPhone": "012 345 678", "recipientAddress": "Street 271"}


@pytest.fixture
def erase_recipients(context):
    async def erase_recipients(conversation):
        async with begin_transaction(context) as session:
            await erase_order_recipients(session, [UUID(conversation["channelId"])])

    return erase_recipients


async def test_erasure_clears_the_phone_and_address(
    client, create_order, page_conversation, erase_recipients
):
    order = await create_order(customerId=page_conversation["customerId"], **RECIPIENT)

    await erase_recipients(page_conversation)

    body = (await client.get(f"/orders/{order['id']}")).json()
    assert (body["recipientPhone"], body["recipientAddress"]) == ("", "")


async def test_erasure_keeps_the_recipients_of_other_channels(
    client, create_order, conversation, page_conversation, erase_recipients
):
    order = await create_order(customerId=conversation["customerId"], **RECIPIENT)

    await erase_recipients(page_conversation)

    assert (await client.get(f"/orders/{order['id']}")).json()["recipientAddress"] == "Street 271"


async def test_erasure_redacts_the_stored_response(
    client, build_order_body, page_conversation, erase_recipients
):
    order_body = await build_order_body(customerId=page_conversation["customerId"], **RECIPIENT)
    await client.post("/orders", json=order_body, headers=HEADERS)

    await erase_recipients(page_conversation)

    body = (await client.post("/orders", json=order_body, headers=HEADERS)).json()
    assert (body["customerName"], body["recipientPhone"], body["recipientAddress"]) == (
        None,
        "",
        "",
    )
