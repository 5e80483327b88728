"""Phone numbers are stored in E.164 and displayed in the national format."""

import re

import phonenumbers
from phonenumbers import NumberParseException, PhoneNumberFormat

from mouy.core.text import convert_khmer_digits, remove_invisible_characters

REGION = "KH"
COUNTRY_CODE = 855
# The lookahead yields overlapping candidates, so that an invalid one cannot hide a valid one.
CANDIDATE = re.compile(r"(?<!\d)(?=((?:855|0)(?:[ .()-]{0,3}\d){8,14}))", re.ASCII)
DIGIT_GROUP = re.compile(r"\d+", re.ASCII)
PHONE_CHARACTERS = re.compile(r"[\d\s+.()-]+", re.ASCII)


def normalize_phone_number(text: str) -> str | None:
    """Return `text` in E.164, or None unless it is one valid number. The default is Cambodia."""
    text = _clean_text(text)
    # The library would read letters as the digits of their keypad keys.
    if not PHONE_CHARACTERS.fullmatch(text):
        return None
    try:
        number = phonenumbers.parse(text, REGION)
    except NumberParseException:
        return None
    if not phonenumbers.is_valid_number(number):
        return None
    return phonenumbers.format_number(number, PhoneNumberFormat.E164)


def format_phone_number(phone: str) -> str:
    """Format the E.164 `phone` as it is dialled in Cambodia."""
    number = phonenumbers.parse(phone)
    is_cambodian = number.country_code == COUNTRY_CODE
    style = PhoneNumberFormat.NATIONAL if is_cambodian else PhoneNumberFormat.INTERNATIONAL
    return phonenumbers.format_number(number, style)


def find_phone_numbers(text: str) -> list[str]:
    """Return the distinct Cambodian numbers in `text`, in E.164 and in order of appearance.

    PhoneNumberMatcher skips a number that touches a letter, and Khmer is written without spaces.
    """
    text = _clean_text(text)
    numbers = [_read_leading_number(text, *match.span(1)) for match in CANDIDATE.finditer(text)]
    return list(dict.fromkeys(number for number in numbers if number))


def list_dialled_forms(phone: str) -> list[str]:
    """Return the digits of the E.164 `phone` in each form in which a seller may search for it."""
    national_digits = phone.removeprefix(f"+{COUNTRY_CODE}")
    if national_digits == phone:
        return [phone.removeprefix("+")]
    return [f"{COUNTRY_CODE}{national_digits}", f"{COUNTRY_CODE}0{national_digits}"]


def extract_phone_digits(query: str) -> str:
    """Return the digits of `query` if it can be part of a phone number, otherwise ""."""
    query = _clean_text(query)
    return "".join(DIGIT_GROUP.findall(query)) if PHONE_CHARACTERS.fullmatch(query) else ""


def _read_leading_number(text: str, start: int, end: int) -> str | None:
    """Add one digit group at a time, because a house number can follow after a space."""
    digits = "" if text[start] == "0" else "+"
    for group in DIGIT_GROUP.finditer(text, start):
        if group.end() > end:
            break
        digits += group[0]
        if number := normalize_phone_number(digits):
            return number
    return None


def _clean_text(text: str) -> str:
    return remove_invisible_characters(convert_khmer_digits(text)).replace("\u00a0", " ")
