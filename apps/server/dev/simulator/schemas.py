from datetime import datetime
from typing import Literal

from pydantic import Base64Bytes

from mouy.channels.models import ChannelType
from mouy.core.schemas import ApiModel

SimulatedKind = Literal["text", "image", "voice", "location", "contact"]


class ChannelCreate(ApiModel):
    type: ChannelType
    name: str


class CustomerCreate(ApiModel):
    name: str


class CustomerResponse(ApiModel):
    id: str
    name: str
    has_blocked_shop: bool


class ChannelResponse(ApiModel):
    id: str
    type: ChannelType
    name: str
    token: str
    owner_id: str | None
    is_linked: bool
    customers: list[CustomerResponse]


class MessageCreate(ApiModel):
    """`text` is also a caption or a phone number. Omitted media `content` is generated."""

    kind: SimulatedKind = "text"
    text: str = ""
    content: Base64Bytes | None = None
    # Central Market, Phnom Penh.
    latitude: float = 11.5696
    longitude: float = 104.921
    sent_at: datetime | None = None


class MessageResponse(ApiModel):
    id: str
    sender: Literal["customer", "shop"]
    kind: SimulatedKind
    text: str | None
    # Relative to the simulator's root.
    media_path: str | None
    sent_at: datetime
