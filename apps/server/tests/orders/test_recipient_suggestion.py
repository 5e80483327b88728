from datetime import UTC, datetime

import pytest

BEFORE_ORDER = datetime(2026, 3, 1, tzinfo=UTC)


@pytest.fixture
def get_suggestion(client, conversation):
    async def get_suggestion():
        url = f"/customers/{conversation['customerId']}/recipient-suggestion"
        return (await client.get(url)).raise_for_status().json()

    return get_suggestion


@pytest.fixture
def create_past_order(create_order, conversation):
    async def create_past_order(**fields):
        return await create_order(
            source="chat",
            customerId=conversation["customerId"],
            createdAt="2026-03-02T00:00:00Z",
            **fields,
        )

    return create_past_order


async def test_new_customer_has_no_suggestion(get_suggestion):
    assert await get_suggestion() == {"phone": None, "address": None, "deliveryZoneId": None}


async def test_details_of_the_last_order_are_suggested(
    create_delivery_zone, create_past_order, get_suggestion
):
    zone = await create_delivery_zone(name="Phnom Penh")
    await create_past_order(recipientPhone="096 234 5678", recipientAddress="Old house")
    await create_past_order(
        recipientPhone="012 345 678", recipientAddress="Street 271", deliveryZoneName="Phnom Penh"
    )

    assert await get_suggestion() == {
        "phone": "+85512345678",
        "address": "Street 271",
        "deliveryZoneId": zone["id"],
    }


async def test_order_without_delivery_details_is_skipped(create_past_order, get_suggestion):
    await create_past_order(recipientAddress="Street 271")
    await create_past_order()

    assert (await get_suggestion())["address"] == "Street 271"


@pytest.mark.parametrize(
    "text",
    [
        "my number is 012 345 678",
        "លេខខ្ញុំ០១២៣៤៥៦៧៨ណា",
        "+855 012-345-678",
        "012.345.678 / 096 234 5678",
        "012\u200b345\u200b678",
    ],
)
async def test_phone_number_in_the_chat_is_suggested(receive_message, get_suggestion, text):
    await receive_message(text)

    assert (await get_suggestion())["phone"] == "+85512345678"


async def test_shared_contact_is_suggested(bot, get_suggestion):
    await bot.send_contact("1001", "85512345678")

    assert (await get_suggestion())["phone"] == "+85512345678"


async def test_location_is_suggested_as_a_map_link(bot, get_suggestion):
    await bot.send_location("1001", 11.5564, 104.9282)

    assert (await get_suggestion())["address"] == "https://maps.google.com/?q=11.556400,104.928200"


async def test_number_that_the_seller_sent_is_ignored(send_reply, conversation, get_suggestion):
    await send_reply(conversation, "Call us on 012 345 678")

    assert (await get_suggestion())["phone"] is None


async def test_number_sent_after_the_last_order_takes_precedence(
    create_past_order, receive_message, get_suggestion
):
    await create_past_order(recipientPhone="012 345 678")
    await receive_message("new number 096 234 5678")

    assert (await get_suggestion())["phone"] == "+855962345678"


async def test_last_order_takes_precedence_over_an_earlier_message(
    create_past_order, receive_message, get_suggestion
):
    await receive_message("096 234 5678", sent_at=BEFORE_ORDER)
    await create_past_order(recipientPhone="012 345 678")

    assert (await get_suggestion())["phone"] == "+85512345678"


async def test_saved_address_takes_precedence_over_the_last_order(
    client, conversation, create_past_order, get_suggestion
):
    await create_past_order(recipientAddress="Street 271")
    await client.patch(f"/customers/{conversation['customerId']}", json={"address": "Toul Kork"})

    assert (await get_suggestion())["address"] == "Toul Kork"


@pytest.mark.parametrize("text", ["ដឹកមកសៀមរាបប៉ុន្មាន", "size M សៀមរាប ok"])
async def test_zone_named_in_khmer_is_suggested(
    create_delivery_zone, receive_message, get_suggestion, text
):
    zone = await create_delivery_zone(name="សៀមរាប")
    await receive_message(text)

    assert (await get_suggestion())["deliveryZoneId"] == zone["id"]


async def test_longest_zone_name_is_chosen(create_delivery_zone, receive_message, get_suggestion):
    await create_delivery_zone(name="Phnom Penh")
    zone = await create_delivery_zone(name="Outside Phnom Penh")
    await receive_message("I live outside phnom penh")

    assert (await get_suggestion())["deliveryZoneId"] == zone["id"]


@pytest.mark.parametrize(
    ("zone_name", "text"), [("Kep", "I kept the receipt"), ("កែប", "សុំកែប្រែទំហំ")]
)
async def test_zone_name_inside_a_word_is_ignored(
    create_delivery_zone, receive_message, get_suggestion, zone_name, text
):
    await create_delivery_zone(name=zone_name)
    await receive_message(text)

    assert (await get_suggestion())["deliveryZoneId"] is None
