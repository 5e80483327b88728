from dataclasses import dataclass
from typing import Literal, Protocol
from uuid import UUID

from mouy.providers.events import NewMessage

# "repaired" means that webhooks had stopped and were restored, so messages may have been missed.
HealthResult = Literal["healthy", "repaired"]


@dataclass(frozen=True)
class OutboundMedia:
    kind: Literal["image", "voice"]
    content: bytes
    content_type: str
    duration_sec: int | None = None

    @property
    def file_name(self) -> str:
        """Providers read the format of an upload from its extension."""
        extension = "m4a" if self.kind == "voice" else self.content_type.removeprefix("image/")
        return f"{self.kind}.{extension}"


@dataclass(frozen=True)
class OutboundMessage:
    """Text, media, or both."""

    id: UUID
    external_user_id: str
    text: str | None = None
    media: OutboundMedia | None = None


@dataclass(frozen=True)
class SendReceipt:
    external_id: str
    # False if only the media was sent, because the provider cannot attach the text to it.
    is_complete: bool = True


@dataclass(frozen=True)
class CustomerProfile:
    name: str | None
    # The argument of ChannelProvider.download_media.
    avatar_reference: str | None


@dataclass(frozen=True)
class HistoryPage:
    messages: list[NewMessage]
    next_cursor: str | None


class ChannelProvider(Protocol):
    """One linked bot or Page. Every method fails with a subclass of ProviderError."""

    async def send_message(self, message: OutboundMessage) -> SendReceipt:
        """Send one provider message. After an incomplete receipt, the caller sends the text."""

    async def download_media(self, reference: str) -> bytes: ...

    async def fetch_profile(self, external_user_id: str) -> CustomerProfile: ...

    async def fetch_history(self, cursor: str | None) -> HistoryPage:
        """Return a few conversations, newest first, pacing the calls to the rate limit."""

    async def check_health(self) -> HealthResult:
        """Raise BrokenChannelError unless the token is valid and webhooks reach this server."""

    async def disconnect(self) -> None:
        """Stop the webhooks."""
