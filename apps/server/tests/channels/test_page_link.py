import pytest
from sqlalchemy import text

from dev.link_channels import complete_login


@pytest.fixture
def page(fake_graph):
    return fake_graph.create_page("ហាងសុខា", page_id="5001")


@pytest.fixture
def log_in(client, fake_graph):
    async def log_in(user):
        result = await complete_login(client, fake_graph, user_id=user.id, allow_messaging="on")
        return result["linkToken"]

    return log_in


@pytest.fixture
def list_pages(client, log_in):
    async def list_pages(user):
        body = {"linkToken": await log_in(user)}
        return (await client.post("/channels/messenger/pages", json=body)).json()["items"]

    return list_pages


async def post_page(client, link_token, page_id):
    body = {"linkToken": link_token, "pageId": page_id}
    return await client.post("/channels/messenger", json=body)


async def test_page_list_has_names_and_no_tokens(list_pages, page):
    pages = await list_pages(page.owner)

    assert pages == [{"id": "5001", "name": "ហាងសុខា", "availability": "available"}]


async def test_page_list_continues_beyond_the_first_25(list_pages, fake_graph):
    user = fake_graph.create_user()
    page_ids = [fake_graph.create_page(owner=user).id for _ in range(60)]

    assert [page["id"] for page in await list_pages(user)] == page_ids


async def test_user_without_pages_gets_an_empty_list(list_pages, fake_graph):
    assert await list_pages(fake_graph.create_user()) == []


async def test_page_list_marks_a_linked_page(list_pages, link_messenger):
    page = await link_messenger()

    assert (await list_pages(page.owner))[0]["availability"] == "linked"


async def test_page_list_marks_another_shops_page(list_pages, link_messenger, other_client):
    page = await link_messenger(client=other_client)

    assert (await list_pages(page.owner))[0]["availability"] == "linked_elsewhere"


async def test_page_list_marks_a_role_without_messaging(list_pages, page):
    page.tasks = ["ANALYZE"]

    assert (await list_pages(page.owner))[0]["availability"] == "no_access"


async def test_linked_page_is_connected(client, log_in, page):
    channel = (await post_page(client, await log_in(page.owner), "5001")).json()

    assert (channel["status"], channel["displayName"]) == ("connected", "ហាងសុខា")


@pytest.mark.parametrize("field", ["messages", "message_echoes", "messaging_postbacks", "standby"])
async def test_linking_subscribes_to_webhook_field(link_messenger, field):
    page = await link_messenger()

    assert field in page.subscribed_fields


async def test_page_outside_the_login_cannot_be_linked(client, log_in, page, fake_graph):
    link_token = await log_in(fake_graph.create_user())

    assert (await post_page(client, link_token, page.id)).status_code == 404


async def test_page_without_a_messaging_role_cannot_be_linked(client, log_in, page):
    page.tasks = ["ANALYZE"]

    response = await post_page(client, await log_in(page.owner), page.id)

    assert response.json()["code"] == "page_access_denied"


async def test_failed_subscription_creates_no_channel(client, log_in, page, list_channels):
    page.inject_fault("server_error")

    response = await post_page(client, await log_in(page.owner), page.id)

    assert response.json()["code"] == "provider_unavailable"
    assert await list_channels() == []


@pytest.mark.parametrize("path", ["/channels/messenger/pages", "/channels/messenger"])
async def test_link_token_does_not_work_for_another_shop(other_client, log_in, page, path):
    body = {"linkToken": await log_in(page.owner), "pageId": page.id}

    assert (await other_client.post(path, json=body)).status_code == 404


async def test_link_token_expires(client, log_in, page, advance_clock):
    link_token = await log_in(page.owner)
    advance_clock(minutes=16)

    assert (await post_page(client, link_token, page.id)).json()["code"] == "link_expired"


async def test_login_result_is_stored_encrypted(read_scalar, log_in, page):
    await log_in(page.owner)

    row = await read_scalar(text("SELECT row::text FROM page_authorizations AS row"))

    assert page.token not in row
