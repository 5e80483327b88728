"""Imports a channel's recent conversations after linking or after a gap in its webhooks."""

import asyncio
from datetime import datetime, timedelta
from itertools import groupby

from sqlalchemy import and_, exists, or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from mouy.channels.models import Channel
from mouy.channels.service import get_provider, mark_channel_error
from mouy.conversations.changes import refresh_last_message
from mouy.conversations.due_rows import process_due_rows
from mouy.conversations.inbound.channels import InboundChannel, list_active_channels
from mouy.conversations.inbound.creation import create_missing_conversations
from mouy.conversations.inbound.lookups import match_conversation
from mouy.conversations.inbound.messages import (
    add_message_parts,
    store_customer_message,
)
from mouy.conversations.models import Conversation, Message
from mouy.conversations.service import lock_conversation
from mouy.core.clock import get_current_time
from mouy.core.context import AppContext
from mouy.core.jobs import register_job
from mouy.core.settings import Settings
from mouy.core.transaction import begin_transaction
from mouy.customers.models import Customer
from mouy.customers.service import replace_placeholder_name
from mouy.providers.errors import BrokenChannelError, ProviderError, RetryableError
from mouy.providers.events import NewMessage
from mouy.providers.protocol import HistoryPage

RETRY_DELAY = timedelta(minutes=1)
MAX_SEND_DURATION = timedelta(minutes=2)

semaphore = asyncio.Semaphore(4)


@register_job("conversations.import_history", interval_seconds=3)
async def import_history(context: AppContext) -> None:
    await process_due_rows(context, Channel, Channel.history_import_due_at, semaphore, _import_page)


async def _import_page(context: AppContext, channel: Channel) -> None:
    try:
        page = await get_provider(context, channel).fetch_history(channel.history_cursor)
    except ProviderError as error:
        await _record_failure(context, channel, error)
        return

    async with begin_transaction(context) as session:
        due_at = get_current_time() if page.next_cursor else None
        await _save_progress(session, channel, page.next_cursor, due_at)
        for active_channel in await list_active_channels(session, [channel.id]):
            await _store_page(session, context.settings, active_channel, page, channel.linked_at)


async def _store_page(
    session: AsyncSession,
    settings: Settings,
    channel: InboundChannel,
    page: HistoryPage,
    linked_at: datetime,
) -> None:
    def get_group_key(event: NewMessage) -> tuple[str, bool]:
        # A customer's message from after the link is one whose webhook is late or was lost.
        is_unread = event.direction == "in" and event.sent_at > linked_at
        return event.external_user_id, is_unread

    messages = sorted(page.messages, key=lambda event: (event.external_user_id, event.sent_at))
    await create_missing_conversations(session, [(channel, event) for event in messages])
    for (_, is_unread), events in groupby(messages, get_group_key):
        if is_unread:
            for event in events:
                await store_customer_message(session, settings, channel, event)
        else:
            await _import_messages(session, settings, channel, list(events))


async def _import_messages(
    session: AsyncSession, settings: Settings, channel: InboundChannel, events: list[NewMessage]
) -> None:
    is_target = match_conversation(channel, events[0].external_user_id)
    conversation = await lock_conversation(session, is_target)
    if conversation is None:
        return
    customer = await session.get_one(Customer, conversation.customer_id)
    for event in events:
        if event.customer_name:
            replace_placeholder_name(customer, event.customer_name)
        if event.direction == "in":
            last_inbound_at = conversation.last_inbound_at or event.sent_at
            conversation.last_inbound_at = max(last_inbound_at, event.sent_at)
        if not await _is_stored(session, conversation, event):
            await add_message_parts(session, channel, conversation, event)
    await refresh_last_message(session, settings, conversation)


async def _is_stored(session: AsyncSession, conversation: Conversation, event: NewMessage) -> bool:
    is_same_message = Message.external_id == event.external_id
    if event.direction == "out":
        # We do not know the provider's id of an unconfirmed send, or of a caption, which the
        # provider lists as a second message.
        has_caption = and_(Message.media_id.is_not(None), Message.text.is_not(None))
        is_our_send = and_(
            or_(Message.external_id.is_(None), has_caption),
            Message.text.is_not_distinct_from(event.parts[0].text),
            Message.created_at.between(
                event.sent_at - MAX_SEND_DURATION, event.sent_at + MAX_SEND_DURATION
            ),
        )
        is_same_message = or_(is_same_message, is_our_send)
    is_stored = exists().where(Message.conversation_id == conversation.id, is_same_message)
    return bool(await session.scalar(select(is_stored)))


async def _record_failure(context: AppContext, channel: Channel, error: ProviderError) -> None:
    due_at = get_current_time() + RETRY_DELAY if isinstance(error, RetryableError) else None
    async with begin_transaction(context) as session:
        await _save_progress(session, channel, channel.history_cursor, due_at)
        if isinstance(error, BrokenChannelError):
            await mark_channel_error(session, channel, error.channel_reason)


async def _save_progress(
    session: AsyncSession, channel: Channel, cursor: str | None, due_at: datetime | None
) -> None:
    """Do nothing if `channel` was unlinked or relinked, which restarts the import."""
    await session.execute(
        update(Channel)
        .where(
            Channel.id == channel.id,
            Channel.linked_at == channel.linked_at,
            Channel.history_import_due_at.is_not(None),
        )
        .values(history_cursor=cursor, history_import_due_at=due_at)
    )
