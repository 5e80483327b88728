import pytest


@pytest.fixture(autouse=True)
async def set_exchange_rate(client):
    await client.patch("/shop", json={"exchangeRate": "4100"})


async def test_order_keeps_the_rate_at_which_it_was_made(client, create_order):
    order = await create_order()

    await client.patch("/shop", json={"exchangeRate": "4000"})

    assert (await client.get(f"/orders/{order['id']}")).json()["exchangeRate"] == "4100"


async def test_offline_order_keeps_the_rate_that_the_seller_saw(create_order):
    order = await create_order(exchangeRate="4050")

    assert order["exchangeRate"] == "4050"


async def test_offline_order_made_without_a_rate_gets_none(create_order):
    order = await create_order(exchangeRate=None)

    assert order["exchangeRate"] is None
