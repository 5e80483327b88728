import asyncio
from functools import partial

import pytest

from dev.sample_media import create_image

MISSING_PHOTO = [{"file_id": "missing", "width": 80, "height": 60}]


@pytest.fixture
def run_downloads(run_job_repeatedly):
    return partial(run_job_repeatedly, "conversations.download_media")


async def test_message_is_pushed_before_its_download(bot, events):
    await bot.send_photo("1001", create_image())

    message = await events.receive("message.new")
    assert (message["mediaStatus"], message["mediaUrl"]) == ("pending", None)


async def test_finished_download_is_pushed_with_our_url(bot, run_jobs, events, settings):
    await bot.send_photo("1001", create_image())

    await run_jobs()

    message = await events.receive("message.updated")
    assert message["thumbnailUrl"].startswith(f"{settings.public_base_url}/media/")


async def test_failed_download_keeps_the_message_pending(receive_content):
    message = await receive_content(photo=MISSING_PHOTO, caption="This one")

    assert (message["text"], message["mediaStatus"]) == ("This one", "pending")


async def test_failed_download_does_not_block_the_next(bot, run_jobs, get_last_message):
    await bot.deliver_update(bot.build_update("1001", {"photo": MISSING_PHOTO}))
    await bot.send_photo("1001", create_image())

    await run_jobs()

    assert (await get_last_message())["mediaStatus"] == "ready"


async def test_failed_download_is_retried(bot, receive_content, run_downloads, get_last_message):
    await receive_content(photo=MISSING_PHOTO)
    bot.files["missing"] = create_image()

    await run_downloads(1)

    assert (await get_last_message())["mediaStatus"] == "ready"


async def test_download_ends_after_five_attempts(receive_content, run_downloads, get_last_message):
    await receive_content(photo=MISSING_PHOTO)

    await run_downloads(4)

    assert (await get_last_message())["mediaStatus"] == "unavailable"


async def test_oversized_file_becomes_a_labelled_placeholder(bot, receive_content):
    video = {"file_id": bot.add_file(bytes(21 * 1024 * 1024)), "file_name": "unboxing.mp4"}

    message = await receive_content(video=video)

    assert (message["kind"], message["mediaStatus"]) == ("video", "too_large")


async def test_lost_job_is_recovered(bot, job_queue, run_job, get_last_message):
    await bot.send_photo("1001", create_image())
    job_queue.jobs.clear()

    await run_job("conversations.download_media")

    assert (await get_last_message())["mediaStatus"] == "ready"


async def test_parallel_workers_download_once(bot, run_job, shop_id, media_directory):
    await bot.send_photo("1001", create_image())

    await asyncio.gather(*map(run_job, ["conversations.download_media"] * 4))

    assert len(list(media_directory.glob(f"{shop_id}/*.original"))) == 1
