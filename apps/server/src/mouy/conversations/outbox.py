"""A conversation's messages that are "sending". At most one is claimed by a worker at a time."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from mouy.channels.models import Channel
from mouy.conversations.models import Conversation, Message
from mouy.conversations.send_status import mark_failed
from mouy.core.clock import get_current_time
from mouy.core.settings import Settings

CLAIM_DURATION = timedelta(seconds=55)

LOCK_CONVERSATION = (
    select(Conversation, Channel)
    .join(Channel, Channel.id == Conversation.channel_id)
    .where(Conversation.id == bindparam("conversation_id"))
    .with_for_update(key_share=True, of=Conversation)
)
SELECT_OUTBOX_MESSAGES = (
    select(Message)
    .where(Message.conversation_id == bindparam("conversation_id"))
    .where(Message.send_due_at.is_not(None))
    # Retry can enqueue an older message while a newer one is claimed.
    .order_by(Message.claim_expires_at.nulls_last(), Message.sequence)
    .limit(2)
)


@dataclass(frozen=True)
class Outbox:
    conversation: Conversation
    channel: Channel
    # The claimed message, if there is one, and the next in order.
    messages: Sequence[Message]


@dataclass(frozen=True)
class Claim:
    message: Message
    channel: Channel
    external_user_id: str


async def lock_outbox(session: AsyncSession, conversation_id: UUID) -> Outbox | None:
    """Return None if the conversation was deleted."""
    parameters = {"conversation_id": conversation_id}
    row = (await session.execute(LOCK_CONVERSATION, parameters)).first()
    if row is None:
        return None
    messages = await session.scalars(SELECT_OUTBOX_MESSAGES, parameters)
    return Outbox(row.Conversation, row.Channel, messages.all())


async def claim_next_message(
    session: AsyncSession, settings: Settings, outbox: Outbox
) -> Claim | None:
    """Return None unless a message is due and no other worker holds a claim."""
    now = get_current_time()
    for message in outbox.messages:
        if message.claim_expires_at and message.claim_expires_at <= now:
            await mark_failed(session, settings, outbox.conversation, message, "outcome_unknown")
        if message.send_due_at is None:
            continue
        # A first attempt is due at once, even if the API machine's clock is ahead of this one's.
        is_delayed = message.attempt_count > 0 and message.send_due_at > now
        if message.claim_expires_at or is_delayed:
            return None
        message.claim_expires_at = now + CLAIM_DURATION
        message.attempt_count += 1
        return Claim(message, outbox.channel, outbox.conversation.external_user_id)
    return None
