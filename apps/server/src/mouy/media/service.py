from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from mouy.core.clock import get_current_time
from mouy.core.context import AppContext
from mouy.core.errors import InvalidRequestError, NotFoundError
from mouy.core.transaction import begin_transaction
from mouy.media.models import Media, MediaKind
from mouy.media.preparation import prepare_upload
from mouy.media.schemas import PreparedMedia
from mouy.media.storage import delete_media_objects, get_object_key, get_store
from mouy.shops.tenancy import get_shop_row

DEFAULT_RETENTION = timedelta(days=1)
# A phone can go offline between uploading a photo and sending the queued write that uses it.
UPLOAD_RETENTION = timedelta(days=30)


async def get_media(session: AsyncSession, shop_id: UUID, media_id: UUID) -> Media:
    return await get_shop_row(session, Media, shop_id, media_id)


async def get_media_of_kind(
    session: AsyncSession, shop_id: UUID, media_id: UUID, kind: MediaKind
) -> Media:
    media = await get_media(session, shop_id, media_id)
    if media.kind != kind:
        raise InvalidRequestError(f"media {media_id} has kind {media.kind!r}, expected {kind!r}")
    return media


async def read_media(context: AppContext, media: Media) -> bytes:
    key = get_object_key(media.shop_id, media.id, "original")
    result = await get_store(context.settings).get_async(key)
    return bytes(await result.bytes_async())


async def store_upload(context: AppContext, shop_id: UUID, media_id: UUID, content: bytes) -> Media:
    """Store a seller's file. A repeated `media_id` returns the first upload."""
    async with begin_transaction(context) as session:
        if await session.get(Media, media_id):
            return await get_media(session, shop_id, media_id)
    prepared = await prepare_upload(content)
    return await store_media(
        context, shop_id, prepared, media_id=media_id, retention=UPLOAD_RETENTION
    )


async def store_media(
    context: AppContext,
    shop_id: UUID,
    prepared: PreparedMedia,
    *,
    media_id: UUID | None = None,
    file_name: str | None = None,
    retention: timedelta = DEFAULT_RETENTION,
) -> Media:
    """Write the objects, then commit their row. Call it with no transaction open.

    Raises NotFoundError, leaving no object behind, if the shop was deleted meanwhile.
    """
    media_id = media_id or uuid4()
    store = get_store(context.settings)
    await store.put_async(get_object_key(shop_id, media_id, "original"), prepared.content)
    if prepared.thumbnail:
        await store.put_async(get_object_key(shop_id, media_id, "thumbnail"), prepared.thumbnail)

    statement = insert(Media).values(
        id=media_id,
        shop_id=shop_id,
        kind=prepared.kind,
        content_type=prepared.content_type,
        byte_size=len(prepared.content),
        width=prepared.width,
        height=prepared.height,
        duration_sec=prepared.duration_sec,
        file_name=file_name,
        retain_until=get_current_time() + retention,
    )
    try:
        async with begin_transaction(context) as session:
            await session.execute(statement.on_conflict_do_nothing())
            return await get_media(session, shop_id, media_id)
    except IntegrityError as error:
        await delete_media_objects(context.settings, shop_id, media_id)
        raise NotFoundError(f"shop {shop_id} does not exist") from error
