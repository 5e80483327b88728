from uuid import UUID

from sqlalchemy import ColumnElement, and_, select
from sqlalchemy.ext.asyncio import AsyncSession

from mouy.conversations.inbound.channels import InboundChannel
from mouy.conversations.models import Conversation, Message
from mouy.providers.events import NewMessage


def match_conversation(channel: InboundChannel, external_user_id: str) -> ColumnElement[bool]:
    return and_(
        Conversation.channel_id == channel.id, Conversation.external_user_id == external_user_id
    )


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
    session: AsyncSession, conversation_condition: ColumnElement[bool], external_id: str
) -> UUID | None:
    return await session.scalar(
        select(Message.id)
        .join(Conversation)
        .where(conversation_condition, Message.external_id == external_id)
        .where(Message.attachment_index == 0)
    )


async def find_quoted_message_id(
    session: AsyncSession, channel: InboundChannel, event: NewMessage
) -> UUID | None:
    if event.reply_to_external_id is None:
        return None
    is_target = match_conversation(channel, event.external_user_id)
    return await find_message_id(session, is_target, event.reply_to_external_id)
