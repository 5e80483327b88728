import base64
from collections.abc import Callable, Sequence
from datetime import UTC, datetime, timedelta
from functools import cache
from typing import Annotated, Any, TypeVar

from fastapi import Query
from pydantic import AwareDatetime, Field, TypeAdapter
from pydantic_core import to_json

from mouy.core.clock import get_current_time
from mouy.core.errors import InvalidRequestError
from mouy.core.schemas import constrain_text

KeyT = TypeVar("KeyT", bound=tuple[object, ...])
RowT = TypeVar("RowT")

# A row's timestamp precedes its commit, so a cursor at the current time would skip the rows of
# transactions that are still open.
SYNC_OVERLAP = timedelta(seconds=60)

Cursor = Annotated[str | None, Query(max_length=1000)]
ChangedSince = Annotated[str | None, Query(alias="changedSince", max_length=1000)]
PageSize = Annotated[int, Query(ge=1, le=100)]
SearchQuery = Annotated[str, constrain_text(0, 100), Query()]

# A client can forge a cursor, so its parts are limited to what the database driver can encode.
CursorTime = Annotated[
    AwareDatetime, Field(ge=datetime.min.replace(tzinfo=UTC), le=datetime.max.replace(tzinfo=UTC))
]
CursorInteger = Annotated[int, Field(ge=0, lt=2**31)]


def encode_cursor(*sort_key: object) -> str:
    # Padding is omitted because React Native's URLSearchParams truncates a value at "=".
    return base64.urlsafe_b64encode(to_json(sort_key)).decode().rstrip("=")


def decode_cursor(cursor: str, key_type: type[KeyT]) -> KeyT:
    """Parse `cursor` as `key_type`, for example `tuple[CursorTime, UUID]`."""
    try:
        sort_key: KeyT = _get_adapter(key_type).validate_json(
            base64.urlsafe_b64decode(cursor + "==")
        )
    except ValueError as error:
        raise InvalidRequestError("cursor was not issued by this route") from error
    return sort_key


def split_page(
    rows: Sequence[RowT], limit: int, get_sort_key: Callable[[RowT], tuple[object, ...]]
) -> tuple[Sequence[RowT], str | None]:
    """Split `rows`, queried with `LIMIT limit + 1`, into one page and the next page's cursor."""
    if len(rows) <= limit:
        return rows, None
    return rows[:limit], encode_cursor(*get_sort_key(rows[limit - 1]))


def create_sync_cursor() -> str:
    return encode_cursor(get_current_time() - SYNC_OVERLAP)


def decode_sync_cursor(cursor: str) -> datetime:
    return decode_cursor(cursor, tuple[CursorTime])[0]


@cache
def _get_adapter(key_type: type) -> TypeAdapter[Any]:
    return TypeAdapter(key_type)
