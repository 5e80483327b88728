"""Versioning and publication of changes, which are made under the conversation's row lock."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from uuid import UUID

from sqlalchemy import select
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
from mouy.customers.service import get_customer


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
    result = await session.execute(SELECT_INBOX_ROWS.where(Conversation.id == conversation.id))
    response = build_conversation_response(settings, result.one())
    publish_event(session, conversation.shop_id, ConversationUpdatedEvent(data=response))
    return response


async def refresh_last_message(
    session: AsyncSession, settings: Settings, conversation: Conversation
) -> None:
    """Recompute and publish the fields of `conversation` that describe its newest messages."""
    select_newest = (
        select(
            Message.id,
            Message.created_at,
            Message.kind,
            Message.direction,
            Message.status,
            Message.text,
        )
        .where(Message.conversation_id == conversation.id)
        .order_by(*NEWEST_FIRST)
        .limit(1)
    )
    newest = (await session.execute(select_newest)).one()
    last_direction = newest.direction
    if newest.status == "failed":
        last_direction = await session.scalar(
            select_newest.with_only_columns(Message.direction).where(Message.status != "failed")
        )

    conversation.last_message_id = newest.id
    conversation.last_message_at = newest.created_at
    conversation.last_message_kind = newest.kind
    conversation.last_message_direction = newest.direction
    conversation.is_last_message_failed = newest.status == "failed"
    conversation.last_snippet = build_snippet(newest.text)
    conversation.needs_reply = last_direction == "in"
    await publish_conversation_change(session, settings, conversation)


@asynccontextmanager
async def edit_customer(
    session: AsyncSession, settings: Settings, shop_id: UUID, customer_id: UUID
) -> AsyncIterator[Customer]:
    """Lock and yield a customer, then publish the conversation that embeds it."""
    conversation = await lock_conversation(
        session, Conversation.customer_id == customer_id, Conversation.shop_id == shop_id
    )
    yield await get_customer(session, shop_id, customer_id)
    if conversation:
        await publish_conversation_change(session, settings, conversation)
