from datetime import timedelta
from random import Random
from uuid import uuid4

import httpx

from dev.demo.data import DEMO_SHOP, call_api
from dev.demo.pictures import create_picture
from dev.fake_channel import JsonObject
from mouy.core.clock import get_current_time

PAID_ORDER_COUNT = 90
LATEST_ORDER_STATUSES = (
    "cancelled",
    "paid",
    "confirmed",
    "confirmed",
    "paid",
    "pending",
    "pending",
)
ADDRESSES = ("ផ្ទះ ២៤ ផ្លូវ ៤៥០ ទួលទំពូង", "ជិតផ្សារដើមគរ", "បុរីប៉េងហួត ផ្លូវ ៦០ ម៉ែត្រ")


async def seed_sales(client: httpx.AsyncClient) -> None:
    """Create the catalogue and a month of orders."""
    products = [await _create_product(client, product) for product in DEMO_SHOP["products"]]
    conversations = (await call_api(client, "GET", "/conversations"))["items"]
    # The three newest chats are with customers who have not ordered yet.
    customer_ids = [conversation["customer"]["id"] for conversation in conversations[3:]]

    random = Random(1)
    hours_ago = sorted(
        (random.triangular(8, 720, 8) for _ in range(PAID_ORDER_COUNT)), reverse=True
    )
    schedule = [(hours, "paid") for hours in hours_ago]
    schedule += [(3.5 - index / 2, status) for index, status in enumerate(LATEST_ORDER_STATUSES)]

    for index, (hours, status) in enumerate(schedule):
        created_at = (get_current_time() - timedelta(hours=hours)).isoformat()
        lines = [_build_line(product, random) for product in random.sample(products, 1 + index % 2)]
        body = {"id": str(uuid4()), "lines": lines, "createdAt": created_at}
        if not customer_ids or (status == "paid" and index % 4 == 0):
            body |= {"source": "walk_in", "paymentMethod": "cash"}
        else:
            body |= _build_delivery(customer_ids, index % len(customer_ids))
        order = await call_api(client, "POST", "/orders", json=body)
        if status != "pending":
            change = {"status": status, "changedAt": created_at}
            await call_api(client, "POST", f"/orders/{order['id']}/status", json=change)


async def _create_product(client: httpx.AsyncClient, product: JsonObject) -> JsonObject:
    picture = create_picture(*product["picture"])
    photo = await call_api(client, "POST", "/media", files={"file": picture})
    options = [DEMO_SHOP["options"][name] for name in product.get("options", [])]
    body = {**product["body"], "photoIds": [photo["id"]], "options": options}
    return await call_api(client, "POST", "/products", json=body)


def _build_line(product: JsonObject, random: Random) -> JsonObject:
    return {
        "productId": product["id"],
        "optionLabels": [option["values"][0]["label"] for option in product["options"]],
        "qty": random.choice((1, 1, 1, 2, 3)),
    }


def _build_delivery(customer_ids: list[str], customer_index: int) -> JsonObject:
    zone = DEMO_SHOP["deliveryZones"][0]
    return {
        "source": "chat",
        "customerId": customer_ids[customer_index],
        "paymentMethod": "bank_transfer" if customer_index % 2 else "cash_on_delivery",
        "deliveryZoneName": zone["name"],
        "deliveryFee": zone["fee"],
        "recipientPhone": f"012 555 10{customer_index}",
        "recipientAddress": ADDRESSES[customer_index % len(ADDRESSES)],
    }
