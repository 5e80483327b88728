import pytest


@pytest.fixture
def sell_products(create_product, create_order):
    async def sell_products(prices_by_name):
        for name, price in prices_by_name.items():
            product = await create_product(name=name, price=price)
            await create_order(product_id=product["id"], status="paid")

    return sell_products


async def test_five_products_are_ranked_by_paid_amount(sell_products, get_dashboard):
    await sell_products({"A": "3", "B": "6", "C": "1", "D": "5", "E": "2", "F": "4"})

    top_products = (await get_dashboard())["topProducts"]

    assert [product["name"] for product in top_products] == ["B", "D", "F", "A", "E"]


async def test_renamed_product_is_summed_under_its_current_name(
    client, create_product, create_order, get_dashboard
):
    product = await create_product(name="Scarf")
    await create_order(product_id=product["id"], qty=2, status="paid")
    await client.patch(f"/products/{product['id']}", json={"name": "Krama"})
    await create_order(product_id=product["id"], qty=1, status="paid")

    top_products = (await get_dashboard())["topProducts"]

    assert top_products == [
        {"productId": product["id"], "name": "Krama", "qty": 3, "total": "36.00"}
    ]


async def test_deleted_product_keeps_its_sales(client, create_product, create_order, get_dashboard):
    product = await create_product(name="Krama")
    await create_order(product_id=product["id"], status="paid")

    await client.delete(f"/products/{product['id']}")

    assert (await get_dashboard())["topProducts"][0]["name"] == "Krama"


async def test_unpaid_order_ranks_no_product(create_order, get_dashboard):
    await create_order()

    assert (await get_dashboard())["topProducts"] == []
