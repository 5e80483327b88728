"""Acceptance of the seller's messages. `delivery` sends them."""

from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from mouy.channels.limits import CHANNEL_LIMITS
from mouy.channels.models import Channel
from mouy.conversations.changes import (
    publish_conversation_change,
    publish_message_change,
    refresh_last_message,
    set_last_message,
)
from mouy.conversations.errors import (
    ConversationReadOnlyError,
    MessageNotRetryableError,
    ReplyWindowClosedError,
    TextTooLongError,
)
from mouy.conversations.events import MessageNewEvent, MessageStatusEvent
from mouy.conversations.models import Conversation, Message
from mouy.conversations.reply_window import calculate_reply_window_end
from mouy.conversations.responses import build_message_response
from mouy.conversations.schemas import MessageCreate
from mouy.conversations.service import get_conversation_for_update, lock_message
from mouy.core.clock import get_current_time
from mouy.core.errors import NotFoundError
from mouy.core.settings import Settings
from mouy.core.transaction import enqueue_job, publish_event
from mouy.media.service import get_media_of_kind
from mouy.providers.wire import count_utf16_units

SELECT_MESSAGE_ID = select(Message.id).where(Message.id == bindparam("id"))
SELECT_CHANNEL_STATUS = select(Channel.status).where(Channel.id == bindparam("id"))


async def create_outbound_message(
    session: AsyncSession,
    settings: Settings,
    shop_id: UUID,
    conversation_id: UUID,
    body: MessageCreate,
    *,
    from_draft_id: UUID | None = None,
) -> Message:
    """Store `body` as "sending" and enqueue it. A repeated `body.id` returns its row."""
    conversation = await get_conversation_for_update(session, shop_id, conversation_id)
    if await session.scalar(SELECT_MESSAGE_ID, {"id": body.id}):
        stored_message = await session.get_one(Message, body.id)
        if stored_message.conversation_id != conversation.id or stored_message.direction != "out":
            raise NotFoundError(f"message {body.id} is not a reply in {conversation.id}")
        return stored_message

    media = (
        await get_media_of_kind(session, shop_id, body.media_id, body.kind)
        if body.media_id and body.kind != "text"
        else None
    )
    await require_reply_allowed(session, conversation)
    _require_allowed_length(conversation, body.text or "")
    now = get_current_time()
    message = Message(
        id=body.id,
        shop_id=shop_id,
        conversation_id=conversation.id,
        sequence=conversation.version + 1,
        direction="out",
        status="sending",
        kind=body.kind,
        text=body.text or None,
        media=media,
        media_status="ready" if media else None,
        duration_sec=media.duration_sec if media else None,
        from_draft_id=from_draft_id,
        send_due_at=now,
        # Another API machine's clock can be ahead of this one's.
        created_at=max(now, conversation.last_message_at),
    )
    session.add(message)
    await session.flush()
    publish_event(session, shop_id, MessageNewEvent(data=build_message_response(settings, message)))
    set_last_message(conversation, message)
    await publish_conversation_change(session, settings, conversation)
    enqueue_job(session, "conversations.send_messages", conversation_id=conversation.id)
    return message


async def retry_message(
    session: AsyncSession, settings: Settings, shop_id: UUID, message_id: UUID
) -> Message:
    """Enqueue a failed message again. One that is sending or sent is returned unchanged."""
    locked = await lock_message(session, message_id, Conversation.shop_id == shop_id)
    if locked is None:
        raise NotFoundError(f"message {message_id} does not exist")
    conversation, message = locked
    if message.direction == "in":
        raise MessageNotRetryableError(f"message {message_id} is inbound")
    if message.status != "failed":
        return message

    await require_reply_allowed(session, conversation)
    message.status = "sending"
    message.failure_reason = None
    message.attempt_count = 0
    message.send_due_at = get_current_time()
    publish_message_change(session, settings, message, MessageStatusEvent)
    await refresh_last_message(session, settings, conversation)
    enqueue_job(session, "conversations.send_messages", conversation_id=conversation.id)
    return message


async def require_reply_allowed(session: AsyncSession, conversation: Conversation) -> None:
    channel_status = await session.scalar(SELECT_CHANNEL_STATUS, {"id": conversation.channel_id})
    if channel_status == "disconnected":
        raise ConversationReadOnlyError(f"channel {conversation.channel_id} is unlinked")
    window_end = calculate_reply_window_end(conversation)
    if window_end and window_end <= get_current_time():
        raise ReplyWindowClosedError(f"the reply window ended at {window_end.isoformat()}")


def _require_allowed_length(conversation: Conversation, text: str) -> None:
    max_length = CHANNEL_LIMITS[conversation.channel_type].max_text_length
    length = count_utf16_units(text)
    if length > max_length:
        raise TextTooLongError(f"text has {length} UTF-16 code units; the limit is {max_length}")
