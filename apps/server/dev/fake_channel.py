"""What a fake bot and a fake Page share: customers, the replies they received, and faults."""

import asyncio
import secrets
from abc import ABC, abstractmethod
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass, field
from datetime import datetime
from typing import Any, Literal

import httpx

from mouy.core.clock import get_current_time

JsonObject = dict[str, Any]
# With "hang" the call takes effect and is never answered, which is the worst case for a sender.
Fault = Literal["rate_limit", "server_error", "hang"]

HANG_SECONDS = 60


class FakeApiError(Exception):
    """Ends a call to a fake provider with this response."""

    def __init__(self, status_code: int, body: JsonObject) -> None:
        self.status_code = status_code
        self.body = body


@dataclass
class InjectedFault:
    fault: Fault | FakeApiError
    remaining_count: float
    operation: str
    skip_count: int

    def consume_fault(self, operation: str) -> Fault | FakeApiError | None:
        if self.remaining_count == 0 or not operation.endswith(self.operation):
            return None
        if self.skip_count > 0:
            self.skip_count -= 1
            return None
        self.remaining_count -= 1
        return self.fault


@dataclass
class FakeCustomer:
    id: str
    name: str
    avatar: bytes | None = None
    has_blocked_shop: bool = False


@dataclass(frozen=True)
class ReceivedMessage:
    customer_id: str
    external_id: str
    kind: Literal["text", "image", "voice"]
    text: str | None
    content: bytes | None
    # The fields of the send request, in the provider's own format.
    parameters: JsonObject
    received_at: datetime = field(default_factory=get_current_time)


def create_numeric_id() -> str:
    return str(10**9 + secrets.randbelow(9 * 10**9))


class FakeChannel(ABC):
    """A `send_…` method posts a customer's message to the webhook and returns the message's id."""

    def __init__(self, http_client: httpx.AsyncClient, name: str, external_id: str | None) -> None:
        self.id = external_id or create_numeric_id()
        self.name = name
        self.token = self._create_token()
        # The API's response to linking this bot or Page.
        self.channel: JsonObject = {}
        self.customers: dict[str, FakeCustomer] = {}
        self.received: list[ReceivedMessage] = []
        self.files: dict[str, bytes] = {}
        self._http_client = http_client
        self._injected_fault: InjectedFault | None = None

    def add_customer(
        self, customer_id: str, name: str, avatar: bytes | None = None
    ) -> FakeCustomer:
        self.customers[customer_id] = FakeCustomer(customer_id, name, avatar)
        return self.customers[customer_id]

    def get_customer(self, customer_id: str) -> FakeCustomer:
        return self.customers.get(customer_id) or self.add_customer(customer_id, "Dara")

    def revoke_token(self) -> None:
        """Invalidate the token. `token` is then the new one, with which a seller can relink."""
        self.token = self._create_token()

    async def block_shop(self, customer_id: str) -> None:
        self.get_customer(customer_id).has_blocked_shop = True

    def inject_fault(
        self,
        fault: Fault | FakeApiError,
        count: float = 1,
        operation: str = "",
        skip_count: int = 0,
    ) -> None:
        """Fail the next `count` API calls whose method name or path ends with `operation`.

        The first `skip_count` of those calls succeed.
        With a `count` of `math.inf`, calls fail until `clear_faults`.
        """
        self._injected_fault = InjectedFault(fault, count, operation, skip_count)

    def clear_faults(self) -> None:
        self._injected_fault = None

    @asynccontextmanager
    async def apply_fault(self, operation: str) -> AsyncIterator[None]:
        """Wrap the handling of one API call."""
        fault = self._injected_fault.consume_fault(operation) if self._injected_fault else None
        if isinstance(fault, FakeApiError):
            raise fault
        if fault in ("rate_limit", "server_error"):
            raise self._build_fault_error(fault)
        yield
        if fault == "hang":
            await asyncio.sleep(HANG_SECONDS)

    @property
    @abstractmethod
    def is_linked(self) -> bool: ...

    @abstractmethod
    def add_file(self, content: bytes) -> str:
        """Return the reference by which a webhook names the file."""

    @abstractmethod
    async def send_text(
        self, customer_id: str, text: str, sent_at: datetime | None = None
    ) -> str: ...

    @abstractmethod
    async def send_photo(
        self,
        customer_id: str,
        content: bytes,
        caption: str | None = None,
        sent_at: datetime | None = None,
    ) -> str: ...

    @abstractmethod
    async def send_voice(
        self, customer_id: str, content: bytes, sent_at: datetime | None = None
    ) -> str: ...

    @abstractmethod
    async def send_location(
        self, customer_id: str, latitude: float, longitude: float, sent_at: datetime | None = None
    ) -> str: ...

    @abstractmethod
    async def send_contact(
        self, customer_id: str, phone: str, sent_at: datetime | None = None
    ) -> str: ...

    @abstractmethod
    def _create_token(self) -> str: ...

    @abstractmethod
    def _build_fault_error(self, fault: Fault) -> FakeApiError: ...
