import asyncio
from collections.abc import Sequence
from uuid import UUID

import structlog
from cryptography.fernet import InvalidToken
from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from mouy.channels.events import ChannelStatusEvent
from mouy.channels.models import Channel
from mouy.channels.schemas import ChannelResponse
from mouy.core.context import AppContext
from mouy.core.encryption import decrypt_secret
from mouy.core.errors import NotFoundError
from mouy.core.transaction import begin_transaction, publish_event
from mouy.providers.errors import BrokenChannelError, ChannelErrorReason, ProviderError
from mouy.providers.messenger import MessengerProvider
from mouy.providers.protocol import ChannelProvider
from mouy.providers.telegram import TelegramProvider

logger = structlog.get_logger()

DISCONNECT_TIMEOUT_SECONDS = 5
UNLINKED_VALUES = {
    "status": "disconnected",
    "last_error": None,
    "restriction_reason": None,
    "encrypted_token": None,
    "webhook_secret_hash": None,
    "health_check_due_at": None,
    "history_import_due_at": None,
    "history_cursor": None,
}


async def list_channels(session: AsyncSession, shop_id: UUID) -> Sequence[Channel]:
    statement = select(Channel).where(Channel.shop_id == shop_id).order_by(Channel.linked_at)
    return (await session.scalars(statement)).all()


async def get_channel(session: AsyncSession, shop_id: UUID, channel_id: UUID) -> Channel:
    channel = await session.get(Channel, channel_id)
    if channel is None or channel.shop_id != shop_id:
        raise NotFoundError(f"channel {channel_id} does not exist")
    return channel


def get_provider(context: AppContext, channel: Channel) -> ChannelProvider:
    if channel.encrypted_token is None:
        raise BrokenChannelError("token_revoked", f"channel {channel.id} is unlinked")
    token = decrypt_secret(context.settings, channel.encrypted_token)
    if channel.type == "telegram":
        return TelegramProvider(context.settings, context.http_client, token, channel.id)
    return MessengerProvider(context.settings, context.http_client, token, channel.external_id)


def publish_channel_status(session: AsyncSession, channel: Channel) -> None:
    event = ChannelStatusEvent(data=ChannelResponse.model_validate(channel))
    publish_event(session, channel.shop_id, event)


async def mark_channel_error(
    session: AsyncSession, channel: Channel, reason: ChannelErrorReason
) -> None:
    """Set the status to "error", unless the channel was relinked or unlinked since it was read."""
    updated = await session.scalar(
        update(Channel)
        .where(
            Channel.id == channel.id,
            Channel.linked_at == channel.linked_at,
            Channel.status == "connected",
        )
        .values(status="error", last_error=reason, health_check_due_at=None)
        .returning(Channel)
    )
    if updated:
        publish_channel_status(session, updated)


async def set_channel_restriction(
    session: AsyncSession, channel_id: UUID, reason: str | None
) -> None:
    statement = update(Channel).where(Channel.id == channel_id).values(restriction_reason=reason)
    if updated := await session.scalar(statement.returning(Channel)):
        publish_channel_status(session, updated)


async def mark_channel_unlinked(session: AsyncSession, channel_id: UUID) -> None:
    statement = update(Channel).where(Channel.id == channel_id).values(UNLINKED_VALUES)
    if updated := await session.scalar(statement.returning(Channel)):
        publish_channel_status(session, updated)


async def unlink_channel(context: AppContext, shop_id: UUID, channel_id: UUID) -> None:
    async with begin_transaction(context) as session:
        channel = await get_channel(session, shop_id, channel_id)
        # Detached, `channel` keeps the token that the provider call needs.
        session.expunge(channel)
        await mark_channel_unlinked(session, channel_id)
    await _disconnect_provider(context, channel)


async def disconnect_shop_channels(context: AppContext, shop_id: UUID) -> None:
    async with begin_transaction(context) as session:
        channels = await list_channels(session, shop_id)
    await asyncio.gather(*(unlink_channel(context, shop_id, channel.id) for channel in channels))


async def _disconnect_provider(context: AppContext, channel: Channel) -> None:
    """Ask the provider to stop the channel's webhooks. A failure is only logged."""
    if channel.status == "disconnected":
        return
    try:
        async with asyncio.timeout(DISCONNECT_TIMEOUT_SECONDS):
            await get_provider(context, channel).disconnect()
    except (ProviderError, TimeoutError, InvalidToken):
        logger.warning("provider_not_disconnected", channel_id=str(channel.id), exc_info=True)
