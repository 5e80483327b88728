import json
import logging
import math

import pytest
import structlog

from dev.fake_llm import LlmBehaviour
from dev.sample_media import create_image
from mouy.core.logging import configure_logging

CUSTOMER_TEXT = "private-customer-text"
SELLER_TEXT = "private-seller-text"


@pytest.fixture
def read_logs(settings, capfd, monkeypatch):
    monkeypatch.setattr(logging.root, "handlers", [])
    configure_logging(settings)
    yield lambda: capfd.readouterr().out
    structlog.reset_defaults()


async def test_request_is_logged_as_json_with_its_id(client, read_logs):
    response = await client.get("/shop")

    record = json.loads(read_logs().splitlines()[-1])
    assert record["request_id"] == response.headers["X-Request-Id"]


@pytest.mark.parametrize("fault", ["rate_limit", "server_error"])
async def test_provider_failures_log_no_token_or_message_text(
    read_logs, client, link_each_channel, receive_message, send_reply, fake_llm, run_jobs, fault
):
    channel = await link_each_channel()
    channel.inject_fault(fault, math.inf)
    fake_llm.set_behaviour(LlmBehaviour(outcome="fail", failure_status=400))

    conversation = await receive_message(CUSTOMER_TEXT, channel=channel)
    await channel.send_photo("1001", create_image())
    await client.post(f"/conversations/{conversation['id']}/draft")
    await send_reply(conversation, SELLER_TEXT)
    await client.get("/search", params={"query": CUSTOMER_TEXT})
    await run_jobs()
    await client.delete(f"/channels/{channel.channel['id']}")

    logs = read_logs()
    session_token = client.headers["Authorization"].split()[1]
    secrets = [channel.token, session_token, "fake-llm-key", CUSTOMER_TEXT, SELLER_TEXT]
    assert '"level": "warning"' in logs
    assert [secret for secret in secrets if secret in logs] == []


async def test_sign_in_logs_no_email_or_code(read_logs, anonymous_client, fake_mail, shop_id):
    email = f"{shop_id}@example.com"
    await anonymous_client.post("/auth/code", json={"email": email})
    code = fake_mail.get_code(email)
    await anonymous_client.post("/auth/verify", json={"email": email, "code": code})

    logs = read_logs()

    assert "verify_code" in logs
    assert [secret for secret in (email, code) if secret in logs] == []


def test_exception_is_logged_without_its_message(read_logs):
    structlog.get_logger().error("job_failed", exc_info=ValueError(CUSTOMER_TEXT))

    logs = read_logs()

    assert json.loads(logs)["exception"] == "ValueError"
    assert CUSTOMER_TEXT not in logs
