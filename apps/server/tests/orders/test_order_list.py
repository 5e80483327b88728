import asyncio

from sqlalchemy import delete

from mouy.core.transaction import begin_transaction
from mouy.customers.models import Customer


def list_order_numbers(response):
    return [order["number"] for order in response.json()["items"]]


async def test_newest_order_is_first(client, create_order):
    await create_order()
    await create_order()

    assert list_order_numbers(await client.get("/orders")) == [2, 1]


async def test_list_is_filtered_by_status(client, create_order):
    await create_order(status="paid")
    await create_order()

    assert list_order_numbers(await client.get("/orders", params={"status": "paid"})) == [1]


async def test_list_is_filtered_by_customer(client, create_order, conversation):
    customer_id = conversation["customer"]["id"]
    await create_order(source="chat", customerId=customer_id)
    await create_order()

    assert list_order_numbers(await client.get("/orders", params={"customerId": customer_id})) == [
        1
    ]


async def test_new_order_does_not_shift_the_next_page(client, create_product, create_order):
    product = await create_product()
    await asyncio.gather(*(create_order(product_id=product["id"]) for _ in range(32)))
    cursor = (await client.get("/orders")).json()["nextCursor"]
    await create_order()

    assert list_order_numbers(await client.get("/orders", params={"cursor": cursor})) == [2, 1]


async def test_order_outlives_its_erased_customer(context, client, create_order, conversation):
    await create_order(source="chat", customerId=conversation["customerId"])

    async with begin_transaction(context) as session:
        await session.execute(delete(Customer))

    assert list_order_numbers(await client.get("/orders")) == [1]


async def test_another_shop_sees_no_orders(other_client, create_order):
    await create_order()

    assert list_order_numbers(await other_client.get("/orders")) == []
