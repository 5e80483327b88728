import pytest
from hypothesis import given, seed, settings
from hypothesis import strategies as st

from mouy.core.money import format_amount
from mouy.drafts.price_check.amounts import Money, extract_amounts
from mouy.drafts.price_check.quantities import extract_quantities


def describe_amounts(text, shop_currency="USD"):
    return [f"{money.currency} {money.amount}" for money in extract_amounts(text, shop_currency)]


@pytest.mark.parametrize(
    ("text", "expected_amounts"),
    [
        ("2 x $10.80 = $21.60", ["USD 10.80", "USD 21.60"]),
        ("$10.80 (44,300៛)", ["USD 10.80", "KHR 44300"]),
        ("តម្លៃ១២,៥០\u200bដុល្លារ", ["USD 12.50"]),
        ("44 500 riel", ["KHR 44500"]),
        ("2ម៉ឺន5", ["KHR 25000"]),
        ("២ម៉ឺន៥ បង", ["KHR 25000"]),
        ("3$50", ["USD 3.50"]),
        ("ពីរម៉ឺនប្រាំពាន់រៀល", ["KHR 25000"]),
        ("2-3ម៉ឺន", ["KHR 20000", "KHR 30000"]),
        ("2ម៉ឺន 2ដប", ["KHR 20000"]),
        ("3ដុល្លារកន្លះ", ["USD 3.50"]),
        ("size 38 $12", ["USD 12.00"]),
        ("size 38-12$", ["USD 12.00"]),
        ("$12 500ml", ["USD 12.00"]),
        ("$5 100% cotton", ["USD 5.00"]),
        ("A12, size 38, 10% off, call 012 345 678", []),
    ],
)
def test_amounts_are_extracted_in_text_order(text, expected_amounts):
    assert describe_amounts(text) == expected_amounts


@pytest.mark.parametrize(
    ("text", "shop_currency", "expected_amount"),
    [
        ("only 15", "USD", "USD 15.00"),
        ("តម្លៃ 15", "USD", "USD 15.00"),
        ("ទំហំ L តម្លៃ ១៥ បង", "USD", "USD 15.00"),
        ("Total: 15 with delivery", "USD", "USD 15.00"),
        ("Silk scarf 10.80 each", "USD", "USD 10.80"),
        ("It is 1,200.", "USD", "USD 1200.00"),
        ("ថ្លៃដឹក 6000", "USD", "KHR 6000"),
        ("It is 1,200.", "KHR", "KHR 1200"),
        ("40k b", "KHR", "KHR 40000"),
        ("just 15 😊", "KHR", "USD 15.00"),
    ],
)
def test_price_without_a_currency_is_extracted(text, shop_currency, expected_amount):
    assert describe_amounts(text, shop_currency) == [expected_amount]


@pytest.mark.parametrize(
    "text",
    [
        "Only 3 left",
        "We have only 3.",
        "នៅសល់តែ ៣ ទេបង",
        "Your size is 38.",
        "Sizes 36 to 40.",
        "It is only 2 days.",
        "We ship at 10.30.",
        "Call 012 345 000.",
        "ផ្លូវ 2000",
        "Order #3000.",
    ],
)
def test_other_number_is_not_a_price(text):
    assert describe_amounts(text) == []


@seed(7)
@settings(deadline=None)
@given(
    st.builds(Money, st.just("USD"), st.decimals(0, 10**9, places=2))
    | st.builds(Money, st.just("KHR"), st.decimals(0, 10**9, places=0))
)
def test_formatted_amount_round_trips(money):
    text = f"It is {format_amount(money.amount, money.currency)}."

    assert extract_amounts(text, "USD") == [money]


@pytest.mark.parametrize(
    ("text", "expected_quantities"),
    [
        ("I'll take 2", [2]),
        ("x3 please", [3]),
        ("size 38, two pairs", [2]),
        ("A12 យកពីរ", [2]),
        ("យក៣", [3]),
        ("yok pi", [2]),
        ("យក២គីឡូ", [2]),
        ("012 345 678", []),
        ("10% off, $8 ok? I am 55kg", []),
    ],
)
def test_only_order_quantities_are_extracted(text, expected_quantities):
    assert extract_quantities(text) == expected_quantities
