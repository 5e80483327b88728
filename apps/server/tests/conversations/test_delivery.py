import asyncio
import math

import pytest

from dev.fake_telegram.errors import build_telegram_error


def list_received_texts(channel):
    return [message.text for message in channel.received]


@pytest.fixture
def exhaust_retries(recover_sends):
    async def exhaust_retries():
        for _ in range(7):
            await recover_sends(after_seconds=60)

    return exhaust_retries


async def test_parallel_workers_send_once_and_in_order(bot, conversation, send_reply, run_job):
    await send_reply(conversation, "One")
    await send_reply(conversation, "Two")
    await send_reply(conversation, "Three")
    arguments = {"conversation_id": conversation["id"]}

    await asyncio.gather(*[run_job("conversations.send_messages", **arguments) for _ in range(6)])

    assert list_received_texts(bot) == ["One", "Two", "Three"]


async def test_rate_limit_delays_the_conversation_for_retry_after(
    bot, conversation, send_reply, run_jobs, recover_sends
):
    await send_reply(conversation, "One")
    await send_reply(conversation, "Two")
    bot.inject_fault(build_telegram_error(429, "Too Many Requests", retry_after=30))
    await run_jobs()

    await recover_sends(after_seconds=15)

    assert list_received_texts(bot) == []


async def test_order_holds_after_a_rate_limit(
    bot, conversation, send_reply, run_jobs, advance_clock
):
    await send_reply(conversation, "One")
    await send_reply(conversation, "Two")
    bot.inject_fault("rate_limit")
    await run_jobs()

    advance_clock(seconds=2)
    await run_jobs()

    assert list_received_texts(bot) == ["One", "Two"]


async def test_rate_limited_bot_does_not_delay_another_shop(
    bot, conversation, other_client, link_telegram, receive_message, send_reply, run_jobs
):
    other_bot = await link_telegram(client=other_client)
    other_conversation = await receive_message(channel=other_bot, client=other_client)
    bot.inject_fault("rate_limit", count=math.inf)
    await send_reply(conversation)
    await send_reply(other_conversation, "In stock", client=other_client)

    await run_jobs()

    assert list_received_texts(other_bot) == ["In stock"]


async def test_lasting_rate_limit_fails_the_message(
    bot, conversation, send_reply, exhaust_retries, get_last_message
):
    bot.inject_fault("rate_limit", count=math.inf)
    await send_reply(conversation)

    await exhaust_retries()

    message = await get_last_message()
    assert (message["status"], message["failureReason"]) == ("failed", "rate_limited")


async def test_unknown_outcome_is_never_sent_again(bot, conversation, send_reply, exhaust_retries):
    bot.inject_fault("server_error")
    await send_reply(conversation)

    await exhaust_retries()

    assert bot.received == []


async def test_lost_job_is_recovered(bot, conversation, send_reply, job_queue, recover_sends):
    await send_reply(conversation, "In stock")
    job_queue.jobs.clear()

    await recover_sends(after_seconds=5)

    assert list_received_texts(bot) == ["In stock"]


async def test_lost_retry_is_recovered(
    bot, conversation, send_reply, run_jobs, job_queue, recover_sends
):
    bot.inject_fault("rate_limit")
    await send_reply(conversation, "In stock")
    await run_jobs()
    job_queue.jobs.clear()

    await recover_sends(after_seconds=5)

    assert list_received_texts(bot) == ["In stock"]


async def test_message_waits_for_the_claimed_one(
    bot, conversation, start_unanswered_send, send_reply, recover_sends
):
    await start_unanswered_send(bot, conversation, "One")
    await send_reply(conversation, "Two")

    await recover_sends(after_seconds=5)

    assert list_received_texts(bot) == ["One"]


async def test_expired_claim_fails_with_an_unknown_outcome(
    bot, conversation, start_unanswered_send, recover_sends, get_last_message
):
    await start_unanswered_send(bot, conversation)

    await recover_sends(after_seconds=60)

    message = await get_last_message()
    assert (message["status"], message["failureReason"]) == ("failed", "outcome_unknown")


async def test_expired_claim_releases_only_the_next_message(
    bot, conversation, start_unanswered_send, send_reply, recover_sends
):
    await start_unanswered_send(bot, conversation, "One")
    await send_reply(conversation, "Two")

    await recover_sends(after_seconds=60)

    assert list_received_texts(bot) == ["One", "Two"]
