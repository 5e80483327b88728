import pytest

from dev.processes import wait_until
from dev.sample_media import create_image
from mouy.core.transaction import get_shop_topic


@pytest.fixture(autouse=True)
def pair_seller(used_pairing_command):
    """Pair before any other fixture delivers a message."""


@pytest.fixture
def receive_burst(receive_message, send_due_alerts, advance_clock):
    """Deliver one message a second from different customers, with the scheduler running."""

    async def receive_burst(message_count):
        for index in range(message_count):
            await receive_message(customer_id=str(1001 + index))
            await send_due_alerts()
            advance_clock(seconds=1)
        advance_clock(seconds=60)
        await send_due_alerts()

    return receive_burst


@pytest.fixture
def close_socket(events, context, shop_id):
    """Close the shop's socket, and wait until the API has unsubscribed."""

    async def is_unsubscribed():
        return not await context.redis.pubsub_channels(get_shop_topic(shop_id))

    async def close_socket():
        await events.socket.close()
        await wait_until(is_unsubscribed)

    return close_socket


async def test_alert_has_name_snippet_and_link(bot, settings, receive_message, send_due_alerts):
    conversation = await receive_message("Any silk\nscarves?")

    await send_due_alerts()

    link = f"{settings.public_base_url}/open/conversations/{conversation['id']}"
    assert bot.received[0].text == f"New message\n\nDara: Any silk scarves?\n{link}"


async def test_link_forwards_to_the_app(anonymous_client, conversation):
    response = await anonymous_client.get(f"/open/conversations/{conversation['id']}")

    assert response.headers["location"] == f"mouy://conversations/{conversation['id']}"


async def test_messenger_message_raises_an_alert(bot, page, receive_message, send_due_alerts):
    await receive_message("Hello from Facebook", channel=page)

    await send_due_alerts()

    assert "Hello from Facebook" in bot.received[0].text


async def test_alert_quotes_the_customer_after_an_automatic_reply(
    bot, page, receive_message, send_due_alerts
):
    await receive_message("Are you open?", channel=page)
    echo = page.build_event(page.id, {"text": "Thanks for writing!", "is_echo": True})
    await page.deliver_events([{**echo, "recipient": {"id": "1001"}}])

    await send_due_alerts()

    assert "Dara: Are you open?" in bot.received[0].text


async def test_photo_is_labelled_in_the_shop_language(client, bot, send_due_alerts):
    await client.patch("/shop", json={"language": "km"})
    await bot.send_photo("1001", create_image())

    await send_due_alerts()

    assert "Dara: រូបភាព" in bot.received[0].text


async def test_burst_of_30_messages_causes_two_alerts(bot, receive_burst):
    await receive_burst(30)

    assert len(bot.received) == 2


async def test_batched_alert_counts_the_unlisted_customers(bot, receive_burst):
    await receive_burst(8)

    assert bot.received[-1].text.endswith("and 2 more")


@pytest.mark.usefixtures("conversation")
async def test_message_is_reported_once(bot, send_due_alerts, advance_clock):
    await send_due_alerts()
    advance_clock(seconds=61)

    await send_due_alerts()

    assert len(bot.received) == 1


@pytest.mark.usefixtures("events", "conversation")
async def test_no_alert_while_a_socket_is_open(bot, send_due_alerts):
    await send_due_alerts()

    assert bot.received == []


@pytest.mark.usefixtures("events", "conversation")
async def test_message_sent_to_a_dead_socket_is_reported_when_it_closes(
    bot, send_due_alerts, advance_clock, close_socket
):
    advance_clock(seconds=40)
    await send_due_alerts()
    await close_socket()

    await send_due_alerts()

    assert len(bot.received) == 1


@pytest.mark.usefixtures("events", "conversation")
async def test_no_alert_if_the_socket_outlived_the_ping_timeout(
    bot, send_due_alerts, advance_clock, close_socket
):
    advance_clock(seconds=46)
    await send_due_alerts()
    await close_socket()

    await send_due_alerts()

    assert bot.received == []


async def test_no_alert_for_the_paired_chat(bot, seller_chat_id, receive_message, send_due_alerts):
    await receive_message(customer_id=seller_chat_id)

    await send_due_alerts()

    assert bot.received == []


async def test_no_alert_for_another_shop(bot, link_telegram, other_client, send_due_alerts):
    other_bot = await link_telegram(client=other_client)
    await other_bot.send_text("1001", "Hello")

    await send_due_alerts()

    assert bot.received == []


async def test_no_alert_after_unpairing(client, bot, receive_message, send_due_alerts):
    await client.delete("/alerts/pairing")
    await receive_message()

    await send_due_alerts()

    assert bot.received == []


@pytest.mark.usefixtures("conversation")
async def test_failed_alert_is_retried_after_the_interval(bot, send_due_alerts, advance_clock):
    bot.inject_fault("rate_limit", operation="sendMessage")
    await send_due_alerts()
    advance_clock(seconds=61)

    await send_due_alerts()

    assert len(bot.received) == 1


@pytest.mark.usefixtures("conversation")
async def test_blocked_bot_shows_in_settings(
    bot, seller_chat_id, send_due_alerts, get_alert_settings
):
    await bot.block_shop(seller_chat_id)

    await send_due_alerts()

    assert (await get_alert_settings())["status"] == "bot_blocked"


async def test_failed_alert_leaves_the_conversation_unchanged(
    bot, shop_id, conversation, run_job, get_conversation
):
    bot.inject_fault("server_error")

    await run_job("alerts.send_alert", shop_id=shop_id)

    assert await get_conversation(conversation) == conversation
