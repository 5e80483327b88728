"""Facebook Login, which yields a token for each Page that the seller manages."""

import httpx

from mouy.core.settings import Settings
from mouy.providers.messenger.client import GraphClient, get_meta_app, inspect_token
from mouy.providers.messenger.graph_schemas import AccessToken, Edge, ManagedPage, Node
from mouy.providers.wire import WireModel

CALLBACK_PATH = "/oauth/messenger/callback"
REQUIRED_SCOPES = frozenset({"pages_show_list", "pages_messaging", "pages_manage_metadata"})
# For the history import, and for Pages that a business owns.
OPTIONAL_SCOPES = frozenset({"pages_read_engagement", "business_management"})
REQUIRED_TASKS = frozenset({"MESSAGING", "MODERATE"})


class ScopeDeclinedError(Exception):
    """The seller switched off a required permission in the login dialog."""


class LoginGrant(WireModel):
    user_id: str
    pages: list[ManagedPage]


def build_authorization_url(settings: Settings, state: str) -> str:
    query = {
        "client_id": get_meta_app(settings).id,
        "redirect_uri": settings.public_base_url + CALLBACK_PATH,
        "state": state,
        "scope": ",".join(sorted(REQUIRED_SCOPES | OPTIONAL_SCOPES)),
        "response_type": "code",
        # Without this, Facebook never asks again for a permission that was declined.
        "auth_type": "rerequest",
    }
    dialog_url = f"{settings.meta_dialog_url}/{settings.graph_api_version}/dialog/oauth"
    return str(httpx.URL(dialog_url, params=query))


async def exchange_code(
    settings: Settings, http_client: httpx.AsyncClient, code: str
) -> LoginGrant:
    user_token = await _fetch_user_token(settings, http_client, code)
    details = await inspect_token(settings, http_client, user_token)
    if missing_scopes := REQUIRED_SCOPES - details.scopes:
        raise ScopeDeclinedError(f"scopes were declined: {', '.join(sorted(missing_scopes))}")

    client = GraphClient(settings, http_client, user_token)
    user = await client.call_endpoint("GET", "me", Node)
    return LoginGrant(user_id=user.id, pages=await _fetch_managed_pages(client))


def get_messaging_token(page: ManagedPage) -> str | None:
    """Return the Page's token if the seller's role covers messaging. Graph can omit `tasks`."""
    return page.access_token if page.tasks is None or page.tasks >= REQUIRED_TASKS else None


async def _fetch_user_token(settings: Settings, http_client: httpx.AsyncClient, code: str) -> str:
    app = get_meta_app(settings)
    client = GraphClient(settings, http_client)

    async def request_token(**grant: str) -> str:
        query = {"client_id": app.id, "client_secret": app.secret, **grant}
        response = await client.call_endpoint("GET", "oauth/access_token", AccessToken, query)
        return response.access_token

    token = await request_token(code=code, redirect_uri=settings.public_base_url + CALLBACK_PATH)
    # Page tokens expire within hours unless they come from a long-lived user token.
    return await request_token(grant_type="fb_exchange_token", fb_exchange_token=token)


async def _fetch_managed_pages(client: GraphClient) -> list[ManagedPage]:
    pages: list[ManagedPage] = []
    cursor = None
    while True:
        query = {"fields": "id,name,access_token,tasks", "after": cursor}
        edge = await client.call_endpoint("GET", "me/accounts", Edge[ManagedPage], query)
        pages += edge.data
        if (cursor := edge.next_cursor) is None:
            return pages
