import asyncio
from collections.abc import Mapping, Sequence
from uuid import UUID

import structlog
from cryptography.fernet import InvalidToken
from sqlalchemy import ColumnElement, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from mouy.channels.events import ChannelStatusEvent
from mouy.channels.models import Channel
from mouy.channels.schemas import ChannelResponse
from mouy.core.context import AppContext
from mouy.core.encryption import decrypt_secret
from mouy.core.transaction import begin_transaction, publish_event
from mouy.providers.errors import BrokenChannelError, ChannelErrorReason, ProviderError
from mouy.providers.messenger import MessengerProvider
from mouy.providers.protocol import ChannelProvider
from mouy.providers.telegram import TelegramProvider
from mouy.shops.tenancy import get_shop_row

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
    is_unchanged = (Channel.linked_at == channel.linked_at) & (Channel.status == "connected")
    values = {"status": "error", "last_error": reason, "health_check_due_at": None}
    await _update_and_publish(session, (Channel.id == channel.id) & is_unchanged, values)


async def set_channel_restriction(
    session: AsyncSession, channel_id: UUID, reason: str | None
) -> None:
    await _update_and_publish(session, Channel.id == channel_id, {"restriction_reason": reason})


async def mark_channel_unlinked(session: AsyncSession, channel_id: UUID) -> None:
    await _update_and_publish(session, Channel.id == channel_id, UNLINKED_VALUES)


async def unlink_channel(context: AppContext, shop_id: UUID, channel_id: UUID) -> None:
    async with begin_transaction(context) as session:
        channel = await get_shop_row(session, Channel, shop_id, channel_id)
        # Detached, `channel` keeps the token that the provider call needs.
        session.expunge(channel)
        await mark_channel_unlinked(session, channel_id)
    await _disconnect_provider(context, channel)


async def unlink_shop_channels(context: AppContext, shop_id: UUID) -> None:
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


async def _update_and_publish(
    session: AsyncSession, condition: ColumnElement[bool], values: Mapping[str, object]
) -> None:
    statement = update(Channel).where(condition).values(**values).returning(Channel)
    if channel := await session.scalar(statement):
        publish_channel_status(session, channel)
