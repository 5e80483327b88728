"""Imports a channel's recent conversations after linking or after a gap in its webhooks."""

from datetime import datetime, timedelta
from itertools import groupby

import structlog
from sqlalchemy import and_, exists, or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from mouy.channels.models import Channel
from mouy.channels.service import get_provider, mark_channel_error
from mouy.conversations.changes import refresh_last_message
from mouy.conversations.due_rows import DueRowQueue, calculate_retry_time
from mouy.conversations.inbound.batch import store_customer_events
from mouy.conversations.inbound.channels import InboundChannel, list_active_channels
from mouy.conversations.inbound.creation import create_missing_conversations
from mouy.conversations.inbound.lookups import load_conversation
from mouy.conversations.inbound.replies import add_message_parts
from mouy.conversations.inbound.statements import lock_conversations
from mouy.conversations.models import Conversation, Message
from mouy.core.clock import get_current_time
from mouy.core.context import AppContext
from mouy.core.settings import Settings
from mouy.core.transaction import begin_transaction
from mouy.customers.models import Customer
from mouy.customers.service import replace_placeholder_name
from mouy.providers.errors import BrokenChannelError, ProviderError, RetryableError
from mouy.providers.events import NewMessage
from mouy.providers.protocol import HistoryPage

logger = structlog.get_logger()

RETRY_DELAYS = [timedelta(minutes=minutes) for minutes in (1, 5, 30, 120)]
MAX_ATTEMPTS = len(RETRY_DELAYS) + 1
MAX_SEND_DURATION = timedelta(minutes=2)

history_queue = DueRowQueue(
    select(Channel), Channel.history_import_due_at, max_calls_per_provider=4
)


async def import_next_page(context: AppContext, _row: Channel, channel: Channel) -> None:
    # Counted first, so that a page that cannot be stored is not fetched forever.
    attempt_count = channel.history_attempt_count + 1
    async with begin_transaction(context) as session:
        if attempt_count > MAX_ATTEMPTS:
            await _update_import(session, channel, history_import_due_at=None)
            return
        await _update_import(session, channel, history_attempt_count=attempt_count)

    try:
        page = await get_provider(context, channel).fetch_history(channel.history_cursor)
    except ProviderError as error:
        await _record_failure(context, channel, error, attempt_count)
        return

    async with begin_transaction(context) as session:
        await _update_import(
            session,
            channel,
            history_attempt_count=0,
            history_cursor=page.next_cursor,
            history_import_due_at=get_current_time() if page.next_cursor else None,
        )
        for active_channel in await list_active_channels(session, [channel.id]):
            await _store_page(session, context.settings, active_channel, page, channel.linked_at)


async def _store_page(
    session: AsyncSession,
    settings: Settings,
    channel: InboundChannel,
    page: HistoryPage,
    linked_at: datetime,
) -> None:
    def is_unread(event: NewMessage) -> bool:
        # A customer's message from after the link is one whose webhook is late or was lost.
        return event.direction == "in" and event.sent_at > linked_at

    messages = sorted(page.messages, key=lambda event: (event.external_user_id, event.sent_at))
    await create_missing_conversations(session, [(channel, event) for event in messages])
    locked_by_key = await lock_conversations(
        session, {(channel.id, event.external_user_id) for event in messages}
    )
    for (_, external_user_id), locked in locked_by_key.items():
        thread = [event for event in messages if event.external_user_id == external_user_id]
        for are_unread, events in groupby(thread, is_unread):
            if are_unread:
                await store_customer_events(
                    session, settings, [(channel, event) for event in events]
                )
            else:
                conversation = await load_conversation(session, locked)
                await _import_messages(session, settings, conversation, list(events))


async def _import_messages(
    session: AsyncSession, settings: Settings, conversation: Conversation, events: list[NewMessage]
) -> None:
    customer = await session.get_one(Customer, conversation.customer_id)
    for event in events:
        if event.customer_name:
            replace_placeholder_name(customer, event.customer_name)
        if event.direction == "in":
            last_inbound_at = conversation.last_inbound_at or event.sent_at
            conversation.last_inbound_at = max(last_inbound_at, event.sent_at)
        if not await _is_stored(session, conversation, event):
            await add_message_parts(session, conversation, event)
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


async def _record_failure(
    context: AppContext, channel: Channel, error: ProviderError, attempt_count: int
) -> None:
    logger.warning("history_not_fetched", channel_id=str(channel.id), reason=error.reason)
    is_retryable = isinstance(error, RetryableError)
    due_at = calculate_retry_time(RETRY_DELAYS, attempt_count) if is_retryable else None
    async with begin_transaction(context) as session:
        await _update_import(session, channel, history_import_due_at=due_at)
        if isinstance(error, BrokenChannelError):
            await mark_channel_error(session, channel, error.channel_reason)


async def _update_import(session: AsyncSession, channel: Channel, **values: object) -> None:
    """Do nothing if `channel` was unlinked or relinked, which restarts the import."""
    await session.execute(
        update(Channel)
        .where(
            Channel.id == channel.id,
            Channel.linked_at == channel.linked_at,
            Channel.history_import_due_at.is_not(None),
        )
        .values(values)
    )
