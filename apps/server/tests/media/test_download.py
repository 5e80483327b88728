from datetime import UTC, datetime
from uuid import uuid4

import pytest

from mouy.media.preparation import prepare_inbound_media
from mouy.media.service import store_media
from mouy.media.storage import delete_media_objects
from mouy.media.urls import build_media_url


@pytest.fixture
def store_customer_file(context, shop_id):
    async def store_customer_file(content, file_name=None):
        prepared = await prepare_inbound_media(content)
        media = await store_media(context, shop_id, prepared, file_name=file_name)
        return build_media_url(context.settings, media.id, "original")

    return store_customer_file


@pytest.mark.parametrize(
    ("range_header", "expected_status", "expected_content"),
    [
        ("bytes=2-4", 206, b"234"),
        ("bytes=7-", 206, b"789"),
        ("bytes=-2", 206, b"89"),
        ("bytes=8-500", 206, b"89"),
        ("bytes=10-", 416, b""),
        ("lines=1-2", 200, b"0123456789"),
    ],
)
async def test_range_request_returns_requested_bytes(
    anonymous_client, store_customer_file, range_header, expected_status, expected_content
):
    url = await store_customer_file(b"0123456789")

    response = await anonymous_client.get(url, headers={"Range": range_header})

    assert (response.status_code, response.content) == (expected_status, expected_content)


async def test_customer_html_is_served_as_download(anonymous_client, store_customer_file):
    url = await store_customer_file(b"<html><script>alert(1)</script>", 'a"\r\n.html')

    headers = (await anonymous_client.get(url)).headers

    assert headers["Content-Type"] == "application/octet-stream"
    assert headers["Content-Disposition"] == "attachment; filename*=UTF-8''a%22%0D%0A.html"


@pytest.mark.parametrize("size", [0, 5000])
async def test_customer_file_is_served_with_its_length(anonymous_client, store_customer_file, size):
    url = await store_customer_file(b"x" * size)

    response = await anonymous_client.get(url, headers={"Accept-Encoding": "gzip"})

    assert int(response.headers["Content-Length"]) == size


async def test_file_missing_from_storage_is_not_found(
    anonymous_client, upload_media, settings, shop_id
):
    media = await upload_media()
    await delete_media_objects(settings, shop_id, media["id"])

    assert (await anonymous_client.get(media["url"])).status_code == 404


async def test_signature_is_valid_for_one_file_only(anonymous_client, upload_media):
    first, second = await upload_media(), await upload_media()

    response = await anonymous_client.get(first["url"].replace(first["id"], second["id"]))

    assert response.status_code == 404


async def test_url_expires_within_30_days(anonymous_client, upload_media, advance_clock):
    media = await upload_media()
    advance_clock(days=30, seconds=1)

    assert (await anonymous_client.get(media["url"])).status_code == 404


def test_url_is_constant_within_a_week(settings, clock, advance_clock):
    media_id = uuid4()
    clock.move_to(datetime(2027, 1, 7, 1, tzinfo=UTC))
    first_url = build_media_url(settings, media_id, "original")

    advance_clock(days=6)

    assert build_media_url(settings, media_id, "original") == first_url
