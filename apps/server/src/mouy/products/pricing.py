"""Unit prices. The app's src/money has the same rules; test-cases/pricing.json tests both."""

from collections.abc import Sequence
from decimal import Decimal

from mouy.core.money import Currency, round_amount
from mouy.products.models import Product
from mouy.products.options import get_option_values

ZERO = Decimal(0)


def calculate_final_price(
    product: Product, currency: Currency, price_delta: Decimal = ZERO
) -> Decimal:
    """Return price + `price_delta` - discount, floored at zero and rounded."""
    return round_amount(
        max(ZERO, product.price + price_delta - _calculate_discount(product)), currency
    )


def calculate_unit_price(
    product: Product, currency: Currency, option_labels: Sequence[str]
) -> Decimal:
    """Return the final price of one combination, or raise InvalidOptionLabelsError."""
    values = get_option_values(product.options, option_labels)
    return calculate_final_price(
        product, currency, sum((value.price_delta for value in values), ZERO)
    )


def _calculate_discount(product: Product) -> Decimal:
    match product.discount_type:
        case "none":
            return ZERO
        case "fixed":
            return product.discount_value
        case "percent":
            # The percentage applies to the base price, not to option deltas.
            return product.price * product.discount_value / 100
