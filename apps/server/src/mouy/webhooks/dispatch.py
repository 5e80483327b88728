from collections.abc import Sequence
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from mouy.alerts.pairing import consume_pairing_message
from mouy.channels.service import set_channel_restriction
from mouy.conversations.inbound import messages, updates
from mouy.conversations.inbound.channels import InboundChannel
from mouy.conversations.inbound.creation import create_missing_conversations
from mouy.core.settings import Settings
from mouy.providers.events import (
    BlockChange,
    InboundEvent,
    MessageDeletion,
    MessageEdit,
    NewMessage,
    RestrictionChange,
    SendConfirmation,
)

ChannelEvent = tuple[InboundChannel, InboundEvent]


async def store_events(
    session: AsyncSession, settings: Settings, channel_events: Sequence[ChannelEvent]
) -> None:
    storable_events = [
        (channel, event)
        for channel, event in sorted(channel_events, key=_get_lock_order)
        if not await _consume_pairing_code(session, channel, event)
    ]
    await create_missing_conversations(
        session,
        [(channel, event) for channel, event in storable_events if isinstance(event, NewMessage)],
    )
    for channel, event in storable_events:
        await _store_event(session, settings, channel, event)


async def _store_event(
    session: AsyncSession, settings: Settings, channel: InboundChannel, event: InboundEvent
) -> None:
    match event:
        case NewMessage(direction="in"):
            await messages.store_customer_message(session, settings, channel, event)
        case NewMessage(direction="out"):
            await messages.store_external_reply(session, settings, channel, event)
        case MessageEdit():
            await updates.apply_edit(session, settings, channel, event)
        case MessageDeletion():
            await updates.apply_deletion(session, settings, channel, event)
        case SendConfirmation():
            await updates.apply_send_confirmation(session, settings, channel, event)
        case BlockChange():
            await updates.apply_block_change(session, settings, channel, event)
        case RestrictionChange():
            await set_channel_restriction(session, channel.id, event.reason)


def _get_lock_order(channel_event: ChannelEvent) -> tuple[UUID, str]:
    """Concurrent batches lock conversations in the same order, so that they do not deadlock."""
    channel, event = channel_event
    return channel.id, "" if isinstance(event, RestrictionChange) else event.external_user_id


async def _consume_pairing_code(
    session: AsyncSession, channel: InboundChannel, event: InboundEvent
) -> bool:
    return isinstance(event, NewMessage) and await consume_pairing_message(
        session,
        channel_id=channel.id,
        chat_id=event.external_user_id,
        account_name=event.customer_name or event.external_user_id,
        text=event.parts[0].text or "",
    )
