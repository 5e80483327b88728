"""Sends a conversation's messages in order, and never repeats one that may have arrived."""

import asyncio
from datetime import timedelta
from uuid import UUID

import structlog
from obstore.exceptions import BaseError as StorageError
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from mouy.channels.service import get_provider, mark_channel_error
from mouy.conversations.models import Conversation, Message
from mouy.conversations.outbox import CLAIM_DURATION, Claim, claim_next_message, lock_outbox
from mouy.conversations.send_status import mark_failed, mark_media_sent, mark_sent
from mouy.core.clock import get_current_time
from mouy.core.context import AppContext
from mouy.core.settings import Settings
from mouy.core.transaction import begin_transaction, enqueue_job
from mouy.media.models import Media
from mouy.media.service import read_media
from mouy.providers.errors import (
    BrokenChannelError,
    ProviderError,
    RetryableError,
    UnknownOutcomeError,
)
from mouy.providers.protocol import OutboundMedia, OutboundMessage, SendReceipt

logger = structlog.get_logger()

# Shorter than a claim, so that only the claim of a dead worker expires.
SEND_TIMEOUT_SECONDS = CLAIM_DURATION.total_seconds() - 10
MAX_SEND_ATTEMPTS = 7
MAX_RETRY_DELAY_SECONDS = 600
RECOVERY_BATCH_SIZE = 500


async def send_messages(context: AppContext, conversation_id: UUID) -> None:
    async with begin_transaction(context) as session:
        outbox = await lock_outbox(session, conversation_id)
        claim = await claim_next_message(session, context.settings, outbox) if outbox else None
    while claim:
        outcome = await _call_provider(context, claim)
        async with begin_transaction(context) as session:
            if isinstance(outcome, BrokenChannelError):
                await mark_channel_error(session, claim.channel, outcome.channel_reason)
            outbox = await lock_outbox(session, conversation_id)
            if outbox is None:
                return
            await _record_outcome(session, context.settings, outbox.conversation, claim, outcome)
            claim = await claim_next_message(session, context.settings, outbox)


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


async def _call_provider(context: AppContext, claim: Claim) -> SendReceipt | ProviderError:
    message = claim.message
    unsent_media = None if message.is_media_sent else message.media
    try:
        async with asyncio.timeout(SEND_TIMEOUT_SECONDS):
            media = await _read_attachment(context, unsent_media) if unsent_media else None
            return await get_provider(context, claim.channel).send_message(
                OutboundMessage(message.id, claim.external_user_id, message.text, media)
            )
    except ProviderError as error:
        return error
    except TimeoutError:
        return UnknownOutcomeError(f"no response within {SEND_TIMEOUT_SECONDS} s")


async def _read_attachment(context: AppContext, media: Media) -> OutboundMedia:
    try:
        content = await read_media(context, media)
    except (OSError, StorageError) as error:
        raise RetryableError("media_rejected", f"media {media.id} is unreadable") from error
    if media.kind == "voice":
        return OutboundMedia("voice", content, media.content_type, media.duration_sec)
    return OutboundMedia("image", content, media.content_type)


async def _record_outcome(
    session: AsyncSession,
    settings: Settings,
    conversation: Conversation,
    claim: Claim,
    outcome: SendReceipt | ProviderError,
) -> None:
    message = await session.get_one(Message, claim.message.id)
    # An echo or an expiry can end the claim during the call.
    is_claimed = message.claim_expires_at == claim.message.claim_expires_at
    if isinstance(outcome, ProviderError):
        logger.warning("send_failed", message_id=str(message.id), reason=outcome.reason)
        if is_claimed:
            await _record_error(session, settings, conversation, message, outcome)
    elif outcome.is_complete:
        await mark_sent(session, settings, conversation, message, outcome.external_id)
    else:
        await mark_media_sent(session, message, outcome.external_id)
        if is_claimed:
            # The message is claimed again for its text.
            message.claim_expires_at, message.attempt_count = None, 0


async def _record_error(
    session: AsyncSession,
    settings: Settings,
    conversation: Conversation,
    message: Message,
    error: ProviderError,
) -> None:
    delay_seconds = _calculate_retry_delay(error, message.attempt_count)
    if delay_seconds is None:
        await mark_failed(session, settings, conversation, message, error.reason)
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
