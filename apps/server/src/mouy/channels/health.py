import asyncio
from collections.abc import Sequence
from datetime import timedelta

import structlog
from cryptography.fernet import InvalidToken
from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from mouy.channels.models import Channel
from mouy.channels.service import get_provider, mark_channel_error
from mouy.core.clock import get_current_time
from mouy.core.context import AppContext
from mouy.core.transaction import begin_transaction
from mouy.providers.errors import BrokenChannelError, ProviderError

logger = structlog.get_logger()

HEALTH_CHECK_INTERVAL = timedelta(minutes=10)
HEALTH_CHECK_TIMEOUT_SECONDS = 5


async def claim_due_channels(session: AsyncSession, limit: int) -> Sequence[Channel]:
    """Return up to `limit` channels whose check is due, and schedule their next one."""
    now = get_current_time()
    statement = (
        select(Channel)
        .where(Channel.health_check_due_at <= now)
        .order_by(Channel.health_check_due_at)
        .limit(limit)
        .with_for_update(skip_locked=True, key_share=True)
    )
    channels = (await session.scalars(statement)).all()
    for channel in channels:
        channel.health_check_due_at = now + HEALTH_CHECK_INTERVAL
    return channels


async def check_channel(context: AppContext, channel: Channel) -> None:
    """Record the channel's health. An outage or a missing encryption key changes nothing."""
    try:
        async with asyncio.timeout(HEALTH_CHECK_TIMEOUT_SECONDS):
            result = await get_provider(context, channel).check_health()
    except BrokenChannelError as error:
        async with begin_transaction(context) as session:
            await mark_channel_error(session, channel, error.channel_reason)
        return
    except (ProviderError, TimeoutError, InvalidToken):
        logger.warning("health_check_inconclusive", channel_id=str(channel.id), exc_info=True)
        return

    if result == "repaired":
        async with begin_transaction(context) as session:
            await session.execute(
                update(Channel)
                .where(Channel.id == channel.id, Channel.status == "connected")
                .values(
                    history_import_due_at=get_current_time(),
                    history_cursor=None,
                    history_attempt_count=0,
                )
            )
