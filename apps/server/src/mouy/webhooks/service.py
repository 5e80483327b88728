"""Concurrent webhooks share one transaction, which costs more than the message stored in it."""

from collections.abc import Mapping, Sequence
from typing import NamedTuple
from uuid import UUID

from mouy.conversations.inbound.channels import list_active_channels, list_active_pages
from mouy.core.context import AppContext
from mouy.core.errors import NotFoundError
from mouy.core.transaction import begin_transaction
from mouy.providers import telegram
from mouy.providers.events import InboundEvent
from mouy.webhooks.dispatch import ChannelEvent, store_events
from mouy.webhooks.errors import WebhookForbiddenError

EventsByPageId = Mapping[str, Sequence[InboundEvent]]


class TelegramWebhook(NamedTuple):
    channel_id: UUID
    secret_token: str
    body: bytes


async def store_telegram_webhooks(context: AppContext, webhooks: Sequence[TelegramWebhook]) -> None:
    async with begin_transaction(context) as session:
        channels = await list_active_channels(session, {webhook.channel_id for webhook in webhooks})
        channels_by_id = {channel.id: channel for channel in channels}
        channel_events: list[ChannelEvent] = []
        for channel_id, secret_token, body in webhooks:
            channel = channels_by_id.get(channel_id)
            if channel is None:
                raise NotFoundError(f"channel {channel_id} does not exist")
            if not telegram.verify_secret_token(secret_token, channel.webhook_secret_hash):
                raise WebhookForbiddenError("X-Telegram-Bot-Api-Secret-Token is missing or wrong")
            channel_events += [(channel, event) for event in telegram.parse_update(body)]
        await store_events(session, context.settings, channel_events)


async def store_messenger_webhooks(context: AppContext, webhooks: Sequence[EventsByPageId]) -> None:
    """The events of a Page that is not linked are dropped."""
    page_ids = {page_id for webhook in webhooks for page_id in webhook}
    async with begin_transaction(context) as session:
        channel_events = [
            (channel, event)
            for channel in await list_active_pages(session, page_ids)
            for webhook in webhooks
            for event in webhook.get(channel.external_id, ())
        ]
        await store_events(session, context.settings, channel_events)
