from decimal import Decimal

import pytest
from hypothesis import given, seed, settings
from hypothesis import strategies as st

from mouy.core.money import convert_amount, format_amount
from mouy.products.errors import InvalidOptionLabelsError
from mouy.products.models import Product
from mouy.products.options import OptionValue, ProductOption
from mouy.products.pricing import calculate_final_price, calculate_unit_price
from tests.shared_cases import get_case_name, load_cases

CASES = load_cases("pricing.json")
PRODUCTS = st.builds(
    Product,
    price=st.decimals(0, 100_000, places=2),
    discount_type=st.sampled_from(["none", "percent", "fixed"]),
    discount_value=st.decimals(0, 100, places=2),
)
PRICE_DELTAS = st.decimals(-100_000, 100_000, places=2)


def build_option(price_delta):
    return ProductOption(name="Size", values=[OptionValue(label="M", price_delta=price_delta)])


@pytest.mark.parametrize("case", CASES["unitPrices"], ids=get_case_name)
def test_unit_price_matches_the_shared_case(case):
    product = Product(
        price=Decimal(case["price"]),
        discount_type=case["discountType"],
        discount_value=Decimal(case["discountValue"]),
        options=list(map(build_option, case["priceDeltas"])),
    )

    unit_price = calculate_unit_price(product, case["currency"], ["M"] * len(product.options))

    assert unit_price == Decimal(case["expected"])


@pytest.mark.parametrize("case", CASES["orderTotals"], ids=get_case_name)
async def test_order_total_matches_the_shared_case(
    create_seller, create_product, create_order, case
):
    client = await create_seller(currency=case["currency"])
    product = await create_product(client)
    lines = [{"productId": product["id"], **line} for line in case["lines"]]

    order = await create_order(client, lines=lines, deliveryFee=case["deliveryFee"])

    assert order["total"] == case["expected"]


@pytest.mark.parametrize("case", CASES["conversions"])
def test_conversion_matches_the_shared_case(case):
    amount, exchange_rate = Decimal(case["amount"]), Decimal(case["exchangeRate"])

    assert convert_amount(amount, case["currency"], exchange_rate) == Decimal(case["expected"])


@pytest.mark.parametrize("case", CASES["formats"])
def test_formatting_matches_the_shared_case(case):
    assert format_amount(Decimal(case["amount"]), case["currency"]) == case["expected"]


@pytest.mark.parametrize("option_labels", [[], ["XL"], ["M", "M"]])
def test_unit_price_needs_one_known_label_per_option(option_labels):
    product = Product(price=Decimal(10), discount_type="none", options=[build_option(0)])

    with pytest.raises(InvalidOptionLabelsError):
        calculate_unit_price(product, "USD", option_labels)


@seed(1)
@settings(deadline=None)
@given(product=PRODUCTS, currency=st.sampled_from(["USD", "KHR"]), price_delta=PRICE_DELTAS)
def test_final_price_is_never_negative(product, currency, price_delta):
    assert calculate_final_price(product, currency, price_delta) >= 0


@seed(1)
@settings(deadline=None)
@given(product=PRODUCTS, price_delta=PRICE_DELTAS)
def test_riel_price_is_a_multiple_of_100(product, price_delta):
    assert calculate_final_price(product, "KHR", price_delta) % 100 == 0
