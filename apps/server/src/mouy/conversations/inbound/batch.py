"""Applies a batch of webhook events: the customers' messages at once, then the rest in order."""

from collections.abc import Sequence

from sqlalchemy.ext.asyncio import AsyncSession

from mouy.conversations.inbound import updates
from mouy.conversations.inbound.channels import InboundChannel
from mouy.conversations.inbound.creation import create_missing_conversations
from mouy.conversations.inbound.lookups import load_conversation
from mouy.conversations.inbound.messages import CustomerMessage, store_customer_messages
from mouy.conversations.inbound.replies import store_external_reply
from mouy.conversations.inbound.statements import lock_conversations
from mouy.conversations.inbound.values import LockedConversation
from mouy.conversations.models import Conversation
from mouy.core.settings import Settings
from mouy.providers.events import (
    BlockChange,
    MessageDeletion,
    MessageEdit,
    NewMessage,
    SendConfirmation,
)

CustomerEvent = NewMessage | MessageEdit | MessageDeletion | SendConfirmation | BlockChange


async def store_customer_events(
    session: AsyncSession,
    settings: Settings,
    events: Sequence[tuple[InboundChannel, CustomerEvent]],
) -> None:
    await create_missing_conversations(
        session,
        [
            (channel, event if isinstance(event, NewMessage) else updates.convert_edit(event))
            for channel, event in events
            if isinstance(event, NewMessage | MessageEdit)
        ],
    )
    locked_by_key = await lock_conversations(
        session, {(channel.id, event.external_user_id) for channel, event in events}
    )

    messages: list[CustomerMessage] = []
    other_events: list[tuple[LockedConversation, CustomerEvent]] = []
    for channel, event in events:
        locked = locked_by_key.get((channel.id, event.external_user_id))
        if locked is None:
            continue
        if isinstance(event, NewMessage) and event.direction == "in":
            messages.append((locked, event))
        else:
            other_events.append((locked, event))

    await store_customer_messages(session, settings, messages)
    for locked, event in other_events:
        await _apply_event(session, settings, await load_conversation(session, locked), event)


async def _apply_event(
    session: AsyncSession, settings: Settings, conversation: Conversation, event: CustomerEvent
) -> None:
    match event:
        case NewMessage():
            await store_external_reply(session, settings, conversation, event)
        case MessageEdit():
            await updates.apply_edit(session, settings, conversation, event)
        case MessageDeletion():
            await updates.apply_deletion(session, settings, conversation, event)
        case SendConfirmation():
            await updates.apply_send_confirmation(session, settings, conversation, event)
        case BlockChange():
            await updates.apply_block_change(session, settings, conversation, event)
