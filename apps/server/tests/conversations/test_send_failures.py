import asyncio

import pytest

from dev.fake_channel import FakeApiError
from dev.fake_graph.errors import build_graph_error


@pytest.fixture
def fail_reply(page, page_conversation, send_reply, run_jobs, get_last_message):
    """Send a Messenger reply that the provider answers with `fault`, and return it."""

    async def fail_reply(fault="server_error"):
        await run_jobs()
        page.inject_fault(fault)
        await send_reply(page_conversation)
        await run_jobs()
        return await get_last_message()

    return fail_reply


@pytest.mark.parametrize(
    ("code", "subcode", "expected_reason"),
    [
        (1, None, "outcome_unknown"),
        (10, 2018278, "window_closed"),
        (10, 2018300, "thread_controlled"),
        (551, None, "customer_blocked"),
        (190, None, "channel_error"),
    ],
)
async def test_provider_error_fails_the_message_with_a_reason(
    fail_reply, code, subcode, expected_reason
):
    message = await fail_reply(build_graph_error(code, subcode))

    assert (message["status"], message["failureReason"]) == ("failed", expected_reason)


async def test_response_without_a_message_id_is_not_sent(fail_reply):
    message = await fail_reply(FakeApiError(200, {"recipient_id": "1001"}))

    assert (message["status"], message["failureReason"]) == ("failed", "outcome_unknown")


async def test_failed_reply_leaves_the_customer_unanswered(fail_reply, list_conversations):
    await fail_reply()

    [conversation] = await list_conversations(filter="needs_reply")
    assert conversation["isLastMessageFailed"] is True


async def test_blocking_customer_flags_only_the_conversation(fail_reply, list_conversations):
    await fail_reply(build_graph_error(551))

    [conversation] = await list_conversations()
    assert (conversation["isBlocked"], conversation["channelStatus"]) == (True, "connected")


async def test_revoked_token_pushes_a_channel_error(
    bot, conversation, send_reply, run_jobs, events
):
    bot.revoke_token()
    await send_reply(conversation)

    await run_jobs()

    assert (await events.receive("channel.status"))["status"] == "error"


async def test_unlinking_fails_a_queued_message(
    client, conversation, send_reply, run_jobs, get_last_message
):
    await send_reply(conversation)
    await client.delete(f"/channels/{conversation['channelId']}")

    await run_jobs()

    assert (await get_last_message())["status"] == "failed"


async def test_providers_window_refusal_closes_the_window(
    fail_reply, page_conversation, post_reply
):
    await fail_reply(build_graph_error(10, 2018278))

    response = await post_reply(page_conversation)

    assert response.json()["code"] == "reply_window_closed"


async def test_new_message_reopens_a_refused_window(
    fail_reply, page, page_conversation, post_reply
):
    await fail_reply(build_graph_error(10, 2018278))

    await page.send_text("1001", "Still there?")

    assert (await post_reply(page_conversation)).status_code == 201


async def test_retry_returns_the_message_as_sending(client, fail_reply):
    message = await fail_reply()

    retried = (await client.post(f"/messages/{message['id']}/retry")).json()

    assert (retried["status"], retried["failureReason"]) == ("sending", None)


async def test_parallel_retries_send_once(client, page, fail_reply, run_jobs):
    url = f"/messages/{(await fail_reply())['id']}/retry"

    await asyncio.gather(client.post(url), client.post(url))
    await run_jobs()

    assert len(page.received) == 1


async def test_retry_of_a_sent_message_sends_nothing(
    client, bot, conversation, send_reply, run_jobs
):
    message = await send_reply(conversation)
    await run_jobs()

    await client.post(f"/messages/{message['id']}/retry")
    await run_jobs()

    assert len(bot.received) == 1


async def test_retry_after_the_window_is_refused(client, fail_reply, advance_clock):
    message = await fail_reply()
    advance_clock(hours=25)

    response = await client.post(f"/messages/{message['id']}/retry")

    assert (response.status_code, response.json()["code"]) == (409, "reply_window_closed")


async def test_inbound_message_is_not_retryable(client, conversation):
    response = await client.post(f"/messages/{conversation['lastMessageId']}/retry")

    assert response.json()["code"] == "message_not_retryable"
