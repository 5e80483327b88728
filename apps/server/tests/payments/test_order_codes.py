import pytest

from dev.sample_khqr import MERCHANT_USD_PAYLOAD, STATIC_KHR_PAYLOAD, STATIC_USD_PAYLOAD
from mouy.payments.codec import parse_fields, parse_payload
from mouy.payments.screenshots import decode_qr_codes


async def request_code(client, order, **params):
    return await client.post(f"/orders/{order['id']}/khqr-code", params=params)


async def scan_code(client, order, **params):
    """Download the order's image and return the fields of its QR code."""
    url = (await request_code(client, order, **params)).raise_for_status().json()["url"]
    [payload] = decode_qr_codes((await client.get(url)).content)
    return parse_payload(payload)


@pytest.fixture
async def order(create_order):
    """A pending order of $25.50."""
    return await create_order(qty=2, deliveryFee="1.50")


async def test_code_holds_the_total_and_the_order_number(client, order, save_khqr_code):
    await save_khqr_code()

    fields = await scan_code(client, order)

    assert (fields["54"], parse_fields(fields["62"])) == ("25.50", {"01": "1"})


async def test_code_expires_after_24_hours(client, order, save_khqr_code):
    await save_khqr_code()

    timestamps = parse_fields((await scan_code(client, order))["99"])

    assert int(timestamps["01"]) - int(timestamps["00"]) == 86_400_000


async def test_shop_currency_is_the_default(client, order, save_khqr_code):
    await save_khqr_code(STATIC_KHR_PAYLOAD)
    await save_khqr_code(STATIC_USD_PAYLOAD)

    assert (await scan_code(client, order))["53"] == "840"


async def test_riel_code_uses_the_rate_at_which_the_order_was_made(
    client, create_order, save_khqr_code
):
    await save_khqr_code(STATIC_USD_PAYLOAD)
    await save_khqr_code(STATIC_KHR_PAYLOAD)
    await client.patch("/shop", json={"exchangeRate": "4100"})
    order = await create_order(qty=2, deliveryFee="1.50")
    await client.patch("/shop", json={"exchangeRate": "4000"})

    fields = await scan_code(client, order, currency="KHR")

    assert (fields["53"], fields["54"]) == ("116", "104600")


async def test_merchant_code_is_unmodified(client, order, save_khqr_code):
    await save_khqr_code(MERCHANT_USD_PAYLOAD)

    assert await scan_code(client, order) == parse_payload(MERCHANT_USD_PAYLOAD)


async def test_merchant_code_reports_the_amount_without_an_expiry(client, order, save_khqr_code):
    await save_khqr_code(MERCHANT_USD_PAYLOAD)

    body = (await request_code(client, order)).json()

    assert (body["amount"], body["expiresAt"]) == ("25.50", None)


async def test_other_currency_needs_an_exchange_rate(client, order, save_khqr_code):
    await save_khqr_code(STATIC_KHR_PAYLOAD)

    assert (await request_code(client, order)).json()["code"] == "exchange_rate_missing"


async def test_dollar_code_is_never_used_for_riel(client, order, save_khqr_code):
    await save_khqr_code(STATIC_USD_PAYLOAD)

    response = await request_code(client, order, currency="KHR")

    assert response.json()["code"] == "khqr_code_missing"


async def test_paid_order_gets_no_code(client, order, change_status, save_khqr_code):
    await save_khqr_code()
    await change_status(order, "paid")

    assert (await request_code(client, order)).json()["code"] == "order_already_paid"


@pytest.mark.parametrize("price", ["0", "1000000000"])
async def test_total_that_khqr_cannot_hold_gets_no_code(
    client, create_product, create_order, save_khqr_code, price
):
    await save_khqr_code()
    product = await create_product(price=price)
    order = await create_order(product_id=product["id"], qty=10)

    assert (await request_code(client, order)).json()["code"] == "order_not_payable"
