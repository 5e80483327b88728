import pytest

from mouy.customers.phone import find_phone_numbers, format_phone_number, normalize_phone_number

SPELLINGS = [
    "012345678",
    "012 345 678",
    "012-345-678",
    "012.34.56.78",
    "(012) 345 678",
    "០១២ ៣៤៥ ៦៧៨",
    "012\u200b345\u00a0678",
    "+855 12 345 678",
    "+855 012 345 678",
    "+855 (0)12 345 678",
    "85512345678",
]


@pytest.mark.parametrize("text", SPELLINGS)
def test_number_is_normalized(text):
    assert normalize_phone_number(text) == "+85512345678"


@pytest.mark.parametrize("text", SPELLINGS)
def test_number_is_found_in_unspaced_khmer(text):
    assert find_phone_numbers(f"លេខខ្ញុំ{text}ផ្ញើមកបង") == ["+85512345678"]


@pytest.mark.parametrize("text", ["", "012 345", "012 345 678 999 1", "call me", "012 FLOWER"])
def test_invalid_number_is_not_normalized(text):
    assert normalize_phone_number(text) is None


def test_foreign_number_is_normalized():
    assert normalize_phone_number("+66 81 234 5678") == "+66812345678"


@pytest.mark.parametrize(
    ("text", "expected_numbers"),
    [
        ("012 345 678/096 234 5678", ["+85512345678", "+855962345678"]),
        ("012 345 678 096 234 5678", ["+85512345678", "+855962345678"]),
        ("012345678 or 012 345 678", ["+85512345678"]),
        ("012 345 678 25 Street 271", ["+85512345678"]),
        ("house 20 012 345 678", ["+85512345678"]),
        ("44000 riel on 08.01.2027", []),
        ("delivery on 01.02.2027 10 am", []),
        ("tracking 90123456780", []),
    ],
)
def test_numbers_are_found_among_other_digits(text, expected_numbers):
    assert find_phone_numbers(text) == expected_numbers


@pytest.mark.parametrize(
    ("phone", "expected_text"),
    [("+85512345678", "012 345 678"), ("+66812345678", "+66 81 234 5678")],
)
def test_number_is_formatted_as_dialled_in_cambodia(phone, expected_text):
    assert format_phone_number(phone) == expected_text
