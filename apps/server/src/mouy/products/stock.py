from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from mouy.core.clock import get_current_time
from mouy.core.errors import InvalidRequestError
from mouy.products.models import CombinationStock, Product
from mouy.products.options import is_combination, require_combination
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


async def reduce_stock(
    session: AsyncSession, shop_id: UUID, items: Sequence[SoldItem]
) -> list[StockLevel]:
    """Reduce product and combination stock where it is tracked. Return the levels below zero."""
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
    levels = [
        level
        for product in rows
        for item in items
        if item.product_id == product.id
        for level in _reduce_product_stock(product, item)
    ]
    final_levels = {(level.product_id, level.option_labels): level for level in levels}
    return [level for level in final_levels.values() if level.stock < 0]


def update_combination_stocks(product: Product, changes: Sequence[CombinationStockChange]) -> None:
    """Apply `changes`, and drop the rows of combinations that the options no longer offer."""
    options = product.options
    rows = {
        row.option_labels: row
        for row in product.combination_stocks
        if is_combination(options, row.option_labels)
    }
    for change in changes:
        labels = tuple(change.option_labels)
        if change.stock is None:
            rows.pop(labels, None)
        else:
            require_combination(options, labels)
            rows.setdefault(labels, CombinationStock(option_labels=labels)).stock = change.stock
    if len(rows) > MAX_COMBINATION_STOCK_COUNT:
        raise InvalidRequestError(
            f"combinationStocks would have {len(rows)} rows; "
            f"the limit is {MAX_COMBINATION_STOCK_COUNT}"
        )
    product.combination_stocks = list(rows.values())


def _reduce_product_stock(product: Product, item: SoldItem) -> list[StockLevel]:
    levels = []
    if product.stock is not None:
        product.stock -= item.qty
        levels.append(StockLevel(product.id, product.name, (), product.stock))
    for row in product.combination_stocks:
        if row.option_labels == tuple(item.option_labels):
            row.stock -= item.qty
            levels.append(StockLevel(product.id, product.name, row.option_labels, row.stock))
    if levels:
        product.updated_at = get_current_time()
    return levels
