HEADERS = {"Idempotency-Key": "operation-1"}


async def test_repeated_creation_returns_the_stored_response(
    client, build_order_body, change_status
):
    body = await build_order_body()
    first_response = await client.post("/orders", json=body, headers=HEADERS)
    await change_status(body, "confirmed")

    response = await client.post("/orders", json=body, headers=HEADERS)

    assert (response.status_code, response.json()) == (201, first_response.json())


async def test_repeated_order_id_changes_nothing(create_order):
    first_order = await create_order(note="first")

    order = await create_order(id=first_order["id"], note="second")

    assert order == first_order


async def test_repeated_payment_succeeds_instead_of_conflicting(create_order, change_status):
    order = await create_order()
    await change_status(order, "paid", headers=HEADERS)

    response = await change_status(order, "paid", headers=HEADERS)

    assert response.status_code == 200


async def test_repeated_edit_does_not_undo_a_later_edit(client, create_order):
    url = f"/orders/{(await create_order())['id']}"
    await client.patch(url, json={"note": "first"}, headers=HEADERS)
    await client.patch(url, json={"note": "second"}, headers={"Idempotency-Key": "operation-2"})

    await client.patch(url, json={"note": "first"}, headers=HEADERS)

    assert (await client.get(url)).json()["note"] == "second"
