import pytest

BLACK_M = ["M", "Black"]
WHITE_M = ["M", "White"]


@pytest.fixture
def update_shirt(client, shirt):
    async def update_shirt(**fields):
        return await client.patch(f"/products/{shirt['id']}", json=fields)

    return update_shirt


@pytest.fixture
def rename_colours(shirt, update_shirt):
    async def rename_colours(colours, renames):
        shirt["options"][1]["values"] = [{"label": colour} for colour in colours]
        combination_renames = [
            {"previousLabels": ["M", previous_colour], "optionLabels": ["M", colour]}
            for previous_colour, colour in renames.items()
        ]
        await update_shirt(options=shirt["options"], combinationRenames=combination_renames)

    return rename_colours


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


@pytest.mark.parametrize(
    ("colours", "renames", "expected_stocks"),
    [
        (["Navy", "White"], {"Black": "Navy"}, {"M Navy": 3, "M White": 5}),
        (["White"], {"Black": "White"}, {"M White": 3}),
        (["White", "Black"], {"Black": "White", "White": "Black"}, {"M Black": 5, "M White": 3}),
    ],
)
async def test_renamed_value_keeps_its_stock(
    rename_colours, get_shirt_stocks, colours, renames, expected_stocks
):
    await rename_colours(colours, renames)

    assert await get_shirt_stocks() == expected_stocks


async def test_payment_reduces_a_combination_that_was_renamed_after_the_order(
    shirt, create_order, change_status, rename_colours, get_shirt_stocks
):
    order = await create_order(
        lines=[{"productId": shirt["id"], "optionLabels": BLACK_M, "qty": 2}]
    )
    await rename_colours(["Navy", "White"], {"Black": "Navy"})

    await change_status(order, "paid")

    assert await get_shirt_stocks() == {"M Navy": 1, "M White": 5}


@pytest.mark.parametrize("labels", [["M"], ["M", "Red"], ["Black", "M"]])
async def test_stock_of_an_unknown_combination_is_refused(update_shirt, labels):
    response = await update_shirt(combinationStocks=[{"optionLabels": labels, "stock": 1}])

    assert (response.status_code, response.json()["code"]) == (422, "invalid_option_labels")
