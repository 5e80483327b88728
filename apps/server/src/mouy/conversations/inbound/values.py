"""Conversion of a provider's message to column values."""

from dataclasses import asdict, dataclass
from datetime import datetime
from typing import Any, TypedDict
from uuid import UUID, uuid4

from mouy.conversations.inbound.channels import InboundChannel
from mouy.conversations.models import (
    Conversation,
    MediaStatus,
    MessageStatus,
    build_message_search_key,
)
from mouy.core.clock import get_current_time
from mouy.core.search_key import build_search_key
from mouy.core.text_search import build_search_signature
from mouy.customers.models import NameSource
from mouy.providers.events import Direction, MessageKind, MessagePart, NewMessage


@dataclass
class LockedConversation:
    id: UUID
    shop_id: UUID
    version: int


class ContentValues(TypedDict):
    kind: MessageKind
    text: str | None
    search_key: str
    search_signature: str
    location: dict[str, Any] | None
    contact: dict[str, Any] | None
    link: dict[str, Any] | None
    media_status: MediaStatus | None
    download_reference: str | None
    download_due_at: datetime | None
    file_name: str | None
    duration_sec: int | None


class MessageValues(ContentValues):
    id: UUID
    shop_id: UUID
    conversation_id: UUID
    sequence: int
    direction: Direction
    status: MessageStatus
    external_id: str
    attachment_index: int
    reply_to_id: UUID | None
    created_at: datetime
    updated_at: datetime


class CustomerValues(TypedDict):
    id: UUID
    shop_id: UUID
    channel_id: UUID
    external_user_id: str
    name: str
    name_source: NameSource
    search_key: str
    search_signature: str
    profile_due_at: datetime
    created_at: datetime


def build_content_values(part: MessagePart) -> ContentValues:
    search_key = build_message_search_key(part.text or "")
    media = part.media
    return {
        "kind": part.kind,
        "text": part.text,
        "search_key": search_key,
        "search_signature": build_search_signature(search_key),
        "location": asdict(part.location) if part.location else None,
        "contact": asdict(part.contact) if part.contact else None,
        "link": asdict(part.link) if part.link else None,
        "media_status": "pending" if media else None,
        "download_reference": media.reference if media else None,
        "download_due_at": get_current_time() if media else None,
        "file_name": media.file_name if media else None,
        "duration_sec": media.duration_sec if media else None,
    }


def build_message_values(
    conversation: Conversation | LockedConversation, event: NewMessage, reply_to_id: UUID | None
) -> list[MessageValues]:
    """Return one row for each part. Only the first one shows the quoted message."""
    now = get_current_time()
    return [
        {
            **build_content_values(part),
            "id": uuid4(),
            "shop_id": conversation.shop_id,
            "conversation_id": conversation.id,
            "sequence": conversation.version + 1 + index,
            "direction": event.direction,
            "status": "received" if event.direction == "in" else "sent",
            "external_id": event.external_id,
            "attachment_index": index,
            "reply_to_id": reply_to_id if index == 0 else None,
            "created_at": min(event.sent_at, now),
            "updated_at": now,
        }
        for index, part in enumerate(event.parts)
    ]


def build_customer_values(channel: InboundChannel, event: NewMessage) -> CustomerValues:
    now = get_current_time()
    name = event.customer_name or f"{channel.type.title()} {event.external_user_id[-4:]}"
    search_key = build_search_key(name)
    return {
        "id": uuid4(),
        "shop_id": channel.shop_id,
        "channel_id": channel.id,
        "external_user_id": event.external_user_id,
        "name": name,
        "name_source": "provider" if event.customer_name else "placeholder",
        "search_key": search_key,
        "search_signature": build_search_signature(search_key),
        "profile_due_at": now,
        "created_at": min(event.sent_at, now),
    }
