from typing import Annotated
from uuid import UUID, uuid4

from fastapi import APIRouter, Form, Header, Response, UploadFile

from mouy.core.dependencies import Context
from mouy.core.errors import NotFoundError, PayloadTooLargeError
from mouy.core.transaction import begin_transaction
from mouy.media import service
from mouy.media.download import build_download_response
from mouy.media.models import Media, MediaVariant
from mouy.media.preparation import MAX_UPLOAD_BYTES
from mouy.media.schemas import MediaResponse
from mouy.media.urls import build_media_response, verify_media_url
from mouy.shops.dependencies import DetachedShop

router = APIRouter(tags=["media"])


@router.post("/media", status_code=201)
async def upload_media(
    file: UploadFile,
    shop: DetachedShop,
    context: Context,
    id: Annotated[UUID | None, Form()] = None,
) -> MediaResponse:
    content = await file.read()
    if len(content) > MAX_UPLOAD_BYTES:
        raise PayloadTooLargeError(f"file exceeds {MAX_UPLOAD_BYTES} bytes")
    media = await service.store_upload(context, shop.id, id or uuid4(), content)
    return build_media_response(context.settings, media)


@router.get("/media/{media_id}/{variant}", response_class=Response)
async def download_media(
    media_id: UUID,
    variant: MediaVariant,
    expires: int,
    signature: str,
    context: Context,
    range_header: Annotated[str, Header(alias="Range")] = "",
) -> Response:
    verify_media_url(context.settings, media_id, variant, expires, signature)
    async with begin_transaction(context) as session:
        media = await session.get(Media, media_id)
    if media is None:
        raise NotFoundError(f"media {media_id} does not exist")
    try:
        return await build_download_response(context.settings, media, variant, range_header)
    except FileNotFoundError as error:
        raise NotFoundError(f"media {media_id} is missing from storage") from error
