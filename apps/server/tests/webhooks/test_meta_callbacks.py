import base64
import hmac
import json

import pytest

from dev.sample_media import create_image
from mouy.channels.models import PageAuthorization

DEAUTHORIZATION_PATH = "/oauth/messenger/deauthorization"
DATA_DELETION_PATH = "/oauth/messenger/data-deletion"


def build_form(user_id, secret=b"fake-meta-app-secret"):
    payload = encode_base64url(
        json.dumps({"algorithm": "HMAC-SHA256", "user_id": user_id}).encode()
    )
    signature = encode_base64url(hmac.digest(secret, payload.encode(), "sha256"))
    return {"signed_request": f"{signature}.{payload}"}


def encode_base64url(content):
    return base64.urlsafe_b64encode(content).decode().rstrip("=")


async def test_deauthorization_sets_only_that_users_pages_to_error(
    anonymous_client, link_messenger, list_channels
):
    page = await link_messenger()
    await link_messenger()

    await anonymous_client.post(DEAUTHORIZATION_PATH, data=build_form(page.owner.id))

    assert [channel["status"] for channel in await list_channels()] == ["error", "connected"]


@pytest.mark.parametrize("path", [DEAUTHORIZATION_PATH, DATA_DELETION_PATH])
@pytest.mark.parametrize(
    "form", [build_form("1", b"wrong"), {"signed_request": "a"}, {"signed_request": "ក.ខ"}]
)
async def test_invalid_signed_request_is_refused(anonymous_client, path, form):
    assert (await anonymous_client.post(path, data=form)).status_code == 401


async def test_data_deletion_keeps_other_channels(
    anonymous_client, link_messenger, link_telegram, list_channels
):
    page = await link_messenger()
    await link_telegram()

    await anonymous_client.post(DATA_DELETION_PATH, data=build_form(page.owner.id))

    assert [channel["type"] for channel in await list_channels()] == ["telegram"]


async def test_data_deletion_erases_the_pages_conversations(
    anonymous_client, client, link_messenger
):
    page = await link_messenger()
    await page.send_text("42", "Hello")

    await anonymous_client.post(DATA_DELETION_PATH, data=build_form(page.owner.id))

    assert (await client.get("/conversations")).json()["items"] == []


async def test_data_deletion_erases_the_address_on_an_order(
    anonymous_client, client, page, page_conversation, create_order
):
    order = await create_order(
        customerId=page_conversation["customerId"], recipientAddress="Street 271"
    )

    await anonymous_client.post(DATA_DELETION_PATH, data=build_form(page.owner.id))

    assert (await client.get(f"/orders/{order['id']}")).json()["recipientAddress"] == ""


async def test_data_deletion_erases_photos_and_avatars(
    anonymous_client, page, run_jobs, list_media_files
):
    page.add_customer("1001", "Dara", avatar=create_image())
    await page.send_photo("1001", create_image())
    await run_jobs()
    assert len(list_media_files()) == 4

    await anonymous_client.post(DATA_DELETION_PATH, data=build_form(page.owner.id))
    await run_jobs()

    assert list_media_files() == []


async def test_data_deletion_erases_the_stored_login(anonymous_client, count_rows, page):
    await anonymous_client.post(DATA_DELETION_PATH, data=build_form(page.owner.id))

    assert await count_rows(PageAuthorization) == 0


async def test_data_deletion_covers_an_unlinked_page(
    anonymous_client, client, link_messenger, list_channels
):
    page = await link_messenger()
    await client.delete(f"/channels/{page.channel['id']}")

    await anonymous_client.post(DATA_DELETION_PATH, data=build_form(page.owner.id))

    assert await list_channels() == []


async def test_status_url_confirms_the_deletion(anonymous_client):
    receipt = (await anonymous_client.post(DATA_DELETION_PATH, data=build_form("1"))).json()

    assert "Mouy has deleted" in (await anonymous_client.get(receipt["url"])).text


async def test_unknown_confirmation_code_is_not_found(anonymous_client):
    response = await anonymous_client.get(DATA_DELETION_PATH, params={"code": "0" * 32})

    assert response.status_code == 404
