"""Every id in a request body, one at a time, is replaced by an id of another shop."""

import pytest

from dev.sample_media import create_image
from tests.security.operations import (
    OPERATIONS,
    build_full_body,
    build_modified_body,
    call_route,
    list_leaf_paths,
)

PARAMETERS_BY_FIELD = {
    "customerId": "customer_id",
    "lastReadMessageId": "message_id",
    "mediaId": "media_id",
    "messageId": "message_id",
    "photoIds": "media_id",
    "productId": "product_id",
}
# The row that a client-generated `id` would collide with.
PARAMETERS_BY_CREATING_ROUTE = {
    "POST /conversations/{conversation_id}/messages": "message_id",
    "POST /orders": "order_id",
    "POST /products": "product_id",
    "POST /saved-replies": "saved_reply_id",
}


def list_id_fields():
    """Yield a test case per id field. An unmapped field has no parameter, so its case fails."""
    for route in OPERATIONS:
        for path in list_leaf_paths(build_full_body(route)):
            field = next(key for key in reversed(path) if isinstance(key, str))
            name = f"{route} {'.'.join(map(str, path))}"
            if field == "id":
                yield pytest.param(route, path, PARAMETERS_BY_CREATING_ROUTE.get(route), id=name)
            # `pageId` is Meta's id, not one of our rows.
            elif field.endswith(("Id", "Ids")) and field != "pageId":
                yield pytest.param(route, path, PARAMETERS_BY_FIELD.get(field), id=name)


@pytest.mark.parametrize(("route", "path", "parameter"), list(list_id_fields()))
async def test_other_shops_id_in_body_is_not_found(
    client, placeholders, other_resource_ids, route, path, parameter
):
    body = build_modified_body(route, path, other_resource_ids[parameter])

    response = await call_route(client, route, placeholders, body)

    assert response.status_code == 404, response.text


async def test_upload_with_other_shops_media_id_is_not_found(client, other_resource_ids):
    form = {"id": other_resource_ids["media_id"]}

    response = await client.post("/media", data=form, files={"file": create_image()})

    assert response.status_code == 404


async def test_order_filter_with_other_shops_customer_is_not_found(client, other_resource_ids):
    response = await client.get("/orders", params={"customerId": other_resource_ids["customer_id"]})

    assert response.status_code == 404
