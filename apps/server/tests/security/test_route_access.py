"""Derived from openapi.json, so that a new route is covered, or fails until it is listed here."""

import re
from uuid import uuid4

import pytest

from tests.security.operations import OPERATIONS, call_route, get_body_fields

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
PRIVATE_ROUTES = sorted(OPERATIONS.keys() - PUBLIC_ROUTES)
ROUTES_WITH_PATH_IDS = [route for route in PRIVATE_ROUTES if "{" in route]
# These two refuse a valid request: the shop exists, and no code was requested.
OTHER_ROUTES_WITH_BODIES = sorted(
    set(filter(get_body_fields, OPERATIONS))
    - {*ROUTES_WITH_PATH_IDS, "POST /shop", "POST /auth/verify"}
)


@pytest.mark.parametrize("route", PRIVATE_ROUTES)
async def test_route_requires_token(anonymous_client, route):
    method, path = route.split()

    response = await anonymous_client.request(method, re.sub(r"\{\w+\}", str(uuid4()), path))

    assert (response.status_code, response.json()["code"]) == (401, "unauthorized")


@pytest.mark.parametrize("route", ROUTES_WITH_PATH_IDS)
async def test_path_id_is_found_only_by_its_own_shop(
    client, other_client, resource_ids, other_resource_ids, route
):
    # The body holds the caller's own ids, so that only the path can cause the 404.
    path_ids = {name: resource_ids[name] for name in re.findall(r"\{(\w+)\}", route)}

    other_response = await call_route(other_client, route, other_resource_ids | path_ids)
    owner_response = await call_route(client, route, resource_ids)

    assert other_response.status_code == 404
    assert owner_response.is_success, owner_response.text


@pytest.mark.parametrize("route", OTHER_ROUTES_WITH_BODIES)
async def test_valid_request_succeeds(client, placeholders, route):
    response = await call_route(client, route, placeholders)

    assert response.is_success, response.text
