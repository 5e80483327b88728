from collections.abc import Sequence

from sqlalchemy.ext.asyncio import AsyncSession

from mouy.alerts.pairing import consume_pairing_message
from mouy.channels.service import set_channel_restriction
from mouy.conversations.inbound import messages, updates
from mouy.conversations.inbound.channels import InboundChannel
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


async def store_events(
    session: AsyncSession,
    settings: Settings,
    channel: InboundChannel,
    events: Sequence[InboundEvent],
) -> None:
    for event in sorted(events, key=_get_lock_order):
        match event:
            case NewMessage(direction="out"):
                await messages.store_external_reply(session, settings, channel, event)
            case NewMessage():
                if not await _consume_pairing_code(session, channel, event):
                    await messages.store_customer_message(session, settings, channel, event)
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


def _get_lock_order(event: InboundEvent) -> str:
    """Concurrent batches lock conversations in the same order, so that they cannot deadlock."""
    return "" if isinstance(event, RestrictionChange) else event.external_user_id


async def _consume_pairing_code(
    session: AsyncSession, channel: InboundChannel, event: NewMessage
) -> bool:
    return await consume_pairing_message(
        session,
        channel_id=channel.id,
        chat_id=event.external_user_id,
        account_name=event.customer_name or event.external_user_id,
        text=event.parts[0].text or "",
    )
