"""Numbers in a search key, written in digits or in English or Khmer words."""

from collections.abc import Iterable
from decimal import Decimal

import regex

from mouy.core.search_key import build_search_key

ENGLISH_UNITS = (
    "one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen "
    "sixteen seventeen eighteen nineteen"
)
ENGLISH_TENS = "ten twenty thirty forty fifty sixty seventy eighty ninety"
# Six to nine are sums: ប្រាំមួយ is five and one.
KHMER_UNITS = "មួយ ពីរ បី បួន ប្រាំ"
KHMER_TENS = "ដប់ ម្ភៃ សាមសិប សែសិប ហាសិប ហុកសិប ចិតសិប ប៉ែតសិប កៅសិប"
HALF = "កន្លះ"


def _enumerate_words(words: str, step: int) -> dict[str, int]:
    return {build_search_key(word): step * count for count, word in enumerate(words.split(), 1)}


WORD_VALUES = {
    **_enumerate_words(ENGLISH_UNITS, 1),
    **_enumerate_words(ENGLISH_TENS, 10),
    **_enumerate_words(KHMER_UNITS, 1),
    **_enumerate_words(KHMER_TENS, 10),
}
MULTIPLIERS = {
    build_search_key(word): value
    for words, value in [
        ("hundred រយ", 100),
        ("thousand k ពាន់", 1000),
        ("ម៉ឺន មុឺន meun muen", 10_000),
        ("សែន", 100_000),
        ("million លាន", 1_000_000),
    ]
    for word in words.split()
}


def build_word_pattern(words: Iterable[str]) -> str:
    """Match any of `words`, but not inside a Latin word or a Khmer syllable."""
    keys = sorted(map(build_search_key, words), key=len, reverse=True)
    patterns = [
        rf"(?<![a-z]){key}(?![a-z])" if key.isascii() else rf"(?<!\u17d2){key}(?!\p{{Mark}})"
        for key in keys
    ]
    return f"(?:{'|'.join(patterns)})"


# "." or "," is a group separator before exactly three digits, and otherwise the decimal separator.
GROUP_SEPARATOR = regex.compile(r"[., ](?=[0-9]{3}(?![0-9]))")
# A space separates groups in "44 500៛", but not in "$12 500ml".
DIGIT_GROUP = r"(?:[.,][0-9]{3}|\s000|\s[0-9]00(?=\s?(?:៛|រៀល|riel|khr)))"
DIGITS = rf"[0-9]{{1,12}}{DIGIT_GROUP}{{0,3}}(?:[.,][0-9]{{1,2}})?(?![0-9])"
NUMBER_WORD = build_word_pattern(WORD_VALUES)
MULTIPLIER = build_word_pattern(MULTIPLIERS)
WORDS = rf"{NUMBER_WORD}(?:[-\s]?{NUMBER_WORD}){{0,2}}"
FINAL_PARTICLE = build_word_pattern(
    ["បង", "ចែ", "អូន", "ទេ", "ណា", "b", "bong", "te", "sis", "dear"]
)
LAST_DIGIT = rf"[1-9](?=រៀល|{FINAL_PARTICLE}|\b(?![-.,][0-9]))"
NUMBER = (
    rf"(?:(?:{DIGITS}(?:\s?{MULTIPLIER}){{1,2}}){{1,4}}(?:{HALF}|{LAST_DIGIT})?"
    rf"|{DIGITS}"
    rf"|{WORDS}(?:\s?{MULTIPLIER}(?:\s?{WORDS})?){{0,4}}(?:{HALF})?)"
)
TOKEN = regex.compile(f"[0-9]+(?:[., ][0-9]+)*|{NUMBER_WORD}|{MULTIPLIER}|{HALF}")


def parse_number(text: str) -> Decimal:
    """Return the value of `text`, which matches NUMBER."""
    total = term = Decimal(0)
    multiplier = 1
    for token in TOKEN.findall(text):
        if token in MULTIPLIERS:
            is_larger = MULTIPLIERS[token] > multiplier
            multiplier = MULTIPLIERS[token]
            total = (total + term) * multiplier if is_larger else total + term * multiplier
            term = Decimal(0)
        elif token == HALF:
            total += Decimal(multiplier) / 2
        elif token in WORD_VALUES:
            term += WORD_VALUES[token]
        else:
            term += Decimal(GROUP_SEPARATOR.sub("", token).replace(",", "."))
    # Khmer omits the last multiplier: 2ម៉ឺន5 is 25,000.
    is_abbreviated = multiplier > 1 and term < 10 and not text.isascii()
    return total + (term * multiplier / 10 if is_abbreviated else term)


def find_multiplier(text: str) -> int:
    """Return the first multiplier in `text`, or 1."""
    return next((MULTIPLIERS[token] for token in TOKEN.findall(text) if token in MULTIPLIERS), 1)
