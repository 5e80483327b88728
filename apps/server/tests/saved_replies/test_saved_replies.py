from uuid import uuid4

import pytest

from dev.sample_media import create_m4a_recording
from mouy.core.transaction import begin_transaction
from mouy.saved_replies.models import SavedReply


def build_body(**fields):
    return {"id": str(uuid4()), "title": "Delivery", "kind": "text", "text": "$1.50", **fields}


@pytest.fixture
def create_saved_reply(client):
    async def create_saved_reply(**fields):
        response = await client.post("/saved-replies", json=build_body(**fields))
        return response.raise_for_status().json()

    return create_saved_reply


@pytest.fixture
async def replies_at_limit(context, shop_id):
    async with begin_transaction(context) as session:
        session.add_all(
            SavedReply(shop_id=shop_id, title="Hello", kind="text", text="Hi") for _ in range(100)
        )


async def list_titles(client):
    response = await client.get("/saved-replies")
    return [reply["title"] for reply in response.json()["items"]]


async def test_replies_are_listed_in_creation_order(client, create_saved_reply):
    await create_saved_reply(title="ថ្លៃដឹក")
    await create_saved_reply(title="Address")

    assert await list_titles(client) == ["ថ្លៃដឹក", "Address"]


async def test_image_reply_has_a_downloadable_photo(client, create_saved_reply, upload_media):
    photo = await upload_media()
    reply = await create_saved_reply(kind="image", mediaId=photo["id"])

    response = await client.get(reply["media"]["url"])

    assert response.headers["content-type"] == "image/jpeg"


async def test_voice_reply_has_its_duration(create_saved_reply, upload_media):
    recording = await upload_media(create_m4a_recording(duration_sec=3))

    reply = await create_saved_reply(kind="voice", text=None, mediaId=recording["id"])

    assert reply["media"]["durationSec"] == 3


async def test_repeated_id_replaces_the_reply(client, create_saved_reply):
    reply = await create_saved_reply(title="Delivry")

    await create_saved_reply(id=reply["id"], title="Delivery")

    assert await list_titles(client) == ["Delivery"]


async def test_update_replaces_the_content(client, create_saved_reply, upload_media):
    photo = await upload_media()
    reply = await create_saved_reply(kind="image", mediaId=photo["id"])
    content = {"title": "Sizes", "kind": "text", "text": "S, M and L"}

    await client.put(f"/saved-replies/{reply['id']}", json=content)

    response = await client.get("/saved-replies")
    assert response.json()["items"] == [{"id": reply["id"], "media": None, **content}]


async def test_deleted_reply_is_not_listed(client, create_saved_reply):
    reply = await create_saved_reply()

    await client.delete(f"/saved-replies/{reply['id']}")

    assert await list_titles(client) == []


@pytest.mark.parametrize(
    "fields",
    [
        pytest.param({"title": "  "}, id="blank title"),
        pytest.param({"text": None}, id="text reply without text"),
        pytest.param({"text": "ក" * 2001}, id="text over the limit"),
        pytest.param({"kind": "image"}, id="image reply without media"),
        pytest.param({"kind": "voice", "mediaId": str(uuid4())}, id="voice reply with text"),
    ],
)
async def test_invalid_content_is_refused(client, fields):
    response = await client.post("/saved-replies", json=build_body(**fields))

    assert response.status_code == 422


async def test_photo_is_refused_as_a_voice_reply(client, upload_media):
    photo = await upload_media()
    body = build_body(kind="voice", text=None, mediaId=photo["id"])

    response = await client.post("/saved-replies", json=body)

    assert response.json()["message"].endswith("has kind 'image', expected 'voice'")


@pytest.mark.usefixtures("replies_at_limit")
async def test_reply_over_the_limit_is_refused(client):
    response = await client.post("/saved-replies", json=build_body())

    assert response.json()["code"] == "saved_reply_limit_reached"


async def test_another_shop_does_not_see_the_reply(other_client, create_saved_reply):
    await create_saved_reply()

    assert await list_titles(other_client) == []


async def test_another_shop_cannot_replace_the_reply(client, other_client, create_saved_reply):
    reply = await create_saved_reply(title="Delivery")

    await other_client.post("/saved-replies", json=build_body(id=reply["id"], title="Replaced"))

    assert await list_titles(client) == ["Delivery"]
