import pytest

SHOP = {"name": "ហាងសុខា", "currency": "KHR", "language": "km"}


async def test_created_shop_is_returned(sign_in):
    client = await sign_in()

    await client.post("/shop", json=SHOP)

    assert (await client.get("/shop")).json().items() >= SHOP.items()


async def test_second_shop_is_refused(client):
    assert (await client.post("/shop", json=SHOP)).json()["code"] == "shop_exists"


@pytest.mark.parametrize("name", ["", "   ", "x" * 61, "a\x00b"])
async def test_invalid_name_is_refused(client, name):
    assert (await client.patch("/shop", json={"name": name})).status_code == 422


async def test_currency_cannot_change(client):
    assert (await client.patch("/shop", json={"currency": "KHR"})).status_code == 422


async def test_update_keeps_omitted_fields(client):
    await client.patch("/shop", json={"exchangeRate": "4100"})

    await client.patch("/shop", json={"language": "km"})

    shop = (await client.get("/shop")).json()
    assert (shop["name"], shop["language"], shop["exchangeRate"]) == ("Sokha Silk", "km", "4100")


async def test_null_removes_exchange_rate(client):
    await client.patch("/shop", json={"exchangeRate": "4100"})

    response = await client.patch("/shop", json={"exchangeRate": None})

    assert response.json()["exchangeRate"] is None
