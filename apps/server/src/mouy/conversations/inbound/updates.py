"""Events that change a stored message or conversation. The caller holds its row lock."""

from collections.abc import Mapping

from sqlalchemy.ext.asyncio import AsyncSession

from mouy.conversations.changes import (
    publish_conversation_change,
    publish_message_change,
    refresh_last_message,
)
from mouy.conversations.events import MessageUpdatedEvent
from mouy.conversations.inbound.lookups import find_message_id, list_message_parts
from mouy.conversations.inbound.messages import store_customer_messages
from mouy.conversations.inbound.values import LockedConversation, build_content_values
from mouy.conversations.models import Conversation, Message
from mouy.conversations.send_status import mark_sent
from mouy.core.clock import get_current_time
from mouy.core.settings import Settings
from mouy.core.transaction import enqueue_job
from mouy.providers.events import (
    BlockChange,
    MessageDeletion,
    MessageEdit,
    MessagePart,
    NewMessage,
    SendConfirmation,
)


def convert_edit(event: MessageEdit) -> NewMessage:
    return NewMessage(event.external_user_id, event.external_id, get_current_time(), (event.part,))


async def apply_edit(
    session: AsyncSession, settings: Settings, conversation: Conversation, event: MessageEdit
) -> None:
    if not await find_message_id(session, conversation.id, event.external_id):
        # The original is delayed or predates the link, so the seller has not seen this content.
        locked = LockedConversation(conversation.id, conversation.shop_id, conversation.version)
        await store_customer_messages(session, settings, [(locked, convert_edit(event))])
        await session.refresh(conversation)

    message, *_ = await list_message_parts(session, conversation, event.external_id)
    if event.version < (message.edit_version or 0) or message.is_deleted:
        return
    message.edit_version = event.version
    content = build_content_values(event.part)
    if event.part.media and event.part.media.reference != message.download_reference:
        _replace_content(message, content)
        enqueue_job(session, "conversations.download_media")
    elif (content["text"], content["location"]) != (message.text, message.location):
        message.text, message.location = content["text"], content["location"]
    else:
        return
    message.is_edited = True
    publish_message_change(session, settings, message, MessageUpdatedEvent)
    await refresh_last_message(session, settings, conversation)


async def apply_deletion(
    session: AsyncSession, settings: Settings, conversation: Conversation, event: MessageDeletion
) -> None:
    for message in await list_message_parts(session, conversation, event.external_id):
        _replace_content(message, build_content_values(MessagePart("text")))
        message.is_deleted = True
        publish_message_change(session, settings, message, MessageUpdatedEvent)
        if message.id == conversation.last_message_id:
            await refresh_last_message(session, settings, conversation)


async def apply_send_confirmation(
    session: AsyncSession, settings: Settings, conversation: Conversation, event: SendConfirmation
) -> None:
    message = await session.get(Message, event.message_id)
    if message and message.conversation_id == conversation.id:
        await mark_sent(session, settings, conversation, message, event.external_id)


async def apply_block_change(
    session: AsyncSession, settings: Settings, conversation: Conversation, event: BlockChange
) -> None:
    if conversation.is_blocked != event.is_blocked:
        conversation.is_blocked = event.is_blocked
        await publish_conversation_change(session, settings, conversation)


def _replace_content(message: Message, content: Mapping[str, object]) -> None:
    for column, value in content.items():
        setattr(message, column, value)
    message.media_id = None
    message.attempt_count = 0
