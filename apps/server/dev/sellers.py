from dataclasses import dataclass
from uuid import UUID, uuid4

import httpx
from websockets.asyncio.client import connect

from mouy.auth.sessions import create_session_token
from mouy.core.context import AppContext
from mouy.core.transaction import begin_transaction

REQUEST_TIMEOUT_SECONDS = 60


@dataclass(frozen=True)
class Seller:
    """A shop with a signed-in HTTP client."""

    shop_id: UUID
    client: httpx.AsyncClient

    def connect_socket(self, api_url: str | None = None) -> connect:
        url = httpx.URL(api_url or self.client.base_url).copy_with(scheme="ws", path="/ws")
        headers = {"Authorization": self.client.headers["Authorization"]}
        return connect(str(url), additional_headers=headers, max_queue=None, proxy=None)


async def create_seller(
    context: AppContext,
    transport: httpx.AsyncBaseTransport,
    api_url: str,
    email: str | None = None,
    **shop_fields: str,
) -> Seller:
    client = httpx.AsyncClient(
        transport=transport, base_url=api_url, timeout=REQUEST_TIMEOUT_SECONDS
    )
    await authorize_client(context, client, email)
    return Seller(await create_shop(client, **shop_fields), client)


async def authorize_client(
    context: AppContext, client: httpx.AsyncClient, email: str | None
) -> None:
    """Give `client` a new session of `email`, or of a new user."""
    async with begin_transaction(context) as session:
        token = await create_session_token(
            session, context.settings, email or f"{uuid4().hex}@example.com"
        )
    client.headers["Authorization"] = f"Bearer {token}"


async def create_shop(client: httpx.AsyncClient, **fields: str) -> UUID:
    body = {"name": "Sokha Silk", "currency": "USD", "language": "en", **fields}
    response = await client.post("/shop", json=body)
    return UUID(response.raise_for_status().json()["id"])
