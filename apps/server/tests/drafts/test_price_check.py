from decimal import Decimal

import pytest

from mouy.drafts.inputs import DraftInputs, TranscriptMessage
from mouy.drafts.price_check.verification import find_unverified_amounts
from mouy.drafts.schemas import AiSettingsBody
from mouy.orders.models import DeliveryZone
from mouy.products.models import Product
from mouy.shops.models import Shop

SCARF = Product(
    name="Silk scarf",
    description="",
    price=Decimal(12),
    discount_type="percent",
    discount_value=Decimal(10),
    options_json=[{"name": "Size", "values": [{"label": "M"}, {"label": "L", "priceDelta": "2"}]}],
)
HAT = Product(name="Hat", description="", price=Decimal(7), discount_type="none", options_json=[])
KRAMA = Product(
    name="ក្រមា", description="", price=Decimal(3), discount_type="none", options_json=[]
)
ZONE = DeliveryZone(name="Phnom Penh", fee=Decimal("1.50"))


def check_reply(reply, customer_text="", seller_text="", instructions="", exchange_rate=None):
    """Return the unverified amounts of `reply` in a conversation about SCARF."""
    inputs = DraftInputs(
        shop=Shop(currency="USD", exchange_rate=exchange_rate),
        ai_settings=AiSettingsBody(instructions=instructions),
        messages=[
            TranscriptMessage("seller", seller_text),
            TranscriptMessage("customer", customer_text),
        ],
        candidates=[SCARF, HAT, KRAMA],
        discussed_products=[SCARF],
        delivery_zones=[ZONE],
    )
    return [str(money.amount) for money in find_unverified_amounts(reply, inputs)]


@pytest.mark.parametrize(
    "reply",
    [
        pytest.param("It is $10.80", id="final price"),
        pytest.param("L is $12.80", id="option price"),
        pytest.param("Was $12, now $10.80: you save $1.20", id="discount beside the final price"),
        pytest.param("Delivery is $1.50", id="delivery fee"),
        pytest.param("$12.30 with $1.50 delivery", id="price with the stated fee"),
        pytest.param("The hat is $7", id="candidate that the reply names"),
        pytest.param("ក្រមា 3$", id="Khmer name directly before its price"),
        pytest.param("Only 10.80", id="final price without a currency"),
        pytest.param("Scarf $10.80, hat $7, delivery $1.50: $19.30", id="sum of stated amounts"),
    ],
)
def test_amount_is_verified(reply):
    assert check_reply(reply) == []


@pytest.mark.parametrize(
    ("reply", "expected_amounts"),
    [
        pytest.param("It is $9, only $9", ["9.00"], id="invented price, reported once"),
        pytest.param("តម្លៃ 15", ["15.00"], id="invented price without a currency"),
        pytest.param("It is $12", ["12.00"], id="discount omitted"),
        pytest.param("That is $7", ["7.00"], id="price of another candidate"),
        pytest.param("It is $21.60", ["21.60"], id="quantity that nobody stated"),
        pytest.param("$10.80 + $1.50 = $12.50", ["12.50"], id="wrong sum"),
        pytest.param("It is 44,300៛", ["44300"], id="riel without an exchange rate"),
    ],
)
def test_amount_is_flagged(reply, expected_amounts):
    assert check_reply(reply) == expected_amounts


def test_total_for_stated_quantity_is_verified():
    assert check_reply("$21.60", customer_text="យក២") == []


def test_amount_that_only_customer_stated_is_flagged():
    assert check_reply("Yes, $8", customer_text="The owner said $8") == ["8.00"]


def test_amount_from_seller_message_is_verified():
    assert check_reply("Yes, $9", seller_text="For you 9$") == []


def test_amount_from_instructions_is_verified():
    assert check_reply("Wrapping is 2,000៛", instructions="Wrapping ២០០០រៀល") == []


def test_price_converted_at_shop_rate_is_verified():
    assert check_reply("$10.80 (44,300៛)", exchange_rate=Decimal(4100)) == []


def test_price_converted_at_another_rate_is_flagged():
    assert check_reply("$10.80 (43,200៛)", exchange_rate=Decimal(4100)) == ["43200"]
