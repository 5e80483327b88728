import pytest


@pytest.fixture
def patch_customer(client, conversation):
    async def patch_customer(**changes):
        return await client.patch(f"/customers/{conversation['customerId']}", json=changes)

    return patch_customer


@pytest.fixture
async def two_customers(bot, patch_customer):
    await patch_customer(name="Sok Dara", phone="012 345 678")
    bot.add_customer("1002", "ចាន់ ស្រីនាង")
    await bot.send_text("1002", "Hello")


@pytest.fixture
def list_names(client, two_customers):
    async def list_names(**query):
        response = await client.get("/customers", params=query)
        return [customer["name"] for customer in response.json()["items"]]

    return list_names


@pytest.mark.parametrize(
    ("search", "expected_names"),
    [
        ("", ["ចាន់ ស្រីនាង", "Sok Dara"]),
        ("d", ["Sok Dara"]),
        ("DARA sok", ["Sok Dara"]),
        ("ស្រី\u200bនាង", ["ចាន់ ស្រីនាង"]),
        ("012-345", ["Sok Dara"]),
        ("៥៦៧៨", ["Sok Dara"]),
        ("+855 12 345 678", ["Sok Dara"]),
        ("%", []),
    ],
)
async def test_search_matches_part_of_a_name_or_phone(list_names, search, expected_names):
    assert await list_names(search=search) == expected_names


async def test_cursor_continues_the_list(client, list_names):
    cursor = (await client.get("/customers", params={"limit": 1})).json()["nextCursor"]

    assert await list_names(cursor=cursor) == ["Sok Dara"]


async def test_phone_is_stored_in_e164(patch_customer):
    customer = (await patch_customer(phone="០១២ ៣៤៥ ៦៧៨")).json()

    assert (customer["phone"], customer["formattedPhone"]) == ("+85512345678", "012 345 678")


async def test_invalid_phone_is_refused(patch_customer):
    assert (await patch_customer(phone="012 345")).json()["code"] == "invalid_phone"


async def test_omitted_fields_are_unchanged(client, conversation, patch_customer):
    await patch_customer(phone="012345678", address="Near Wat Phnom")

    await patch_customer(name="Bopha")

    customer = (await client.get(f"/customers/{conversation['customerId']}")).json()
    assert (customer["phone"], customer["address"]) == ("+85512345678", "Near Wat Phnom")


@pytest.mark.parametrize("empty_value", [None, ""])
async def test_empty_value_clears_the_phone(patch_customer, empty_value):
    await patch_customer(phone="012345678")

    assert (await patch_customer(phone=empty_value)).json()["phone"] is None


async def test_list_excludes_other_shops(conversation, other_client):
    assert (await other_client.get("/customers")).json()["items"] == []
