import httpx
import pytest

from dev.link_channels import complete_login, submit_login_dialog
from mouy.channels.models import PageAuthorization


@pytest.fixture
def user(fake_graph):
    return fake_graph.create_user()


@pytest.fixture
async def callback_url(client, fake_graph, user):
    return await submit_login_dialog(client, fake_graph, user_id=user.id, allow_messaging="on")


async def test_login_requests_access_to_business_owned_pages(client):
    response = await client.post("/channels/messenger/authorizations")

    assert "business_management" in httpx.URL(response.json()["authorizationUrl"]).params["scope"]


async def test_login_is_refused_without_a_meta_app(client, settings, monkeypatch):
    monkeypatch.setattr(settings, "meta_app_id", None)

    response = await client.post("/channels/messenger/authorizations")

    assert response.json()["code"] == "messenger_not_configured"


async def test_callback_redirects_to_the_app_with_a_link_token(anonymous_client, callback_url):
    response = await anonymous_client.get(callback_url)

    assert response.headers["location"].startswith("mouy://channels/messenger?linkToken=")


async def test_cancelled_login_is_reported(client, fake_graph):
    assert await complete_login(client, fake_graph) == {"error": "cancelled"}


async def test_declined_permission_is_reported(client, fake_graph, user):
    result = await complete_login(client, fake_graph, user_id=user.id)

    assert result == {"error": "permission_declined"}


async def test_code_that_facebook_refuses_is_reported(anonymous_client, callback_url):
    response = await anonymous_client.get(httpx.URL(callback_url).copy_set_param("code", "wrong"))

    assert response.headers["location"] == "mouy://channels/messenger?error=provider_unavailable"


async def test_state_works_once(anonymous_client, callback_url):
    await anonymous_client.get(callback_url)

    response = await anonymous_client.get(callback_url)

    assert response.headers["location"] == "mouy://channels/messenger?error=expired"


async def test_state_expires(anonymous_client, callback_url, advance_clock):
    advance_clock(minutes=16)

    response = await anonymous_client.get(callback_url)

    assert response.headers["location"] == "mouy://channels/messenger?error=expired"


async def test_expired_authorizations_are_deleted(count_rows, callback_url, run_job, advance_clock):
    advance_clock(minutes=16)

    await run_job("channels.delete_expired_authorizations")

    assert await count_rows(PageAuthorization) == 0


async def test_later_login_detects_a_deselected_page(
    client, fake_graph, link_messenger, list_channels, run_jobs
):
    page = await link_messenger()
    page.revoke_token()

    await complete_login(client, fake_graph, user_id=page.owner.id, allow_messaging="on")
    await run_jobs()

    assert (await list_channels())[0]["lastError"] == "token_revoked"
