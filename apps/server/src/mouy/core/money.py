from decimal import ROUND_HALF_UP, Decimal
from typing import Annotated, Literal

from pydantic import Field, PlainSerializer

Currency = Literal["USD", "KHR"]

MAX_AMOUNT = 1_000_000_000
ROUNDING_STEPS: dict[Currency, Decimal] = {"USD": Decimal("0.01"), "KHR": Decimal(100)}

# A decimal string without an exponent: the database driver returns 40000 as Decimal("4E+4").
DecimalString = Annotated[
    Decimal, PlainSerializer(lambda value: f"{value:f}", return_type=str, when_used="json")
]
# An amount in a request. Totals can exceed its bounds, so responses use DecimalString.
Amount = Annotated[DecimalString, Field(ge=0, le=MAX_AMOUNT, decimal_places=4)]


def round_amount(amount: Decimal, currency: Currency) -> Decimal:
    """Round half-up to the cent or to 100 riel."""
    step = ROUNDING_STEPS[currency]
    return (amount / step).quantize(Decimal(1), ROUND_HALF_UP) * step


def format_amount(amount: Decimal, currency: Currency) -> str:
    return f"${amount:,.2f}" if currency == "USD" else f"{amount:,.0f}៛"


def get_other_currency(currency: Currency) -> Currency:
    return "KHR" if currency == "USD" else "USD"


def convert_amount(amount: Decimal, currency: Currency, exchange_rate: Decimal) -> Decimal:
    """Convert `amount` from `currency` to the other one. `exchange_rate` is riel per dollar."""
    converted = amount * exchange_rate if currency == "USD" else amount / exchange_rate
    return round_amount(converted, get_other_currency(currency))
