from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from mouy.core.clock import get_current_time
from mouy.core.errors import NotFoundError
from mouy.core.search_key import build_search_key
from mouy.media.service import get_media_of_kind
from mouy.products.combination_stocks import relabel_combination_stocks, update_combination_stocks
from mouy.products.errors import InvalidDiscountError
from mouy.products.models import Product, ProductPhoto
from mouy.products.schemas import ProductCreate, ProductUpdate

# The request fields that are stored without further processing.
VERBATIM_FIELDS = (
    "name",
    "description",
    "price",
    "discount_type",
    "discount_value",
    "active",
    "options",
)


async def get_product(
    session: AsyncSession, shop_id: UUID, product_id: UUID, *, for_update: bool = False
) -> Product:
    lock = {"key_share": True} if for_update else None
    product = await session.get(Product, product_id, with_for_update=lock)
    if product is None or product.shop_id != shop_id or product.deleted_at:
        raise NotFoundError(f"product {product_id} does not exist")
    return product


async def get_products_by_id(
    session: AsyncSession, shop_id: UUID, product_ids: Collection[UUID]
) -> dict[UUID, Product]:
    """Include deleted products. Raise NotFoundError for an id that the shop never had."""
    rows = await session.scalars(
        select(Product).where(Product.shop_id == shop_id, Product.id.in_(product_ids))
    )
    products = {product.id: product for product in rows}
    for product_id in product_ids:
        if product_id not in products:
            raise NotFoundError(f"product {product_id} does not exist")
    return products


async def create_product(session: AsyncSession, shop_id: UUID, body: ProductCreate) -> Product:
    """Create the product. A repeated `body.id` returns the existing product unchanged."""
    product = await session.scalar(
        insert(Product)
        .values(
            id=body.id,
            shop_id=shop_id,
            search_key=build_search_key(body.name),
            name=body.name,
            price=body.price,
        )
        .on_conflict_do_nothing()
        .returning(Product)
    )
    if product is None:
        return await get_product(session, shop_id, body.id)
    await _apply_fields(session, product, body)
    return product


async def update_product(session: AsyncSession, product: Product, body: ProductUpdate) -> None:
    if body.options is not None:
        relabel_combination_stocks(product, body.options, body.combination_renames)
    await _apply_fields(session, product, body)


def delete_product(product: Product) -> None:
    product.deleted_at = get_current_time()
    # Unreferenced photos are removed by the periodic media cleanup.
    product.photos = []
    product.combination_stocks = []


async def _apply_fields(
    session: AsyncSession, product: Product, body: ProductCreate | ProductUpdate
) -> None:
    if body.photo_ids is not None:
        product.photos = await _build_photos(session, product.shop_id, body.photo_ids)
    for field in VERBATIM_FIELDS:
        if (value := getattr(body, field)) is not None:
            setattr(product, field, value)
    if "stock" in body.model_fields_set:
        product.stock = body.stock
    update_combination_stocks(product, body.combination_stocks or [])
    product.updated_at = get_current_time()

    if product.discount_type == "percent" and product.discount_value > 100:
        raise InvalidDiscountError(
            f"a percent discountValue must be at most 100, got {product.discount_value:f}"
        )


async def _build_photos(
    session: AsyncSession, shop_id: UUID, photo_ids: Sequence[UUID]
) -> list[ProductPhoto]:
    for photo_id in photo_ids:
        await get_media_of_kind(session, shop_id, photo_id, "image")
    return [
        ProductPhoto(position=position, media_id=photo_id)
        for position, photo_id in enumerate(photo_ids)
    ]
