import asyncio
from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from cachetools import TTLCache
from sqlalchemy import ColumnElement, and_, func, select

from mouy.core.context import AppContext
from mouy.core.transaction import begin_transaction
from mouy.products.models import Product
from mouy.products.retrieval.index import ProductIndex, Retrieval

# A feature takes about 300 bytes.
MAX_CACHED_FEATURE_COUNT = 150_000
CACHE_TTL_SECONDS = 6 * 3600


@dataclass(frozen=True)
class CachedIndex:
    # Depends on the ids and names only, so a sale or a new price does not rebuild the index.
    checksum: Decimal | None
    index: ProductIndex


_cached_indexes: TTLCache[UUID, CachedIndex] = TTLCache(
    MAX_CACHED_FEATURE_COUNT,
    CACHE_TTL_SECONDS,
    getsizeof=lambda cached: min(cached.index.feature_count + 1, MAX_CACHED_FEATURE_COUNT),
)


def match_active_products(shop_id: UUID) -> ColumnElement[bool]:
    return and_(Product.shop_id == shop_id, Product.active, Product.deleted_at.is_(None))


async def retrieve_products(context: AppContext, shop_id: UUID, texts: Sequence[str]) -> Retrieval:
    """Search the shop's active products. The work runs in threads, outside any transaction."""
    index = await _get_index(context, shop_id)
    return await asyncio.to_thread(index.retrieve_products, texts)


async def _get_index(context: AppContext, shop_id: UUID) -> ProductIndex:
    name_hash = func.hashtextextended(Product.name, func.uuid_hash_extended(Product.id, 0))
    async with begin_transaction(context) as session:
        checksum = await session.scalar(
            select(func.sum(name_hash)).where(match_active_products(shop_id))
        )
        cached = _cached_indexes.get(shop_id)
        if cached and cached.checksum == checksum:
            return cached.index
        rows = await session.execute(
            select(Product.id, Product.name)
            .where(match_active_products(shop_id))
            .order_by(Product.created_at.desc(), Product.id.desc())
        )
    index = await asyncio.to_thread(ProductIndex, {row.id: row.name for row in rows})
    _cached_indexes[shop_id] = CachedIndex(checksum, index)
    return index
