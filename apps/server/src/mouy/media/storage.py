from collections.abc import Sequence
from contextlib import suppress
from functools import cache
from typing import TYPE_CHECKING, get_args
from uuid import UUID

from obstore.store import LocalStore, S3Store

from mouy.core.settings import Settings
from mouy.media.models import MediaVariant

if TYPE_CHECKING:
    from obstore import ObjectMeta


def get_store(settings: Settings) -> LocalStore | S3Store:
    return _open_store(settings.media_storage_url)


def get_object_key(shop_id: UUID, media_id: UUID, variant: MediaVariant) -> str:
    return f"{shop_id}/{media_id}.{variant}"


async def delete_media_objects(settings: Settings, shop_id: UUID, media_id: UUID) -> None:
    for variant in get_args(MediaVariant):
        with suppress(FileNotFoundError):
            await get_store(settings).delete_async(get_object_key(shop_id, media_id, variant))


async def delete_shop_objects(settings: Settings, shop_id: UUID) -> None:
    store = get_store(settings)
    batch: Sequence[ObjectMeta]
    async for batch in store.list(str(shop_id)):
        await store.delete_async([item["path"] for item in batch])


@cache
def _open_store(url: str) -> LocalStore | S3Store:
    if url.startswith("file:"):
        return LocalStore.from_url(url, mkdir=True, automatic_cleanup=True)
    return S3Store.from_url(url)
