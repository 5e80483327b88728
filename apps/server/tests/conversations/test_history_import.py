from datetime import timedelta
from functools import partial

import pytest

from mouy.core.clock import get_current_time


@pytest.fixture
def hour_ago():
    return get_current_time() - timedelta(hours=1)


@pytest.fixture
def import_history(run_job):
    return lambda: run_job("conversations.import_history")


@pytest.fixture
async def imported_conversation(page, hour_ago, import_history, find_conversation):
    page.add_customer("1001", "Chan Bopha")
    page.add_history("1001", "How much?", sent_at=hour_ago)
    page.add_history("1001", "$12", "out", sent_at=hour_ago + timedelta(minutes=1))
    await import_history()
    return await find_conversation(page)


async def test_both_directions_are_imported_in_order(imported_conversation, list_messages):
    messages = await list_messages(imported_conversation)

    contents = [(item["direction"], item["text"]) for item in messages]
    assert contents == [("in", "How much?"), ("out", "$12")]


async def test_imported_messages_are_not_unread(imported_conversation):
    assert imported_conversation["unreadCount"] == 0


async def test_imported_customer_has_their_name(imported_conversation):
    assert imported_conversation["customer"]["name"] == "Chan Bopha"


async def test_imported_message_opens_the_window(imported_conversation, post_reply):
    assert (await post_reply(imported_conversation)).status_code == 201


async def test_message_that_arrived_by_webhook_is_not_duplicated(
    page, hour_ago, import_history, find_conversation, list_messages
):
    mid = await page.send_text("1001", "How much?", sent_at=hour_ago)
    page.add_history("1001", "How much?", sent_at=hour_ago, id=mid)

    await import_history()

    assert len(await list_messages(await find_conversation(page))) == 1


async def test_message_whose_webhook_was_lost_is_unread(
    page, advance_clock, import_history, find_conversation
):
    advance_clock(seconds=5)
    page.add_history("1001", "How much?")

    await import_history()

    assert (await find_conversation(page))["unreadCount"] == 1


async def test_unconfirmed_send_is_not_duplicated(
    page, page_conversation, send_reply, import_history, list_messages
):
    await send_reply(page_conversation, "In stock")
    page.add_history("1001", "In stock", "out")

    await import_history()

    assert len(await list_messages(page_conversation)) == 2


async def test_relinking_does_not_duplicate_our_caption(
    page, page_conversation, upload_media, send_reply, link_messenger, import_history, list_messages
):
    photo = await upload_media()
    await send_reply(page_conversation, "Silk scarf", kind="image", mediaId=photo["id"])
    page.add_history("1001", "Silk scarf", "out")
    await link_messenger(page)

    await import_history()

    assert len(await list_messages(page_conversation)) == 2


@pytest.fixture
def two_history_pages(page, hour_ago):
    for customer_id in "123456":
        page.add_history(customer_id, "Hello", sent_at=hour_ago)


@pytest.mark.usefixtures("two_history_pages")
async def test_import_follows_the_cursor(import_history, list_conversations):
    await import_history()

    assert len(await list_conversations()) == 6


async def test_rate_limited_import_resumes(
    page, hour_ago, import_history, advance_clock, list_conversations
):
    page.add_history("1001", "How much?", sent_at=hour_ago)
    page.inject_fault("rate_limit")
    await import_history()

    advance_clock(seconds=61)
    await import_history()

    assert len(await list_conversations()) == 1


@pytest.fixture
def run_imports(run_job_repeatedly):
    return partial(run_job_repeatedly, "conversations.import_history")


async def test_import_ends_after_five_failed_attempts(page, run_imports, list_conversations):
    page.add_history("1001", "How much?")
    page.inject_fault("rate_limit", count=5)

    await run_imports(6)

    assert await list_conversations() == []


async def test_relinking_restarts_an_import_that_ended(
    page, run_imports, link_messenger, list_conversations
):
    page.add_history("1001", "How much?")
    page.inject_fault("rate_limit", count=5)
    await run_imports(5)

    await link_messenger(page)
    await run_imports(1)

    assert len(await list_conversations()) == 1
