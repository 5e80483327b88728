import pytest


async def test_total_is_lines_plus_delivery_fee(create_product, create_order):
    scarf = await create_product(price="12", discountType="percent", discountValue="10")

    order = await create_order(product_id=scarf["id"], qty=2, deliveryFee="1.50")

    assert order["total"] == "23.10"


async def test_new_order_is_pending(create_order):
    assert (await create_order())["status"] == "pending"


async def test_chat_order_names_its_customer_and_conversation(create_order, conversation):
    customer = conversation["customer"]

    order = await create_order(source="chat", customerId=customer["id"])

    assert order["customerName"] == customer["name"]
    assert order["conversationId"] == conversation["id"]


async def test_chat_order_requires_a_customer(client, build_order_body):
    response = await client.post("/orders", json=await build_order_body(source="chat"))

    assert response.status_code == 422


async def test_chat_order_cannot_be_created_as_paid(client, build_order_body, conversation):
    customer_id = conversation["customer"]["id"]
    body = await build_order_body(source="chat", customerId=customer_id, status="paid")

    assert (await client.post("/orders", json=body)).status_code == 422


@pytest.mark.parametrize(
    "fields",
    [
        {"qty": 0},
        {"qty": 1000},
        {"qty": 1.5},
        {"lines": []},
        {"deliveryFee": "-1"},
        {"note": "x" * 301},
        {"paymentMethod": "card"},
        {"status": "confirmed"},
        {"createdAt": "2026-03-01T08:00:00"},
        {"createdAt": "0001-01-01T00:00:00+07:00"},
    ],
)
async def test_invalid_field_is_refused(client, build_order_body, fields):
    response = await client.post("/orders", json=await build_order_body(**fields))

    assert response.status_code == 422


@pytest.mark.parametrize(
    ("typed_phone", "expected_phone"),
    [
        ("012 345 678", "+85512345678"),
        ("០៩៦ ២៣៤ ៥៦៧៨", "+855962345678"),
        ("+855 012-345-678", "+85512345678"),
        ("012 345 678 / 096 234 5678", "012 345 678 / 096 234 5678"),
    ],
)
async def test_only_a_single_phone_number_is_normalised(create_order, typed_phone, expected_phone):
    order = await create_order(recipientPhone=typed_phone)

    assert order["recipientPhone"] == expected_phone
