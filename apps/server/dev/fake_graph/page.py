import hmac
import json
import secrets
from collections import defaultdict, deque
from dataclasses import dataclass, field
from datetime import datetime
from typing import Literal

import httpx

from dev.fake_channel import FakeApiError, FakeChannel, Fault, JsonObject, ReceivedMessage
from dev.fake_graph.errors import build_graph_error
from mouy.core.clock import get_current_time
from mouy.core.settings import Settings
from mouy.providers.messenger.client import get_meta_app

ALL_SCOPES = frozenset(
    {
        "business_management",
        "pages_manage_metadata",
        "pages_messaging",
        "pages_read_engagement",
        "pages_show_list",
    }
)


@dataclass
class FakeUser:
    id: str
    name: str
    granted_scopes: frozenset[str] = ALL_SCOPES


@dataclass
class FakeThread:
    last_inbound_at: datetime | None = None
    # Messages in the format of the Conversations API, oldest first.
    history: list[JsonObject] = field(default_factory=list)

    def record_inbound(self, sent_at: datetime) -> None:
        self.last_inbound_at = max(sent_at, self.last_inbound_at or sent_at)


def create_mid() -> str:
    return f"m_{secrets.token_urlsafe()}"


class FakePage(FakeChannel):
    def __init__(
        self,
        settings: Settings,
        http_client: httpx.AsyncClient,
        owner: FakeUser,
        name: str,
        page_id: str | None,
    ) -> None:
        super().__init__(http_client, name, page_id)
        self.settings = settings
        self.owner = owner
        self.tasks = ["MANAGE", "MESSAGING", "MODERATE"]
        self.subscribed_fields: list[str] = []
        self.threads: defaultdict[str, FakeThread] = defaultdict(FakeThread)
        self.history_call_times: deque[float] = deque(maxlen=2)

    @property
    def is_linked(self) -> bool:
        return bool(self.subscribed_fields)

    def add_file(self, content: bytes) -> str:
        file_id = secrets.token_urlsafe()
        self.files[file_id] = content
        return f"{self.settings.graph_api_url}/cdn/{self.id}/{file_id}"

    def add_history(
        self,
        customer_id: str,
        text: str,
        direction: Literal["in", "out"] = "in",
        sent_at: datetime | None = None,
        **fields: object,
    ) -> str:
        """Add a message that only the Conversations API reports, and return its id."""
        sent_at = sent_at or get_current_time()
        message = {
            "id": create_mid(),
            "message": text,
            "from": {"id": customer_id if direction == "in" else self.id},
            "created_time": sent_at.strftime("%Y-%m-%dT%H:%M:%S%z"),
            **fields,
        }
        self.threads[customer_id].history.append(message)
        if direction == "in":
            self.threads[customer_id].record_inbound(sent_at)
        return str(message["id"])

    def build_event(
        self, customer_id: str, content: JsonObject, sent_at: datetime | None = None
    ) -> JsonObject:
        """Return an event with a new customer message that has the fields of `content`."""
        return {
            "sender": {"id": customer_id},
            "recipient": {"id": self.id},
            "timestamp": int((sent_at or get_current_time()).timestamp() * 1000),
            "message": {"mid": create_mid(), **content},
        }

    def build_webhook_request(
        self, events: list[JsonObject], field: str = "messaging"
    ) -> httpx.Request:
        entry = {"id": self.id, "time": int(get_current_time().timestamp() * 1000), field: events}
        body = json.dumps({"object": "page", "entry": [entry]}).encode()
        signature = hmac.digest(get_meta_app(self.settings).secret.encode(), body, "sha256").hex()
        headers = {"Content-Type": "application/json", "X-Hub-Signature-256": f"sha256={signature}"}
        url = f"{self.settings.public_base_url}/webhooks/messenger"
        return httpx.Request("POST", url, content=body, headers=headers)

    async def deliver_events(
        self, events: list[JsonObject], field: str = "messaging"
    ) -> httpx.Response:
        return await self._http_client.send(self.build_webhook_request(events, field))

    async def deliver_echo(self, received: ReceivedMessage) -> httpx.Response:
        return await self.deliver_events([self.build_echo(received)])

    def build_echo(self, received: ReceivedMessage) -> JsonObject:
        content = {
            "mid": received.external_id,
            "text": received.text,
            "is_echo": True,
            "app_id": int(get_meta_app(self.settings).id),
            "metadata": received.parameters["message"].get("metadata"),
        }
        return {**self.build_event(self.id, content), "recipient": {"id": received.customer_id}}

    async def send_text(self, customer_id: str, text: str, sent_at: datetime | None = None) -> str:
        return await self._send_content(customer_id, {"text": text}, sent_at)

    async def send_photo(
        self,
        customer_id: str,
        content: bytes,
        caption: str | None = None,
        sent_at: datetime | None = None,
    ) -> str:
        photo = {"type": "image", "payload": {"url": self.add_file(content)}}
        message = {"text": caption, "attachments": [photo]}
        return await self._send_content(customer_id, message, sent_at)

    async def send_voice(
        self, customer_id: str, content: bytes, sent_at: datetime | None = None
    ) -> str:
        audio = {"type": "audio", "payload": {"url": self.add_file(content)}}
        return await self._send_content(customer_id, {"attachments": [audio]}, sent_at)

    async def send_location(
        self, customer_id: str, latitude: float, longitude: float, sent_at: datetime | None = None
    ) -> str:
        pin = {"type": "location", "payload": {"coordinates": {"lat": latitude, "long": longitude}}}
        return await self._send_content(customer_id, {"attachments": [pin]}, sent_at)

    async def send_contact(
        self, customer_id: str, phone: str, sent_at: datetime | None = None
    ) -> str:
        """Messenger has no contact cards: a shared number arrives as a quick reply."""
        message = {"text": phone, "quick_reply": {"payload": phone}}
        return await self._send_content(customer_id, message, sent_at)

    async def _send_content(
        self, customer_id: str, content: JsonObject, sent_at: datetime | None
    ) -> str:
        self.get_customer(customer_id).has_blocked_shop = False
        self.threads[customer_id].record_inbound(sent_at or get_current_time())
        event = self.build_event(customer_id, content, sent_at)
        (await self.deliver_events([event])).raise_for_status()
        return str(event["message"]["mid"])

    def _create_token(self) -> str:
        return f"EAA{self.id}_{secrets.token_hex()}"

    def _build_fault_error(self, fault: Fault) -> FakeApiError:
        if fault == "rate_limit":
            return build_graph_error(613, message="Calls to this API have exceeded the rate limit")
        return build_graph_error(1, message="An unknown error occurred")
