"""The steps that linking a bot and linking a Page share."""

from dataclasses import dataclass, field
from uuid import UUID, uuid5

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.exc import IntegrityError

from mouy.channels.errors import ChannelInUseError
from mouy.channels.health import HEALTH_CHECK_INTERVAL, check_channel
from mouy.channels.models import Channel, ChannelType
from mouy.channels.service import mark_channel_unlinked, publish_channel_status
from mouy.core.clock import get_current_time
from mouy.core.context import AppContext
from mouy.core.encryption import encrypt_secret
from mouy.core.transaction import begin_transaction


@dataclass(frozen=True)
class ChannelLink:
    """A bot or Page for which a shop has presented a valid token."""

    shop_id: UUID
    type: ChannelType
    external_id: str
    display_name: str
    token: str = field(repr=False)
    username: str | None = None
    meta_user_id: str | None = None

    @property
    def channel_id(self) -> UUID:
        """Known before the row exists and equal for every relink, which keeps the conversations."""
        return uuid5(self.shop_id, f"{self.type}:{self.external_id}")


async def release_from_other_shop(context: AppContext, link: ChannelLink) -> None:
    """Unlink another shop's broken channel for the same bot or Page. A working one is kept.

    An owner who has lost access to the other shop can therefore revoke the token and link again.
    """
    statement = select(Channel).where(
        Channel.external_id == link.external_id,
        Channel.type == link.type,
        Channel.shop_id != link.shop_id,
        Channel.status != "disconnected",
    )
    async with begin_transaction(context) as session:
        other_channel = await session.scalar(statement)
    if other_channel is None:
        return

    await check_channel(context, other_channel)
    async with begin_transaction(context) as session:
        other_channel = await session.scalar(statement.with_for_update(key_share=True))
        if other_channel and other_channel.status == "connected":
            raise _build_in_use_error(link)
        if other_channel:
            await mark_channel_unlinked(session, other_channel.id)


async def save_channel(
    context: AppContext, link: ChannelLink, webhook_secret_hash: str | None = None
) -> Channel:
    now = get_current_time()
    values = {
        "shop_id": link.shop_id,
        "type": link.type,
        "external_id": link.external_id,
        "display_name": link.display_name,
        "username": link.username,
        "meta_user_id": link.meta_user_id,
        "status": "connected",
        "last_error": None,
        "linked_at": now,
        "encrypted_token": encrypt_secret(context.settings, link.token),
        "webhook_secret_hash": webhook_secret_hash,
        "health_check_due_at": now + HEALTH_CHECK_INTERVAL,
        "history_import_due_at": now if link.type == "messenger" else None,
        "history_cursor": None,
        "history_attempt_count": 0,
    }
    statement = (
        insert(Channel)
        .values(id=link.channel_id, **values)
        .on_conflict_do_update(index_elements=[Channel.id], set_=values)
        .returning(Channel)
    )
    try:
        async with begin_transaction(context) as session:
            channel = (await session.scalars(statement)).one()
            publish_channel_status(session, channel)
    except IntegrityError as error:
        raise _build_in_use_error(link) from error
    return channel


def _build_in_use_error(link: ChannelLink) -> ChannelInUseError:
    return ChannelInUseError(f"{link.type} channel {link.external_id} is active in another shop")
