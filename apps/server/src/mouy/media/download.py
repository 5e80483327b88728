import re
from urllib.parse import quote

from fastapi import Response
from fastapi.responses import StreamingResponse

from mouy.core.settings import Settings
from mouy.media.images import THUMBNAIL_CONTENT_TYPE
from mouy.media.models import Media, MediaVariant
from mouy.media.storage import get_object_key, get_store
from mouy.media.urls import ROTATION_SECONDS

# RFC 9110 lets a server ignore any other Range header.
SINGLE_RANGE = re.compile(r"bytes=(?:(\d{1,18})-(\d{0,18})|-(\d{1,18}))")
CHUNK_BYTES = 256 * 1024


async def build_download_response(
    settings: Settings, media: Media, variant: MediaVariant, range_header: str
) -> Response:
    is_thumbnail = variant == "thumbnail" and media.kind == "image"
    key = get_object_key(media.shop_id, media.id, "thumbnail" if is_thumbnail else "original")
    store = get_store(settings)
    headers = _build_headers(media)

    byte_range = None
    if range_match := SINGLE_RANGE.fullmatch(range_header):
        size = (await store.head_async(key))["size"]
        start, end = byte_range = _resolve_range(range_match, size)
        if start >= end:
            return Response(status_code=416, headers={"Content-Range": f"bytes */{size}"})
        headers["Content-Range"] = f"bytes {start}-{end - 1}/{size}"

    result = await store.get_async(key, options={"range": byte_range} if byte_range else None)
    start, end = result.range
    return StreamingResponse(
        (memoryview(chunk) async for chunk in result.stream(CHUNK_BYTES)),
        status_code=206 if byte_range else 200,
        headers={**headers, "Content-Length": str(end - start)},
        media_type=THUMBNAIL_CONTENT_TYPE if is_thumbnail else media.content_type,
    )


def _build_headers(media: Media) -> dict[str, str]:
    headers = {
        "Accept-Ranges": "bytes",
        "Cache-Control": f"private, max-age={ROTATION_SECONDS}, immutable",
        "X-Content-Type-Options": "nosniff",
    }
    if media.kind == "file":
        file_name = quote(media.file_name or "file", safe="")
        headers["Content-Disposition"] = f"attachment; filename*=UTF-8''{file_name}"
    return headers


def _resolve_range(match: re.Match[str], size: int) -> tuple[int, int]:
    """Return the half-open byte range within a file of `size` bytes."""
    first_index, last_index, suffix_length = match.groups()
    if suffix_length:
        return max(0, size - int(suffix_length)), size
    return int(first_index), min(size, int(last_index) + 1) if last_index else size
