import re
import secrets
import time
from dataclasses import dataclass
from datetime import datetime
from itertools import count

import httpx

from dev.fake_channel import FakeApiError, FakeChannel, Fault, JsonObject
from dev.fake_telegram.errors import build_telegram_error
from mouy.core.clock import get_current_time


@dataclass(frozen=True)
class Webhook:
    url: str
    secret_token: str = ""
    allowed_updates: tuple[str, ...] = ()


class FakeBot(FakeChannel):
    def __init__(self, http_client: httpx.AsyncClient, name: str, bot_id: str | None) -> None:
        super().__init__(http_client, name, bot_id)
        self.username = re.sub(r"[^A-Za-z0-9]", "", name) + "Bot"
        self.webhook: Webhook | None = None
        # Counting from the clock keeps ids unique across restarts of the dev stack.
        self._ids = count(time.time_ns() // 1_000_000)

    def create_message_id(self) -> int:
        return next(self._ids)

    @property
    def is_linked(self) -> bool:
        return self.webhook is not None

    def add_file(self, content: bytes) -> str:
        file_id = secrets.token_urlsafe()
        self.files[file_id] = content
        return file_id

    def build_update(
        self, customer_id: str, content: JsonObject, sent_at: datetime | None = None
    ) -> JsonObject:
        """Return an update with a new private message that has the fields of `content`."""
        user = {"id": int(customer_id), "first_name": self.get_customer(customer_id).name}
        message = {
            "message_id": self.create_message_id(),
            "date": int((sent_at or get_current_time()).timestamp()),
            "from": {**user, "is_bot": False},
            "chat": {**user, "type": "private"},
            **content,
        }
        return {"update_id": next(self._ids), "message": message}

    def build_webhook_request(self, update: JsonObject) -> httpx.Request:
        if self.webhook is None:
            raise LookupError(f"bot {self.id} has no webhook")
        headers = {"X-Telegram-Bot-Api-Secret-Token": self.webhook.secret_token}
        return httpx.Request("POST", self.webhook.url, json=update, headers=headers)

    async def deliver_update(self, update: JsonObject) -> httpx.Response:
        return await self._http_client.send(self.build_webhook_request(update))

    async def send_text(self, customer_id: str, text: str, sent_at: datetime | None = None) -> str:
        return await self._send_content(customer_id, {"text": text}, sent_at)

    async def send_photo(
        self,
        customer_id: str,
        content: bytes,
        caption: str | None = None,
        sent_at: datetime | None = None,
    ) -> str:
        photo = [{"file_id": self.add_file(content), "width": 1280, "height": 960}]
        return await self._send_content(customer_id, {"photo": photo, "caption": caption}, sent_at)

    async def send_voice(
        self, customer_id: str, content: bytes, sent_at: datetime | None = None
    ) -> str:
        voice = {"file_id": self.add_file(content), "duration": 1, "mime_type": "audio/ogg"}
        return await self._send_content(customer_id, {"voice": voice}, sent_at)

    async def send_location(
        self, customer_id: str, latitude: float, longitude: float, sent_at: datetime | None = None
    ) -> str:
        location = {"latitude": latitude, "longitude": longitude}
        return await self._send_content(customer_id, {"location": location}, sent_at)

    async def send_contact(
        self, customer_id: str, phone: str, sent_at: datetime | None = None
    ) -> str:
        name = self.get_customer(customer_id).name
        contact = {"phone_number": phone, "first_name": name, "user_id": int(customer_id)}
        return await self._send_content(customer_id, {"contact": contact}, sent_at)

    async def block_shop(self, customer_id: str) -> None:
        await super().block_shop(customer_id)
        membership = {
            "chat": {"id": int(customer_id), "type": "private"},
            "new_chat_member": {"status": "kicked"},
        }
        await self.deliver_update({"update_id": next(self._ids), "my_chat_member": membership})

    async def _send_content(
        self, customer_id: str, content: JsonObject, sent_at: datetime | None
    ) -> str:
        self.get_customer(customer_id).has_blocked_shop = False
        update = self.build_update(customer_id, content, sent_at)
        (await self.deliver_update(update)).raise_for_status()
        return str(update["message"]["message_id"])

    def _create_token(self) -> str:
        return f"{self.id}:{secrets.token_urlsafe(26)}"

    def _build_fault_error(self, fault: Fault) -> FakeApiError:
        if fault == "rate_limit":
            return build_telegram_error(429, "Too Many Requests: retry after 1", retry_after=1)
        return build_telegram_error(500, "Internal Server Error: restart")
