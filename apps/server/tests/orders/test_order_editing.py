import pytest


@pytest.fixture
def edit_order(client):
    """Apply `changes` and return the order as a later request reads it."""

    async def edit_order(order, **changes):
        (await client.patch(f"/orders/{order['id']}", json=changes)).raise_for_status()
        return (await client.get(f"/orders/{order['id']}")).json()

    return edit_order


async def test_new_lines_replace_the_old_ones(create_product, create_order, edit_order):
    scarf_line = {"productId": (await create_product())["id"], "qty": 1}
    krama_line = {"productId": (await create_product(name="Krama"))["id"], "qty": 3}
    order = await create_order(lines=[scarf_line, krama_line])

    [line] = (await edit_order(order, lines=[krama_line]))["lines"]

    assert (line["name"], line["qty"]) == ("Krama", 3)


async def test_new_delivery_fee_changes_the_total(create_order, edit_order):
    order = await create_order(deliveryFee="1.50")

    assert (await edit_order(order, deliveryFee="0"))["total"] == "12.00"


async def test_quantity_edit_keeps_the_agreed_price(create_product, create_order, edit_order):
    product_id = (await create_product())["id"]
    order = await create_order(lines=[{"productId": product_id, "qty": 1, "unitPrice": "9"}])

    edited_order = await edit_order(order, lines=[{"productId": product_id, "qty": 2}])

    assert edited_order["total"] == "18.00"


async def test_omitted_field_keeps_its_value(create_order, edit_order):
    order = await create_order(recipientAddress="ផ្សារទួលទំពូង")

    assert (await edit_order(order, note="Call first"))["recipientAddress"] == "ផ្សារទួលទំពូង"


async def test_empty_text_clears_a_field(create_order, edit_order):
    order = await create_order(recipientPhone="012 345 678")

    assert (await edit_order(order, recipientPhone=""))["recipientPhone"] == ""


async def test_choosing_a_customer_makes_a_chat_order(create_order, edit_order, conversation):
    order = await create_order()

    edited_order = await edit_order(order, customerId=conversation["customer"]["id"])

    assert (edited_order["source"], edited_order["conversationId"]) == ("chat", conversation["id"])


async def test_removing_the_customer_makes_a_walk_in(create_order, edit_order, conversation):
    order = await create_order(source="chat", customerId=conversation["customer"]["id"])

    edited_order = await edit_order(order, customerId=None)

    assert (edited_order["source"], edited_order["customerName"]) == ("walk_in", None)


@pytest.mark.parametrize(
    ("status", "expected_code"),
    [("paid", "order_already_paid"), ("cancelled", "order_already_cancelled")],
)
async def test_final_order_cannot_be_edited(
    client, create_order, change_status, status, expected_code
):
    order = await create_order()
    await change_status(order, status)

    response = await client.patch(f"/orders/{order['id']}", json={"note": "Late"})

    assert (response.status_code, response.json()["code"]) == (409, expected_code)
