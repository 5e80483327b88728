"""What follows when a seller removes the app in Facebook's settings."""

import secrets

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from mouy.channels.models import Channel
from mouy.channels.service import mark_channel_error, mark_channel_unlinked
from mouy.core.encryption import compare_secrets, compute_keyed_hash
from mouy.core.settings import Settings

CODE_PART_LENGTH = 16


async def deauthorize_user(session: AsyncSession, meta_user_id: str) -> None:
    channels = await session.scalars(select(Channel).where(Channel.meta_user_id == meta_user_id))
    for channel in channels:
        await mark_channel_error(session, channel, "token_revoked")


async def delete_user_data(session: AsyncSession, meta_user_id: str) -> None:
    """Delete the user's Page channels, and by cascade their customers and conversations."""
    is_linked_by_user = Channel.meta_user_id == meta_user_id
    for channel_id in await session.scalars(select(Channel.id).where(is_linked_by_user)):
        await mark_channel_unlinked(session, channel_id)
    await session.execute(delete(Channel).where(is_linked_by_user))


def create_confirmation_code(settings: Settings) -> str:
    """Return a signed code, so that confirming a deletion needs no record of the user."""
    return _sign_nonce(settings, secrets.token_hex(CODE_PART_LENGTH // 2))


def is_confirmation_code(settings: Settings, code: str) -> bool:
    return compare_secrets(code, _sign_nonce(settings, code[:CODE_PART_LENGTH]))


def _sign_nonce(settings: Settings, nonce: str) -> str:
    return nonce + compute_keyed_hash(settings, "data-deletion", nonce)[:CODE_PART_LENGTH]
