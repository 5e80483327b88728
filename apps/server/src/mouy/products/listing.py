from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from mouy.core.pagination import CursorTime, decode_cursor, decode_sync_cursor, split_page
from mouy.core.search_key import build_search_terms
from mouy.products.models import Product


async def list_products(
    session: AsyncSession,
    shop_id: UUID,
    *,
    search: str,
    changed_since: str | None,
    cursor: str | None,
    limit: int,
) -> tuple[Sequence[Product], str | None]:
    """Return one page, newest first. With `changed_since` it includes deleted products."""
    statement = (
        select(Product)
        .where(Product.shop_id == shop_id)
        .order_by(Product.created_at.desc(), Product.id.desc())
        .limit(limit + 1)
    )
    if changed_since:
        statement = statement.where(Product.updated_at >= decode_sync_cursor(changed_since))
    else:
        statement = statement.where(Product.deleted_at.is_(None))
    for term in build_search_terms(search):
        statement = statement.where(Product.search_key.contains(term, autoescape=True))
    if cursor:
        sort_key = decode_cursor(cursor, tuple[CursorTime, UUID])
        statement = statement.where(tuple_(Product.created_at, Product.id) < sort_key)

    products = (await session.scalars(statement)).all()
    return split_page(products, limit, lambda product: (product.created_at, product.id))
