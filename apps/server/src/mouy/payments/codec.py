"""The KHQR wire format: fields of a 2-digit tag, a 2-digit length and a value, then a CRC."""

import binascii
import re

from mouy.core.text import UNSTORABLE_CHARACTERS

Fields = dict[str, str]

MAX_VALUE_LENGTH = 99
CRC_TAG = "63"
FIELD_HEADER = re.compile(r"(?P<tag>[0-9]{2})(?P<length>[0-9]{2})")


class KhqrFormatError(ValueError):
    pass


def parse_fields(text: str) -> Fields:
    """Parse a field sequence in its original order. A template's value is such a sequence too."""
    fields: Fields = {}
    offset = 0
    while offset < len(text):
        header = FIELD_HEADER.match(text, offset)
        if header is None:
            raise KhqrFormatError(f"expected a tag and a length at offset {offset}")
        tag = header["tag"]
        offset = header.end() + int(header["length"])
        if offset > len(text):
            raise KhqrFormatError(f"value of tag {tag} is shorter than its length")
        if tag in fields:
            raise KhqrFormatError(f"tag {tag} is repeated")
        fields[tag] = text[header.end() : offset]
    return fields


def serialize_fields(fields: Fields) -> str:
    for tag, value in fields.items():
        if len(value) > MAX_VALUE_LENGTH:
            raise KhqrFormatError(f"value of tag {tag} exceeds {MAX_VALUE_LENGTH} code points")
    return "".join(f"{tag}{len(value):02}{value}" for tag, value in fields.items())


def parse_payload(payload: str) -> Fields:
    """Verify the CRC and return every other field, including unknown ones."""
    if UNSTORABLE_CHARACTERS.search(payload):
        raise KhqrFormatError("payload contains NUL or a lone surrogate")
    fields = parse_fields(payload)
    fields.pop(CRC_TAG, None)
    if serialize_payload(fields) != payload:
        raise KhqrFormatError("payload does not end with its CRC")
    return fields


def serialize_payload(fields: Fields) -> str:
    checked_text = f"{serialize_fields(fields)}{CRC_TAG}04"
    return f"{checked_text}{binascii.crc_hqx(checked_text.encode(), 0xFFFF):04X}"
