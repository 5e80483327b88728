"""Parsing of the channel providers' JSON."""

import json
from typing import Annotated, TypeVar

from pydantic import BaseModel, ConfigDict, Field

from mouy.core.text import remove_unstorable_characters

# The ranges of the columns that store these values.
Integer = Annotated[int, Field(ge=0, lt=2**31)]
BigInteger = Annotated[int, Field(ge=0, lt=2**63)]


class WireModel(BaseModel):
    # Providers send the same id as a number in one payload and as a string in another.
    model_config = ConfigDict(
        coerce_numbers_to_str=True, allow_inf_nan=False, hide_input_in_errors=True
    )


ModelT = TypeVar("ModelT", bound=WireModel)


def parse_json(body: bytes, model: type[ModelT]) -> ModelT:
    """Raise ValueError unless `body` matches `model`. Unstorable characters are removed."""
    return model.model_validate(json.loads(body, object_hook=_sanitize_strings))


def count_utf16_units(text: str) -> int:
    return len(text.encode("utf-16-le")) // 2


def _sanitize_strings(fields: dict[str, object]) -> dict[str, object]:
    return {
        name: remove_unstorable_characters(value) if isinstance(value, str) else value
        for name, value in fields.items()
    }
