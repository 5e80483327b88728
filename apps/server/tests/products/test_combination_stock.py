import pytest

BLACK_M = ["M", "Black"]
WHITE_M = ["M", "White"]


@pytest.fixture
def update_shirt(client, shirt):
    async def update_shirt(**fields):
        return await client.patch(f"/products/{shirt['id']}", json=fields)

    return update_shirt


@pytest.fixture
def get_shirt_stocks(client, shirt):
    async def get_shirt_stocks():
        rows = (await client.get(f"/products/{shirt['id']}")).json()["combinationStocks"]
        return {" ".join(row["optionLabels"]): row["stock"] for row in rows}

    return get_shirt_stocks


async def test_changing_one_combination_keeps_the_others(update_shirt, get_shirt_stocks):
    await update_shirt(combinationStocks=[{"optionLabels": BLACK_M, "stock": 9}])

    assert await get_shirt_stocks() == {"M Black": 9, "M White": 5}


async def test_null_stock_stops_tracking_a_combination(update_shirt, get_shirt_stocks):
    await update_shirt(combinationStocks=[{"optionLabels": WHITE_M, "stock": None}])

    assert await get_shirt_stocks() == {"M Black": 3}


async def test_adding_an_option_value_keeps_stock(shirt, update_shirt, get_shirt_stocks):
    shirt["options"][0]["values"].append({"label": "S"})

    await update_shirt(options=shirt["options"])

    assert await get_shirt_stocks() == {"M Black": 3, "M White": 5}


async def test_removing_an_option_value_drops_only_its_stock(shirt, update_shirt, get_shirt_stocks):
    shirt["options"][1]["values"] = [{"label": "Black"}]

    await update_shirt(options=shirt["options"])

    assert await get_shirt_stocks() == {"M Black": 3}


async def test_reordering_the_options_keeps_stock(shirt, update_shirt, get_shirt_stocks):
    await update_shirt(options=shirt["options"][::-1])

    assert await get_shirt_stocks() == {"Black M": 3, "White M": 5}


async def test_renaming_an_option_keeps_stock(shirt, update_shirt, get_shirt_stocks):
    shirt["options"][1]["name"] = "Shade"

    await update_shirt(options=shirt["options"])

    assert await get_shirt_stocks() == {"M Black": 3, "M White": 5}


@pytest.mark.parametrize("labels", [["M"], ["M", "Red"], ["Black", "M"]])
async def test_stock_of_an_unknown_combination_is_refused(update_shirt, labels):
    response = await update_shirt(combinationStocks=[{"optionLabels": labels, "stock": 1}])

    assert (response.status_code, response.json()["code"]) == (422, "invalid_option_labels")
