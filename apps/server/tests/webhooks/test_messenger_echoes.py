import pytest

BUSINESS_SUITE_APP_ID = 263902037430900


@pytest.fixture
def business_suite_echo(page):
    content = {"text": "In stock", "is_echo": True, "app_id": BUSINESS_SUITE_APP_ID}
    return {**page.build_event(page.id, content), "recipient": {"id": "1001"}}


async def test_business_suite_reply_is_pushed_as_sent(
    page, page_conversation, business_suite_echo, events
):
    await page.deliver_events([business_suite_echo])

    message = await events.receive("message.new")
    assert (message["direction"], message["status"], message["text"]) == ("out", "sent", "In stock")


async def test_business_suite_reply_answers_the_customer(
    page, page_conversation, business_suite_echo, get_conversation
):
    await page.deliver_events([business_suite_echo])

    assert (await get_conversation(page_conversation))["needsReply"] is False


async def test_echo_changes_neither_unread_count_nor_window(
    page, page_conversation, business_suite_echo, get_conversation
):
    await page.deliver_events([business_suite_echo])

    updated = await get_conversation(page_conversation)
    assert updated["unreadCount"] == 1
    assert updated["replyWindowEndsAt"] == page_conversation["replyWindowEndsAt"]


async def test_redelivered_echo_is_stored_once(
    page, business_suite_echo, find_conversation, list_messages
):
    await page.deliver_events([business_suite_echo, business_suite_echo])

    assert len(await list_messages(await find_conversation(page))) == 1


async def test_echo_alone_opens_no_window(page, business_suite_echo, find_conversation, post_reply):
    await page.deliver_events([business_suite_echo])

    response = await post_reply(await find_conversation(page))

    assert response.json()["code"] == "reply_window_closed"


async def test_echo_between_messages_of_one_batch_keeps_the_unread_count(
    page, business_suite_echo, find_conversation
):
    first, second = page.build_event("1001", {"text": "A"}), page.build_event("1001", {"text": "B"})

    await page.deliver_events([first, business_suite_echo, second])

    assert (await find_conversation(page))["unreadCount"] == 2


async def test_own_echo_after_the_response_adds_no_message(
    page, page_conversation, send_reply, run_jobs, list_messages
):
    await send_reply(page_conversation)
    await run_jobs()

    await page.deliver_echo(page.received[0])

    messages = await list_messages(page_conversation)
    assert [item["status"] for item in messages] == ["received", "sent"]


async def test_own_echo_before_the_response_marks_the_message_sent(
    page, page_conversation, start_unanswered_send, list_messages
):
    await start_unanswered_send(page, page_conversation)

    await page.deliver_echo(page.received[0])

    messages = await list_messages(page_conversation)
    assert [item["status"] for item in messages] == ["received", "sent"]


async def test_own_echo_corrects_an_unknown_outcome(
    page, page_conversation, start_unanswered_send, recover_sends, get_last_message
):
    await start_unanswered_send(page, page_conversation)
    await recover_sends(after_seconds=60)

    await page.deliver_echo(page.received[0])

    message = await get_last_message()
    assert (message["status"], message["failureReason"], message["version"]) == ("sent", None, 2)
