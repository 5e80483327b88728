from dataclasses import dataclass
from datetime import timedelta
from random import Random
from uuid import uuid4

import httpx

from dev.demo.api_client import call_api
from dev.demo.data import DEMO_SHOP, list_chats
from dev.demo.pictures import create_picture
from dev.fake_channel import JsonObject
from mouy.core.clock import CAMBODIA_TIMEZONE, get_current_time

SALES_DAY_COUNT = 30
OPENING_HOURS = (8, 20)
ADDRESSES = ("ផ្ទះ ២៤ ផ្លូវ ៤៥០ ទួលទំពូង", "ជិតផ្សារដើមគរ", "បុរីប៉េងហួត ផ្លូវ ៦០ ម៉ែត្រ")


@dataclass(frozen=True)
class DemoOrder:
    age: timedelta
    status: str
    body: JsonObject


async def seed_sales(client: httpx.AsyncClient) -> None:
    """Create the catalogue and a month of orders."""
    products = [await _create_product(client, product) for product in DEMO_SHOP["products"]]
    orders = [*_build_walk_in_sales(products), *await _build_chat_orders(client, products)]
    # Oldest first, so that the order numbers increase with time.
    for order in sorted(orders, key=lambda order: order.age, reverse=True):
        await _create_order(client, order)


async def _create_order(client: httpx.AsyncClient, order: DemoOrder) -> None:
    order_id = str(uuid4())
    created_at = (get_current_time() - order.age).isoformat()
    body = {**order.body, "id": order_id, "createdAt": created_at}
    await call_api(client, "POST", "/orders", json=body)
    if order.status != "pending":
        change = {"status": order.status, "changedAt": created_at}
        await call_api(client, "POST", f"/orders/{order_id}/status", json=change)


async def _create_product(client: httpx.AsyncClient, product: JsonObject) -> JsonObject:
    picture = create_picture(*product["picture"])
    photo = await call_api(client, "POST", "/media", files={"file": picture})
    options = [DEMO_SHOP["options"][name] for name in product.get("options", [])]
    body = {**product["body"], "photoIds": [photo["id"]], "options": options}
    return await call_api(client, "POST", "/products", json=body)


def _build_walk_in_sales(products: list[JsonObject]) -> list[DemoOrder]:
    random = Random(1)
    sales = []
    for index, age in enumerate(_generate_sale_ages(random)):
        lines = [
            _build_line(product, random.choice((1, 1, 1, 2)))
            for product in random.sample(products, 1 + index % 2)
        ]
        body = {"source": "walk_in", "paymentMethod": "cash", "lines": lines}
        sales.append(DemoOrder(age, "paid", body))
    return sales


def _generate_sale_ages(random: Random) -> list[timedelta]:
    """Return the ages of a few sales a day, all within the shop's opening hours."""
    now = get_current_time().astimezone(CAMBODIA_TIMEZONE)
    time_of_day = timedelta(hours=now.hour, minutes=now.minute)
    ages = [
        timedelta(days=days_ago) + time_of_day - timedelta(hours=random.uniform(*OPENING_HOURS))
        for days_ago in range(SALES_DAY_COUNT)
        for _ in range(random.randint(2, 3))
    ]
    return [age for age in ages if age > timedelta(0)]


async def _build_chat_orders(
    client: httpx.AsyncClient, products: list[JsonObject]
) -> list[DemoOrder]:
    products_by_name = {product["name"]: product for product in products}
    # Newest first, like the chats. There are none if the channels are real ones.
    conversations = (await call_api(client, "GET", "/conversations"))["items"]
    orders = []
    for index, (chat, conversation) in enumerate(zip(list_chats(), conversations, strict=False)):
        if order := chat.get("order"):
            line = _build_line(products_by_name[order["product"]], order["qty"])
            delivery = await _build_delivery(client, conversation["customer"]["id"], index)
            body = {**delivery, "lines": [line]}
            orders.append(DemoOrder(timedelta(minutes=chat["minutesAgo"]), order["status"], body))
    return orders


def _build_line(product: JsonObject, qty: int) -> JsonObject:
    return {
        "productId": product["id"],
        "optionLabels": [option["values"][0]["label"] for option in product["options"]],
        "qty": qty,
    }


async def _build_delivery(
    client: httpx.AsyncClient, customer_id: str, customer_index: int
) -> JsonObject:
    suggestion = await call_api(client, "GET", f"/customers/{customer_id}/recipient-suggestion")
    zone = DEMO_SHOP["deliveryZones"][0]
    return {
        "source": "chat",
        "customerId": customer_id,
        "paymentMethod": "bank_transfer" if customer_index % 2 else "cash_on_delivery",
        "deliveryZoneName": zone["name"],
        "deliveryFee": zone["fee"],
        "recipientPhone": suggestion["phone"] or f"012 555 {100 + customer_index}",
        "recipientAddress": ADDRESSES[customer_index % len(ADDRESSES)],
    }
