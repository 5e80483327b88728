from datetime import date, datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from mouy.core.database import Base, CreatedAt, UuidPrimaryKey
from mouy.shops.models import ShopId

DraftStatus = Literal["generating", "proposed", "sent", "edited_sent", "rejected", "failed"]
Tone = Literal["friendly", "formal", "brief"]
ReplyLanguage = Literal["auto", "km", "en"]


class Draft(Base):
    __tablename__ = "drafts"
    __table_args__ = (
        Index(None, "conversation_id", "created_at"),
        Index(
            "uq_drafts_current", "conversation_id", unique=True, postgresql_where=text("is_current")
        ),
        Index("ix_drafts_generating", "created_at", postgresql_where=text("status = 'generating'")),
    )

    id: Mapped[UuidPrimaryKey]
    shop_id: Mapped[ShopId] = mapped_column(index=True)
    conversation_id: Mapped[UUID] = mapped_column(
        ForeignKey("conversations.id", ondelete="CASCADE")
    )
    for_message_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("messages.id", ondelete="CASCADE"), index=True
    )
    # Picked by the seller; it replaces the products found in the conversation.
    product_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("products.id", ondelete="SET NULL"), index=True
    )
    status: Mapped[DraftStatus] = mapped_column(default="generating")
    text: Mapped[str] = mapped_column(default="")
    unverified_amounts: Mapped[list[dict[str, str]]] = mapped_column(JSONB, default=list)
    needs_product: Mapped[bool] = mapped_column(default=False)
    # Cleared when the draft is sent, rejected, dismissed or replaced.
    is_current: Mapped[bool] = mapped_column(default=True)
    claimed_at: Mapped[datetime | None]
    created_at: Mapped[CreatedAt]


class AiSettings(Base):
    """A shop without a row has the defaults of AiSettingsBody."""

    __tablename__ = "ai_settings"

    shop_id: Mapped[ShopId] = mapped_column(primary_key=True)
    tone: Mapped[Tone]
    reply_language: Mapped[ReplyLanguage]
    instructions: Mapped[str]
    automatic_drafts: Mapped[bool]
    # The number of automatic drafts on `automatic_draft_date`, a Cambodian calendar day.
    automatic_draft_count: Mapped[int] = mapped_column(default=0)
    automatic_draft_date: Mapped[date | None]
