from datetime import UTC, datetime, timedelta
from decimal import Decimal

import pytest

from mouy.payments.codec import KhqrFormatError, parse_payload, serialize_payload
from mouy.payments.payloads import derive_dynamic_payload, has_amount, read_payee
from tests.payments.vectors import PAYLOADS, VECTOR_FILE

STATIC_PAYLOAD = PAYLOADS["static_bank_account_usd"]
CLOCK_TIME = datetime.fromtimestamp(VECTOR_FILE["clock_ms"] / 1000, UTC)


def build_payload(changes):
    return serialize_payload(parse_payload(STATIC_PAYLOAD) | changes)


def derive_payload(static_payload, amount="23.10"):
    return derive_dynamic_payload(
        static_payload,
        amount=Decimal(amount),
        bill_number="1042",
        created_at=CLOCK_TIME,
        expires_at=CLOCK_TIME + timedelta(minutes=10),
    )


def test_second_vector_is_derived_from_the_first():
    assert derive_payload(STATIC_PAYLOAD) == PAYLOADS["dynamic_bank_account_usd_cents"]


@pytest.mark.parametrize(
    ("amount", "expected"),
    [("12.00", "12"), ("0.5", "0.50"), ("94700", "94700"), ("4E+4", "40000")],
)
def test_amount_has_decimals_only_when_fractional(amount, expected):
    assert parse_payload(derive_payload(STATIC_PAYLOAD, amount))["54"] == expected


def test_proprietary_template_is_kept():
    payload = derive_payload(build_payload({"40": "0006abaP2P0203111"}))

    assert parse_payload(payload)["40"] == "0006abaP2P0203111"


def test_bill_number_joins_the_existing_additional_data():
    payload = derive_payload(build_payload({"62": "6804bank"}))

    assert parse_payload(payload)["62"] == "010410426804bank"


def test_bill_number_is_omitted_when_the_additional_data_is_full():
    additional_data = "6890" + "x" * 90

    payload = derive_payload(build_payload({"62": additional_data}))

    assert parse_payload(payload)["62"] == additional_data


def test_bakong_id_identifies_a_payee_without_an_account_number():
    payee = read_payee(PAYLOADS["dynamic_individual_usd_integer"])

    assert payee.account_number == "example_shop@test"


@pytest.mark.parametrize(
    "changes",
    [{"58": "TH"}, {"53": "764"}, {"29": ""}, {"59": ""}, {"62": "text"}],
    ids=["country", "currency", "account", "payee_name", "additional_data"],
)
def test_payload_with_an_invalid_field_has_no_payee(changes):
    with pytest.raises(KhqrFormatError):
        read_payee(build_payload(changes))


@pytest.mark.parametrize(("amount", "expected"), [("0.00", False), ("10", True), ("0.50", True)])
def test_only_a_nonzero_amount_counts(amount, expected):
    assert has_amount(build_payload({"54": amount})) is expected
