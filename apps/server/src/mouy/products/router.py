from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from mouy.core.dependencies import Context, DatabaseSession
from mouy.core.pagination import ChangedSince, Cursor, SearchQuery, create_sync_cursor
from mouy.products import listing, service
from mouy.products.responses import build_product_response
from mouy.products.schemas import ProductCreate, ProductPage, ProductResponse, ProductUpdate
from mouy.shops.dependencies import CurrentShop
from mouy.shops.idempotency import Idempotency

router = APIRouter(tags=["products"])


@router.get("/products")
async def list_products(
    shop: CurrentShop,
    session: DatabaseSession,
    context: Context,
    search: SearchQuery = "",
    changed_since: ChangedSince = None,
    cursor: Cursor = None,
    limit: Annotated[int, Query(ge=1, le=200)] = 50,
) -> ProductPage:
    sync_cursor = create_sync_cursor()
    products, next_cursor = await listing.list_products(
        session, shop.id, search=search, changed_since=changed_since, cursor=cursor, limit=limit
    )
    return ProductPage(
        items=[
            build_product_response(context.settings, product)
            for product in products
            if not product.deleted_at
        ],
        deleted_ids=[product.id for product in products if product.deleted_at],
        next_cursor=next_cursor,
        sync_cursor=sync_cursor,
    )


@router.post("/products", status_code=201)
async def create_product(
    body: ProductCreate,
    shop: CurrentShop,
    session: DatabaseSession,
    context: Context,
    idempotency: Idempotency,
) -> ProductResponse:
    product = await service.create_product(session, shop.id, body)
    return idempotency.record_response(build_product_response(context.settings, product))


@router.get("/products/{product_id}")
async def get_product(
    product_id: UUID, shop: CurrentShop, session: DatabaseSession, context: Context
) -> ProductResponse:
    product = await service.get_product(session, shop.id, product_id)
    return build_product_response(context.settings, product)


@router.patch("/products/{product_id}")
async def update_product(
    product_id: UUID,
    body: ProductUpdate,
    shop: CurrentShop,
    session: DatabaseSession,
    context: Context,
    idempotency: Idempotency,
) -> ProductResponse:
    product = await service.get_product(session, shop.id, product_id, for_update=True)
    await service.update_product(session, product, body)
    return idempotency.record_response(build_product_response(context.settings, product))


@router.delete("/products/{product_id}", status_code=204)
async def delete_product(
    product_id: UUID, shop: CurrentShop, session: DatabaseSession, idempotency: Idempotency
) -> None:
    service.delete_product(await service.get_product(session, shop.id, product_id, for_update=True))
