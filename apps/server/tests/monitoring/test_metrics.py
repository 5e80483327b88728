import pytest
from pydantic import SecretStr


@pytest.fixture
def get_metrics(anonymous_client, settings, monkeypatch):
    monkeypatch.setattr(settings, "metrics_token", SecretStr("right"))

    async def get_metrics():
        response = await anonymous_client.get("/metrics", headers={"Authorization": "Bearer right"})
        samples = [line.rsplit(" ", 1) for line in response.text.splitlines() if line[0] != "#"]
        return {name: float(value) for name, value in samples}

    return get_metrics


@pytest.mark.parametrize(
    ("configured_token", "authorization", "expected_status"),
    [
        (None, "Bearer None", 404),
        (SecretStr("right"), "Bearer wrong", 404),
        (SecretStr("right"), "Bearer right", 200),
    ],
)
async def test_metrics_need_the_configured_token(
    anonymous_client, settings, monkeypatch, configured_token, authorization, expected_status
):
    monkeypatch.setattr(settings, "metrics_token", configured_token)

    response = await anonymous_client.get("/metrics", headers={"Authorization": authorization})

    assert response.status_code == expected_status


async def test_unsent_reply_counts_as_backlog(conversation, send_reply, get_metrics):
    await send_reply(conversation)

    assert (await get_metrics())['mouy_backlog_size{kind="sends"}'] == 1


async def test_backlog_delay_grows_while_no_worker_runs(
    conversation, send_reply, advance_clock, get_metrics
):
    await send_reply(conversation)

    advance_clock(seconds=90)

    assert (await get_metrics())['mouy_backlog_delay_seconds{kind="sends"}'] >= 90


async def test_sent_reply_leaves_no_backlog(conversation, send_reply, run_jobs, get_metrics):
    await send_reply(conversation)

    await run_jobs()

    assert (await get_metrics())['mouy_backlog_size{kind="sends"}'] == 0
