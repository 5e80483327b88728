"""Every field of an otherwise valid request receives each value that is hard to store."""

import pytest

from tests.security.operations import (
    OPERATIONS,
    build_full_body,
    build_modified_body,
    call_route,
    get_body_fields,
    list_leaf_paths,
    list_query_parameters,
)

QUERY_VALUES = [
    "a\x00b",
    "%_\\'",
    "\u200b",
    "9" * 40,
    "0001-01-01T00:00:00+14:00",
    "9999-12-31T23:59:59-14:00",
]
# The lone surrogate is first, because a route such as sending a draft succeeds only once.
BODY_VALUES = ["a\ud83d", *QUERY_VALUES, "1e999999", "1e-999999", "NaN", 2**31, -(10**40), 1e308]


async def find_server_errors(client, route, placeholders, requests):
    return [
        request
        for request in requests
        if (await call_route(client, route, placeholders, **request)).is_server_error
    ]


@pytest.mark.parametrize("route", list(filter(get_body_fields, OPERATIONS)))
async def test_extreme_body_value_causes_no_server_error(client, placeholders, route):
    requests = [
        {"body": build_modified_body(route, path, value)}
        for path in list_leaf_paths(build_full_body(route))
        for value in BODY_VALUES
    ]

    assert await find_server_errors(client, route, placeholders, requests) == []


@pytest.mark.parametrize("route", list(filter(list_query_parameters, OPERATIONS)))
async def test_extreme_query_value_causes_no_server_error(client, placeholders, route):
    requests = [
        {"query": {name: value}} for name in list_query_parameters(route) for value in QUERY_VALUES
    ]

    assert await find_server_errors(client, route, placeholders, requests) == []
