"""Each test starts at noon on 2027-01-08 in Phnom Penh."""

from datetime import datetime


async def test_inbound_messages_and_their_conversations_are_counted(receive_message, get_dashboard):
    await receive_message("Hello", customer_id="1001")
    await receive_message("How much?", customer_id="1001")
    await receive_message("Hello", customer_id="1002")

    dashboard = await get_dashboard()

    assert (dashboard["conversationCount"], dashboard["receivedMessageCount"]) == (2, 3)


async def test_reply_is_not_counted(conversation, send_reply, get_dashboard):
    await send_reply(conversation, "It is $12")

    assert (await get_dashboard())["receivedMessageCount"] == 1


async def test_message_before_the_period_is_not_counted(receive_message, get_dashboard):
    await receive_message("Hello", sent_at=datetime.fromisoformat("2027-01-07T23:59+07:00"))

    assert (await get_dashboard("today"))["receivedMessageCount"] == 0


async def test_message_to_another_shop_is_not_counted(conversation, get_dashboard, other_client):
    assert (await get_dashboard(client=other_client))["receivedMessageCount"] == 0
