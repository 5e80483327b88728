from collections.abc import Sequence

from sqlalchemy.ext.asyncio import AsyncSession

from mouy.alerts.pairing import consume_pairing_message
from mouy.channels.service import set_channel_restriction
from mouy.conversations.inbound.batch import CustomerEvent, store_customer_events
from mouy.conversations.inbound.channels import InboundChannel
from mouy.core.settings import Settings
from mouy.providers.events import InboundEvent, NewMessage, RestrictionChange

ChannelEvent = tuple[InboundChannel, InboundEvent]


async def store_events(
    session: AsyncSession, settings: Settings, channel_events: Sequence[ChannelEvent]
) -> None:
    customer_events: list[tuple[InboundChannel, CustomerEvent]] = []
    for channel, event in channel_events:
        if isinstance(event, RestrictionChange):
            await set_channel_restriction(session, channel.id, event.reason)
        elif not await _consume_pairing_code(session, channel, event):
            customer_events.append((channel, event))
    if customer_events:
        await store_customer_events(session, settings, customer_events)


async def _consume_pairing_code(
    session: AsyncSession, channel: InboundChannel, event: CustomerEvent
) -> bool:
    return isinstance(event, NewMessage) and await consume_pairing_message(
        session,
        channel_id=channel.id,
        chat_id=event.external_user_id,
        account_name=event.customer_name or event.external_user_id,
        text=event.parts[0].text or "",
    )
