import itertools
import re
from collections.abc import Iterable, Sequence
from decimal import Decimal

from mouy.core.money import convert_amount, get_other_currency, round_amount
from mouy.core.search_key import build_search_key
from mouy.drafts.inputs import DraftInputs
from mouy.drafts.option_prices import calculate_option_prices
from mouy.drafts.price_check.amounts import Money, extract_amounts
from mouy.drafts.price_check.quantities import extract_quantities
from mouy.products.models import Product
from mouy.products.pricing import calculate_final_price
from mouy.shops.models import Shop

# These bounds keep the verified set small, or it would contain almost any figure.
MAX_QUANTITY_COUNT = 3
MAX_SUMMED_AMOUNT_COUNT = 4
# A search key has no space between a Khmer name and the word or price beside it.
LATIN_WORD_BOUNDARY = "(?:(?<![a-z0-9])|(?![a-z0-9]))"


def find_unverified_amounts(reply: str, inputs: DraftInputs) -> list[Money]:
    """Return the distinct amounts in `reply` that the shop's data does not support."""
    stated_amounts = extract_amounts(reply, inputs.shop.currency)
    supported_amounts = _collect_supported_amounts(reply, set(stated_amounts), inputs)
    verified_amounts: list[Money] = []
    unverified_amounts: list[Money] = []
    for money in stated_amounts:
        if money in supported_amounts or _is_sum(money, verified_amounts):
            verified_amounts.append(money)
            supported_amounts |= _add_conversions([money], inputs.shop)
        elif money not in unverified_amounts:
            unverified_amounts.append(money)
    return unverified_amounts


def _collect_supported_amounts(
    reply: str, stated_amounts: set[Money], inputs: DraftInputs
) -> set[Money]:
    shop = inputs.shop
    products = {*inputs.discussed_products, *_find_named_products(reply, inputs.candidates)}
    seller_texts = [
        inputs.ai_settings.instructions,
        *inputs.get_texts("seller"),
        *(product.description for product in products),
    ]
    seller_amounts = _add_conversions(
        [money for text in seller_texts for money in extract_amounts(text, shop.currency)], shop
    )
    fees = _convert_to_both_currencies([zone.fee for zone in inputs.delivery_zones], shop)
    quantities = _get_recent_quantities(inputs)

    supported_amounts = seller_amounts | fees
    stated_fees = supported_amounts & stated_amounts
    for product in products:
        totals = _calculate_totals(product, quantities, shop)
        supported_amounts |= totals | {
            Money(total.currency, total.amount + fee.amount)
            for total, fee in itertools.product(totals, stated_fees - totals)
            if total.currency == fee.currency
        }
        # On its own, the price before the discount would be a wrong price.
        if totals & stated_amounts:
            supported_amounts |= _calculate_price_components(product, shop)
    return supported_amounts


def _find_named_products(reply: str, candidates: Sequence[Product]) -> list[Product]:
    """Longer names go first, so that "Silk scarf" does not also name "Scarf"."""
    remainder = build_search_key(reply)
    named_products = []
    for product in sorted(candidates, key=lambda product: len(product.search_key), reverse=True):
        pattern = f"{LATIN_WORD_BOUNDARY}{re.escape(product.search_key)}s?{LATIN_WORD_BOUNDARY}"
        remainder, match_count = re.subn(pattern, " ", remainder)
        if match_count:
            named_products.append(product)
    return named_products


def _get_recent_quantities(inputs: DraftInputs) -> list[int]:
    quantities = [
        quantity
        for message in reversed(inputs.messages)
        for quantity in extract_quantities(message.text)
        if quantity > 1
    ]
    return [1, *list(dict.fromkeys(quantities))[:MAX_QUANTITY_COUNT]]


def _calculate_totals(product: Product, quantities: Sequence[int], shop: Shop) -> set[Money]:
    unit_prices = [
        calculate_final_price(product, shop.currency),
        *calculate_option_prices(product, shop.currency).values(),
    ]
    totals = [price * quantity for price in unit_prices for quantity in quantities]
    # Conversion rounds, so the result depends on whether it precedes the multiplication.
    return _convert_to_both_currencies(totals, shop) | {
        Money(price.currency, price.amount * quantity)
        for price in _convert_to_both_currencies(unit_prices, shop)
        for quantity in quantities
    }


def _calculate_price_components(product: Product, shop: Shop) -> set[Money]:
    """Return the prices before the discount, the discount and the option surcharges."""
    deltas = {value.price_delta for option in product.options for value in option.values}
    components = [
        product.price,
        product.price - calculate_final_price(product, shop.currency),
        *(product.price + delta for delta in deltas),
        *(abs(delta) for delta in deltas),
    ]
    return _convert_to_both_currencies(filter(None, components), shop)


def _is_sum(total: Money, earlier_amounts: Sequence[Money]) -> bool:
    """Return whether `total` adds up amounts that the reply states just before it."""
    terms = [money.amount for money in earlier_amounts if money.currency == total.currency]
    return any(
        sum(subset) == total.amount
        for size in range(2, MAX_SUMMED_AMOUNT_COUNT + 1)
        for subset in itertools.combinations(terms[-MAX_SUMMED_AMOUNT_COUNT:], size)
    )


def _convert_to_both_currencies(amounts: Iterable[Decimal], shop: Shop) -> set[Money]:
    return _add_conversions(
        [Money(shop.currency, round_amount(amount, shop.currency)) for amount in amounts], shop
    )


def _add_conversions(amounts: Sequence[Money], shop: Shop) -> set[Money]:
    if shop.exchange_rate is None:
        return set(amounts)
    return set(amounts) | {
        Money(
            get_other_currency(money.currency),
            convert_amount(money.amount, money.currency, shop.exchange_rate),
        )
        for money in amounts
    }
