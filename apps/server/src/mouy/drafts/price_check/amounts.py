"""Money amounts in English and Khmer text."""

from dataclasses import dataclass
from decimal import Decimal

import regex

from mouy.core.money import Currency
from mouy.core.search_key import build_search_key
from mouy.drafts.price_check.implied_currency import infer_currency
from mouy.drafts.price_check.numbers import (
    HALF,
    NUMBER,
    build_word_pattern,
    find_multiplier,
    parse_number,
)

DOLLAR_WORD = build_word_pattern(["usd", "dollar", "dollars", "dola", "ដុល្លារ", "ដុល្លា", "ដុល"])
RIEL_WORD = build_word_pattern(["khr", "riel", "riels", "r", "រៀល"])
CENT_WORD = build_word_pattern(["cent", "cents", "សេន"])
COUNTED_NOUN = build_word_pattern(
    ["នាក់", "ដង", "ដប", "ប្រអប់", "ឈុត", "គូ", "កំប៉ុង", "people", "customers", "followers", "views"]
)
AMOUNT = regex.compile(
    rf"""
    (?: (?<dollar>\$|(?<![a-z])usd) \s? | (?<riel>៛|(?<![a-z])khr) \s? | (?<![a-z0-9]) )
    (?: (?<lower_bound>{NUMBER}) (?:[-–~]|\sto\s|ទៅ|ដល់) )?
    (?<number>(?>{NUMBER})) (?!\s?%)
    (?: \s? (?:
        # The sign can replace the decimal point: 3$50.
        (?<=[0-9]) (?<dollar>\$) (?<extra_cents>[0-9]{{2}}) (?![.,]?[0-9])
        # In "size 38 $12" the sign belongs to the second number.
        | (?<dollar>\$(?![0-9])|{DOLLAR_WORD})
        (?: (?<half>{HALF}) | (?:\sand)? \s? (?<extra_cents>{NUMBER}) \s? {CENT_WORD} )?
        | (?<riel>៛(?![0-9])|{RIEL_WORD})
        | (?<cent>¢|{CENT_WORD})
        | (?<counted_noun>{COUNTED_NOUN})
    ) )?
    """,
    regex.VERBOSE,
)
# A number of ម៉ឺន or more is in riel even without a currency.
MIN_RIEL_MULTIPLIER = 10_000
DECIMAL_PLACES: dict[Currency, int] = {"USD": 2, "KHR": 0}


@dataclass(frozen=True)
class Money:
    currency: Currency
    amount: Decimal


def extract_amounts(text: str, shop_currency: Currency) -> list[Money]:
    """Return the amounts in text order. A range yields both bounds."""
    search_key = build_search_key(text)
    amounts = []
    for match in AMOUNT.finditer(search_key):
        currency = _get_currency(match) or infer_currency(search_key, *match.span(), shop_currency)
        if currency and not match["counted_noun"]:
            amounts += [
                Money(currency, Decimal(f"{value:.{DECIMAL_PLACES[currency]}f}"))
                for value in _parse_values(match)
            ]
    return amounts


def remove_amounts(search_key: str) -> str:
    return AMOUNT.sub(lambda match: " " if _get_currency(match) else match[0], search_key)


def _get_currency(match: regex.Match[str]) -> Currency | None:
    if match["dollar"] or match["cent"]:
        return "USD"
    is_large = find_multiplier(match["number"]) >= MIN_RIEL_MULTIPLIER
    return "KHR" if match["riel"] or is_large else None


def _parse_values(match: regex.Match[str]) -> list[Decimal]:
    value = parse_number(match["number"])
    if match["half"]:
        value += Decimal("0.5")
    if match["extra_cents"]:
        value += parse_number(match["extra_cents"]) / 100
    values = [value]
    if match["lower_bound"]:
        lower_bound = parse_number(match["lower_bound"])
        if lower_bound > value:
            # Not a range, so only the number beside the currency is an amount.
            return [lower_bound if match.start("lower_bound") > match.start() else value]
        # A multiplier written once applies to both bounds: 2-3ម៉ឺន.
        scaled_bound = lower_bound * find_multiplier(match["number"])
        values.insert(0, scaled_bound if scaled_bound <= value else lower_bound)
    return [value / 100 for value in values] if match["cent"] else values
