from datetime import timedelta
from uuid import UUID

from mouy.core.clock import get_current_time
from mouy.core.encryption import calculate_keyed_hash, compare_secrets
from mouy.core.errors import NotFoundError
from mouy.core.settings import Settings
from mouy.media.models import Media, MediaVariant
from mouy.media.schemas import MediaResponse, MediaUrls

# A URL is constant for a week, so that the phone's image cache works.
ROTATION_SECONDS = int(timedelta(weeks=1).total_seconds())
VALIDITY_SECONDS = int(timedelta(days=30).total_seconds())


def build_media_url(settings: Settings, media_id: UUID, variant: MediaVariant) -> str:
    now = int(get_current_time().timestamp())
    expires = now - now % ROTATION_SECONDS + VALIDITY_SECONDS
    query = f"expires={expires}&signature={_sign_url(settings, media_id, variant, expires)}"
    return f"{settings.public_base_url}/media/{media_id}/{variant}?{query}"


def build_media_urls(settings: Settings, media_id: UUID) -> MediaUrls:
    return MediaUrls(
        id=media_id,
        url=build_media_url(settings, media_id, "original"),
        thumbnail_url=build_media_url(settings, media_id, "thumbnail"),
    )


def build_media_response(settings: Settings, media: Media) -> MediaResponse:
    return MediaResponse(
        **dict(build_media_urls(settings, media.id)),
        kind=media.kind,
        width=media.width,
        height=media.height,
        duration_sec=media.duration_sec,
    )


def verify_media_url(
    settings: Settings, media_id: UUID, variant: MediaVariant, expires: int, signature: str
) -> None:
    is_signed = compare_secrets(signature, _sign_url(settings, media_id, variant, expires))
    if not is_signed or expires < get_current_time().timestamp():
        raise NotFoundError("media URL has an invalid signature or has expired")


def _sign_url(settings: Settings, media_id: UUID, variant: MediaVariant, expires: int) -> str:
    return calculate_keyed_hash(settings, "media-url", f"{media_id}/{variant}/{expires}")[:32]
