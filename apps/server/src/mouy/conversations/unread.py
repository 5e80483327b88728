"""The caller holds the conversation's row lock, so no message arrives between count and write."""

from uuid import UUID

from sqlalchemy import func, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from mouy.conversations.changes import publish_conversation_change
from mouy.conversations.listing import get_conversation_response
from mouy.conversations.models import Conversation, Message
from mouy.conversations.schemas import ConversationResponse
from mouy.core.errors import NotFoundError
from mouy.core.settings import Settings


async def mark_read(
    session: AsyncSession, settings: Settings, conversation: Conversation, message_id: UUID
) -> ConversationResponse:
    """Leave unread only the messages after `message_id`. A stale request changes nothing."""
    message = await session.get(Message, message_id)
    if message is None or message.conversation_id != conversation.id:
        raise NotFoundError(f"message {message_id} is not in conversation {conversation.id}")
    result = await session.execute(
        select(func.count()).where(
            Message.conversation_id == conversation.id,
            Message.direction == "in",
            tuple_(Message.created_at, Message.sequence) > (message.created_at, message.sequence),
        )
    )
    unread_count = min(conversation.unread_count, result.scalar_one())
    return await _set_unread_count(session, settings, conversation, unread_count)


async def mark_unread(
    session: AsyncSession, settings: Settings, conversation: Conversation
) -> ConversationResponse:
    unread_count = max(conversation.unread_count, 1)
    return await _set_unread_count(session, settings, conversation, unread_count)


async def _set_unread_count(
    session: AsyncSession, settings: Settings, conversation: Conversation, unread_count: int
) -> ConversationResponse:
    if unread_count == conversation.unread_count:
        return await get_conversation_response(
            session, settings, conversation.shop_id, conversation.id
        )
    conversation.unread_count = unread_count
    return await publish_conversation_change(session, settings, conversation)
