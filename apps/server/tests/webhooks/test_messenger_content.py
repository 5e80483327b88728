import pytest

from dev.sample_media import create_image


@pytest.fixture
def deliver_event(page):
    """Deliver a customer's event that has `fields` in place of a new message."""

    async def deliver_event(**fields):
        event = {**page.build_event("1001", {}), "message": None, **fields}
        (await page.deliver_events([event])).raise_for_status()

    return deliver_event


async def test_text_and_attachments_of_one_message_keep_their_order(
    page, run_jobs, find_conversation, list_messages
):
    attachments = [
        {"type": "image", "payload": {"url": page.add_file(create_image(100, 60))}},
        {"type": "sticker", "payload": {"url": page.add_file(create_image(200, 60))}},
    ]

    await page.deliver_events(
        [page.build_event("1001", {"text": "Hi", "attachments": attachments})]
    )
    await run_jobs()

    messages = await list_messages(await find_conversation(page))
    assert [(item["kind"], item["width"]) for item in messages] == [
        ("text", None),
        ("image", 100),
        ("image", 200),
    ]


async def test_shared_post_is_a_link(page, get_last_message):
    post = {"type": "post", "payload": {"url": "https://example.com/post", "title": "New scarves"}}

    await page.deliver_events([page.build_event("1001", {"attachments": [post]})])

    message = await get_last_message()
    assert message["link"] == {"url": "https://example.com/post", "title": "New scarves"}


async def test_postback_is_an_inbound_message(deliver_event, get_last_message):
    await deliver_event(postback={"title": "Get Started", "payload": "START"})

    message = await get_last_message()
    assert (message["direction"], message["text"]) == ("in", "Get Started")


async def test_postback_opens_the_reply_window(page, deliver_event, find_conversation, post_reply):
    await deliver_event(postback={"title": "Get Started", "payload": "START"})

    response = await post_reply(await find_conversation(page))

    assert response.status_code == 201


async def test_ad_referral_names_the_ad(deliver_event, get_last_message):
    await deliver_event(referral={"source": "ADS", "ads_context_data": {"ad_title": "Silk scarf"}})

    assert (await get_last_message())["link"]["title"] == "Silk scarf"


async def test_edit_with_a_lower_version_is_ignored(page, deliver_event, get_last_message):
    mid = await page.send_text("1001", "Size S")

    await deliver_event(message_edit={"mid": mid, "text": "Size L", "num_edit": "2"})
    await deliver_event(message_edit={"mid": mid, "text": "Size M", "num_edit": 1})

    assert (await get_last_message())["text"] == "Size L"


async def test_late_original_does_not_overwrite_its_edit(
    page, deliver_event, find_conversation, list_messages
):
    await deliver_event(message_edit={"mid": "m_1", "text": "Size L", "num_edit": 1})

    await deliver_event(message={"mid": "m_1", "text": "Size S"})

    messages = await list_messages(await find_conversation(page))
    assert [item["text"] for item in messages] == ["Size L"]


async def test_unsend_erases_text_and_media(
    page, deliver_event, run_jobs, find_conversation, list_messages
):
    mid = await page.send_photo("1001", create_image(), caption="Wrong chat")
    await run_jobs()

    await deliver_event(message={"mid": mid, "is_deleted": True})

    messages = await list_messages(await find_conversation(page))
    contents = [(item["isDeleted"], item["text"], item["mediaUrl"]) for item in messages]
    assert contents == [(True, None, None), (True, None, None)]


async def test_unsend_erases_the_snippet(page, deliver_event, find_conversation):
    mid = await page.send_text("1001", "Wrong chat")

    await deliver_event(message={"mid": mid, "is_deleted": True})

    assert (await find_conversation(page))["lastSnippet"] == ""


async def test_unsent_text_is_not_searchable(page, deliver_event, client):
    mid = await page.send_text("1001", "Wrong chat")

    await deliver_event(message={"mid": mid, "is_deleted": True})

    assert (await client.get("/search", params={"query": "wrong"})).json()["items"] == []


async def test_unsend_of_an_unknown_message_does_not_drop_its_batch(page, get_last_message):
    unsend = page.build_event("1001", {"is_deleted": True})

    await page.deliver_events([unsend, page.build_event("1001", {"text": "Hello"})])

    assert (await get_last_message())["text"] == "Hello"


async def test_edit_that_precedes_its_message_keeps_the_attachment(
    page, deliver_event, find_conversation, list_messages
):
    photo = {"type": "image", "payload": {"url": page.add_file(create_image())}}
    await deliver_event(message_edit={"mid": "m_1", "text": "Size L", "num_edit": 1})

    await deliver_event(message={"mid": "m_1", "text": "Size S", "attachments": [photo]})

    messages = await list_messages(await find_conversation(page))
    assert sorted(item["kind"] for item in messages) == ["image", "text"]


async def test_message_quotes_an_earlier_one_of_its_batch(page, get_last_message):
    original = page.build_event("1001", {"mid": "m_1", "text": "Red scarf"})
    reply = page.build_event("1001", {"text": "Two of these", "reply_to": {"mid": "m_1"}})

    await page.deliver_events([original, reply])

    assert (await get_last_message())["quotedMessage"]["snippet"] == "Red scarf"


async def test_policy_enforcement_restricts_the_channel(page, list_channels):
    await page.deliver_events([{"policy-enforcement": {"action": "block", "reason": "Spam"}}])

    assert (await list_channels())[0]["restrictionReason"] == "Spam"
