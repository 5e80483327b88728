from uuid import UUID

import httpx

from mouy.core.settings import Settings
from mouy.providers.errors import BrokenChannelError, RejectedError
from mouy.providers.protocol import (
    CustomerProfile,
    HealthResult,
    HistoryPage,
    OutboundMedia,
    OutboundMessage,
    SendReceipt,
)
from mouy.providers.telegram.client import BotClient
from mouy.providers.telegram.schemas import (
    File,
    SentMessage,
    Success,
    User,
    UserProfilePhotos,
    WebhookInfo,
)
from mouy.providers.wire import count_utf16_units

MAX_CAPTION_LENGTH = 1024
ALLOWED_UPDATES = ("message", "edited_message", "my_chat_member")


async def fetch_bot_identity(
    settings: Settings, http_client: httpx.AsyncClient, token: str
) -> User:
    return await BotClient(settings, http_client, token).call_method("getMe", Success[User])


class TelegramProvider:
    def __init__(
        self, settings: Settings, http_client: httpx.AsyncClient, token: str, channel_id: UUID
    ) -> None:
        self._client = BotClient(settings, http_client, token)
        self._webhook_prefix = f"{settings.public_base_url}/webhooks/telegram/"
        self._webhook_url = f"{self._webhook_prefix}{channel_id}"

    async def send_message(self, message: OutboundMessage) -> SendReceipt:
        chat_id, text = message.external_user_id, message.text or ""
        if message.media is None:
            return SendReceipt(await self._send_text(chat_id, text))
        fits_caption = count_utf16_units(text) <= MAX_CAPTION_LENGTH
        external_id = await self._send_media(chat_id, message.media, text if fits_caption else "")
        return SendReceipt(external_id, is_complete=fits_caption)

    async def download_media(self, reference: str) -> bytes:
        file = await self._client.call_method("getFile", Success[File], {"file_id": reference})
        if file.file_path is None:
            raise RejectedError("media_rejected", "getFile returned no file_path")
        return await self._client.download_file(file.file_path)

    async def fetch_profile(self, external_user_id: str) -> CustomerProfile:
        """Return the avatar only, because every message carries the name."""
        profile = await self._client.call_method(
            "getUserProfilePhotos",
            Success[UserProfilePhotos],
            {"user_id": external_user_id, "limit": 1},
        )
        sizes = [size for photo in profile.photos for size in photo]
        smallest = min(sizes, key=lambda size: size.width, default=None)
        return CustomerProfile(name=None, avatar_reference=smallest.file_id if smallest else None)

    async def fetch_history(self, cursor: str | None) -> HistoryPage:
        """Return no messages, because a bot cannot read earlier ones."""
        return HistoryPage(messages=[], next_cursor=None)

    async def check_health(self) -> HealthResult:
        if await self._fetch_webhook_url() != self._webhook_url:
            raise BrokenChannelError("webhook_replaced", "the bot's webhook is not this channel's")
        return "healthy"

    async def has_foreign_webhook(self) -> bool:
        url = await self._fetch_webhook_url()
        return bool(url) and not url.startswith(self._webhook_prefix)

    async def connect(self, secret_token: str) -> None:
        parameters = {
            "url": self._webhook_url,
            "secret_token": secret_token,
            "allowed_updates": ALLOWED_UPDATES,
        }
        await self._client.call_method("setWebhook", Success[bool], parameters)

    async def disconnect(self) -> None:
        if await self._fetch_webhook_url() == self._webhook_url:
            await self._client.call_method("deleteWebhook", Success[bool])

    async def _fetch_webhook_url(self) -> str:
        return (await self._client.call_method("getWebhookInfo", Success[WebhookInfo])).url

    async def _send_text(self, chat_id: str, text: str) -> str:
        # With a parse_mode, a "<" or "_" in the seller's text would be a syntax error.
        parameters = {"chat_id": chat_id, "text": text}
        sent = await self._client.call_method("sendMessage", Success[SentMessage], parameters)
        return sent.message_id

    async def _send_media(self, chat_id: str, media: OutboundMedia, caption: str) -> str:
        method, field = ("sendPhoto", "photo") if media.kind == "image" else ("sendVoice", "voice")
        values = {"chat_id": chat_id, "caption": caption, "duration": media.duration_sec}
        parameters = {name: value for name, value in values.items() if value}
        sent = await self._client.call_method(
            method, Success[SentMessage], parameters, {field: media}
        )
        return sent.message_id
