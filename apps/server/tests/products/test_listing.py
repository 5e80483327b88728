import pytest


@pytest.fixture
def list_names(client):
    async def list_names(**params):
        page = (await client.get("/products", params=params)).raise_for_status().json()
        return [product["name"] for product in page["items"]]

    return list_names


@pytest.fixture
async def sync_cursor(client, shirt, advance_clock):
    """A cursor issued long enough after the creation of `shirt` to exclude it."""
    advance_clock(minutes=5)
    return (await client.get("/products")).json()["syncCursor"]


async def test_products_are_listed_newest_first(create_product, list_names):
    await create_product(name="Older")
    await create_product(name="Newer")

    assert await list_names() == ["Newer", "Older"]


async def test_cursor_continues_after_the_page(client, create_product, list_names):
    await create_product(name="Older")
    await create_product(name="Newer")

    first_page = (await client.get("/products", params={"limit": 1})).json()

    assert await list_names(cursor=first_page["nextCursor"]) == ["Older"]


async def test_list_omits_deleted_products(client, shirt, list_names):
    await client.delete(f"/products/{shirt['id']}")

    assert await list_names() == []


async def test_list_omits_other_shops(create_product, other_client, list_names):
    await create_product(other_client)

    assert await list_names() == []


@pytest.mark.parametrize("search", ["យឺត", "អាវយឺត", "ខ្មៅ អាវ", "\u1781\u17c5\u17d2\u1798", "a១២"])
async def test_search_finds_a_khmer_name_however_it_is_typed(
    create_product, shirt, list_names, search
):
    await create_product(name="អាវ\u200bយឺត ខ្មៅ A12")

    assert await list_names(search=search) == ["អាវ\u200bយឺត ខ្មៅ A12"]


async def test_search_treats_sql_wildcards_as_text(create_product, shirt, list_names):
    await create_product(name="100% cotton")

    assert await list_names(search="%") == ["100% cotton"]


async def test_search_finds_a_renamed_product(client, shirt, list_names):
    await client.patch(f"/products/{shirt['id']}", json={"name": "Polo"})

    assert await list_names(search="polo") == ["Polo"]


async def test_changed_since_omits_unchanged_products(sync_cursor, create_product, list_names):
    await create_product(name="New")

    assert await list_names(changedSince=sync_cursor) == ["New"]


async def test_changed_since_reports_new_combination_stock(client, shirt, sync_cursor, list_names):
    body = {"combinationStocks": [{"optionLabels": ["M", "Black"], "stock": 9}]}

    await client.patch(f"/products/{shirt['id']}", json=body)

    assert await list_names(changedSince=sync_cursor) == ["Shirt"]


async def test_changed_since_reports_a_deletion(client, shirt, sync_cursor):
    await client.delete(f"/products/{shirt['id']}")

    page = (await client.get("/products", params={"changedSince": sync_cursor})).json()

    assert (page["items"], page["deletedIds"]) == ([], [shirt["id"]])
