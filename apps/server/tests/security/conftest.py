import pytest

from dev.link_channels import complete_login, link_bot
from dev.sample_khqr import STATIC_USD_PAYLOAD, create_screenshot
from tests.security.operations import call_route


@pytest.fixture
async def placeholders(resource_ids, client, fake_telegram, fake_graph, upload_media):
    """The values with which the valid requests succeed for `client`."""
    page = fake_graph.create_page()
    login = await complete_login(client, fake_graph, user_id=page.owner.id, allow_messaging="on")
    return {
        **resource_ids,
        "bot_token": fake_telegram.create_bot().token,
        "link_token": login["linkToken"],
        "page_id": page.id,
        "screenshot_id": (await upload_media(create_screenshot(STATIC_USD_PAYLOAD)))["id"],
        "variant": "original",
    }


@pytest.fixture
async def other_resource_ids(
    other_client, fake_telegram, receive_message, send_reply, upload_media
):
    """Ids of rows that belong to the shop of `other_client`, by parameter name."""
    bot = await link_bot(other_client, fake_telegram.create_bot())
    conversation = await receive_message(channel=bot, client=other_client)
    ids = {
        "customer_id": conversation["customerId"],
        "media_id": (await upload_media(client=other_client))["id"],
        "message_id": (await send_reply(conversation, client=other_client))["id"],
    }
    product = await other_client.post("/products", json={"name": "Hat", "price": "3"})
    ids["product_id"] = product.json()["id"]
    for name, route in (("order_id", "POST /orders"), ("saved_reply_id", "POST /saved-replies")):
        ids[name] = (await call_route(other_client, route, ids)).raise_for_status().json()["id"]
    return ids
