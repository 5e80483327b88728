import pytest


async def test_new_shop_has_default_settings(client, shop_id):
    assert (await client.get("/ai-settings")).json() == {
        "shopId": str(shop_id),
        "tone": "friendly",
        "replyLanguage": "auto",
        "instructions": "",
        "automaticDrafts": False,
        "maxAutomaticDraftsPerDay": 300,
    }


async def test_saving_replaces_the_settings(client):
    await client.put("/ai-settings", json={"tone": "formal"})

    await client.put("/ai-settings", json={"tone": "brief"})

    assert (await client.get("/ai-settings")).json()["tone"] == "brief"


@pytest.mark.parametrize(("length", "expected_status"), [(500, 200), (501, 422)])
async def test_instructions_are_limited_to_500_characters(client, length, expected_status):
    response = await client.put("/ai-settings", json={"instructions": "ក" * length})

    assert response.status_code == expected_status
