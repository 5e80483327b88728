import itertools
from decimal import Decimal

from mouy.core.money import Currency
from mouy.products.models import Product
from mouy.products.pricing import calculate_final_price

MAX_OPTION_PRICE_COUNT = 60


def calculate_option_prices(product: Product, currency: Currency) -> dict[tuple[str, ...], Decimal]:
    """Return final prices by option labels, over only the options that change the price."""
    priced_options = [
        option.values
        for option in product.options
        if any(value.price_delta for value in option.values)
    ]
    if not priced_options:
        return {}
    combinations = itertools.islice(itertools.product(*priced_options), MAX_OPTION_PRICE_COUNT)
    return {
        tuple(value.label for value in values): calculate_final_price(
            product, currency, sum((value.price_delta for value in values), Decimal(0))
        )
        for values in combinations
    }
