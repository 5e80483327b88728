"""The procedures of the deployment guide."""

import shutil

import pytest
from cryptography.fernet import Fernet

from dev.databases import create_database, drop_database
from dev.link_channels import link_bot
from dev.processes import wait_until
from dev.sample_media import create_image
from tests.deployment.core_flow import answer_price_question, send_reply, start_conversation

pytestmark = pytest.mark.operations


@pytest.fixture
async def seller(cluster):
    await cluster.start_server()
    return await cluster.create_seller()


@pytest.fixture
async def bot(cluster, seller):
    return await link_bot(seller.client, cluster.providers.telegram.create_bot())


@pytest.fixture
def run_documented_script(cluster, read_documented_code):
    async def run_documented_script(keyword):
        script = read_documented_code(keyword).replace("/var/lib/mouy", str(cluster.directory))
        await cluster.run_command("sh", "-ec", script)

    return run_documented_script


@pytest.fixture
def restore_backup(cluster, run_documented_script):
    async def restore_backup():
        for service in cluster.services.values():
            await service.stop_process()
        shutil.rmtree(cluster.directory / "media")
        await drop_database(cluster.environment["DATABASE_URL"])
        await create_database(cluster.environment["DATABASE_URL"])
        await run_documented_script("pg_restore")
        await cluster.restart_server()

    return restore_backup


@pytest.fixture
async def photo_url(seller):
    return (await seller.client.post("/media", files={"file": create_image()})).json()["url"]


async def test_channel_works_after_its_key_is_replaced(cluster, seller, bot):
    old_key, new_key = cluster.environment["TOKEN_ENCRYPTION_KEYS"], Fernet.generate_key().decode()

    cluster.environment["TOKEN_ENCRYPTION_KEYS"] = f"{new_key},{old_key}"
    await cluster.run_command(*cluster.mouy_command, "reencrypt-tokens")
    cluster.environment["TOKEN_ENCRYPTION_KEYS"] = new_key
    await cluster.restart_server()

    assert "$10.80" in await answer_price_question(seller, bot)


async def test_restored_backup_has_sessions_channels_and_media(
    seller, bot, photo_url, run_documented_script, restore_backup
):
    await run_documented_script("pg_dump")

    await restore_backup()

    assert (await seller.client.get(photo_url)).status_code == 200
    assert "$10.80" in await answer_price_question(seller, bot)


async def test_restore_does_not_repeat_a_reply_sent_after_the_backup(
    cluster, seller, bot, photo_url, run_documented_script, restore_backup
):
    messages_url = await start_conversation(seller, bot)

    async def check_send_ended():
        return (await seller.client.get(messages_url)).json()["items"][0]["status"] != "sending"

    await cluster.services["default_worker"].stop_process()
    await send_reply(seller, messages_url, "It is $12")
    await run_documented_script("pg_dump")
    await cluster.services["default_worker"].start_process()
    await wait_until(check_send_ended)

    await restore_backup()
    await wait_until(check_send_ended)

    assert [message.text for message in bot.received] == ["It is $12"]
