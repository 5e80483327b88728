from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import ConfigDict, Field

from mouy.core.money import Currency, DecimalString
from mouy.core.schemas import ApiModel, constrain_text
from mouy.shops.models import Language

ShopName = Annotated[str, constrain_text(1, 60)]
# The riel trades near 4,000 to the dollar; the bounds catch a missing or extra digit.
ExchangeRate = Annotated[DecimalString, Field(ge=1000, le=10_000, decimal_places=2)]


class ShopCreate(ApiModel):
    name: ShopName
    currency: Currency
    language: Language


class ShopUpdate(ApiModel):
    """Omitted fields keep their value. A null `exchangeRate` removes the rate."""

    model_config = ConfigDict(extra="forbid")

    name: ShopName | None = None
    language: Language | None = None
    exchange_rate: ExchangeRate | None = None


class ShopResponse(ApiModel):
    id: UUID
    owner_user_id: UUID
    name: str
    currency: Currency
    language: Language
    exchange_rate: DecimalString | None
    created_at: datetime
