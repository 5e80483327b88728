from collections.abc import Sequence
from decimal import Decimal
from typing import Annotated

from pydantic import Field

from mouy.core.money import MAX_AMOUNT, DecimalString
from mouy.core.schemas import ApiModel, constrain_text
from mouy.products.errors import InvalidOptionLabelsError

MAX_OPTION_COUNT = 5
MAX_VALUE_COUNT = 30

OptionLabel = Annotated[str, constrain_text(1, 40)]
# One label per option, in the order of the product's options.
OptionLabels = Annotated[list[OptionLabel], Field(max_length=MAX_OPTION_COUNT)]
PriceDelta = Annotated[DecimalString, Field(ge=-MAX_AMOUNT, le=MAX_AMOUNT, decimal_places=4)]


class OptionValue(ApiModel):
    label: OptionLabel
    price_delta: PriceDelta = Decimal(0)


class ProductOption(ApiModel):
    name: OptionLabel
    values: Annotated[list[OptionValue], Field(min_length=1, max_length=MAX_VALUE_COUNT)]


def is_combination(options: Sequence[ProductOption], option_labels: Sequence[str]) -> bool:
    """Return whether `option_labels` names one value of each option, in order."""
    return len(option_labels) == len(options) and all(
        any(value.label == label for value in option.values)
        for option, label in zip(options, option_labels, strict=True)
    )


def get_option_values(
    options: Sequence[ProductOption], option_labels: Sequence[str]
) -> list[OptionValue]:
    require_combination(options, option_labels)
    return [
        value
        for option, label in zip(options, option_labels, strict=True)
        for value in option.values
        if value.label == label
    ]


def require_combination(options: Sequence[ProductOption], option_labels: Sequence[str]) -> None:
    if not is_combination(options, option_labels):
        option_names = [option.name for option in options]
        raise InvalidOptionLabelsError(
            f"optionLabels {list(option_labels)} must name one value of each of {option_names}"
        )
