from collections.abc import Sequence
from datetime import datetime
from decimal import Decimal
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import AfterValidator, ConfigDict, Field

from mouy.core.money import Amount, DecimalString
from mouy.core.schemas import ApiModel, Page, constrain_text
from mouy.core.search_key import build_search_key
from mouy.products.models import DiscountType
from mouy.products.options import MAX_OPTION_COUNT, OptionLabels, ProductOption

MAX_PHOTO_COUNT = 8
MAX_STOCK = 1_000_000
MAX_COMBINATION_STOCK_COUNT = 200


def validate_options(options: list[ProductOption]) -> list[ProductOption]:
    _require_distinct("option names", [option.name for option in options])
    for option in options:
        _require_distinct("labels of one option", [value.label for value in option.values])
    return options


def _require_distinct(description: str, texts: Sequence[str]) -> None:
    if len({build_search_key(text) for text in texts}) < len(texts):
        raise ValueError(f"{description} must be distinct, got {texts}")


ProductName = Annotated[str, constrain_text(1, 80)]
Description = Annotated[str, constrain_text(0, 1000)]
PhotoIds = Annotated[list[UUID], Field(max_length=MAX_PHOTO_COUNT)]
Stock = Annotated[int, Field(ge=-MAX_STOCK, le=MAX_STOCK)]
Options = Annotated[
    list[ProductOption], Field(max_length=MAX_OPTION_COUNT), AfterValidator(validate_options)
]


class CombinationStockChange(ApiModel):
    """A null `stock` stops tracking the combination."""

    option_labels: Annotated[OptionLabels, Field(min_length=1)]
    stock: Stock | None


class CombinationRename(ApiModel):
    """Moves the stored stock, which a sale may have reduced since the client read it."""

    previous_labels: OptionLabels
    option_labels: Annotated[OptionLabels, Field(min_length=1)]


CombinationRenames = Annotated[
    list[CombinationRename], Field(max_length=MAX_COMBINATION_STOCK_COUNT)
]
CombinationStockChanges = Annotated[
    list[CombinationStockChange], Field(max_length=MAX_COMBINATION_STOCK_COUNT)
]


class ProductCreate(ApiModel):
    """The first of `photoIds` is the cover."""

    id: UUID = Field(default_factory=uuid4)
    name: ProductName
    description: Description = ""
    photo_ids: PhotoIds = Field(default_factory=list)
    price: Amount
    discount_type: DiscountType = "none"
    discount_value: Amount = Decimal(0)
    stock: Stock | None = None
    active: bool = True
    options: Options = Field(default_factory=list)
    combination_stocks: CombinationStockChanges = Field(default_factory=list)


class ProductUpdate(ApiModel):
    """Omitted fields and omitted combinations keep their value. A null `stock` is untracked."""

    model_config = ConfigDict(extra="forbid")

    name: ProductName | None = None
    description: Description | None = None
    photo_ids: PhotoIds | None = None
    price: Amount | None = None
    discount_type: DiscountType | None = None
    discount_value: Amount | None = None
    stock: Stock | None = None
    active: bool | None = None
    options: Options | None = None
    combination_renames: CombinationRenames = Field(default_factory=list)
    combination_stocks: CombinationStockChanges | None = None


class CombinationStockResponse(ApiModel):
    option_labels: list[str]
    stock: int


class ProductResponse(ApiModel):
    """`photoIds`, `photoUrls` and `thumbnailUrls` have the same order, with the cover first."""

    id: UUID
    shop_id: UUID
    name: str
    # Sent so that the phone does not normalise thousands of names before it can search offline.
    search_key: str
    description: str
    photo_ids: list[UUID]
    photo_urls: list[str]
    thumbnail_urls: list[str]
    price: DecimalString
    discount_type: DiscountType
    discount_value: DecimalString
    stock: int | None
    active: bool
    options: list[ProductOption]
    combination_stocks: list[CombinationStockResponse]
    created_at: datetime
    updated_at: datetime


class ProductPage(Page[ProductResponse]):
    """Pass the first page's `syncCursor` as the next `changedSince`, which fills `deletedIds`."""

    deleted_ids: list[UUID]
    sync_cursor: str
