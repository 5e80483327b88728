from datetime import UTC, datetime
from decimal import Decimal
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import AfterValidator, AwareDatetime, ConfigDict, Field, model_validator

from mouy.core.clock import get_current_time
from mouy.core.money import Amount, DecimalString
from mouy.core.schemas import ApiModel, constrain_text
from mouy.customers.phone import normalize_phone_number
from mouy.orders.models import OrderSource, OrderStatus, PaymentMethod
from mouy.products.options import OptionLabels
from mouy.products.schemas import ProductName, ProductResponse
from mouy.shops.schemas import ExchangeRate

MAX_LINE_COUNT = 100
MAX_QUANTITY = 999
# A phone whose clock was reset reports the Unix epoch in local time; its sales are still accepted.
MIN_CLIENT_TIME = datetime(1969, 12, 31, tzinfo=UTC)


def cap_client_time(client_time: datetime) -> datetime:
    return min(client_time, get_current_time()).astimezone(UTC)


def normalize_recipient_phone(text: str) -> str:
    """Return E.164 for one valid number. Keep other text, such as two numbers, as typed."""
    return normalize_phone_number(text) or text


ClientTime = Annotated[AwareDatetime, Field(ge=MIN_CLIENT_TIME), AfterValidator(cap_client_time)]
RecipientPhone = Annotated[str, constrain_text(0, 40), AfterValidator(normalize_recipient_phone)]
RecipientAddress = Annotated[str, constrain_text(0, 300)]
OrderZoneName = Annotated[str, constrain_text(0, 60)]
OrderNote = Annotated[str, constrain_text(0, 300)]


class OrderLineInput(ApiModel):
    """A line with `unitPrice` is stored as sent. Without it, the catalogue prices the line."""

    product_id: UUID
    name: ProductName | None = None
    option_labels: OptionLabels = Field(default_factory=list)
    qty: int = Field(ge=1, le=MAX_QUANTITY, strict=True)
    unit_price: Amount | None = None


OrderLines = Annotated[list[OrderLineInput], Field(min_length=1, max_length=MAX_LINE_COUNT)]


class OrderCreate(ApiModel):
    """An omitted `exchangeRate` is the shop's current rate; null means that there was none."""

    id: UUID
    source: OrderSource
    customer_id: UUID | None = None
    lines: OrderLines
    delivery_zone_name: OrderZoneName = ""
    delivery_fee: Amount = Decimal(0)
    exchange_rate: ExchangeRate | None = None
    payment_method: PaymentMethod
    recipient_phone: RecipientPhone = ""
    recipient_address: RecipientAddress = ""
    note: OrderNote = ""
    status: Literal["pending", "paid"] = "pending"
    created_at: ClientTime | None = None

    @model_validator(mode="after")
    def validate_source(self) -> Self:
        if self.source == "chat" and self.customer_id is None:
            raise ValueError("customerId is required when source is 'chat'")
        if self.source == "chat" and self.status == "paid":
            raise ValueError("status can be 'paid' only when source is 'walk_in'")
        return self


class OrderUpdate(ApiModel):
    """Omitted fields keep their value. A null `customerId` makes the order a walk-in."""

    model_config = ConfigDict(extra="forbid")

    customer_id: UUID | None = None
    lines: OrderLines | None = None
    delivery_zone_name: OrderZoneName | None = None
    delivery_fee: Amount | None = None
    payment_method: PaymentMethod | None = None
    recipient_phone: RecipientPhone | None = None
    recipient_address: RecipientAddress | None = None
    note: OrderNote | None = None


class OrderStatusChange(ApiModel):
    status: OrderStatus
    changed_at: ClientTime | None = None


class OrderLineResponse(ApiModel):
    product_id: UUID
    name: str
    option_labels: list[str]
    unit_price: DecimalString
    qty: int


class OrderHistoryEntry(ApiModel):
    status: OrderStatus
    at: datetime


class OrderResponse(ApiModel):
    id: UUID
    shop_id: UUID
    number: int
    source: OrderSource
    customer_id: UUID | None
    customer_name: str | None
    conversation_id: UUID | None
    lines: list[OrderLineResponse]
    delivery_zone_name: str
    delivery_fee: DecimalString
    total: DecimalString
    exchange_rate: DecimalString | None
    payment_method: PaymentMethod
    recipient_phone: str
    recipient_address: str
    note: str
    status: OrderStatus
    history: list[OrderHistoryEntry]
    created_at: datetime


class NegativeStockResponse(ApiModel):
    """The stock of a combination, or of the whole product if `optionLabels` is empty."""

    product_id: UUID
    name: str
    option_labels: list[str]
    stock: int


class OrderWriteResponse(OrderResponse):
    """If the request paid the order: the products whose stock it reduced, and levels below zero."""

    changed_products: list[ProductResponse] = Field(default_factory=list)
    negative_stocks: list[NegativeStockResponse] = Field(default_factory=list)


class RecipientSuggestion(ApiModel):
    phone: str | None = None
    address: str | None = None
    delivery_zone_id: UUID | None = None
