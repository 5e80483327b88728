import asyncio
from uuid import UUID

import pytest

from mouy.core.transaction import begin_transaction
from mouy.products.stock import SoldItem, StockLevel, reduce_stock


def build_item(product, qty, option_labels=()):
    return SoldItem(UUID(product["id"]), option_labels, qty)


@pytest.fixture
def sell_items(context, shop_id):
    async def sell_items(*items):
        async with begin_transaction(context) as session:
            return await reduce_stock(session, shop_id, items)

    return sell_items


async def test_sale_of_an_untracked_combination_changes_nothing(shirt, sell_items, get_product):
    await sell_items(build_item(shirt, 2, ["XL", "Black"]))

    assert await get_product(shirt) == shirt


async def test_sale_of_a_combination_marks_the_product_changed(shirt, sell_items, get_product):
    await sell_items(build_item(shirt, 1, ["M", "Black"]))

    assert (await get_product(shirt))["updatedAt"] > shirt["updatedAt"]


async def test_concurrent_sales_both_reduce_stock(create_product, sell_items, get_product):
    product = await create_product(stock=10)

    await asyncio.gather(sell_items(build_item(product, 2)), sell_items(build_item(product, 3)))

    assert (await get_product(product))["stock"] == 5


async def test_stock_below_zero_is_reported_once_with_its_final_level(create_product, sell_items):
    product = await create_product(stock=1)

    reduction = await sell_items(build_item(product, 2), build_item(product, 3))

    assert reduction.negative_levels == [StockLevel(UUID(product["id"]), "Silk scarf", (), -4)]
