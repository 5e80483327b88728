from datetime import datetime
from typing import Literal

from sqlalchemy.orm import Mapped, mapped_column

from mouy.core.database import Base, UuidPrimaryKey
from mouy.shops.models import ShopId

MediaKind = Literal["image", "voice", "video", "file"]
MediaVariant = Literal["original", "thumbnail"]


class Media(Base):
    """A stored file. It is kept while any foreign key references it, and until `retain_until`."""

    __tablename__ = "media"

    id: Mapped[UuidPrimaryKey]
    shop_id: Mapped[ShopId] = mapped_column(index=True)
    kind: Mapped[MediaKind]
    content_type: Mapped[str]
    byte_size: Mapped[int]
    width: Mapped[int | None]
    height: Mapped[int | None]
    duration_sec: Mapped[int | None]
    file_name: Mapped[str | None]
    retain_until: Mapped[datetime]
