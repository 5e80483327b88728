from uuid import UUID

from fastapi import APIRouter

from mouy.core.dependencies import Context, DatabaseSession
from mouy.core.schemas import Page
from mouy.core.settings import Settings
from mouy.media.urls import build_media_response
from mouy.saved_replies import service
from mouy.saved_replies.models import SavedReply
from mouy.saved_replies.schemas import SavedReplyContent, SavedReplyCreate, SavedReplyResponse
from mouy.shops.dependencies import CurrentShop
from mouy.shops.tenancy import get_shop_row

router = APIRouter(tags=["saved_replies"])


@router.get("/saved-replies")
async def list_saved_replies(
    shop: CurrentShop, session: DatabaseSession, context: Context
) -> Page[SavedReplyResponse]:
    replies = await service.list_saved_replies(session, shop.id)
    items = [_build_response(context.settings, reply) for reply in replies]
    return Page(items=items, next_cursor=None)


@router.post("/saved-replies", status_code=201)
async def create_saved_reply(
    body: SavedReplyCreate, shop: CurrentShop, session: DatabaseSession, context: Context
) -> SavedReplyResponse:
    reply = await service.create_saved_reply(session, shop.id, body)
    return _build_response(context.settings, reply)


@router.put("/saved-replies/{saved_reply_id}")
async def update_saved_reply(
    saved_reply_id: UUID,
    body: SavedReplyContent,
    shop: CurrentShop,
    session: DatabaseSession,
    context: Context,
) -> SavedReplyResponse:
    reply = await get_shop_row(session, SavedReply, shop.id, saved_reply_id)
    await service.update_saved_reply(session, reply, body)
    return _build_response(context.settings, reply)


@router.delete("/saved-replies/{saved_reply_id}", status_code=204)
async def delete_saved_reply(
    saved_reply_id: UUID, shop: CurrentShop, session: DatabaseSession
) -> None:
    await session.delete(await get_shop_row(session, SavedReply, shop.id, saved_reply_id))


def _build_response(settings: Settings, reply: SavedReply) -> SavedReplyResponse:
    media = build_media_response(settings, reply.media) if reply.media else None
    return SavedReplyResponse(
        id=reply.id, title=reply.title, kind=reply.kind, text=reply.text, media=media
    )
