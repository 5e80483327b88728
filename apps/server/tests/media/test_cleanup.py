import pytest


@pytest.fixture
def count_files_after_cleanup(list_media_files, run_job, advance_clock):
    async def count_files_after_cleanup(days):
        advance_clock(days=days)
        await run_job("media.delete_unreferenced_media")
        return len(list_media_files())

    return count_files_after_cleanup


@pytest.mark.parametrize(("days", "expected_file_count"), [(29, 2), (31, 0)])
async def test_unreferenced_upload_is_kept_for_30_days(
    upload_media, count_files_after_cleanup, days, expected_file_count
):
    await upload_media()

    assert await count_files_after_cleanup(days) == expected_file_count


async def test_product_photo_is_kept(upload_media, create_product, count_files_after_cleanup):
    await create_product(photoIds=[(await upload_media())["id"]])

    assert await count_files_after_cleanup(days=31) == 2
