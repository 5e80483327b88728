from datetime import datetime
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import model_validator

from mouy.channels.models import ChannelStatus, ChannelType
from mouy.conversations.models import MediaStatus, MessageStatus
from mouy.core.schemas import ApiModel, Page, constrain_text
from mouy.customers.schemas import CustomerSummary
from mouy.providers.errors import FailureReason
from mouy.providers.events import Direction, MessageKind

InboxFilter = Literal["all", "messenger", "telegram", "unread", "needs_reply"]


class ConversationResponse(ApiModel):
    """Of two copies, the one with the higher `version` is newer.

    `channelStatus` changes without a new version: `channel.status` events report it.
    `replyWindowEndsAt` is null on a channel that has no window. `maxTextLength` counts UTF-16 code
    units. `lastSnippet` is empty when the last message has no text or was unsent.
    """

    id: UUID
    shop_id: UUID
    channel_id: UUID
    channel_type: ChannelType
    channel_status: ChannelStatus
    customer_id: UUID
    customer: CustomerSummary
    last_message_id: UUID | None
    last_message_at: datetime
    last_message_kind: MessageKind
    last_message_direction: Direction
    is_last_message_failed: bool
    last_snippet: str
    last_inbound_at: datetime | None
    unread_count: int
    needs_reply: bool
    is_blocked: bool
    reply_window_ends_at: datetime | None
    max_text_length: int
    version: int


class ConversationPage(Page[ConversationResponse]):
    sync_cursor: str


class ReadReceipt(ApiModel):
    last_read_message_id: UUID


class MessageLocation(ApiModel):
    latitude: float
    longitude: float


class MessageContact(ApiModel):
    name: str
    phone: str


class MessageLink(ApiModel):
    url: str | None
    title: str | None


class MessageSummary(ApiModel):
    id: UUID
    direction: Direction
    kind: MessageKind
    snippet: str
    thumbnail_url: str | None
    created_at: datetime


class MessageResponse(ApiModel):
    """Messages sort by `createdAt`, then `sequence`. Of two copies, the higher `version` is newer.

    `mediaStatus` is null without a file, and `mediaUrl` is set once it is "ready".
    """

    id: UUID
    conversation_id: UUID
    direction: Direction
    kind: MessageKind
    status: MessageStatus
    failure_reason: FailureReason | None = None
    text: str | None
    location: MessageLocation | None
    contact: MessageContact | None
    link: MessageLink | None
    quoted_message: MessageSummary | None = None
    media_status: MediaStatus | None
    media_id: UUID | None = None
    media_url: str | None = None
    thumbnail_url: str | None = None
    width: int | None = None
    height: int | None = None
    byte_size: int | None = None
    duration_sec: int | None
    file_name: str | None
    external_id: str | None
    from_draft_id: UUID | None = None
    is_edited: bool = False
    is_deleted: bool = False
    created_at: datetime
    sequence: int
    version: int = 0


class MessagePage(Page[MessageResponse]):
    sync_cursor: str


class MessageCreate(ApiModel):
    """A repeated `id` returns the stored message. A photo or a voice note may also have `text`."""

    id: UUID
    kind: Literal["text", "image", "voice"]
    # The channel's own, lower limit is refused with the code text_too_long.
    text: Annotated[str, constrain_text(0, 20_000)] | None = None
    media_id: UUID | None = None

    @model_validator(mode="after")
    def validate_content(self) -> Self:
        if self.kind == "text" and (not self.text or self.media_id):
            raise ValueError("kind 'text' requires text and allows no mediaId")
        if self.kind != "text" and not self.media_id:
            raise ValueError(f"kind '{self.kind}' requires mediaId")
        return self
