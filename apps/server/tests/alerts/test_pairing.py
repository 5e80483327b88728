import re

import pytest

from mouy.alerts.models import PairingCode


@pytest.mark.usefixtures("page")
async def test_shop_with_only_messenger_needs_a_bot(get_alert_settings):
    assert (await get_alert_settings())["status"] == "needs_bot"


async def test_pairing_requires_a_bot(client):
    assert (await client.post("/alerts/pairing")).json()["code"] == "telegram_bot_required"


async def test_pairing_url_starts_the_bot(client, bot):
    pairing = (await client.post("/alerts/pairing")).json()

    assert re.fullmatch(rf"https://t\.me/{bot.username}\?start=[\w-]{{32}}", pairing["pairingUrl"])


@pytest.mark.usefixtures("used_pairing_command")
async def test_settings_show_the_paired_account(get_alert_settings):
    settings = await get_alert_settings()

    assert (settings["status"], settings["accountName"]) == ("paired", "Sokha")


async def test_bot_confirms_the_pairing(bot, seller_chat_id, create_pairing_command, run_jobs):
    await bot.send_text(seller_chat_id, await create_pairing_command())
    await run_jobs()

    assert bot.received[0].text.startswith("Alerts are on.")


async def test_pairing_message_is_no_conversation_even_if_repeated(
    bot, seller_chat_id, used_pairing_command, list_conversations
):
    await bot.send_text(seller_chat_id, used_pairing_command)

    assert await list_conversations() == []


async def test_sender_of_used_code_is_an_ordinary_customer(used_pairing_command, receive_message):
    assert (await receive_message(used_pairing_command))["unreadCount"] == 1


async def test_sender_of_used_code_receives_no_alert(
    bot, seller_chat_id, used_pairing_command, receive_message, send_due_alerts
):
    await receive_message(used_pairing_command)

    await send_due_alerts()

    assert [message.customer_id for message in bot.received] == [seller_chat_id]


async def test_guessed_code_does_not_pair(
    create_pairing_command, receive_message, get_alert_settings
):
    await create_pairing_command()

    await receive_message("/start " + "a" * 32)

    assert (await get_alert_settings())["status"] == "unpaired"


async def test_expired_code_does_not_pair(
    create_pairing_command, receive_message, get_alert_settings, advance_clock
):
    command = await create_pairing_command()
    advance_clock(minutes=11)

    await receive_message(command)

    assert (await get_alert_settings())["status"] == "unpaired"


async def test_replaced_code_does_not_pair(
    create_pairing_command, receive_message, get_alert_settings
):
    command = await create_pairing_command()
    await create_pairing_command()

    await receive_message(command)

    assert (await get_alert_settings())["status"] == "unpaired"


async def test_code_sent_to_another_bot_does_not_pair(
    create_pairing_command, link_telegram, other_client, get_alert_settings
):
    other_bot = await link_telegram(client=other_client)

    await other_bot.send_text("1001", await create_pairing_command())

    assert (await get_alert_settings())["status"] == "unpaired"


@pytest.mark.parametrize(("age_hours", "expected_count"), [(23, 1), (25, 0)])
async def test_code_is_deleted_a_day_after_it_has_expired(
    create_pairing_command, advance_clock, run_job, count_rows, age_hours, expected_count
):
    await create_pairing_command()
    advance_clock(hours=age_hours)

    await run_job("alerts.delete_expired_codes")

    assert await count_rows(PairingCode) == expected_count
