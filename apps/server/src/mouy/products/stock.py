from collections.abc import Sequence
from dataclasses import dataclass, field
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from mouy.core.clock import get_current_time
from mouy.products.combination_stocks import find_combination_stock
from mouy.products.models import Product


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


def _reduce_product_stock(product: Product, item: SoldItem) -> list[StockLevel]:
    levels = []
    if product.stock is not None:
        product.stock -= item.qty
        levels.append(StockLevel(product.id, product.name, (), product.stock))
    if row := find_combination_stock(product, item.option_labels):
        row.stock -= item.qty
        levels.append(StockLevel(product.id, product.name, row.option_labels, row.stock))
    if levels:
        product.updated_at = get_current_time()
    return levels
