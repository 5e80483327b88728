from datetime import datetime
from typing import Annotated
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from mouy.core.database import Base
from mouy.shops.models import ShopId

ChannelId = Annotated[
    UUID, mapped_column(ForeignKey("channels.id", ondelete="CASCADE"), index=True)
]


class PairingCode(Base):
    __tablename__ = "alert_pairing_codes"

    code_hash: Mapped[str] = mapped_column(primary_key=True)
    shop_id: Mapped[ShopId] = mapped_column(index=True)
    channel_id: Mapped[ChannelId]
    expires_at: Mapped[datetime]
    used_by_chat_id: Mapped[str | None]


class AlertRecipient(Base):
    """The seller's own Telegram chat with one of the shop's bots."""

    __tablename__ = "alert_recipients"

    shop_id: Mapped[ShopId] = mapped_column(primary_key=True)
    channel_id: Mapped[ChannelId]
    chat_id: Mapped[str]
    account_name: Mapped[str]
    # Messages received up to this time have been reported, or arrived while the app was open.
    reported_until: Mapped[datetime]
    next_alert_at: Mapped[datetime]
    # Telegram refused the last message, usually because the seller blocked the bot.
    is_rejected: Mapped[bool]
