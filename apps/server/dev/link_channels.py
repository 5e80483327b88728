"""Link fake bots and Pages through the API, as the app does. `client` is a signed-in seller."""

import httpx

from dev.fake_graph import FakeGraph
from dev.fake_graph.page import FakePage
from dev.fake_telegram.bot import FakeBot


async def link_bot(client: httpx.AsyncClient, bot: FakeBot) -> FakeBot:
    response = await client.post("/channels/telegram", json={"botToken": bot.token})
    bot.channel = response.raise_for_status().json()
    return bot


async def link_page(client: httpx.AsyncClient, graph: FakeGraph, page: FakePage) -> FakePage:
    result = await complete_login(client, graph, user_id=page.owner.id, allow_messaging="on")
    body = {"linkToken": result["linkToken"], "pageId": page.id}
    page.channel = (await client.post("/channels/messenger", json=body)).raise_for_status().json()
    return page


async def submit_login_dialog(client: httpx.AsyncClient, graph: FakeGraph, **form: str) -> str:
    """Start a login, submit the fake dialog with `form`, and return the callback URL."""
    authorization = (await client.post("/channels/messenger/authorizations")).raise_for_status()
    query = httpx.URL(authorization.json()["authorizationUrl"]).params
    return graph.login.submit_dialog({**query, **form})


async def complete_login(
    client: httpx.AsyncClient, graph: FakeGraph, **form: str
) -> dict[str, str]:
    """Return the query of the deep link with which the login returns to the app."""
    callback = await client.get(await submit_login_dialog(client, graph, **form))
    return dict(httpx.URL(callback.headers["location"]).params)
