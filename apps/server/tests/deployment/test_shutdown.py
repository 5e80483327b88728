import asyncio
import json

import pytest

from dev.fake_llm import LlmBehaviour
from dev.link_channels import link_bot
from tests.fixtures.events import EventSocket

pytestmark = pytest.mark.operations


@pytest.fixture
async def seller(cluster):
    await cluster.start_server()
    return await cluster.create_seller()


@pytest.fixture
async def events(seller):
    async with seller.connect_socket() as socket:
        yield EventSocket(socket)


async def test_api_closes_sockets_and_finishes_a_request(cluster, seller, events):
    body = json.dumps({"name": "New name"})
    reader, writer = await asyncio.open_connection("127.0.0.1", cluster.api_port)
    writer.write(
        "PATCH /shop HTTP/1.1\r\nHost: mouy\r\nExpect: 100-continue\r\n"
        f"Authorization: {seller.client.headers['Authorization']}\r\n"
        f"Content-Type: application/json\r\nContent-Length: {len(body)}\r\n\r\n".encode()
    )
    await reader.readuntil(b"100 Continue\r\n\r\n")

    cluster.services["api"].process.terminate()
    close_code = await events.wait_for_close_code()
    writer.write(body.encode())
    status_line = await reader.readline()
    writer.close()

    assert (close_code, status_line) == (1012, b"HTTP/1.1 200 OK\r\n")


async def test_worker_finishes_a_running_job(cluster, seller, events):
    bot = await link_bot(seller.client, cluster.providers.telegram.create_bot())
    await bot.send_text("1001", "Hello")
    message = await events.receive("message.new")
    cluster.providers.llm.set_behaviour(LlmBehaviour(delay_seconds=5))
    await seller.client.post(f"/conversations/{message['conversationId']}/draft")
    await asyncio.wait_for(cluster.providers.llm.request_received.wait(), timeout=60)

    await cluster.services["drafts_worker"].stop_process()

    assert (await events.receive("draft.ready"))["status"] == "proposed"
