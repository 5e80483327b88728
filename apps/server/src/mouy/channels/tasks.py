import asyncio

from sqlalchemy import delete

from mouy.channels.health import check_channel, claim_due_channels
from mouy.channels.key_rotation import reencrypt_stale_tokens
from mouy.channels.models import PageAuthorization
from mouy.core.clock import get_current_time
from mouy.core.context import AppContext
from mouy.core.jobs import register_job
from mouy.core.transaction import begin_transaction, enqueue_job

# Bounds the share of the worker's HTTP connections that checks take from sends.
HEALTH_CHECK_BATCH_SIZE = 20


@register_job("channels.check_due_channels", interval_seconds=60)
async def check_due_channels(context: AppContext) -> None:
    async with begin_transaction(context) as session:
        channels = await claim_due_channels(session, HEALTH_CHECK_BATCH_SIZE)
    await asyncio.gather(*(check_channel(context, channel) for channel in channels))
    if len(channels) == HEALTH_CHECK_BATCH_SIZE:
        async with begin_transaction(context) as session:
            enqueue_job(session, "channels.check_due_channels")


@register_job("channels.reencrypt_tokens", interval_seconds=3600)
async def reencrypt_tokens(context: AppContext) -> None:
    await reencrypt_stale_tokens(context)


@register_job("channels.delete_expired_authorizations", interval_seconds=600)
async def delete_expired_authorizations(context: AppContext) -> None:
    async with begin_transaction(context) as session:
        await session.execute(
            delete(PageAuthorization).where(PageAuthorization.expires_at < get_current_time())
        )
