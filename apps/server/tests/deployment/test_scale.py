"""Two API processes and two default workers share PostgreSQL, Redis and an S3 bucket."""

import os

import pytest
from obstore.store import S3Store

from dev.cluster import create_cluster
from dev.environment import HOST, find_free_ports
from dev.fake_telegram.errors import build_telegram_error
from dev.link_channels import link_bot
from dev.processes import wait_until, wait_until_ready
from dev.sample_media import create_image
from tests.deployment.core_flow import send_reply, start_conversation
from tests.fixtures.events import EventSocket

pytestmark = pytest.mark.scale


@pytest.fixture(scope="module")
def bucket_url():
    # Without an endpoint and a key, the S3 client would contact AWS.
    for name in ("MEDIA_STORAGE_URL", "AWS_ENDPOINT", "AWS_ACCESS_KEY_ID", "AWS_SECRET_ACCESS_KEY"):
        if not os.environ.get(name):
            pytest.exit(f"{name} is not set; see docs/deployment.md")
    return os.environ["MEDIA_STORAGE_URL"]


@pytest.fixture(scope="module")
async def cluster(bucket_url):
    async with create_cluster() as cluster:
        cluster.environment["MEDIA_STORAGE_URL"] = bucket_url
        await cluster.start_server()
        await cluster.start_service("second_worker", "worker", "--queue=default")
        yield cluster


@pytest.fixture(scope="module")
async def second_api_url(cluster):
    [port] = find_free_ports(1)
    await cluster.start_service("second_api", "api", f"--port={port}")
    await wait_until_ready(f"http://{HOST}:{port}")
    return f"http://{HOST}:{port}"


@pytest.fixture
async def seller(cluster):
    """Its requests and webhooks go to the first API process."""
    return await cluster.create_seller()


@pytest.fixture
async def bot(cluster, seller):
    return await link_bot(seller.client, cluster.providers.telegram.create_bot())


@pytest.fixture
async def events(seller, second_api_url):
    async with seller.connect_socket(second_api_url) as socket:
        yield EventSocket(socket)


@pytest.fixture
async def photo_url(seller):
    return (await seller.client.post("/media", files={"file": create_image()})).json()["url"]


@pytest.fixture
async def rate_limited_bot(cluster):
    """A bot with more rate-limited conversations than both workers have threads."""
    seller = await cluster.create_seller()
    bot = await link_bot(seller.client, cluster.providers.telegram.create_bot())
    error = build_telegram_error(429, "Too Many Requests", retry_after=300)
    bot.inject_fault(error, count=250, operation="sendMessage")
    async with seller.connect_socket() as socket:
        for customer_id in range(1, 251):
            await bot.send_text(str(customer_id), "Hello")
        messages = [await EventSocket(socket).receive("message.new") for _ in range(250)]
    for message in messages:
        await send_reply(seller, f"/conversations/{message['conversationId']}/messages", "Hi")
    return bot


async def send_alternately(seller, urls, texts):
    for index, text in enumerate(texts):
        await send_reply(seller, urls[index % len(urls)], text)


async def wait_for_replies(bot, reply_count):
    async def check_reply_count():
        return len(bot.received) >= reply_count

    await wait_until(check_reply_count)
    return [message.text for message in bot.received]


async def test_socket_receives_a_message_stored_by_the_other_process(bot, events):
    await bot.send_text("1001", "Hello")

    assert (await events.receive("message.new"))["text"] == "Hello"


async def test_sign_out_closes_a_socket_on_the_other_process(seller, events):
    await seller.client.post("/auth/sign-out")

    assert await events.wait_for_close_code() == 4401


async def test_replies_through_both_processes_arrive_in_order(seller, bot, second_api_url):
    path = await start_conversation(seller, bot)
    texts = list(map(str, range(100)))
    bot.inject_fault("rate_limit", count=2, operation="sendMessage")

    await send_alternately(seller, [path, second_api_url + path], texts)

    assert await wait_for_replies(bot, 100) == texts


async def test_rate_limited_bot_does_not_delay_another_shop(rate_limited_bot, seller, bot, events):
    await send_reply(seller, await start_conversation(seller, bot), "It is $12")

    assert (await events.receive("message.status"))["status"] == "sent"
    assert rate_limited_bot.received == []


async def test_other_process_serves_a_byte_range(cluster, seller, photo_url, second_api_url):
    content = (await seller.client.get(photo_url)).content

    response = await seller.client.get(
        photo_url.replace(cluster.api_url, second_api_url), headers={"Range": "bytes=10-19"}
    )

    assert (response.status_code, response.content) == (206, content[10:20])


async def test_api_serves_a_photo_stored_by_a_worker(seller, bot, events):
    await bot.send_photo("1001", create_image())
    message = await events.receive("message.updated")

    response = await seller.client.get(message["mediaUrl"])

    assert (response.status_code, response.headers["Content-Type"]) == (200, "image/jpeg")


async def test_account_deletion_removes_the_shops_objects(seller, photo_url, bucket_url):
    store = S3Store.from_url(bucket_url)

    async def check_prefix_is_empty():
        return not await store.list(str(seller.shop_id)).collect_async()

    assert not await check_prefix_is_empty()

    await seller.client.post("/account/deletion", json={"shopName": "Sokha Silk"})

    assert await wait_until(check_prefix_is_empty)
