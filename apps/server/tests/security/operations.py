"""The operations of openapi.json, and a valid request for each. `{name}` is a placeholder."""

import json
import re
from copy import deepcopy
from uuid import uuid4

from dev.export_openapi import OPENAPI_PATH

OPENAPI = json.loads(OPENAPI_PATH.read_bytes())
OPERATIONS = {
    f"{method.upper()} {path}": operation
    for path, operations in OPENAPI["paths"].items()
    for method, operation in operations.items()
}

PRODUCT = {
    "name": "Hat",
    "price": "3",
    "photoIds": ["{media_id}"],
    "discountType": "percent",
    "discountValue": "10",
    "options": [{"name": "Size", "values": [{"label": "M", "priceDelta": "1"}]}],
    "combinationStocks": [{"optionLabels": ["M"], "stock": 2}],
}
ORDER_LINES = [
    {"productId": "{product_id}", "qty": 1},
    {"productId": "{product_id}", "qty": 1, "unitPrice": "5", "name": "Hat", "optionLabels": ["M"]},
]
SAVED_REPLY = {"title": "Sizes", "kind": "image", "mediaId": "{media_id}"}
VALID_BODIES = {
    "PATCH /orders/{order_id}": {"lines": ORDER_LINES},
    "PATCH /products/{product_id}": PRODUCT,
    "POST /account/deletion": {"shopName": "Sokha Silk"},
    "POST /auth/code": {"email": "{new_id}@example.com"},
    "POST /auth/verify": {"email": "{new_id}@example.com", "code": "123456"},
    "POST /channels/messenger": {"linkToken": "{link_token}", "pageId": "{page_id}"},
    "POST /channels/messenger/pages": {"linkToken": "{link_token}"},
    "POST /channels/telegram": {"botToken": "{bot_token}"},
    "POST /conversations/{conversation_id}/messages": {
        "id": "{new_id}",
        "kind": "image",
        "mediaId": "{media_id}",
    },
    "POST /conversations/{conversation_id}/read": {"lastReadMessageId": "{message_id}"},
    "POST /drafts/{draft_id}/send": {"messageId": "{new_id}", "text": "Hi"},
    "POST /orders": {
        "id": "{new_id}",
        "source": "walk_in",
        "paymentMethod": "cash",
        "lines": ORDER_LINES,
    },
    "POST /orders/{order_id}/status": {"status": "paid"},
    "POST /products": PRODUCT,
    "POST /saved-replies": {"id": "{new_id}", **SAVED_REPLY},
    "POST /shop": {"name": "Sokha Silk", "currency": "USD", "language": "en"},
    "POST /shop/khqr-codes": {"mediaId": "{screenshot_id}"},
    "POST /shop/khqr-previews": {"mediaId": "{screenshot_id}"},
    "PUT /delivery-zones/{zone_id}": {"name": "Kampot", "fee": "2"},
    "PUT /saved-replies/{saved_reply_id}": SAVED_REPLY,
}
VALID_QUERIES = {
    "GET /media/{media_id}/{variant}": {"expires": "1", "signature": "0"},
    "GET /search": {"query": "silk"},
}


def build_full_body(route):
    """Return the valid JSON body of `route`, with None for each field that it omits."""
    return dict.fromkeys(get_body_fields(route)) | VALID_BODIES.get(route, {})


def get_body_fields(route):
    """Return the schemas of the JSON body's fields by name."""
    content = OPERATIONS[route].get("requestBody", {}).get("content", {})
    reference = re.search(r"#/components/schemas/(\w+)", str(content.get("application/json")))
    return OPENAPI["components"]["schemas"][reference[1]]["properties"] if reference else {}


def list_query_parameters(route):
    parameters = OPERATIONS[route].get("parameters", [])
    return [parameter["name"] for parameter in parameters if parameter["in"] == "query"]


def list_leaf_paths(value):
    """Return the keys and indexes that lead to each scalar in `value`."""
    if not isinstance(value, dict | list):
        return [()]
    children = value.items() if isinstance(value, dict) else enumerate(value)
    return [(key, *path) for key, child in children for path in list_leaf_paths(child)]


def build_modified_body(route, leaf_path, value):
    """Return the valid body of `route` with `value` at `leaf_path`."""
    body = parent = deepcopy(VALID_BODIES.get(route, {}))
    for key in leaf_path[:-1]:
        parent = parent[key]
    parent[leaf_path[-1]] = value
    return body


async def call_route(client, route, placeholders, body=None, query=None):
    """Send the valid request of `route`, unless `body` or `query` replaces that part."""
    values = {**placeholders, "new_id": str(uuid4())}

    def fill_placeholders(template):
        return re.sub(r"\{(\w+)\}", lambda match: values[match[1]], template)

    method, path = route.split()
    return await client.request(
        method,
        fill_placeholders(path),
        params=VALID_QUERIES.get(route, {}) | (query or {}),
        # Unlike the `json` argument of httpx, `json.dumps` can encode a lone surrogate.
        content=fill_placeholders(json.dumps(body or VALID_BODIES.get(route, {}))),
        headers={"Content-Type": "application/json"},
    )
