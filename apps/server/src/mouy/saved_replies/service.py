from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from mouy.media.models import Media
from mouy.media.service import get_media_of_kind
from mouy.saved_replies.errors import SavedReplyLimitError
from mouy.saved_replies.models import SavedReply
from mouy.saved_replies.schemas import SavedReplyContent, SavedReplyCreate
from mouy.shops.tenancy import get_shop_row

MAX_SAVED_REPLY_COUNT = 100


async def list_saved_replies(session: AsyncSession, shop_id: UUID) -> Sequence[SavedReply]:
    statement = (
        select(SavedReply)
        .where(SavedReply.shop_id == shop_id)
        .order_by(SavedReply.created_at, SavedReply.id)
    )
    return (await session.scalars(statement)).all()


async def create_saved_reply(
    session: AsyncSession, shop_id: UUID, body: SavedReplyCreate
) -> SavedReply:
    """A repeated `body.id` replaces that reply, because the first response may have been lost."""
    await _get_attachment(session, shop_id, body)
    await _require_capacity(session, shop_id, body.id)
    values = body.model_dump(by_alias=False)
    await session.execute(
        insert(SavedReply)
        .values(shop_id=shop_id, **values)
        .on_conflict_do_update(
            index_elements=[SavedReply.id], set_=values, where=SavedReply.shop_id == shop_id
        )
    )
    return await get_shop_row(session, SavedReply, shop_id, body.id)


async def update_saved_reply(
    session: AsyncSession, reply: SavedReply, body: SavedReplyContent
) -> None:
    reply.media = await _get_attachment(session, reply.shop_id, body)
    reply.title = body.title
    reply.kind = body.kind
    reply.text = body.text


async def _get_attachment(
    session: AsyncSession, shop_id: UUID, body: SavedReplyContent
) -> Media | None:
    if body.kind == "text" or body.media_id is None:
        return None
    return await get_media_of_kind(session, shop_id, body.media_id, body.kind)


async def _require_capacity(session: AsyncSession, shop_id: UUID, reply_id: UUID) -> None:
    statement = select(func.count()).where(SavedReply.shop_id == shop_id, SavedReply.id != reply_id)
    other_reply_count = (await session.execute(statement)).scalar_one()
    if other_reply_count >= MAX_SAVED_REPLY_COUNT:
        raise SavedReplyLimitError(f"a shop has at most {MAX_SAVED_REPLY_COUNT} saved replies")
