"""The meaning of KHQR fields: who a payload pays, and how an amount is added to it."""

from datetime import datetime
from decimal import Decimal

from mouy.core.money import Currency
from mouy.payments.codec import (
    MAX_VALUE_LENGTH,
    Fields,
    KhqrFormatError,
    parse_fields,
    parse_payload,
    serialize_fields,
    serialize_payload,
)
from mouy.payments.schemas import KhqrPayee

INITIATION_METHOD_TAG = "01"
INDIVIDUAL_ACCOUNT_TAG = "29"
MERCHANT_ACCOUNT_TAG = "30"
CURRENCY_TAG = "53"
AMOUNT_TAG = "54"
COUNTRY_TAG = "58"
PAYEE_NAME_TAG = "59"
ADDITIONAL_DATA_TAG = "62"
TIMESTAMPS_TAG = "99"

BAKONG_ID_SUBTAG = "00"
ACCOUNT_NUMBER_SUBTAG = "01"
BANK_NAME_SUBTAG = "02"
BILL_NUMBER_SUBTAG = "01"
CREATION_TIME_SUBTAG = "00"
EXPIRATION_TIME_SUBTAG = "01"

DYNAMIC_INITIATION_METHOD = "12"
CURRENCIES_BY_CODE: dict[str, Currency] = {"840": "USD", "116": "KHR"}
# The amount field holds 13 characters.
MAX_PAYLOAD_AMOUNT = Decimal("9999999999.99")


def read_payee(payload: str) -> KhqrPayee:
    """Raise KhqrFormatError unless `payload` is a valid KHQR code."""
    fields = parse_payload(payload)
    # Other countries' payment codes have the same wire format.
    if fields.get(COUNTRY_TAG) != "KH" or fields.get(CURRENCY_TAG) not in CURRENCIES_BY_CODE:
        raise KhqrFormatError("payload is not for country KH in USD or KHR")
    is_merchant = MERCHANT_ACCOUNT_TAG in fields
    account_tag = MERCHANT_ACCOUNT_TAG if is_merchant else INDIVIDUAL_ACCOUNT_TAG
    account = parse_fields(fields.get(account_tag, ""))
    if not account.get(BAKONG_ID_SUBTAG) or not fields.get(PAYEE_NAME_TAG):
        raise KhqrFormatError("payload has no Bakong account id or no payee name")
    if not is_merchant:
        # derive_dynamic_payload edits these templates, so they must be well formed.
        parse_fields(fields.get(ADDITIONAL_DATA_TAG, ""))
        parse_fields(fields.get(TIMESTAMPS_TAG, ""))
    return KhqrPayee(
        payee_name=fields[PAYEE_NAME_TAG],
        # Some banks share one Bakong id among all their customers.
        account_number=account.get(ACCOUNT_NUMBER_SUBTAG) or account[BAKONG_ID_SUBTAG],
        bank_name=account.get(BANK_NAME_SUBTAG),
        currency=CURRENCIES_BY_CODE[fields[CURRENCY_TAG]],
        is_merchant=is_merchant,
    )


def has_amount(payload: str) -> bool:
    """A zero amount counts as none."""
    return parse_payload(payload).get(AMOUNT_TAG, "").strip("0.") != ""


def derive_dynamic_payload(
    static_payload: str,
    *,
    amount: Decimal,
    bill_number: str,
    created_at: datetime,
    expires_at: datetime,
) -> str:
    """Add an amount and an expiry, keeping every other field and the currency."""
    fields = parse_payload(static_payload)
    timestamps = {
        CREATION_TIME_SUBTAG: _format_timestamp(created_at),
        EXPIRATION_TIME_SUBTAG: _format_timestamp(expires_at),
    }
    changes = {
        INITIATION_METHOD_TAG: DYNAMIC_INITIATION_METHOD,
        AMOUNT_TAG: f"{amount:.2f}".removesuffix(".00"),
        TIMESTAMPS_TAG: _update_template(fields.get(TIMESTAMPS_TAG, ""), timestamps),
    }
    additional_data = _update_template(
        fields.get(ADDITIONAL_DATA_TAG, ""), {BILL_NUMBER_SUBTAG: bill_number}
    )
    if len(additional_data) <= MAX_VALUE_LENGTH:
        changes[ADDITIONAL_DATA_TAG] = additional_data
    return serialize_payload(_merge_fields(fields, changes))


def _update_template(template: str, changes: Fields) -> str:
    return serialize_fields(_merge_fields(parse_fields(template), changes))


def _merge_fields(fields: Fields, changes: Fields) -> Fields:
    return dict(sorted((fields | changes).items()))


def _format_timestamp(time: datetime) -> str:
    return str(int(time.timestamp() * 1000))
