import binascii
from contextlib import suppress

import pytest
from hypothesis import given, seed, settings
from hypothesis import strategies as st

from mouy.payments.codec import KhqrFormatError, parse_fields, parse_payload, serialize_payload
from tests.payments.vectors import PAYLOADS

tags = st.from_regex(r"[0-9]{2}", fullmatch=True).filter(lambda tag: tag != "63")


@st.composite
def mutated_payloads(draw):
    """A vector with a slice replaced and a correct CRC, so that parsing gets past the checksum."""
    body = draw(st.sampled_from(list(PAYLOADS.values())))[:-4]
    start = draw(st.integers(0, len(body)))
    replacement = draw(st.text("0123456789១២A -", max_size=4))
    end = start + draw(st.sampled_from([len(replacement), 0, 1]))
    mutated_body = body[:start] + replacement + body[end:]
    return f"{mutated_body}{binascii.crc_hqx(mutated_body.encode(), 0xFFFF):04X}"


@pytest.mark.parametrize("name", PAYLOADS)
def test_vector_round_trips(name):
    assert serialize_payload(parse_payload(PAYLOADS[name])) == PAYLOADS[name]


@seed(9)
@settings(max_examples=1000, deadline=None)
@given(mutated_payloads() | st.text(st.characters()))
def test_parser_round_trips_or_raises_its_own_error(payload):
    with suppress(KhqrFormatError):
        assert serialize_payload(parse_payload(payload)) == payload


@seed(9)
@settings(deadline=None)
@given(st.dictionaries(tags, st.text(st.characters(codec="utf-8", min_codepoint=1), max_size=99)))
def test_serialized_fields_parse_to_the_same_fields(fields):
    assert parse_payload(serialize_payload(fields)) == fields


def test_changed_character_fails_the_crc():
    payload = PAYLOADS["static_bank_account_usd"].replace("000111222", "000111223")

    with pytest.raises(KhqrFormatError, match="CRC"):
        parse_payload(payload)


@pytest.mark.parametrize(
    ("text", "expected_message"),
    [
        ("0002015", "offset 6"),
        ("00០២01", "offset 0"),
        ("000501", "shorter than its length"),
        ("53038405303116", "tag 53 is repeated"),
    ],
)
def test_malformed_fields_are_refused(text, expected_message):
    with pytest.raises(KhqrFormatError, match=expected_message):
        parse_fields(text)


def test_value_over_99_code_points_is_refused():
    with pytest.raises(KhqrFormatError, match="tag 62 exceeds 99"):
        serialize_payload({"62": "x" * 100})
