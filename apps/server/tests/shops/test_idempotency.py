import pytest

from mouy.shops.models import IdempotencyRecord

HEADERS = {"Idempotency-Key": "operation-1"}
PRODUCT = {"name": "Silk scarf", "price": "12"}


async def test_key_is_refused_on_another_route(client):
    product = (await client.post("/products", json=PRODUCT, headers=HEADERS)).json()

    response = await client.delete(f"/products/{product['id']}", headers=HEADERS)

    assert response.json()["code"] == "invalid_request"


async def test_key_does_not_return_another_shops_response(client, other_client):
    await other_client.post("/products", json={**PRODUCT, "name": "Hat"}, headers=HEADERS)

    response = await client.post("/products", json=PRODUCT, headers=HEADERS)

    assert response.json()["name"] == "Silk scarf"


@pytest.mark.parametrize(("age_days", "expected_count"), [(179, 1), (181, 0)])
async def test_key_is_deleted_after_180_days(
    client, advance_clock, run_job, count_rows, age_days, expected_count
):
    await client.post("/products", json=PRODUCT, headers=HEADERS)
    advance_clock(days=age_days)

    await run_job("shops.delete_expired_idempotency_records")

    assert await count_rows(IdempotencyRecord) == expected_count
