import asyncio

import pytest

from dev.fake_llm import LlmBehaviour


@pytest.fixture
async def hanging_draft(fake_llm, request_draft, run_job, conversation):
    """A draft whose job has claimed it and is waiting for the LLM."""
    fake_llm.set_behaviour(LlmBehaviour(outcome="hang"))
    draft = await request_draft(conversation)
    job = asyncio.create_task(run_job("drafts.generate_draft", draft_id=draft["id"]))
    await fake_llm.request_received.wait()
    yield draft
    fake_llm.reset()
    await job


async def test_lost_job_is_enqueued_again(
    conversation, request_draft, get_draft, job_queue, run_job, run_jobs, advance_clock
):
    draft = await request_draft(conversation)
    job_queue.jobs.clear()
    advance_clock(seconds=6)

    await run_job("drafts.recover_drafts")
    await run_jobs()

    assert (await get_draft(draft))["status"] == "proposed"


async def test_repeated_job_makes_no_second_llm_call(hanging_draft, run_job, fake_llm):
    await run_job("drafts.generate_draft", draft_id=hanging_draft["id"])

    assert len(fake_llm.requests) == 1


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(20, "generating"), (46, "failed")])
async def test_unfinished_draft_fails_after_45_seconds(
    hanging_draft, get_draft, run_job, advance_clock, age_seconds, expected_status
):
    advance_clock(seconds=age_seconds)

    await run_job("drafts.recover_drafts")

    assert (await get_draft(hanging_draft))["status"] == expected_status


@pytest.mark.usefixtures("hanging_draft")
async def test_slow_llm_call_does_not_block_a_reply(conversation, send_reply, run_job, bot):
    await send_reply(conversation, "One moment")

    await run_job("conversations.send_messages", conversation_id=conversation["id"])

    assert [message.text for message in bot.received] == ["One moment"]
