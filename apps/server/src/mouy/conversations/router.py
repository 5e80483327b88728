from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from mouy.conversations import listing, outbound, service, unread
from mouy.conversations.changes import edit_customer
from mouy.conversations.responses import build_message_response
from mouy.conversations.schemas import (
    ConversationPage,
    ConversationResponse,
    InboxFilter,
    MessageCreate,
    MessagePage,
    MessageResponse,
    ReadReceipt,
)
from mouy.core.dependencies import Context, DatabaseSession
from mouy.core.pagination import ChangedSince, Cursor, PageSize
from mouy.customers import service as customers
from mouy.customers.responses import build_customer_response
from mouy.customers.schemas import CustomerResponse, CustomerUpdate
from mouy.shops.dependencies import CurrentShop

router = APIRouter(tags=["conversations"])


@router.get("/conversations")
async def list_conversations(
    shop: CurrentShop,
    session: DatabaseSession,
    context: Context,
    inbox_filter: Annotated[InboxFilter, Query(alias="filter")] = "all",
    changed_since: ChangedSince = None,
    cursor: Cursor = None,
    limit: PageSize = 30,
) -> ConversationPage:
    """Newest message first, or with `changedSince` newest change first.

    After reading every page, pass the first page's `syncCursor` as the next `changedSince`.
    """
    return await listing.list_conversations(
        session,
        context.settings,
        shop.id,
        inbox_filter=inbox_filter,
        changed_since=changed_since,
        cursor=cursor,
        limit=limit,
    )


@router.get("/conversations/{conversation_id}")
async def get_conversation(
    conversation_id: UUID, shop: CurrentShop, session: DatabaseSession, context: Context
) -> ConversationResponse:
    return await listing.get_conversation_response(
        session, context.settings, shop.id, conversation_id
    )


@router.post("/conversations/{conversation_id}/read")
async def mark_conversation_read(
    conversation_id: UUID,
    body: ReadReceipt,
    shop: CurrentShop,
    session: DatabaseSession,
    context: Context,
) -> ConversationResponse:
    conversation = await service.get_conversation_for_update(session, shop.id, conversation_id)
    return await unread.mark_read(
        session, context.settings, conversation, body.last_read_message_id
    )


@router.post("/conversations/{conversation_id}/unread")
async def mark_conversation_unread(
    conversation_id: UUID, shop: CurrentShop, session: DatabaseSession, context: Context
) -> ConversationResponse:
    conversation = await service.get_conversation_for_update(session, shop.id, conversation_id)
    return await unread.mark_unread(session, context.settings, conversation)


@router.get("/conversations/{conversation_id}/messages")
async def list_messages(
    conversation_id: UUID,
    shop: CurrentShop,
    session: DatabaseSession,
    context: Context,
    changed_since: ChangedSince = None,
    cursor: Cursor = None,
    limit: PageSize = 50,
) -> MessagePage:
    """Newest first. `changedSince` takes the `syncCursor` of an earlier first page."""
    conversation = await service.get_conversation(session, shop.id, conversation_id)
    return await listing.list_messages(
        session,
        context.settings,
        conversation.id,
        changed_since=changed_since,
        cursor=cursor,
        limit=limit,
    )


@router.post("/conversations/{conversation_id}/messages", status_code=201)
async def send_message(
    conversation_id: UUID,
    body: MessageCreate,
    shop: CurrentShop,
    session: DatabaseSession,
    context: Context,
) -> MessageResponse:
    """Returns the message as "sending". A `message.status` event reports the outcome."""
    message = await outbound.create_outbound_message(
        session, context.settings, shop.id, conversation_id, body
    )
    return build_message_response(context.settings, message)


@router.post("/messages/{message_id}/retry")
async def retry_message(
    message_id: UUID, shop: CurrentShop, session: DatabaseSession, context: Context
) -> MessageResponse:
    message = await outbound.retry_message(session, context.settings, shop.id, message_id)
    return build_message_response(context.settings, message)


# Declared here because a conversation embeds its customer, and `customers` cannot import it.
@router.patch("/customers/{customer_id}")
async def update_customer(
    customer_id: UUID,
    body: CustomerUpdate,
    shop: CurrentShop,
    session: DatabaseSession,
    context: Context,
) -> CustomerResponse:
    async with edit_customer(session, context.settings, shop.id, customer_id) as customer:
        customers.update_customer(customer, body)
    return build_customer_response(context.settings, customer)
