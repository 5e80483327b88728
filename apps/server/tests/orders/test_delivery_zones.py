import asyncio
from uuid import uuid4


async def test_zones_are_listed_in_creation_order(client, create_delivery_zone):
    await create_delivery_zone(name="Provinces")
    await create_delivery_zone(name="Phnom Penh")

    response = await client.get("/delivery-zones")

    assert [zone["name"] for zone in response.json()["items"]] == ["Provinces", "Phnom Penh"]


async def test_saving_an_existing_id_replaces_the_zone(client, create_delivery_zone):
    zone = await create_delivery_zone()

    await client.put(f"/delivery-zones/{zone['id']}", json={"name": "តាខ្មៅ", "fee": "2"})

    assert (await client.get("/delivery-zones")).json()["items"] == [
        {"id": zone["id"], "name": "តាខ្មៅ", "fee": "2.00", "usualTime": ""}
    ]


async def test_riel_fee_is_rounded_to_100(create_seller, create_delivery_zone):
    riel_client = await create_seller(currency="KHR")

    zone = await create_delivery_zone(client=riel_client, fee="6050")

    assert zone["fee"] == "6100"


async def test_deleted_zone_is_not_listed(client, create_delivery_zone):
    zone = await create_delivery_zone()

    await client.delete(f"/delivery-zones/{zone['id']}")

    assert (await client.get("/delivery-zones")).json()["items"] == []


async def test_repeated_deletion_succeeds(client, create_delivery_zone):
    url = f"/delivery-zones/{(await create_delivery_zone())['id']}"
    await client.delete(url, headers={"Idempotency-Key": "operation-1"})

    response = await client.delete(url, headers={"Idempotency-Key": "operation-1"})

    assert response.status_code == 204


async def test_zone_beyond_the_limit_is_refused(client, create_delivery_zone):
    await asyncio.gather(*(create_delivery_zone() for _ in range(50)))

    response = await client.put(f"/delivery-zones/{uuid4()}", json={"name": "Kep", "fee": "2"})

    assert response.json()["code"] == "too_many_delivery_zones"


async def test_another_shop_does_not_see_the_zone(other_client, create_delivery_zone):
    await create_delivery_zone()

    assert (await other_client.get("/delivery-zones")).json()["items"] == []
