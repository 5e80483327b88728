"""Prices written without a currency, as in "only 15" or "តម្លៃ 15"."""

from decimal import Decimal

import regex

from mouy.core.money import ROUNDING_STEPS, Currency
from mouy.drafts.price_check.numbers import FINAL_PARTICLE, WORDS, build_word_pattern, parse_number

PRICE_NOUNS = "price cost costs total fee thlai tlai tomlai sarob តម្លៃ តំលៃ ថ្លៃ ថ្លៃដឹក សេវា សរុប"
PRICE_PREFIXES = "only just now is are was for it's that's ត្រឹម តែ គឺ លក់ ចុះនៅ"
PRICE_SUFFIXES = (
    "each per a for with plus including only now today and but free ក្នុង ប៉ុណ្ណោះ គត់ មួយ រួម ហ្វ្រី"
)
# A number later in the same clause counts or identifies something, unless a price noun intervenes.
NON_PRICE_WORDS = (
    "size sizes stock have has left quantity minimum number code model street st call age height "
    "weight open opens close closes time ទំហំ សាយ ស្តុក សល់ មានតែ ចំនួន លេខ កូដ ផ្លូវ អាយុ កម្ពស់ "
    "ទម្ងន់ ម៉ោង"
)
PRICE_NOUN = build_word_pattern(PRICE_NOUNS.split())
PRICE_PREFIX = build_word_pattern(PRICE_PREFIXES.split())
PRICE_SUFFIX = build_word_pattern(PRICE_SUFFIXES.split())
NON_PRICE_WORD = build_word_pattern(NON_PRICE_WORDS.split())

# These patterns match at the start of a number.
AFTER_PRICE_WORD = regex.compile(rf"(?<=(?:{PRICE_NOUN}|{PRICE_PREFIX}|comes? to|=)[:៖]?\s?)")
AFTER_NON_PRICE = regex.compile(
    rf"(?<={NON_PRICE_WORD}(?:(?!{PRICE_NOUN})[^.,!?។0-9])*|#|[0-9][-.,:/ ]|\bat\s(?=[0-9]+\.))"
)
# A price is followed by no unit and no counted noun, which cannot all be listed.
PRICE_END = regex.compile(
    rf"\s?(?:$|[.,](?![0-9])|[!?;()+។\p{{So}}]|{FINAL_PARTICLE}|{PRICE_SUFFIX})"
)
# "Only one", and the start of a phone number.
NON_PRICE_NUMBER = regex.compile(rf"{WORDS}|0[0-9].*")
CENTS = regex.compile(r"[.,][0-9]{2}$")
# A shop that sells in dollars still quotes small fees in riel.
MIN_IMPLIED_RIEL = Decimal(2000)


def infer_currency(
    search_key: str, start: int, end: int, shop_currency: Currency
) -> Currency | None:
    """Return the currency of the number at `search_key[start:end]`, or None if it is no price."""
    number = search_key[start:end]
    if (
        NON_PRICE_NUMBER.fullmatch(number)
        or AFTER_NON_PRICE.match(search_key, start)
        or not PRICE_END.match(search_key, end)
    ):
        return None
    value = parse_number(number)
    if value >= MIN_IMPLIED_RIEL and value % ROUNDING_STEPS["KHR"] == 0:
        return "KHR"
    if CENTS.search(number):
        return "USD"
    if AFTER_PRICE_WORD.match(search_key, start):
        return "USD" if value < ROUNDING_STEPS["KHR"] else shop_currency
    return None
