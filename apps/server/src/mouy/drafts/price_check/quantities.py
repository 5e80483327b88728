"""Quantities that a customer may be ordering."""

import regex

from mouy.core.search_key import build_search_key
from mouy.drafts.price_check.amounts import remove_amounts
from mouy.drafts.price_check.numbers import WORDS, build_word_pattern, parse_number

ROMANISED_NUMBERS = {"pi": 2, "pir": 2, "bei": 3, "bey": 3, "buon": 4, "boun": 4, "pram": 5}
ROMANISED_NUMBER = build_word_pattern(ROMANISED_NUMBERS)
LABEL = build_word_pattern(["size", "no", "number", "street", "st", "ទំហំ", "សាយ", "លេខ", "ផ្លូវ"])
UNIT = build_word_pattern(
    ["g", "ml", "cm", "day", "days", "hour", "hours", "am", "pm", "ម៉ោង", "ឆ្នាំ"]
)
# Food is ordered by the kilogram, but 30 kg or more is the customer's own weight.
BODY_WEIGHT = rf"[3-9][0-9]\s?{build_word_pattern(['kg', 'គីឡូ'])}"
QUANTITY = regex.compile(
    rf"""
    # Phone numbers, decimals, sizes, product codes and weights are consumed without a capture.
    [0-9](?:[-.\s]?[0-9]){{6,}} | [0-9]+[.,:][0-9]+ | {LABEL}\s?[0-9]+ | [a-wyz]-?[0-9]+
    | {BODY_WEIGHT}
    | (?<quantity>(?>(?<![0-9])[1-9][0-9]{{0,2}}(?![0-9]) | {WORDS} | {ROMANISED_NUMBER}))
      (?!\s?(?:%|{UNIT}))
    """,
    regex.VERBOSE,
)


def extract_quantities(text: str) -> list[int]:
    numbers = QUANTITY.findall(remove_amounts(build_search_key(text)))
    return [
        ROMANISED_NUMBERS.get(number) or int(parse_number(number)) for number in numbers if number
    ]
