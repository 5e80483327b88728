from uuid import uuid4

import pytest

from mouy.core.pagination import encode_cursor

TIME_BEFORE_YEAR_ONE_IN_UTC = "0001-01-01T00:00:00+14:00"


@pytest.mark.parametrize("path", ["/conversations", "/customers", "/products", "/search"])
async def test_cursor_with_a_time_out_of_range_is_refused(client, path):
    cursor = encode_cursor(TIME_BEFORE_YEAR_ONE_IN_UTC, uuid4())

    response = await client.get(path, params={"cursor": cursor, "query": "silk"})

    assert response.json()["code"] == "invalid_request"


async def test_sync_cursor_with_a_time_out_of_range_is_refused(client):
    cursor = encode_cursor(TIME_BEFORE_YEAR_ONE_IN_UTC)

    response = await client.get("/conversations", params={"changedSince": cursor})

    assert response.json()["code"] == "invalid_request"
