import asyncio

from dev.sample_media import create_image, create_ogg_recording
from mouy.customers.models import Customer


async def test_late_telegram_update_stores_nothing(
    count_rows, bot, delete_account, anonymous_client
):
    request = bot.build_webhook_request(bot.build_update("1001", {"text": "Hello"}))
    await delete_account()

    response = await anonymous_client.send(request)

    assert (response.status_code, await count_rows(Customer)) == (404, 0)


async def test_queued_reply_is_not_sent(bot, conversation, send_reply, delete_account, run_jobs):
    await send_reply(conversation)
    await delete_account()

    await run_jobs()

    assert bot.received == []


async def test_queued_download_and_lookup_store_no_file(
    page, delete_account, run_job, list_media_files
):
    page.add_customer("1001", "Dara", avatar=create_image())
    await page.send_photo("1001", create_image())
    await delete_account()

    await run_job("conversations.download_media")
    await run_job("conversations.fetch_profiles")

    assert list_media_files() == []


async def test_import_in_progress_stores_nothing(count_rows, page, delete_account, run_job):
    page.add_history("1001", "Hello")

    await asyncio.gather(run_job("conversations.import_history"), delete_account())

    assert await count_rows(Customer) == 0


async def test_download_in_progress_leaves_no_file(
    bot, delete_account, run_job, run_jobs, list_media_files
):
    await bot.send_voice("1001", create_ogg_recording(60))

    await asyncio.gather(run_job("conversations.download_media"), delete_account())
    await run_jobs()

    assert list_media_files() == []
