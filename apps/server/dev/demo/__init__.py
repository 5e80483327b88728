"""The demo shop, created through the API and the fake providers."""

from uuid import uuid4

import httpx
from sqlalchemy import delete, select

from dev.demo.api_client import call_api
from dev.demo.chats import seed_chats
from dev.demo.data import DEMO_SHOP
from dev.demo.sales import seed_sales
from dev.fake_auth import DEMO_EMAIL
from dev.fake_providers import FakeProviders
from dev.sample_khqr import STATIC_KHR_PAYLOAD, STATIC_USD_PAYLOAD, create_screenshot
from dev.sellers import create_seller
from dev.stack import API_URL, MEDIA_DIRECTORY, uses_fake_channels
from mouy.auth.models import User
from mouy.core.context import AppContext
from mouy.core.transaction import begin_transaction
from mouy.payments.codec import parse_payload, serialize_payload
from mouy.payments.payloads import PAYEE_NAME_TAG
from mouy.shops.models import Shop

# Exists while the shop is incomplete.
SEEDING_MARKER_PATH = MEDIA_DIRECTORY.with_suffix(".seeding")


async def seed_demo_shop(context: AppContext, providers: FakeProviders) -> None:
    """Create the demo shop unless it exists. A shop whose seeding was interrupted is replaced."""
    async with begin_transaction(context) as session:
        if SEEDING_MARKER_PATH.exists():
            await session.execute(delete(User).where(User.email == DEMO_EMAIL))
        elif await session.scalar(select(Shop.id).join(User).where(User.email == DEMO_EMAIL)):
            return

    SEEDING_MARKER_PATH.parent.mkdir(exist_ok=True)
    SEEDING_MARKER_PATH.touch()
    async with httpx.AsyncHTTPTransport() as transport:
        seller = await create_seller(
            context, transport, API_URL, DEMO_EMAIL, name=DEMO_SHOP["name"]
        )
        await _seed_settings(seller.client)
        if uses_fake_channels(context.settings):
            await seed_chats(context, seller.client, providers)
        await seed_sales(seller.client)
    SEEDING_MARKER_PATH.unlink()


async def _seed_settings(client: httpx.AsyncClient) -> None:
    await call_api(client, "PATCH", "/shop", json={"exchangeRate": DEMO_SHOP["exchangeRate"]})
    await call_api(
        client, "PUT", "/ai-settings", json={"instructions": DEMO_SHOP["aiInstructions"]}
    )
    for zone in DEMO_SHOP["deliveryZones"]:
        await call_api(client, "PUT", f"/delivery-zones/{uuid4()}", json=zone)
    for reply in DEMO_SHOP["savedReplies"]:
        body = {"id": str(uuid4()), "kind": "text", **reply}
        await call_api(client, "POST", "/saved-replies", json=body)
    for sample_payload in (STATIC_USD_PAYLOAD, STATIC_KHR_PAYLOAD):
        await _save_khqr_code(client, sample_payload)


async def _save_khqr_code(client: httpx.AsyncClient, sample_payload: str) -> None:
    fields = {**parse_payload(sample_payload), PAYEE_NAME_TAG: DEMO_SHOP["payeeName"]}
    screenshot = create_screenshot(serialize_payload(fields))
    media = await call_api(client, "POST", "/media", files={"file": screenshot})
    await call_api(client, "POST", "/shop/khqr-codes", json={"mediaId": media["id"]})
