"""Lookups of single conversations and of their messages."""

from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from mouy.conversations.models import Conversation, Message
from mouy.core.errors import NotFoundError
from mouy.shops.tenancy import get_shop_row

NEWEST_FIRST = (Message.created_at.desc(), Message.sequence.desc())
LOCK_CONVERSATIONS = (
    select(Conversation)
    .with_for_update(key_share=True)
    # The inbound statements bypass the ORM, so an instance already in the session can be stale.
    .execution_options(populate_existing=True)
)
LOCK_SHOP_CONVERSATION = LOCK_CONVERSATIONS.where(
    Conversation.id == bindparam("id"), Conversation.shop_id == bindparam("shop_id")
)


async def get_conversation(
    session: AsyncSession, shop_id: UUID, conversation_id: UUID
) -> Conversation:
    return await get_shop_row(session, Conversation, shop_id, conversation_id)


async def get_conversation_for_update(
    session: AsyncSession, shop_id: UUID, conversation_id: UUID
) -> Conversation:
    conversation = await session.scalar(
        LOCK_SHOP_CONVERSATION, {"id": conversation_id, "shop_id": shop_id}
    )
    if conversation is None:
        raise NotFoundError(f"conversation {conversation_id} does not exist")
    return conversation


async def lock_conversation(
    session: AsyncSession, *conditions: ColumnElement[bool]
) -> Conversation | None:
    return await session.scalar(LOCK_CONVERSATIONS.where(*conditions))


async def lock_message(
    session: AsyncSession, message_id: UUID, *conditions: ColumnElement[bool]
) -> tuple[Conversation, Message] | None:
    """Lock the conversation of `message_id` if it meets `conditions`, then read the message."""
    conversation_id = select(Message.conversation_id).where(Message.id == message_id)
    conversation = await lock_conversation(
        session, Conversation.id == conversation_id.scalar_subquery(), *conditions
    )
    if conversation is None:
        return None
    return conversation, await session.get_one(Message, message_id)


async def list_recent_messages(
    session: AsyncSession, conversation_id: UUID, limit: int
) -> list[Message]:
    """Return the newest `limit` messages that are neither failed nor unsent, oldest first."""
    messages = await session.scalars(
        select(Message)
        .where(
            Message.conversation_id == conversation_id,
            Message.status != "failed",
            ~Message.is_deleted,
        )
        .order_by(*NEWEST_FIRST)
        .limit(limit)
    )
    return list(reversed(messages.all()))
