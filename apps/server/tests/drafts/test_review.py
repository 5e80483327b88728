import asyncio

from dev.fake_llm import LlmBehaviour


async def test_sent_draft_reaches_the_customer(draft, send_draft, run_jobs, bot):
    await send_draft(draft)
    await run_jobs()

    assert [message.text for message in bot.received] == ["Hi! Silk scarf is $10.80."]


async def test_unchanged_text_is_stored_as_sent(draft, send_draft):
    response = await send_draft(draft, text=f" {draft['text']}\n")

    assert response.json()["status"] == "sent"


async def test_changed_text_is_stored_as_edited_sent(draft, send_draft):
    response = await send_draft(draft, text="For you, $10")

    assert response.json()["status"] == "edited_sent"


async def test_concurrent_sends_create_one_message(draft, send_draft):
    responses = await asyncio.gather(send_draft(draft), send_draft(draft))

    assert sorted(response.status_code for response in responses) == [200, 409]


async def test_repeated_request_returns_the_same_message(draft, send_draft):
    message = (await send_draft(draft)).json()["message"]

    response = await send_draft(draft, messageId=message["id"])

    assert response.json()["message"] == message


async def test_sent_draft_is_no_longer_current(
    draft, send_draft, get_current_draft, scarf_conversation
):
    await send_draft(draft)

    assert await get_current_draft(scarf_conversation) is None


async def test_sent_draft_cannot_be_rejected(client, draft, send_draft):
    await send_draft(draft)

    response = await client.post(f"/drafts/{draft['id']}/reject")

    assert response.json()["code"] == "draft_already_sent"


async def test_rejected_draft_cannot_be_sent(client, draft, send_draft):
    await client.post(f"/drafts/{draft['id']}/reject")

    assert (await send_draft(draft)).json()["code"] == "draft_not_proposed"


async def test_draft_cancelled_before_its_job_costs_no_llm_call(
    client, conversation, request_draft, run_jobs, fake_llm
):
    draft = await request_draft(conversation)

    await client.post(f"/drafts/{draft['id']}/reject")
    await run_jobs()

    assert len(fake_llm.requests) == 0


async def test_regenerating_rejects_the_previous_draft(
    draft, request_draft, get_draft, scarf_conversation
):
    await request_draft(scarf_conversation)

    assert (await get_draft(draft))["status"] == "rejected"


async def test_dismissed_failure_keeps_its_status(client, fake_llm, generate_draft, conversation):
    fake_llm.set_behaviour(LlmBehaviour(outcome="refuse"))
    draft = await generate_draft(conversation)

    response = await client.post(f"/drafts/{draft['id']}/reject")

    assert response.json()["status"] == "failed"


async def test_newer_customer_message_outdates_the_draft(draft, receive_message, get_draft):
    await receive_message("and in red?")

    assert (draft["isOutdated"], (await get_draft(draft))["isOutdated"]) == (False, True)
