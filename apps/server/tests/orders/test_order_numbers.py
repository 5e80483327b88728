import asyncio


async def test_numbers_start_at_one_in_each_shop(other_client, create_product, create_order):
    await create_order()
    product = await create_product(client=other_client)

    order = await create_order(client=other_client, product_id=product["id"])

    assert order["number"] == 1


async def test_concurrent_orders_get_consecutive_numbers(create_product, create_order):
    product = await create_product()

    orders = await asyncio.gather(*(create_order(product_id=product["id"]) for _ in range(8)))

    assert sorted(order["number"] for order in orders) == [1, 2, 3, 4, 5, 6, 7, 8]


async def test_repeated_order_id_uses_no_number(create_order):
    first_order = await create_order()
    await create_order(id=first_order["id"])

    order = await create_order()

    assert order["number"] == 2
