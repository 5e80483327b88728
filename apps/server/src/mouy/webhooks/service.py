"""Concurrent webhooks share one transaction, which costs more than the message stored in it."""

from collections.abc import Mapping, Sequence
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import bindparam, func, select, true

from mouy.conversations.inbound.channels import list_active_channels, list_active_pages
from mouy.core.context import AppContext
from mouy.core.errors import ApiError, NotFoundError
from mouy.core.transaction import begin_transaction
from mouy.providers import telegram
from mouy.providers.events import InboundEvent
from mouy.webhooks.dispatch import ChannelEvent, store_events
from mouy.webhooks.errors import WebhookForbiddenError

EventsByPageId = Mapping[str, Sequence[InboundEvent]]

# How long one locked row may delay the other shops of a batch.
BATCH_LOCK_TIMEOUT = "250ms"
# After this the response is a 500, which is still within Meta's limit of 5 s.
RETRY_LOCK_TIMEOUT = "4s"
SET_LOCK_TIMEOUT = select(func.set_config("lock_timeout", bindparam("timeout"), true()))


class TelegramWebhook(NamedTuple):
    channel_id: UUID
    secret_token: str
    body: bytes


ErrorsByWebhook = dict[TelegramWebhook, ApiError]


async def store_telegram_webhooks(
    context: AppContext, lock_timeout: str, webhooks: Sequence[TelegramWebhook]
) -> ErrorsByWebhook:
    """Errors are returned, not raised, so that they do not roll back the rest of the batch."""
    errors: ErrorsByWebhook = {}
    async with begin_transaction(context) as session:
        await session.execute(SET_LOCK_TIMEOUT, {"timeout": lock_timeout})
        channels = await list_active_channels(session, {webhook.channel_id for webhook in webhooks})
        channels_by_id = {channel.id: channel for channel in channels}
        channel_events: list[ChannelEvent] = []
        for webhook in webhooks:
            channel = channels_by_id.get(webhook.channel_id)
            if channel is None:
                errors[webhook] = NotFoundError(f"channel {webhook.channel_id} does not exist")
            elif not telegram.verify_secret_token(
                webhook.secret_token, channel.webhook_secret_hash
            ):
                errors[webhook] = WebhookForbiddenError(
                    "X-Telegram-Bot-Api-Secret-Token is missing or wrong"
                )
            else:
                events = telegram.parse_update(webhook.body)
                channel_events += [(channel, event) for event in events]
        await store_events(session, context.settings, channel_events)
    return errors


async def store_messenger_webhooks(
    context: AppContext, lock_timeout: str, webhooks: Sequence[EventsByPageId]
) -> None:
    """The events of a Page that is not linked are dropped."""
    page_ids = {page_id for webhook in webhooks for page_id in webhook}
    async with begin_transaction(context) as session:
        await session.execute(SET_LOCK_TIMEOUT, {"timeout": lock_timeout})
        channel_events = [
            (channel, event)
            for channel in await list_active_pages(session, page_ids)
            for webhook in webhooks
            for event in webhook.get(channel.external_id, ())
        ]
        await store_events(session, context.settings, channel_events)
