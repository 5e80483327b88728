"""The two ways out of "sending". The caller holds the conversation's row lock."""

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from mouy.conversations.changes import publish_message_change, refresh_last_message
from mouy.conversations.events import MessageStatusEvent
from mouy.conversations.models import Conversation, Message, MessageStatus
from mouy.core.clock import get_current_time
from mouy.core.settings import Settings
from mouy.providers.errors import FailureReason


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
    has_external_id = exists().where(
        Message.conversation_id == conversation.id,
        Message.external_id == external_id,
        Message.direction == "out",
    )
    # An echo that lost its metadata was stored as a separate reply, and the id is unique.
    if not await session.scalar(select(has_external_id)):
        message.external_id = external_id
    _end_send(session, settings, message, "sent", None)
    if changes_conversation:
        conversation.is_blocked = False
        await refresh_last_message(session, settings, conversation)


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
