import pytest
from sqlalchemy import select, update

from dev.fake_telegram.bot import Webhook
from mouy.channels.models import Channel
from mouy.channels.service import mark_channel_error, set_channel_restriction
from mouy.core.transaction import begin_transaction


@pytest.fixture
def run_health_checks(advance_clock, run_job, run_jobs, list_channels):
    """Run the checks that are due 11 minutes later, and return each channel's status and error."""

    async def run_health_checks():
        advance_clock(minutes=11)
        await run_job("channels.check_due_channels")
        await run_jobs()
        return [(channel["status"], channel["lastError"]) for channel in await list_channels()]

    return run_health_checks


async def test_healthy_channel_stays_connected(link_each_channel, run_health_checks):
    await link_each_channel()

    assert await run_health_checks() == [("connected", None)]


async def test_revoked_token_sets_error(link_each_channel, run_health_checks):
    (await link_each_channel()).revoke_token()

    assert await run_health_checks() == [("error", "token_revoked")]


async def test_error_is_published(client, link_telegram, open_socket, run_health_checks):
    (await link_telegram()).revoke_token()
    events = await open_socket(client)

    await run_health_checks()

    assert (await events.receive("channel.status"))["status"] == "error"


@pytest.mark.parametrize("fault", ["rate_limit", "server_error"])
async def test_provider_outage_changes_nothing(link_each_channel, run_health_checks, fault):
    (await link_each_channel()).inject_fault(fault)

    assert await run_health_checks() == [("connected", None)]


@pytest.mark.parametrize("webhook", [Webhook("https://other.example.com/hook"), None])
async def test_replaced_or_deleted_webhook_sets_error(link_telegram, run_health_checks, webhook):
    (await link_telegram()).webhook = webhook

    assert await run_health_checks() == [("error", "webhook_replaced")]


async def test_dropped_subscription_is_restored(link_messenger, run_health_checks):
    page = await link_messenger()
    page.subscribed_fields = []

    await run_health_checks()

    assert "messages" in page.subscribed_fields


async def test_restored_subscription_schedules_a_history_import(
    context, read_scalar, link_messenger, run_health_checks
):
    (await link_messenger()).subscribed_fields = []
    async with begin_transaction(context) as session:
        await session.execute(update(Channel).values(history_import_due_at=None))

    await run_health_checks()

    assert await read_scalar(select(Channel.history_import_due_at)) is not None


async def test_subscription_that_cannot_be_restored_sets_error(link_messenger, run_health_checks):
    page = await link_messenger()
    page.subscribed_fields, page.tasks = [], ["MESSAGING"]

    assert await run_health_checks() == [("error", "subscription_dropped")]


async def test_withdrawn_permission_sets_error(link_messenger, run_health_checks):
    page = await link_messenger()
    page.owner.granted_scopes -= {"pages_manage_metadata"}

    assert await run_health_checks() == [("error", "permission_missing")]


async def test_channel_is_not_checked_before_it_is_due(link_telegram, run_job, list_channels):
    (await link_telegram()).revoke_token()

    await run_job("channels.check_due_channels")

    assert (await list_channels())[0]["status"] == "connected"


async def test_checks_continue_beyond_one_batch(
    link_messenger, fake_graph, job_queue, run_health_checks
):
    pages = [await link_messenger() for _ in range(25)]
    job_queue.jobs.clear()
    fake_graph.reset()

    assert await run_health_checks() == [("error", "token_revoked")] * len(pages)


async def test_relinking_clears_the_error(link_each_channel, run_health_checks):
    fake_channel = await link_each_channel()
    fake_channel.revoke_token()
    await run_health_checks()

    await link_each_channel(fake_channel)

    assert await run_health_checks() == [("connected", None)]


async def test_failure_of_the_previous_token_is_ignored(
    context, read_scalar, link_telegram, list_channels
):
    bot = await link_telegram()
    channel_before_relink = await read_scalar(select(Channel))
    await link_telegram(bot)

    async with begin_transaction(context) as session:
        await mark_channel_error(session, channel_before_relink, "token_revoked")

    assert (await list_channels())[0]["status"] == "connected"


async def test_restriction_is_shown_on_a_connected_channel(context, link_messenger, list_channels):
    page = await link_messenger()

    async with begin_transaction(context) as session:
        await set_channel_restriction(session, page.channel["id"], "Spam")

    [channel] = await list_channels()
    assert (channel["status"], channel["restrictionReason"]) == ("connected", "Spam")
