from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from mouy.conversations.listing import find_conversations
from mouy.conversations.models import Conversation, Message
from mouy.conversations.responses import build_message_summary
from mouy.core.pagination import CursorTime, decode_cursor, split_page
from mouy.core.schemas import Page
from mouy.core.search_key import build_search_terms
from mouy.core.settings import Settings
from mouy.core.text_search import search_rows
from mouy.customers.phone import normalize_phone_number
from mouy.customers.service import search_customers
from mouy.search.excerpts import build_excerpt
from mouy.search.orders import search_orders
from mouy.search.schemas import OrderMatch, SearchResult

MAX_CUSTOMER_COUNT = 20
MESSAGE_PAGE_SIZE = 20
MIN_MESSAGE_TERM_LENGTH = 2


async def search_inbox(
    session: AsyncSession, settings: Settings, shop_id: UUID, query: str, cursor: str | None
) -> Page[SearchResult]:
    phone = normalize_phone_number(query)
    terms = [phone.removeprefix("+")] if phone else build_search_terms(query)
    page = await _find_messages(session, settings, shop_id, terms, cursor)
    if terms and not cursor:
        customers = await _find_customers(session, settings, shop_id, query)
        orders = await _find_orders(session, settings, shop_id, query)
        page.items = [*orders, *customers, *page.items]
    return page


async def _find_orders(
    session: AsyncSession, settings: Settings, shop_id: UUID, query: str
) -> list[SearchResult]:
    orders = await search_orders(session, shop_id, query)
    if not orders:
        return []
    is_match = Conversation.customer_id.in_({order.customer_id for order in orders})
    conversations_by_customer_id = {
        conversation.customer_id: conversation
        for conversation in await find_conversations(session, settings, shop_id, is_match)
    }
    return [
        SearchResult(
            id=order.id,
            kind="order",
            conversation=order.customer_id and conversations_by_customer_id.get(order.customer_id),
            order=OrderMatch.model_validate(order),
        )
        for order in orders
    ]


async def _find_customers(
    session: AsyncSession, settings: Settings, shop_id: UUID, query: str
) -> list[SearchResult]:
    customers = await search_customers(session, shop_id, query, limit=MAX_CUSTOMER_COUNT)
    is_match = Conversation.customer_id.in_([customer.id for customer in customers])
    conversations = await find_conversations(session, settings, shop_id, is_match)
    conversations.sort(key=lambda conversation: conversation.last_message_at, reverse=True)
    return [
        SearchResult(id=conversation.customer_id, kind="customer", conversation=conversation)
        for conversation in conversations
    ]


async def _find_messages(
    session: AsyncSession, settings: Settings, shop_id: UUID, terms: list[str], cursor: str | None
) -> Page[SearchResult]:
    if max(map(len, terms), default=0) < MIN_MESSAGE_TERM_LENGTH:
        return Page(items=[], next_cursor=None)
    before = decode_cursor(cursor, tuple[CursorTime, UUID]) if cursor else None
    rows = await search_rows(
        session, Message, shop_id, terms, before=before, limit=MESSAGE_PAGE_SIZE + 1
    )
    messages, next_cursor = split_page(
        rows, MESSAGE_PAGE_SIZE, lambda message: (message.created_at, message.id)
    )
    is_match = Conversation.id.in_({message.conversation_id for message in messages})
    conversations_by_id = {
        conversation.id: conversation
        for conversation in await find_conversations(session, settings, shop_id, is_match)
    }

    def build_result(message: Message) -> SearchResult:
        summary = build_message_summary(settings, message)
        summary.snippet = build_excerpt(message.text or "", terms[0])
        conversation = conversations_by_id.get(message.conversation_id)
        return SearchResult(
            id=message.id, kind="message", conversation=conversation, message=summary
        )

    return Page(items=[build_result(message) for message in messages], next_cursor=next_cursor)
