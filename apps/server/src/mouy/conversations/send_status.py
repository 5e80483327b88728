"""The outcomes of a send. The caller holds the conversation's row lock."""

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from mouy.conversations.changes import publish_message_change, refresh_last_message
from mouy.conversations.events import MessageStatusEvent
from mouy.conversations.models import Conversation, Message, MessageStatus
from mouy.core.clock import get_current_time
from mouy.core.settings import Settings
from mouy.providers.errors import FailureReason

SELECT_REPLY_ID = select(Message.id).where(
    Message.conversation_id == bindparam("conversation_id"),
    Message.external_id == bindparam("external_id"),
    Message.direction == "out",
)


async def mark_sent(
    session: AsyncSession,
    settings: Settings,
    conversation: Conversation,
    message: Message,
    external_id: str,
) -> None:
    """Record the provider's response or echo, whichever is first. It overrides a failure."""
    if message.status not in ("sending", "failed"):
        return
    changes_conversation = message.status == "failed" or conversation.is_blocked
    await _set_external_id(session, message, external_id)
    _end_send(session, settings, message, "sent", None)
    if changes_conversation:
        conversation.is_blocked = False
        await refresh_last_message(session, settings, conversation)


async def mark_media_sent(session: AsyncSession, message: Message, external_id: str) -> None:
    """Record that only the text remains to be sent, so that no retry repeats the media."""
    message.is_media_sent = True
    await _set_external_id(session, message, external_id)


async def mark_failed(
    session: AsyncSession,
    settings: Settings,
    conversation: Conversation,
    message: Message,
    reason: FailureReason,
) -> None:
    _end_send(session, settings, message, "failed", reason)
    if reason == "customer_blocked":
        conversation.is_blocked = True
    if reason == "window_closed":
        conversation.window_closed_at = get_current_time()
    await refresh_last_message(session, settings, conversation)


async def _set_external_id(session: AsyncSession, message: Message, external_id: str) -> None:
    """A message that took two calls keeps the id of the first."""
    parameters = {"conversation_id": message.conversation_id, "external_id": external_id}
    # An echo that lost its metadata was stored as a separate reply, and the id is unique.
    if message.external_id is None and not await session.scalar(SELECT_REPLY_ID, parameters):
        message.external_id = external_id


def _end_send(
    session: AsyncSession,
    settings: Settings,
    message: Message,
    status: MessageStatus,
    failure_reason: FailureReason | None,
) -> None:
    message.status = status
    message.failure_reason = failure_reason
    message.send_due_at = None
    message.claim_expires_at = None
    publish_message_change(session, settings, message, MessageStatusEvent)
