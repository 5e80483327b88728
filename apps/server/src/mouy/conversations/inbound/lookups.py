from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from mouy.conversations.inbound.values import LockedConversation
from mouy.conversations.models import Conversation, Message


async def load_conversation(session: AsyncSession, locked: LockedConversation) -> Conversation:
    # The batch statements bypass the ORM, so an instance already in the session can be stale.
    return await session.get_one(Conversation, locked.id, populate_existing=True)


async def list_message_parts(
    session: AsyncSession, conversation: Conversation, external_id: str
) -> list[Message]:
    return list(
        await session.scalars(
            select(Message)
            .where(Message.conversation_id == conversation.id, Message.external_id == external_id)
            .order_by(Message.attachment_index)
        )
    )


async def find_message_id(
    session: AsyncSession, conversation_id: UUID, external_id: str
) -> UUID | None:
    return await session.scalar(
        select(Message.id).where(
            Message.conversation_id == conversation_id,
            Message.external_id == external_id,
            Message.attachment_index == 0,
        )
    )
