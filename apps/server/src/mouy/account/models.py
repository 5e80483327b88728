from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from mouy.core.database import Base, CreatedAt


class PendingDeletion(Base):
    """A deleted shop whose prefix in the media store may not be empty yet."""

    __tablename__ = "pending_deletions"

    shop_id: Mapped[UUID] = mapped_column(primary_key=True)
    created_at: Mapped[CreatedAt]
