from typing import Generic, TypeVar

from pydantic import BaseModel, ConfigDict, StringConstraints
from pydantic.alias_generators import to_camel

ItemT = TypeVar("ItemT")


class ApiModel(BaseModel):
    """A request or response body: snake_case in Python, camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


class Page(ApiModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


class Event(ApiModel):
    """A WebSocket event. A subclass narrows `type` to a literal and adds `data`."""

    type: str


class ErrorResponse(ApiModel):
    model_config = ConfigDict(json_schema_serialization_defaults_required=False)

    code: str
    message: str
    attempts_left: int | None = None
    retry_after_seconds: int | None = None


def constrain_text(min_length: int, max_length: int) -> StringConstraints:
    """Constraints for all client text, as in `Annotated[str, constrain_text(1, 80)]`.

    Lengths count code points after trimming. PostgreSQL cannot store NUL, so it is refused.
    """
    return StringConstraints(
        strip_whitespace=True, min_length=min_length, max_length=max_length, pattern=r"^[^\x00]*$"
    )
