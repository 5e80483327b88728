from collections.abc import Sequence
from dataclasses import dataclass, field
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from mouy.core.clock import get_current_time
from mouy.core.errors import InvalidRequestError
from mouy.products.models import CombinationStock, Product
from mouy.products.options import (
    ProductOption,
    find_combination,
    is_combination,
    reorder_labels,
    require_combination,
)
from mouy.products.schemas import MAX_COMBINATION_STOCK_COUNT, CombinationStockChange


@dataclass(frozen=True)
class SoldItem:
    product_id: UUID
    option_labels: Sequence[str]
    qty: int


@dataclass(frozen=True)
class StockLevel:
    """The stock of a combination, or of the whole product if `option_labels` is empty."""

    product_id: UUID
    name: str
    option_labels: tuple[str, ...]
    stock: int


@dataclass(frozen=True)
class StockReduction:
    changed_products: list[Product] = field(default_factory=list)
    negative_levels: list[StockLevel] = field(default_factory=list)


async def reduce_stock(
    session: AsyncSession, shop_id: UUID, items: Sequence[SoldItem]
) -> StockReduction:
    """Reduce product and combination stock where it is tracked."""
    rows = await session.scalars(
        select(Product)
        .where(
            Product.shop_id == shop_id,
            Product.id.in_({item.product_id for item in items}),
            Product.deleted_at.is_(None),
        )
        # A fixed lock order prevents a deadlock between two sales of the same products.
        .order_by(Product.id)
        # FOR NO KEY UPDATE does not conflict with the foreign key locks of new order lines.
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    products = rows.all()
    final_levels = {
        (product.id, level.option_labels): level
        for product in products
        for item in items
        if item.product_id == product.id
        for level in _reduce_product_stock(product, item)
    }
    changed_ids = {level.product_id for level in final_levels.values()}
    return StockReduction(
        changed_products=[product for product in products if product.id in changed_ids],
        negative_levels=[level for level in final_levels.values() if level.stock < 0],
    )


def update_combination_stocks(
    product: Product,
    previous_options: Sequence[ProductOption],
    changes: Sequence[CombinationStockChange],
) -> None:
    """Apply `changes`, and drop the rows of combinations that the options no longer offer."""
    options = product.options
    previous_stocks = {
        reorder_labels(row.option_labels, previous_options, options): row.stock
        for row in product.combination_stocks
    }
    stocks = {
        labels: stock
        for labels, stock in previous_stocks.items()
        if is_combination(options, labels)
    }
    for change in changes:
        labels = tuple(change.option_labels)
        if change.stock is None:
            stocks.pop(labels, None)
        else:
            require_combination(options, labels)
            stocks[labels] = change.stock
    if len(stocks) > MAX_COMBINATION_STOCK_COUNT:
        raise InvalidRequestError(
            f"combinationStocks would have {len(stocks)} rows; "
            f"the limit is {MAX_COMBINATION_STOCK_COUNT}"
        )
    product.combination_stocks = [
        CombinationStock(option_labels=labels, stock=stock) for labels, stock in stocks.items()
    ]


def _reduce_product_stock(product: Product, item: SoldItem) -> list[StockLevel]:
    levels = []
    if product.stock is not None:
        product.stock -= item.qty
        levels.append(StockLevel(product.id, product.name, (), product.stock))
    # The options may have been reordered since the order was made.
    combination = find_combination(product.options, item.option_labels)
    for row in product.combination_stocks:
        if row.option_labels == combination:
            row.stock -= item.qty
            levels.append(StockLevel(product.id, product.name, row.option_labels, row.stock))
    if levels:
        product.updated_at = get_current_time()
    return levels
