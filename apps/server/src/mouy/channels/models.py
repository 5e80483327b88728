from datetime import datetime
from typing import Literal

from sqlalchemy import Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from mouy.core.database import Base, UuidPrimaryKey
from mouy.providers.errors import ChannelErrorReason
from mouy.shops.models import ShopId

ChannelType = Literal["messenger", "telegram"]
ChannelStatus = Literal["connected", "error", "disconnected"]


class Channel(Base):
    """A channel is active, and its webhooks are stored, unless its status is "disconnected"."""

    __tablename__ = "channels"
    __table_args__ = (
        UniqueConstraint("external_id", "type", "shop_id"),
        Index(
            "uq_channels_active_external_id",
            "external_id",
            "type",
            unique=True,
            postgresql_where=text("status <> 'disconnected'"),
        ),
    )

    id: Mapped[UuidPrimaryKey]
    shop_id: Mapped[ShopId] = mapped_column(index=True)
    type: Mapped[ChannelType]
    external_id: Mapped[str]
    display_name: Mapped[str]
    # A bot's name in t.me/<username>.
    username: Mapped[str | None]
    status: Mapped[ChannelStatus]
    last_error: Mapped[ChannelErrorReason | None]
    # Meta's explanation of a policy restriction, which relinking does not lift.
    restriction_reason: Mapped[str | None]
    linked_at: Mapped[datetime]

    encrypted_token: Mapped[str | None]
    webhook_secret_hash: Mapped[str | None]
    # The app-scoped id of the Facebook user who linked the Page, which Meta's callbacks name.
    meta_user_id: Mapped[str | None] = mapped_column(index=True)

    health_check_due_at: Mapped[datetime | None] = mapped_column(index=True)
    # Set while earlier conversations remain to be imported, starting at `history_cursor`.
    history_import_due_at: Mapped[datetime | None] = mapped_column(index=True)
    history_cursor: Mapped[str | None]
    history_attempt_count: Mapped[int] = mapped_column(server_default="0")


class PageAuthorization(Base):
    """One Facebook login. It is found by `state` until the callback, then by `linkToken`."""

    __tablename__ = "page_authorizations"

    id: Mapped[UuidPrimaryKey]
    shop_id: Mapped[ShopId] = mapped_column(index=True)
    state_hash: Mapped[str | None] = mapped_column(unique=True)
    link_token_hash: Mapped[str | None] = mapped_column(unique=True)
    meta_user_id: Mapped[str | None]
    encrypted_grant: Mapped[str | None]
    expires_at: Mapped[datetime]
