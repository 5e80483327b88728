from uuid import UUID

from fastapi import APIRouter

from mouy.core.dependencies import Context, DatabaseSession
from mouy.core.pagination import (
    Cursor,
    CursorTime,
    PageSize,
    SearchQuery,
    decode_cursor,
    split_page,
)
from mouy.core.schemas import Page
from mouy.customers import service
from mouy.customers.models import Customer
from mouy.customers.responses import build_customer_response
from mouy.customers.schemas import CustomerResponse
from mouy.shops.dependencies import CurrentShop
from mouy.shops.tenancy import get_shop_row

router = APIRouter(tags=["customers"])


@router.get("/customers")
async def list_customers(
    shop: CurrentShop,
    session: DatabaseSession,
    context: Context,
    search: SearchQuery = "",
    cursor: Cursor = None,
    limit: PageSize = 30,
) -> Page[CustomerResponse]:
    """Newest first. `search` matches part of a name or of a phone number."""
    before = decode_cursor(cursor, tuple[CursorTime, UUID]) if cursor else None
    rows = await service.search_customers(session, shop.id, search, before=before, limit=limit + 1)
    customers, next_cursor = split_page(rows, limit, lambda row: (row.created_at, row.id))
    items = [build_customer_response(context.settings, row) for row in customers]
    return Page(items=items, next_cursor=next_cursor)


@router.get("/customers/{customer_id}")
async def get_customer(
    customer_id: UUID, shop: CurrentShop, session: DatabaseSession, context: Context
) -> CustomerResponse:
    customer = await get_shop_row(session, Customer, shop.id, customer_id)
    return build_customer_response(context.settings, customer)
