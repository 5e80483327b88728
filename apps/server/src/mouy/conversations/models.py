from datetime import datetime
from typing import Annotated, Any, Literal
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index, UniqueConstraint, false
from sqlalchemy import text as sql_text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship, validates

from mouy.channels.models import ChannelType
from mouy.core.database import Base, CreatedAt, UpdatedAt, UuidPrimaryKey
from mouy.core.search_key import build_search_key
from mouy.core.text_search import SearchableRow, create_search_index
from mouy.customers.phone import find_phone_numbers, list_dialled_forms
from mouy.media.models import Media
from mouy.providers.errors import FailureReason
from mouy.providers.events import Direction, MessageKind
from mouy.shops.models import ShopId

MessageStatus = Literal["sending", "sent", "failed", "received"]
MediaStatus = Literal["pending", "ready", "too_large", "unavailable"]

Flag = Annotated[bool, mapped_column(server_default=false())]
Counter = Annotated[int, mapped_column(server_default="0")]
JsonObject = Annotated[dict[str, Any] | None, mapped_column(JSONB(none_as_null=True))]


def build_message_search_key(text: str) -> str:
    """Append the phone numbers in `text`, so that any spelling of one finds the message."""
    phone_forms = [form for phone in find_phone_numbers(text) for form in list_dialled_forms(phone)]
    return "\n".join([build_search_key(text), *phone_forms])


def _create_inbox_index(name: str, *columns: str, where: str | None = None) -> Index:
    return Index(
        f"ix_conversations_{name}",
        "shop_id",
        *columns,
        "last_message_at",
        "id",
        postgresql_where=sql_text(where) if where else None,
    )


def _create_sparse_index(column: str) -> Index:
    return Index(None, column, postgresql_where=sql_text(f"{column} IS NOT NULL"))


class Conversation(Base):
    """Its row lock serialises every write to it, to its customer and to its messages."""

    __tablename__ = "conversations"
    __table_args__ = (
        UniqueConstraint("channel_id", "external_user_id"),
        Index(None, "shop_id", "updated_at", "id"),
        _create_inbox_index("inbox"),
        _create_inbox_index("channel_type", "channel_type"),
        _create_inbox_index("unread", where="unread_count > 0"),
        _create_inbox_index("needs_reply", where="needs_reply"),
    )

    id: Mapped[UuidPrimaryKey]
    shop_id: Mapped[ShopId]
    channel_id: Mapped[UUID] = mapped_column(ForeignKey("channels.id", ondelete="CASCADE"))
    customer_id: Mapped[UUID] = mapped_column(
        ForeignKey("customers.id", ondelete="CASCADE"), unique=True
    )
    # Immutable copies from the channel and the customer, so that one index serves each lookup.
    channel_type: Mapped[ChannelType]
    external_user_id: Mapped[str]

    last_message_id: Mapped[UUID | None]
    last_message_at: Mapped[datetime]
    last_message_kind: Mapped[MessageKind] = mapped_column(server_default="text")
    last_message_direction: Mapped[Direction] = mapped_column(server_default="in")
    is_last_message_failed: Mapped[Flag]
    last_snippet: Mapped[str] = mapped_column(server_default="")
    # The provider's time of the customer's last message.
    last_inbound_at: Mapped[datetime | None]
    # Our time of the last inbound webhook. Imports and echoes do not set it.
    last_received_at: Mapped[datetime | None] = mapped_column(index=True)
    # When the provider last refused a send because the reply window had closed.
    window_closed_at: Mapped[datetime | None]

    unread_count: Mapped[Counter]
    # The newest message that has not failed is the customer's.
    needs_reply: Mapped[Flag]
    is_blocked: Mapped[Flag]
    version: Mapped[Counter]
    created_at: Mapped[CreatedAt]
    updated_at: Mapped[UpdatedAt]


class Message(SearchableRow):
    """Messages sort by (`created_at`, `sequence`).

    `shop_id` has no foreign key, because each insert would lock the row of the shop.
    """

    __tablename__ = "messages"
    __table_args__ = (
        UniqueConstraint(
            "conversation_id",
            "external_id",
            "attachment_index",
            "direction",
            name="uq_messages_external_id",
        ),
        Index(None, "conversation_id", "created_at", "sequence"),
        Index(None, "conversation_id", "updated_at"),
        # The included columns let the dashboard count messages from the index alone.
        Index(
            None, "shop_id", "created_at", "id", postgresql_include=["direction", "conversation_id"]
        ),
        Index(
            "ix_messages_outbox",
            "conversation_id",
            postgresql_where=sql_text("send_due_at IS NOT NULL"),
        ),
        _create_sparse_index("download_due_at"),
        _create_sparse_index("media_id"),
        _create_sparse_index("reply_to_id"),
        create_search_index("messages"),
    )

    conversation_id: Mapped[UUID] = mapped_column(
        ForeignKey("conversations.id", ondelete="CASCADE")
    )
    # The version of the conversation that added this message.
    sequence: Mapped[Counter]
    direction: Mapped[Direction]
    status: Mapped[MessageStatus]
    failure_reason: Mapped[FailureReason | None]
    external_id: Mapped[str | None]
    attachment_index: Mapped[Counter]
    from_draft_id: Mapped[UUID | None]

    kind: Mapped[MessageKind]
    text: Mapped[str | None]
    location: Mapped[JsonObject]
    contact: Mapped[JsonObject]
    link: Mapped[JsonObject]
    reply_to_id: Mapped[UUID | None] = mapped_column(ForeignKey("messages.id", ondelete="CASCADE"))
    media_id: Mapped[UUID | None] = mapped_column(ForeignKey("media.id", ondelete="CASCADE"))
    media_status: Mapped[MediaStatus | None]
    file_name: Mapped[str | None]
    duration_sec: Mapped[int | None]
    # The provider's version of the last applied edit.
    edit_version: Mapped[int | None] = mapped_column(BigInteger)
    is_edited: Mapped[Flag]
    is_deleted: Mapped[Flag]

    # Set while `status` is "sending".
    send_due_at: Mapped[datetime | None]
    # Set while a worker may be calling the provider.
    claim_expires_at: Mapped[datetime | None]
    # The customer has the media, and the text follows in a second provider call.
    is_media_sent: Mapped[Flag]
    # Set while `media_status` is "pending".
    download_due_at: Mapped[datetime | None]
    download_reference: Mapped[str | None]
    # Attempts at the send or the download.
    attempt_count: Mapped[Counter]

    version: Mapped[Counter]
    updated_at: Mapped[UpdatedAt]

    media: Mapped[Media | None] = relationship(lazy="joined")
    reply_to: Mapped["Message | None"] = relationship(
        lazy="joined", join_depth=1, remote_side="Message.id"
    )

    @validates("text")
    def _update_search_key(self, _field_name: str, text: str | None) -> str | None:
        self.set_search_key(build_message_search_key(text or ""))
        return text
