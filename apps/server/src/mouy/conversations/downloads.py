"""Copies the files of inbound messages to our storage."""

from contextlib import suppress
from datetime import timedelta

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from mouy.channels.models import Channel
from mouy.channels.service import get_provider, mark_channel_error
from mouy.conversations.changes import publish_message_change, refresh_last_message
from mouy.conversations.due_rows import DueRowQueue, calculate_retry_time
from mouy.conversations.events import MessageUpdatedEvent
from mouy.conversations.models import Conversation, MediaStatus, Message
from mouy.conversations.service import lock_message
from mouy.core.context import AppContext
from mouy.core.errors import NotFoundError
from mouy.core.transaction import begin_transaction
from mouy.media.models import Media
from mouy.media.preparation import prepare_inbound_media
from mouy.media.service import store_media
from mouy.providers.errors import BrokenChannelError, ProviderError, RejectedError

RETRY_DELAYS = [timedelta(seconds=seconds) for seconds in (2, 10, 60, 600)]
MAX_ATTEMPTS = len(RETRY_DELAYS) + 1

# Each download holds up to 25 MB in memory.
download_queue = DueRowQueue(
    select(Message).join_from(Message, Conversation).join_from(Conversation, Channel),
    Message.download_due_at,
    max_calls_per_provider=6,
)


async def download_message_media(context: AppContext, message: Message, channel: Channel) -> None:
    async with begin_transaction(context) as session:
        # Counted first, so that a file that kills the worker is not tried forever.
        message.attempt_count += 1
        await _update_pending_download(session, message, attempt_count=message.attempt_count)
    if not message.download_reference or message.attempt_count > MAX_ATTEMPTS:
        await _end_download(context, message, "unavailable")
        return

    try:
        content = await get_provider(context, channel).download_media(message.download_reference)
    except ProviderError as error:
        await _record_failure(context, message, channel, error)
        return
    prepared = await prepare_inbound_media(content)
    # NotFoundError means that the account was deleted meanwhile.
    with suppress(NotFoundError):
        media = await store_media(context, message.shop_id, prepared, file_name=message.file_name)
        await _end_download(context, message, "ready", media)


async def _record_failure(
    context: AppContext, message: Message, channel: Channel, error: ProviderError
) -> None:
    retry_time = calculate_retry_time(RETRY_DELAYS, message.attempt_count)
    async with begin_transaction(context) as session:
        if isinstance(error, BrokenChannelError):
            await mark_channel_error(session, channel, error.channel_reason)
        if retry_time and not isinstance(error, RejectedError):
            await _update_pending_download(session, message, download_due_at=retry_time)
            return
    is_too_large = error.reason == "media_too_large"
    await _end_download(context, message, "too_large" if is_too_large else "unavailable")


async def _update_pending_download(
    session: AsyncSession, message: Message, **values: object
) -> None:
    await session.execute(
        update(Message)
        .where(Message.id == message.id, Message.download_due_at.is_not(None))
        .values(values)
    )


async def _end_download(
    context: AppContext, leased_message: Message, status: MediaStatus, media: Media | None = None
) -> None:
    async with begin_transaction(context) as session:
        locked = await lock_message(session, leased_message.id)
        if locked is None:
            return
        conversation, message = locked
        is_same_file = message.download_reference == leased_message.download_reference
        if not is_same_file or message.media_status == "ready":
            return

        message.media_status = status
        message.download_due_at = None
        if media:
            message.media = await session.get_one(Media, media.id)
            message.kind = media.kind
            message.duration_sec = media.duration_sec or message.duration_sec
            await session.flush()
        publish_message_change(session, context.settings, message, MessageUpdatedEvent)
        is_last_message = conversation.last_message_id == message.id
        if is_last_message and conversation.last_message_kind != message.kind:
            await refresh_last_message(session, context.settings, conversation)
