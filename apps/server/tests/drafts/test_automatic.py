from datetime import date

import pytest
from sqlalchemy import update

from dev.fake_llm import LlmBehaviour
from dev.sample_media import create_image
from mouy.core.transaction import begin_transaction
from mouy.drafts.models import AiSettings
from tests.fixtures.clock import START_TIME


@pytest.fixture(autouse=True)
async def enable_automatic_drafts(client):
    await client.put("/ai-settings", json={"automaticDrafts": True})


@pytest.fixture
def run_scheduler(run_job, run_jobs, advance_clock):
    async def run_scheduler(elapsed_seconds=5):
        advance_clock(seconds=elapsed_seconds)
        await run_job("drafts.create_automatic_drafts")
        await run_jobs()

    return run_scheduler


@pytest.fixture
def set_daily_count(context):
    async def set_daily_count(count, day):
        async with begin_transaction(context) as session:
            await session.execute(
                update(AiSettings).values(automatic_draft_count=count, automatic_draft_date=day)
            )

    return set_daily_count


async def test_draft_is_prepared_after_the_delay(
    scarf_conversation, run_scheduler, get_current_draft
):
    await run_scheduler()

    assert (await get_current_draft(scarf_conversation))["text"] == "Hi! Silk scarf is $10.80."


async def test_no_draft_when_turned_off(client, conversation, run_scheduler, get_current_draft):
    await client.put("/ai-settings", json={"automaticDrafts": False})

    await run_scheduler()

    assert await get_current_draft(conversation) is None


async def test_new_message_restarts_the_delay(
    receive_message, run_scheduler, get_current_draft, advance_clock
):
    await receive_message("hello")
    advance_clock(seconds=5)
    conversation = await receive_message("silk scarf?")

    await run_scheduler(elapsed_seconds=0)

    assert await get_current_draft(conversation) is None


async def test_no_draft_after_seller_replied(
    conversation, send_reply, run_scheduler, get_current_draft
):
    await send_reply(conversation)

    await run_scheduler()

    assert await get_current_draft(conversation) is None


async def test_no_draft_for_message_without_text(bot, run_scheduler, fake_llm):
    await bot.send_photo("1001", create_image())

    await run_scheduler()

    assert len(fake_llm.requests) == 0


@pytest.mark.usefixtures("conversation")
@pytest.mark.parametrize("outcome", ["reply", "refuse"])
async def test_message_is_drafted_once(run_scheduler, fake_llm, outcome):
    fake_llm.set_behaviour(LlmBehaviour(outcome=outcome))

    await run_scheduler()
    await run_scheduler()

    assert len(fake_llm.requests) == 1


async def test_drafts_stop_at_300_a_day(set_daily_count, receive_message, run_scheduler, fake_llm):
    await set_daily_count(299, START_TIME.date())
    await receive_message(customer_id="1001")
    await receive_message(customer_id="1002")

    await run_scheduler()
    await run_scheduler()

    assert len(fake_llm.requests) == 1


@pytest.mark.usefixtures("conversation")
async def test_count_of_an_earlier_day_is_ignored(set_daily_count, run_scheduler, fake_llm):
    await set_daily_count(300, date(2026, 1, 1))

    await run_scheduler()

    assert len(fake_llm.requests) == 1
