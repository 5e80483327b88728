import math

import pytest

from dev.sample_media import create_image
from mouy.core.database import Base
from mouy.core.errors import NotFoundError
from mouy.media.preparation import prepare_inbound_media
from mouy.media.service import store_media


@pytest.fixture
def list_populated_tables(count_rows):
    async def list_populated_tables():
        return {name for name, table in Base.metadata.tables.items() if await count_rows(table)}

    return list_populated_tables


async def test_fixture_populates_every_table(resource_ids, list_populated_tables):
    empty_tables = set(Base.metadata.tables) - await list_populated_tables()

    assert empty_tables == {"pending_deletions", "sign_in_codes"}


async def test_deletion_empties_every_table(
    resource_ids, delete_account, run_jobs, list_populated_tables, advance_clock
):
    await delete_account()
    advance_clock(minutes=6)
    await run_jobs()

    assert await list_populated_tables() == set()


async def test_deletion_empties_media_store(
    resource_ids, delete_account, run_jobs, list_media_files
):
    assert list_media_files()

    await delete_account()
    await run_jobs()

    assert list_media_files() == []


async def test_deletion_keeps_other_shops(other_client, upload_media, delete_account, run_jobs):
    media = await upload_media(client=other_client)

    await delete_account()
    await run_jobs()

    assert (await other_client.get(media["url"])).status_code == 200


async def test_wrong_shop_name_is_refused(delete_account):
    assert (await delete_account("Sokha")).json()["code"] == "shop_name_mismatch"


async def test_case_and_spacing_of_shop_name_are_ignored(delete_account):
    assert (await delete_account(" sokha  SILK\u200b")).status_code == 204


async def test_deletion_disconnects_channel(link_each_channel, delete_account):
    channel = await link_each_channel()

    await delete_account()

    assert not channel.is_linked


async def test_deletion_completes_while_provider_is_down(link_each_channel, delete_account):
    (await link_each_channel()).inject_fault("server_error", math.inf)

    assert (await delete_account()).status_code == 204


@pytest.mark.parametrize("path", ["/account", "/shop"])
async def test_deletion_is_reported_to_other_sessions(sign_in, delete_account, path):
    second_phone = await sign_in("sokha@example.com")

    await delete_account()

    response = await second_phone.get(path)
    assert (response.status_code, response.json()["code"]) == (401, "account_deleted")


async def test_deletion_closes_sockets(events, delete_account):
    await delete_account()

    assert await events.wait_for_close_code() == 4401


async def test_late_webhook_recreates_nothing(page, delete_account, list_populated_tables):
    page.inject_fault("server_error", math.inf)
    await delete_account()

    await page.send_text("1001", "Hello?")

    assert await list_populated_tables() == {"pending_deletions"}


async def test_download_in_flight_leaves_no_file(
    context, shop_id, delete_account, list_media_files
):
    prepared = await prepare_inbound_media(create_image())
    await delete_account()

    with pytest.raises(NotFoundError):
        await store_media(context, shop_id, prepared)

    assert list_media_files() == []
