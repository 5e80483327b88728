import asyncio

import pytest
from sqlalchemy import func, select

from dev.sample_media import create_image, create_ogg_recording
from mouy.core.transaction import begin_transaction
from mouy.customers.models import Customer


@pytest.fixture
def delete_account(client):
    async def delete_account():
        (await client.post("/account/deletion", json={"shopName": "Sokha Silk"})).raise_for_status()

    return delete_account


async def count_customers(context):
    async with begin_transaction(context) as session:
        return await session.scalar(select(func.count()).select_from(Customer))


async def test_late_telegram_update_stores_nothing(context, bot, delete_account, anonymous_client):
    request = bot.build_webhook_request(bot.build_update("1001", {"text": "Hello"}))
    await delete_account()

    response = await anonymous_client.send(request)

    assert (response.status_code, await count_customers(context)) == (404, 0)


async def test_late_messenger_event_stores_nothing(context, page, delete_account):
    await delete_account()

    await page.send_text("1001", "Hello")

    assert await count_customers(context) == 0


async def test_queued_reply_is_not_sent(bot, conversation, send_reply, delete_account, run_jobs):
    await send_reply(conversation)
    await delete_account()

    await run_jobs()

    assert bot.received == []


async def test_queued_download_and_lookup_store_no_file(
    page, shop_id, delete_account, run_job, media_directory
):
    page.add_customer("1001", "Dara", avatar=create_image())
    await page.send_photo("1001", create_image())
    await delete_account()

    await run_job("conversations.download_media")
    await run_job("conversations.fetch_profiles")

    assert list(media_directory.glob(f"{shop_id}/*")) == []


async def test_import_in_progress_stores_nothing(context, page, delete_account, run_job):
    page.add_history("1001", "Hello")

    await asyncio.gather(run_job("conversations.import_history"), delete_account())

    assert await count_customers(context) == 0


async def test_download_in_progress_leaves_no_file(
    bot, shop_id, delete_account, run_job, run_jobs, media_directory
):
    await bot.send_voice("1001", create_ogg_recording(60))

    await asyncio.gather(run_job("conversations.download_media"), delete_account())
    await run_jobs()

    assert list(media_directory.glob(f"{shop_id}/*")) == []
