import pytest

from dev.sample_khqr import (
    MERCHANT_USD_PAYLOAD,
    STATIC_KHR_PAYLOAD,
    STATIC_USD_PAYLOAD,
    create_screenshot,
)
from tests.payments.vectors import PAYLOADS


async def list_codes(client):
    return (await client.get("/shop/khqr-codes")).json()["items"]


async def test_preview_shows_the_payee(client, upload_media):
    media = await upload_media(create_screenshot(STATIC_USD_PAYLOAD))

    response = await client.post("/shop/khqr-previews", json={"mediaId": media["id"]})

    assert response.json() == {
        "payeeName": "EXAMPLE SELLER",
        "accountNumber": "000111222",
        "bankName": "Test Bank",
        "currency": "USD",
        "isMerchant": False,
    }


async def test_preview_stores_no_code(client, upload_media):
    media = await upload_media(create_screenshot(STATIC_USD_PAYLOAD))

    await client.post("/shop/khqr-previews", json={"mediaId": media["id"]})

    assert await list_codes(client) == []


async def test_code_in_the_shop_currency_is_listed_first(client, save_khqr_code):
    riel_code = await save_khqr_code(STATIC_KHR_PAYLOAD)
    dollar_code = await save_khqr_code(STATIC_USD_PAYLOAD)

    assert await list_codes(client) == [dollar_code, riel_code]


async def test_second_code_in_a_currency_replaces_the_first(client, save_khqr_code):
    await save_khqr_code(STATIC_USD_PAYLOAD)

    await save_khqr_code(MERCHANT_USD_PAYLOAD)

    assert [code["isMerchant"] for code in await list_codes(client)] == [True]


@pytest.mark.parametrize(
    ("qr_texts", "expected_code"),
    [
        ([], "qr_not_found"),
        (["https://t.me/sokha_silk"], "qr_not_khqr"),
        ([STATIC_USD_PAYLOAD.replace("000111222", "000111223")], "qr_not_khqr"),
        ([PAYLOADS["dynamic_bank_account_usd_cents"]], "khqr_not_static"),
    ],
)
async def test_unusable_screenshot_is_refused_with_its_cause(
    client, upload_media, qr_texts, expected_code
):
    media = await upload_media(create_screenshot(*qr_texts))

    response = await client.post("/shop/khqr-codes", json={"mediaId": media["id"]})

    assert (response.status_code, response.json()["code"]) == (422, expected_code)


async def test_deleted_code_is_not_listed(client, save_khqr_code):
    code = await save_khqr_code()

    await client.delete(f"/shop/khqr-codes/{code['id']}")

    assert await list_codes(client) == []
