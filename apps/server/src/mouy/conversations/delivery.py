"""Sends a conversation's messages in order, and never repeats one that may have arrived."""

import asyncio
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

import structlog
from obstore.exceptions import BaseError as StorageError
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from mouy.channels.models import Channel
from mouy.channels.service import get_provider, mark_channel_error
from mouy.conversations.models import Conversation, Message
from mouy.conversations.send_status import mark_failed, mark_sent
from mouy.conversations.service import lock_conversation, lock_message
from mouy.core.clock import get_current_time
from mouy.core.context import AppContext
from mouy.core.jobs import register_job
from mouy.core.transaction import begin_transaction, enqueue_job
from mouy.media.models import Media
from mouy.media.service import read_media
from mouy.providers.errors import (
    BrokenChannelError,
    ProviderError,
    RetryableError,
    UnknownOutcomeError,
)
from mouy.providers.protocol import OutboundMedia, OutboundMessage

logger = structlog.get_logger()

SEND_TIMEOUT_SECONDS = 45
# Longer than the timeout, so that only the claim of a dead worker expires.
CLAIM_DURATION = timedelta(seconds=55)
MAX_SEND_ATTEMPTS = 7
MAX_RETRY_DELAY_SECONDS = 600
RECOVERY_BATCH_SIZE = 500


@dataclass(frozen=True)
class Claim:
    message: Message
    channel: Channel
    external_user_id: str


@register_job("conversations.send_messages")
async def send_messages(context: AppContext, conversation_id: UUID) -> None:
    while claim := await _claim_next_message(context, conversation_id):
        try:
            external_id = await _call_provider(context, claim)
        except ProviderError as error:
            logger.warning("send_failed", message_id=str(claim.message.id), reason=error.reason)
            await _record_failure(context, claim, error)
        else:
            await _record_success(context, claim, external_id)


@register_job("conversations.recover_sends", interval_seconds=5)
async def recover_sends(context: AppContext) -> None:
    """Enqueue the conversations whose job may be lost or whose worker died."""
    is_overdue = func.coalesce(Message.claim_expires_at, Message.send_due_at) <= get_current_time()
    async with begin_transaction(context) as session:
        conversation_ids = await session.scalars(
            select(Message.conversation_id)
            .where(Message.send_due_at.is_not(None))
            .group_by(Message.conversation_id)
            .having(func.bool_and(is_overdue))
            .limit(RECOVERY_BATCH_SIZE)
        )
        for conversation_id in conversation_ids:
            enqueue_job(session, "conversations.send_messages", conversation_id=conversation_id)


async def _claim_next_message(context: AppContext, conversation_id: UUID) -> Claim | None:
    async with begin_transaction(context) as session:
        conversation = await lock_conversation(session, Conversation.id == conversation_id)
        if conversation is None:
            return None
        now = get_current_time()
        message = await _find_next_message(session, conversation_id)
        if message and message.claim_expires_at and message.claim_expires_at <= now:
            await mark_failed(session, context.settings, conversation, message, "outcome_unknown")
            message = await _find_next_message(session, conversation_id)
        if message is None or message.claim_expires_at:
            return None
        # A first attempt is due at once, even if the API machine's clock is ahead of this one's.
        if message.attempt_count and message.send_due_at and message.send_due_at > now:
            return None

        channel = await session.get_one(Channel, conversation.channel_id)
        message.claim_expires_at = now + CLAIM_DURATION
        message.attempt_count += 1
        return Claim(message, channel, conversation.external_user_id)


async def _find_next_message(session: AsyncSession, conversation_id: UUID) -> Message | None:
    # Retry can enqueue an older message while a newer one is claimed.
    return await session.scalar(
        select(Message)
        .where(Message.conversation_id == conversation_id, Message.send_due_at.is_not(None))
        .order_by(Message.claim_expires_at.nulls_last(), Message.sequence)
        .limit(1)
    )


async def _call_provider(context: AppContext, claim: Claim) -> str:
    message = claim.message
    provider = get_provider(context, claim.channel)
    try:
        async with asyncio.timeout(SEND_TIMEOUT_SECONDS):
            media = await _read_attachment(context, message.media) if message.media else None
            return await provider.send_message(
                OutboundMessage(message.id, claim.external_user_id, message.text, media)
            )
    except TimeoutError as error:
        raise UnknownOutcomeError(f"no response within {SEND_TIMEOUT_SECONDS} s") from error


async def _read_attachment(context: AppContext, media: Media) -> OutboundMedia:
    try:
        content = await read_media(context, media)
    except (OSError, StorageError) as error:
        raise RetryableError("media_rejected", f"media {media.id} is unreadable") from error
    if media.kind == "voice":
        return OutboundMedia("voice", content, media.content_type, media.duration_sec)
    return OutboundMedia("image", content, media.content_type)


async def _record_success(context: AppContext, claim: Claim, external_id: str) -> None:
    async with begin_transaction(context) as session:
        if locked := await lock_message(session, claim.message.id):
            await mark_sent(session, context.settings, *locked, external_id)


async def _record_failure(context: AppContext, claim: Claim, error: ProviderError) -> None:
    async with begin_transaction(context) as session:
        if isinstance(error, BrokenChannelError):
            await mark_channel_error(session, claim.channel, error.channel_reason)
        locked = await lock_message(session, claim.message.id)
        if locked is None:
            return
        conversation, message = locked
        if message.claim_expires_at != claim.message.claim_expires_at:
            # An echo confirmed the send, or the claim expired.
            return

        delay_seconds = _calculate_retry_delay(error, message.attempt_count)
        if delay_seconds is None:
            await mark_failed(session, context.settings, conversation, message, error.reason)
            return
        message.claim_expires_at = None
        message.send_due_at = get_current_time() + timedelta(seconds=delay_seconds)
        enqueue_job(
            session,
            "conversations.send_messages",
            delay_seconds=delay_seconds,
            conversation_id=conversation.id,
        )


def _calculate_retry_delay(error: ProviderError, attempt_count: int) -> int | None:
    """Return the seconds until the next attempt, or None if the message has failed."""
    if not isinstance(error, RetryableError) or attempt_count >= MAX_SEND_ATTEMPTS:
        return None
    delay_seconds: int = max(error.retry_after_seconds or 0, 2 ** (attempt_count - 1))
    return delay_seconds if delay_seconds <= MAX_RETRY_DELAY_SECONDS else None
