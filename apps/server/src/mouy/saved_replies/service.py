from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from mouy.core.errors import InvalidRequestError, NotFoundError
from mouy.media.models import Media
from mouy.media.service import get_media
from mouy.saved_replies.errors import SavedReplyLimitError
from mouy.saved_replies.models import SavedReply
from mouy.saved_replies.schemas import SavedReplyContent, SavedReplyCreate

MAX_SAVED_REPLY_COUNT = 100


async def list_saved_replies(session: AsyncSession, shop_id: UUID) -> Sequence[SavedReply]:
    statement = (
        select(SavedReply)
        .where(SavedReply.shop_id == shop_id)
        .order_by(SavedReply.created_at, SavedReply.id)
    )
    return (await session.scalars(statement)).all()


async def get_saved_reply(session: AsyncSession, shop_id: UUID, reply_id: UUID) -> SavedReply:
    reply = await session.get(SavedReply, reply_id)
    if reply is None or reply.shop_id != shop_id:
        raise NotFoundError(f"saved reply {reply_id} does not exist")
    return reply


async def create_saved_reply(
    session: AsyncSession, shop_id: UUID, body: SavedReplyCreate
) -> SavedReply:
    """A repeated `body.id` replaces that reply, because the first response may have been lost."""
    await _get_content_media(session, shop_id, body)
    await _enforce_reply_limit(session, shop_id, body.id)
    values = body.model_dump(by_alias=False)
    await session.execute(
        insert(SavedReply)
        .values(shop_id=shop_id, **values)
        .on_conflict_do_update(
            index_elements=[SavedReply.id], set_=values, where=SavedReply.shop_id == shop_id
        )
    )
    return await get_saved_reply(session, shop_id, body.id)


async def update_saved_reply(
    session: AsyncSession, reply: SavedReply, content: SavedReplyContent
) -> None:
    reply.media = await _get_content_media(session, reply.shop_id, content)
    reply.title = content.title
    reply.kind = content.kind
    reply.text = content.text


async def _get_content_media(
    session: AsyncSession, shop_id: UUID, content: SavedReplyContent
) -> Media | None:
    if content.media_id is None:
        return None
    media = await get_media(session, shop_id, content.media_id)
    if media.kind != content.kind:
        raise InvalidRequestError(f"mediaId has kind '{media.kind}', expected '{content.kind}'")
    return media


async def _enforce_reply_limit(session: AsyncSession, shop_id: UUID, reply_id: UUID) -> None:
    statement = select(func.count()).where(SavedReply.shop_id == shop_id, SavedReply.id != reply_id)
    other_reply_count = (await session.execute(statement)).scalar_one()
    if other_reply_count >= MAX_SAVED_REPLY_COUNT:
        raise SavedReplyLimitError(f"a shop has at most {MAX_SAVED_REPLY_COUNT} saved replies")
