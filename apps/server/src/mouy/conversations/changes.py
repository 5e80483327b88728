"""Versioning and publication of changes, which are made under the conversation's row lock."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from mouy.conversations.events import (
    ConversationUpdatedEvent,
    MessageStatusEvent,
    MessageUpdatedEvent,
)
from mouy.conversations.models import Conversation, Message
from mouy.conversations.responses import (
    build_conversation_response,
    build_message_response,
    build_snippet,
)
from mouy.conversations.rows import SELECT_INBOX_ROWS
from mouy.conversations.schemas import ConversationResponse
from mouy.conversations.service import NEWEST_FIRST, lock_conversation
from mouy.core.settings import Settings
from mouy.core.transaction import publish_event
from mouy.customers.models import Customer
from mouy.shops.tenancy import get_shop_row

SELECT_INBOX_ROW = SELECT_INBOX_ROWS.where(Conversation.id == bindparam("id"))


def publish_message_change(
    session: AsyncSession,
    settings: Settings,
    message: Message,
    event_class: type[MessageStatusEvent | MessageUpdatedEvent],
) -> None:
    message.version += 1
    event = event_class(data=build_message_response(settings, message))
    publish_event(session, message.shop_id, event)


async def publish_conversation_change(
    session: AsyncSession, settings: Settings, conversation: Conversation
) -> ConversationResponse:
    conversation.version += 1
    await session.flush()
    result = await session.execute(SELECT_INBOX_ROW, {"id": conversation.id})
    response = build_conversation_response(settings, result.one())
    publish_event(session, conversation.shop_id, ConversationUpdatedEvent(data=response))
    return response


async def refresh_last_message(
    session: AsyncSession, settings: Settings, conversation: Conversation
) -> None:
    """Recompute and publish the fields of `conversation` that describe its newest messages."""
    select_newest = (
        select(Message)
        .where(Message.conversation_id == conversation.id)
        .order_by(*NEWEST_FIRST)
        .limit(1)
    )
    newest = (await session.scalars(select_newest)).one()
    set_last_message(conversation, newest)
    if newest.status == "failed":
        previous = await session.scalar(select_newest.where(Message.status != "failed"))
        conversation.needs_reply = previous is not None and previous.direction == "in"
    await publish_conversation_change(session, settings, conversation)


def set_last_message(conversation: Conversation, message: Message) -> None:
    conversation.last_message_id = message.id
    conversation.last_message_at = message.created_at
    conversation.last_message_kind = message.kind
    conversation.last_message_direction = message.direction
    conversation.is_last_message_failed = message.status == "failed"
    conversation.last_snippet = build_snippet(message.text)
    conversation.needs_reply = message.direction == "in"


@asynccontextmanager
async def edit_customer(
    session: AsyncSession, settings: Settings, shop_id: UUID, customer_id: UUID
) -> AsyncIterator[Customer]:
    """Lock and yield a customer, then publish the conversation that embeds it."""
    conversation = await lock_conversation(
        session, Conversation.customer_id == customer_id, Conversation.shop_id == shop_id
    )
    yield await get_shop_row(session, Customer, shop_id, customer_id)
    if conversation:
        await publish_conversation_change(session, settings, conversation)
