"""Derived from openapi.json, so that a new route is covered, or fails until it is listed here."""

import json
import re
from uuid import uuid4

import pytest

from dev.export_openapi import OPENAPI_PATH

# These authenticate by a signature, a secret or a single-use value, or return nothing private.
PUBLIC_ROUTES = {
    "GET /health",
    "GET /health/ready",
    "GET /media/{media_id}/{variant}",
    "GET /oauth/messenger/callback",
    "GET /webhooks/messenger",
    "POST /auth/code",
    "POST /auth/verify",
    "POST /oauth/messenger/data-deletion",
    "POST /oauth/messenger/deauthorization",
    "POST /webhooks/messenger",
    "POST /webhooks/telegram/{channel_id}",
}
ROUTES = {
    f"{method.upper()} {path}"
    for path, operations in json.loads(OPENAPI_PATH.read_bytes())["paths"].items()
    for method in operations
}
PRIVATE_ROUTES = sorted(ROUTES - PUBLIC_ROUTES)
ROUTES_WITH_IDS = [route for route in PRIVATE_ROUTES if "{" in route]

NEW_ID = str(uuid4())
VALID_BODIES = {
    "POST /conversations/{conversation_id}/messages": {"id": NEW_ID, "kind": "text", "text": "Hi"},
    "POST /conversations/{conversation_id}/read": {"lastReadMessageId": "{message_id}"},
    "POST /drafts/{draft_id}/send": {"messageId": NEW_ID, "text": "Hi"},
    "POST /orders/{order_id}/status": {"status": "paid"},
    "PUT /delivery-zones/{zone_id}": {"name": "Kampot", "fee": "2"},
    "PUT /saved-replies/{saved_reply_id}": {"title": "Hi", "kind": "text", "text": "Hi"},
}
ORDER = {"id": NEW_ID, "source": "walk_in", "paymentMethod": "cash"}
BODIES_WITH_IDS = [
    ("POST /orders", {**ORDER, "lines": [{"productId": "{product_id}", "qty": 1}]}),
    ("POST /orders", {**ORDER, "lines": [{"productId": "{product_id}", "qty": 1, "unitPrice": 5}]}),
    ("POST /products", {"name": "Hat", "price": "3", "photoIds": ["{media_id}"]}),
    ("POST /saved-replies", {"id": NEW_ID, "title": "A", "kind": "image", "mediaId": "{media_id}"}),
    ("POST /shop/khqr-codes", {"mediaId": "{media_id}"}),
    ("POST /shop/khqr-previews", {"mediaId": "{media_id}"}),
]
REQUESTS_WITH_IDS = [
    *((route, VALID_BODIES.get(route, {})) for route in ROUTES_WITH_IDS),
    *BODIES_WITH_IDS,
]


async def call_route(client, route, body, ids):
    def fill_ids(template):
        return re.sub(r"\{(\w+)\}", lambda match: ids[match[1]], template)

    method, path = route.split()
    return await client.request(method, fill_ids(path), json=json.loads(fill_ids(json.dumps(body))))


@pytest.mark.parametrize("route", PRIVATE_ROUTES)
async def test_route_requires_token(anonymous_client, route):
    method, path = route.split()

    response = await anonymous_client.request(method, re.sub(r"\{\w+\}", NEW_ID, path))

    assert (response.status_code, response.json()["code"]) == (401, "unauthorized")


@pytest.mark.parametrize(("route", "body"), REQUESTS_WITH_IDS)
async def test_id_is_found_only_by_its_own_shop(client, other_client, resource_ids, route, body):
    other_response = await call_route(other_client, route, body, resource_ids)
    owner_response = await call_route(client, route, body, resource_ids)

    assert other_response.status_code == 404
    assert owner_response.status_code != 404
