"""Lookup of the channel that a webhook addresses. An unlinked channel is not found."""

from collections.abc import Iterable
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
SELECT_BY_IDS = SELECT_ACTIVE_CHANNELS.where(channels.c.id == any_(bindparam("ids")))
SELECT_BY_PAGE_IDS = SELECT_ACTIVE_CHANNELS.where(
    channels.c.type == "messenger", channels.c.external_id == any_(bindparam("page_ids"))
)


async def list_active_channels(session: AsyncSession, ids: Iterable[UUID]) -> list[InboundChannel]:
    rows = await session.execute(SELECT_BY_IDS, {"ids": list(ids)})
    return [InboundChannel(*row) for row in rows]


async def list_active_pages(session: AsyncSession, page_ids: Iterable[str]) -> list[InboundChannel]:
    rows = await session.execute(SELECT_BY_PAGE_IDS, {"page_ids": list(page_ids)})
    return [InboundChannel(*row) for row in rows]
