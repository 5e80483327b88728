"""Concurrent webhooks share one transaction, which costs more than the message stored in it."""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from typing import NamedTuple
from uuid import UUID

from mouy.conversations.inbound.channels import list_active_channels, list_active_pages
from mouy.core.context import AppContext
from mouy.core.errors import NotFoundError
from mouy.core.transaction import begin_transaction
from mouy.providers import telegram
from mouy.providers.events import InboundEvent
from mouy.webhooks.dispatch import store_events
from mouy.webhooks.errors import WebhookForbiddenError

EventsByPageId = Mapping[str, Sequence[InboundEvent]]


class TelegramWebhook(NamedTuple):
    channel_id: UUID
    secret_token: str
    body: bytes


async def store_telegram_webhooks(context: AppContext, webhooks: Sequence[TelegramWebhook]) -> None:
    async with begin_transaction(context) as session:
        channels = await list_active_channels(session, {webhook.channel_id for webhook in webhooks})
        secret_hashes = {channel.id: channel.webhook_secret_hash for channel in channels}
        events_by_channel_id: defaultdict[UUID, list[InboundEvent]] = defaultdict(list)
        for channel_id, secret_token, body in webhooks:
            if channel_id not in secret_hashes:
                raise NotFoundError(f"channel {channel_id} does not exist")
            if not telegram.verify_secret_token(secret_token, secret_hashes[channel_id]):
                raise WebhookForbiddenError("X-Telegram-Bot-Api-Secret-Token is missing or wrong")
            events_by_channel_id[channel_id] += telegram.parse_update(body)
        for channel in channels:
            await store_events(session, context.settings, channel, events_by_channel_id[channel.id])


async def store_messenger_webhooks(context: AppContext, webhooks: Sequence[EventsByPageId]) -> None:
    """The events of a Page that is not linked are dropped."""
    events_by_page_id: defaultdict[str, list[InboundEvent]] = defaultdict(list)
    for webhook in webhooks:
        for page_id, page_events in webhook.items():
            events_by_page_id[page_id] += page_events
    async with begin_transaction(context) as session:
        for channel in await list_active_pages(session, events_by_page_id):
            events = events_by_page_id[channel.external_id]
            await store_events(session, context.settings, channel, events)
