from functools import partial

import pytest

from dev.sample_media import create_image


@pytest.fixture
def run_lookups(run_job_repeatedly):
    return partial(run_job_repeatedly, "conversations.fetch_profiles")


@pytest.fixture
def get_customer_name(list_conversations):
    async def get_customer_name():
        return (await list_conversations())[0]["customer"]["name"]

    return get_customer_name


@pytest.fixture
async def message_without_profile(page):
    await page.deliver_events([page.build_event("7700004821", {"text": "Hello"})])


async def test_profile_name_is_pushed(page, page_conversation, run_jobs, events):
    page.add_customer("1001", "Chan Bopha")

    await run_jobs()

    assert (await events.receive("conversation.updated"))["customer"]["name"] == "Chan Bopha"


async def test_missing_profile_leaves_a_distinguishable_name(
    message_without_profile, run_jobs, get_customer_name
):
    await run_jobs()

    assert await get_customer_name() == "Messenger 4821"


async def test_missing_profile_is_retried(
    page, message_without_profile, run_lookups, get_customer_name
):
    await run_lookups(4)
    page.add_customer("7700004821", "Chan Bopha")

    await run_lookups(1)

    assert await get_customer_name() == "Chan Bopha"


async def test_lookup_ends_after_five_attempts(
    page, message_without_profile, run_lookups, get_customer_name
):
    await run_lookups(5)
    page.add_customer("7700004821", "Chan Bopha")

    await run_lookups(1)

    assert await get_customer_name() == "Messenger 4821"


async def test_avatar_is_copied_to_our_storage(
    link_each_channel, run_job, find_conversation, anonymous_client
):
    channel = await link_each_channel()
    channel.add_customer("1001", "Dara", avatar=create_image())
    await channel.send_text("1001", "Hello")

    await run_job("conversations.fetch_profiles")

    avatar_url = (await find_conversation(channel))["customer"]["avatarUrl"]
    assert (await anonymous_client.get(avatar_url)).headers["Content-Type"] == "image/webp"


async def test_profile_does_not_replace_the_sellers_name(
    client, page, page_conversation, run_jobs, get_customer_name
):
    page.add_customer("1001", "Chan Bopha")
    await client.patch(f"/customers/{page_conversation['customerId']}", json={"name": "Bopha VIP"})

    await run_jobs()

    assert await get_customer_name() == "Bopha VIP"


async def test_changed_telegram_name_is_saved(bot, conversation, get_customer_name):
    bot.add_customer("1001", "Dara Keo")

    await bot.send_text("1001", "Hello again")

    assert await get_customer_name() == "Dara Keo"


async def test_telegram_name_does_not_replace_the_sellers_name(
    client, bot, conversation, get_customer_name
):
    await client.patch(f"/customers/{conversation['customerId']}", json={"name": "Dara VIP"})

    await bot.send_text("1001", "Hello again")

    assert await get_customer_name() == "Dara VIP"
