from decimal import Decimal

import pytest
from hypothesis import HealthCheck, given, seed, settings
from hypothesis import strategies as st

AMOUNTS = st.decimals(min_value=0, max_value=1_000_000_000, places=4).map(str)
LINES = st.lists(
    st.fixed_dictionaries({"qty": st.integers(1, 999)}, optional={"unitPrice": AMOUNTS}),
    min_size=1,
    max_size=5,
)
# Each example creates its own order, so the examples can share one shop.
API_SETTINGS = settings(
    max_examples=30,
    deadline=None,
    database=None,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)


@pytest.fixture
async def create_priced_order(currency, create_seller, create_product, create_order):
    client = await create_seller(currency=currency)
    product = await create_product(
        client=client, price="12345.67", discountType="percent", discountValue="33"
    )

    async def create_priced_order(lines, delivery_fee):
        lines = [{"productId": product["id"], **line} for line in lines]
        return await create_order(client=client, lines=lines, deliveryFee=delivery_fee)

    return create_priced_order


@pytest.mark.parametrize("currency", ["USD", "KHR"])
@seed(1)
@API_SETTINGS
@given(lines=LINES, delivery_fee=AMOUNTS)
async def test_lines_plus_delivery_equal_the_total(create_priced_order, lines, delivery_fee):
    order = await create_priced_order(lines, delivery_fee)

    subtotal = sum(Decimal(line["unitPrice"]) * line["qty"] for line in order["lines"])
    assert subtotal + Decimal(order["deliveryFee"]) == Decimal(order["total"])


@pytest.mark.parametrize(("currency", "rounding_step"), [("USD", "0.01"), ("KHR", "100")])
@seed(2)
@API_SETTINGS
@given(lines=LINES, delivery_fee=AMOUNTS)
async def test_total_is_a_multiple_of_the_rounding_step(
    create_priced_order, rounding_step, lines, delivery_fee
):
    order = await create_priced_order(lines, delivery_fee)

    assert Decimal(order["total"]) % Decimal(rounding_step) == 0
