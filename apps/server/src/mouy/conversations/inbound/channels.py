"""Lookup of the channel that a webhook addresses. An unlinked channel is not found."""

from collections.abc import Collection
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import any_, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from mouy.channels.models import ChannelType
from mouy.conversations.rows import channels


class InboundChannel(NamedTuple):
    id: UUID
    shop_id: UUID
    type: ChannelType
    external_id: str
    webhook_secret_hash: str | None


SELECT_ACTIVE_CHANNELS = select(*[channels.c[name] for name in InboundChannel._fields]).where(
    channels.c.status != "disconnected"
)
SELECT_BY_ID = SELECT_ACTIVE_CHANNELS.where(channels.c.id == bindparam("id"))
SELECT_BY_EXTERNAL_IDS = SELECT_ACTIVE_CHANNELS.where(
    channels.c.type == bindparam("type"),
    channels.c.external_id == any_(bindparam("external_ids")),
).order_by(channels.c.external_id)


async def find_active_channel(session: AsyncSession, channel_id: UUID) -> InboundChannel | None:
    row = (await session.execute(SELECT_BY_ID, {"id": channel_id})).first()
    return InboundChannel(*row) if row else None


async def list_active_channels(
    session: AsyncSession, channel_type: ChannelType, external_ids: Collection[str]
) -> list[InboundChannel]:
    parameters = {"type": channel_type, "external_ids": list(external_ids)}
    rows = await session.execute(SELECT_BY_EXTERNAL_IDS, parameters)
    return [InboundChannel(*row) for row in rows]
