from fastapi import APIRouter

from mouy.core.dependencies import Context, DatabaseSession
from mouy.core.pagination import Cursor, SearchQuery
from mouy.core.schemas import Page
from mouy.search import service
from mouy.search.schemas import SearchResult
from mouy.shops.dependencies import CurrentShop

router = APIRouter(tags=["search"])


@router.get("/search")
async def search_inbox(
    query: SearchQuery,
    shop: CurrentShop,
    session: DatabaseSession,
    context: Context,
    cursor: Cursor = None,
) -> Page[SearchResult]:
    """The first page starts with orders, by number or recipient phone, and up to 20 customers.

    Messages follow, newest first, when `query` has at least two characters.
    """
    return await service.search_inbox(session, context.settings, shop.id, query, cursor)
