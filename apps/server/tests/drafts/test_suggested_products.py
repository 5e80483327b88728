async def test_only_products_under_discussion_are_suggested(
    client, create_product, receive_message
):
    scarf = await create_product(name="Silk scarf")
    await create_product(name="Hat")
    conversation = await receive_message("យកកន្សែងសូត្រមួយ")

    response = await client.get(f"/conversations/{conversation['id']}/suggested-products")

    assert response.json()["items"] == [{"productId": scarf["id"]}]


async def test_product_added_after_indexing_is_suggested(client, create_product, receive_message):
    conversation = await receive_message("one silk scarf please")
    path = f"/conversations/{conversation['id']}/suggested-products"
    await client.get(path)

    scarf = await create_product(name="Silk scarf")

    assert (await client.get(path)).json()["items"] == [{"productId": scarf["id"]}]
