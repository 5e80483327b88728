"""Steer generated requests to existing rows, and mix in values that PostgreSQL cannot store."""

import json
import os

import schemathesis
from hypothesis import strategies
from pydantic.alias_generators import to_snake

RESOURCE_IDS = json.loads(os.environ["RESOURCE_IDS"])
# Schemathesis cannot hold a lone surrogate, so this marker of equal length is replaced on the wire.
SURROGATE_MARKER = "<half>"
UNKNOWN_ID = "00000000-0000-4000-8000-000000000000"
QUERY_VALUES = ["a\x00b", "9" * 40, "%_\\'"]
BODY_VALUES = [
    *QUERY_VALUES,
    SURROGATE_MARKER,
    10**40,
    1e308,
    "1e999999",
    "NaN",
    "0001-01-01T00:00:00+14:00",
]


def insert_existing_ids(value):
    if isinstance(value, list):
        return [insert_existing_ids(item) for item in value]
    if isinstance(value, dict):
        return {
            name: RESOURCE_IDS.get(to_snake(name)) or insert_existing_ids(item)
            for name, item in value.items()
        }
    return value


@strategies.composite
def replace_one_leaf(draw, value, replacements):
    if not isinstance(value, dict | list):
        return draw(strategies.sampled_from(replacements))
    if not value:
        return value
    key = draw(
        strategies.sampled_from(list(value if isinstance(value, dict) else range(len(value))))
    )
    copy = value.copy()
    copy[key] = draw(replace_one_leaf(value[key], replacements))
    return copy


@schemathesis.hook
def flatmap_body(context, body):
    if "application/json" not in context.operation.get_request_payload_content_types():
        return strategies.just(body)
    return strategies.just(body) | replace_one_leaf(body, BODY_VALUES)


@schemathesis.hook
def flatmap_query(context, query):
    return strategies.just(query) | replace_one_leaf(query or {}, QUERY_VALUES)


def insert_lone_surrogates(request):
    if isinstance(request.body, bytes):
        request.body = request.body.replace(SURROGATE_MARKER.encode(), rb"\ud83d")
    return request


@schemathesis.hook
def before_call(context, case, kwargs):
    # `auth` is the hook through which requests lets a caller edit a serialised request.
    kwargs["auth"] = insert_lone_surrogates
    if case.operation.method == "delete":
        # Schemathesis reuses ids from responses, which would delete the other operations' rows.
        case.path_parameters = dict.fromkeys(case.path_parameters, UNKNOWN_ID)
    else:
        case.path_parameters = insert_existing_ids(case.path_parameters)
        case.body = insert_existing_ids(case.body)
