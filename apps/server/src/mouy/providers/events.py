"""What a channel reports, in a form that is the same for every provider.

Ids are the provider's own, as strings. Text holds no character that PostgreSQL rejects.
"""

from dataclasses import dataclass
from datetime import datetime
from typing import Literal
from uuid import UUID

Direction = Literal["in", "out"]
MessageKind = Literal[
    "text", "image", "voice", "video", "file", "location", "contact", "link", "unsupported"
]


@dataclass(frozen=True)
class RemoteMedia:
    # The argument of ChannelProvider.download_media. It must not reach the app.
    reference: str
    file_name: str | None = None
    duration_sec: int | None = None


@dataclass(frozen=True)
class Location:
    latitude: float
    longitude: float


@dataclass(frozen=True)
class Contact:
    name: str
    phone: str
    is_sender: bool


@dataclass(frozen=True)
class Link:
    """A shared page or post, or the ad that a customer came from. `url` is HTTP or HTTPS."""

    url: str | None
    title: str | None


@dataclass(frozen=True)
class MessagePart:
    """The content of one bubble. `text` is also a caption, a venue or a sticker's emoji."""

    kind: MessageKind
    text: str | None = None
    media: RemoteMedia | None = None
    location: Location | None = None
    contact: Contact | None = None
    link: Link | None = None


@dataclass(frozen=True)
class NewMessage:
    """A customer's message, or with direction "out" a reply that was typed outside Mouy.

    `parts` is never empty, and a part's index is its attachment index.
    """

    external_user_id: str
    external_id: str
    sent_at: datetime
    parts: tuple[MessagePart, ...]
    direction: Direction = "in"
    customer_name: str | None = None
    reply_to_external_id: str | None = None


@dataclass(frozen=True)
class MessageEdit:
    """New content of a message's first part. A later edit never has a lower `version`."""

    external_user_id: str
    external_id: str
    version: int
    part: MessagePart


@dataclass(frozen=True)
class MessageDeletion:
    external_user_id: str
    external_id: str


@dataclass(frozen=True)
class SendConfirmation:
    """The echo of our own message `message_id`. It can precede the response to the send."""

    external_user_id: str
    external_id: str
    message_id: UUID


@dataclass(frozen=True)
class BlockChange:
    external_user_id: str
    is_blocked: bool


@dataclass(frozen=True)
class RestrictionChange:
    """The provider restricted the whole channel for `reason`, or with None lifted that."""

    reason: str | None


InboundEvent = (
    NewMessage | MessageEdit | MessageDeletion | SendConfirmation | BlockChange | RestrictionChange
)
