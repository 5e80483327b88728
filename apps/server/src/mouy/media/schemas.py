from dataclasses import dataclass, field
from uuid import UUID

from mouy.core.schemas import ApiModel
from mouy.media.models import MediaKind


@dataclass(frozen=True)
class PreparedMedia:
    """Validated bytes in the form in which they are stored and served."""

    kind: MediaKind
    content_type: str
    content: bytes = field(repr=False)
    thumbnail: bytes | None = field(default=None, repr=False)
    width: int | None = None
    height: int | None = None
    duration_sec: int | None = None


class MediaUrls(ApiModel):
    id: UUID
    url: str
    # Serves a reduced copy of an image, and the original of any other kind.
    thumbnail_url: str


class MediaResponse(MediaUrls):
    kind: MediaKind
    width: int | None
    height: int | None
    duration_sec: int | None
