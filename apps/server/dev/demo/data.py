import tomllib
from pathlib import Path

from dev.fake_channel import JsonObject

DEMO_SHOP = tomllib.loads(Path(__file__).with_name("shop.toml").read_text(encoding="utf-8"))
MINUTES_PER_DAY = 24 * 60


def list_chats() -> list[JsonObject]:
    """Return the written chats and then one for each past customer, newest first."""
    past_chats = [
        _build_past_chat(index, name) for index, name in enumerate(DEMO_SHOP["pastCustomers"])
    ]
    return [*DEMO_SHOP["chats"], *past_chats]


def _build_past_chat(index: int, customer_name: str) -> JsonObject:
    products = DEMO_SHOP["products"]
    product_name = products[index % len(products)]["body"]["name"]
    requests = DEMO_SHOP["pastRequests"]
    request = requests[index % len(requests)].format(product=product_name)
    replies = DEMO_SHOP["pastReplies"]
    return {
        "customer": customer_name,
        "channel": "messenger" if index % 3 else "telegram",
        "minutesAgo": (4 + index) * MINUTES_PER_DAY + 10 * index,
        "messages": [["text", request], ["reply", replies[index % len(replies)]]],
        "order": {"product": product_name, "qty": 1, "status": "paid"},
    }
