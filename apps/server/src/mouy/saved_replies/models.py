from typing import Literal
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from mouy.core.database import Base, CreatedAt, UuidPrimaryKey
from mouy.media.models import Media
from mouy.shops.models import ShopId

SavedReplyKind = Literal["text", "image", "voice"]


class SavedReply(Base):
    __tablename__ = "saved_replies"

    id: Mapped[UuidPrimaryKey]
    shop_id: Mapped[ShopId] = mapped_column(index=True)
    title: Mapped[str]
    kind: Mapped[SavedReplyKind]
    text: Mapped[str | None]
    media_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("media.id", ondelete="CASCADE"), index=True
    )
    created_at: Mapped[CreatedAt]

    media: Mapped[Media | None] = relationship(lazy="joined")
