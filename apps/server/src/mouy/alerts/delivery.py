from uuid import UUID, uuid4

import structlog
from sqlalchemy import Row, func, select, true, update
from sqlalchemy.ext.asyncio import AsyncSession

from mouy.alerts.models import AlertRecipient
from mouy.alerts.scheduling import match_unreported_conversations
from mouy.alerts.texts import TEXTS, AlertEntry, format_alert
from mouy.channels.models import Channel
from mouy.channels.service import get_provider
from mouy.conversations.models import Conversation, Message
from mouy.conversations.service import NEWEST_FIRST
from mouy.core.context import AppContext
from mouy.core.transaction import begin_transaction
from mouy.customers.models import Customer
from mouy.providers.errors import ProviderError, RejectedError
from mouy.providers.protocol import OutboundMessage
from mouy.shops.models import Language, Shop

logger = structlog.get_logger()

# The bot, the seller's chat id and the shop's language.
Destination = Row[Channel, str, Language]


async def send_pairing_confirmation(context: AppContext, shop_id: UUID) -> None:
    async with begin_transaction(context) as session:
        destination = await _find_destination(session, shop_id)
    if destination:
        await _send_text(context, destination, TEXTS[destination.language]["paired"])


async def send_alert(context: AppContext, shop_id: UUID) -> None:
    """Report the unread conversations in one message. A failure changes nothing in the inbox."""
    async with begin_transaction(context) as session:
        destination = await _find_destination(session, shop_id)
        entries = await _list_alert_entries(session, shop_id)
    if destination is None or not entries:
        return

    text = format_alert(entries, destination.language, context.settings.public_base_url)
    is_rejected = False
    try:
        await _send_text(context, destination, text)
    except RejectedError:
        is_rejected = True
    except ProviderError as error:
        # The next interval retries even an unknown outcome: a repeated alert does no harm.
        logger.warning("alert_not_sent", shop_id=str(shop_id), reason=error.reason)
        return

    reported_until = func.greatest(AlertRecipient.reported_until, entries[0].received_at)
    async with begin_transaction(context) as session:
        await session.execute(
            update(AlertRecipient)
            .where(AlertRecipient.shop_id == shop_id)
            .values(reported_until=reported_until, is_rejected=is_rejected)
        )


async def _find_destination(session: AsyncSession, shop_id: UUID) -> Destination | None:
    rows = await session.execute(
        select(Channel, AlertRecipient.chat_id, Shop.language)
        .join(AlertRecipient, AlertRecipient.channel_id == Channel.id)
        .join(Shop, Shop.id == AlertRecipient.shop_id)
        .where(Shop.id == shop_id, Channel.status == "connected")
    )
    return rows.first()


async def _list_alert_entries(session: AsyncSession, shop_id: UUID) -> list[AlertEntry]:
    """Return the unreported conversations, newest first."""
    # The last message of a conversation can be the automatic reply of a Page.
    last_inbound_message = (
        select(Message.text, Message.kind)
        .where(Message.conversation_id == Conversation.id, Message.direction == "in")
        .order_by(*NEWEST_FIRST)
        .limit(1)
        .lateral()
    )
    rows = await session.execute(
        select(
            Conversation.id.label("conversation_id"),
            Customer.name.label("customer_name"),
            last_inbound_message.c.text.label("message_text"),
            last_inbound_message.c.kind.label("message_kind"),
            Conversation.last_received_at.label("received_at"),
        )
        .join(Customer, Customer.id == Conversation.customer_id)
        .join(last_inbound_message, true())
        .join(AlertRecipient, match_unreported_conversations())
        .where(AlertRecipient.shop_id == shop_id)
        .order_by(Conversation.last_received_at.desc())
    )
    return [AlertEntry(**row) for row in rows.mappings()]


async def _send_text(context: AppContext, destination: Destination, text: str) -> None:
    message = OutboundMessage(id=uuid4(), external_user_id=destination.chat_id, text=text)
    await get_provider(context, destination.Channel).send_message(message)
