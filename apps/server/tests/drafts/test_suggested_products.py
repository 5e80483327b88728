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


async def test_shop_name_in_a_reply_suggests_no_product(
    client, create_product, conversation, send_reply
):
    await create_product(name="Silk scarf")
    hat = await create_product(name="Hat")
    await send_reply(conversation, "Sokha Silk\nOrder #1\n1 × Hat")

    response = await client.get(f"/conversations/{conversation['id']}/suggested-products")

    assert response.json()["items"] == [{"productId": hat["id"]}]
