"""What follows when a seller removes the app in Facebook's settings."""

import secrets
from collections.abc import Sequence
from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from mouy.channels.models import Channel, PageAuthorization
from mouy.channels.service import mark_channel_error, mark_channel_unlinked
from mouy.conversations.models import Conversation, Message
from mouy.core.context import AppContext
from mouy.core.encryption import calculate_keyed_hash, compare_secrets
from mouy.core.settings import Settings
from mouy.core.transaction import begin_transaction, enqueue_job
from mouy.customers.models import Customer
from mouy.media.models import Media
from mouy.orders.erasure import erase_order_recipients

CODE_PART_LENGTH = 16


async def deauthorize_user(session: AsyncSession, meta_user_id: str) -> None:
    channels = await session.scalars(select(Channel).where(Channel.meta_user_id == meta_user_id))
    for channel in channels:
        await mark_channel_error(session, channel, "token_revoked")


async def delete_user_data(context: AppContext, meta_user_id: str) -> None:
    """Delete the user's logins and Page channels, with everything that came through them."""
    # Committed first, so that webhooks stop using the rows that the deletion locks.
    async with begin_transaction(context) as session:
        await session.execute(
            delete(PageAuthorization).where(PageAuthorization.meta_user_id == meta_user_id)
        )
        channel_ids = list(
            await session.scalars(select(Channel.id).where(Channel.meta_user_id == meta_user_id))
        )
        for channel_id in channel_ids:
            await mark_channel_unlinked(session, channel_id)

    async with begin_transaction(context) as session:
        await erase_order_recipients(session, channel_ids)
        await _expire_downloaded_media(session, channel_ids)
        # The customers, conversations, messages and drafts follow by cascade.
        await session.execute(delete(Channel).where(Channel.id.in_(channel_ids)))
        enqueue_job(session, "media.delete_unreferenced_media")


def create_confirmation_code(settings: Settings) -> str:
    """Return a signed code, so that confirming a deletion needs no record of the user."""
    return _sign_nonce(settings, secrets.token_hex(CODE_PART_LENGTH // 2))


def is_confirmation_code(settings: Settings, code: str) -> bool:
    return compare_secrets(code, _sign_nonce(settings, code[:CODE_PART_LENGTH]))


async def _expire_downloaded_media(session: AsyncSession, channel_ids: Sequence[UUID]) -> None:
    attachment_ids = (
        select(Message.media_id)
        .join(Conversation)
        .where(Conversation.channel_id.in_(channel_ids), Message.download_reference.is_not(None))
    )
    avatar_ids = select(Customer.avatar_media_id).where(Customer.channel_id.in_(channel_ids))
    await session.execute(
        update(Media)
        .where(Media.id.in_(attachment_ids.union(avatar_ids)))
        .values(retain_until=datetime.fromtimestamp(0, UTC))
    )


def _sign_nonce(settings: Settings, nonce: str) -> str:
    return nonce + calculate_keyed_hash(settings, "data-deletion", nonce)[:CODE_PART_LENGTH]
