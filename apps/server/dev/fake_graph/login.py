"""Facebook Login: the dialog, and the Graph endpoints that take an app or a user token."""

import html
import secrets
from dataclasses import dataclass
from pathlib import Path
from string import Template

import httpx

from dev.fake_channel import JsonObject
from dev.fake_graph.errors import build_graph_error
from dev.fake_graph.page import FakePage, FakeUser
from dev.fake_graph.paging import paginate_items
from mouy.core.settings import Settings
from mouy.providers.messenger.client import get_meta_app

DIALOG_TEMPLATE = Template(Path(__file__).with_name("login.html").read_text(encoding="utf-8"))


@dataclass(frozen=True)
class UserToken:
    user: FakeUser
    is_long_lived: bool


class FakeLogin:
    def __init__(
        self, settings: Settings, users: dict[str, FakeUser], pages: dict[str, FakePage]
    ) -> None:
        self.user_tokens: dict[str, UserToken] = {}
        self._settings = settings
        self._users = users
        self._pages = pages
        self._users_by_code: dict[str, FakeUser] = {}
        self._redirect_uri = f"{settings.public_base_url}/oauth/messenger/callback"

    def render_dialog(self) -> str:
        buttons = [
            f'<button name="user_id" value="{user.id}">Continue as {html.escape(user.name)} '
            f"(Pages: {len(self._list_pages(user))})</button>"
            for user in self._users.values()
        ]
        return DIALOG_TEMPLATE.substitute(user_buttons="".join(buttons))

    def submit_dialog(self, parameters: JsonObject) -> str:
        """Return the URL to which the dialog redirects."""
        registered_client = (self._settings.meta_app_id, self._redirect_uri)
        if (parameters["client_id"], parameters["redirect_uri"]) != registered_client:
            raise build_graph_error(191, message="client_id or redirect_uri is not registered")
        url = httpx.URL(self._redirect_uri, params={"state": parameters["state"]})
        if "user_id" not in parameters:
            denial = {"error": "access_denied", "error_reason": "user_denied"}
            return str(url.copy_merge_params(denial))

        user = self._users[parameters["user_id"]]
        declined_scopes = set() if "allow_messaging" in parameters else {"pages_messaging"}
        user.granted_scopes = frozenset(parameters["scope"].split(",")) - declined_scopes
        code = secrets.token_urlsafe()
        self._users_by_code[code] = user
        # Facebook appends this fragment, and a browser keeps it across redirects.
        return f"{url.copy_set_param('code', code)}#_=_"

    def handle_app_call(self, path: str, parameters: JsonObject) -> JsonObject:
        if path == "oauth/access_token":
            return self._issue_token(parameters)
        if path == "debug_token":
            return {"data": self._inspect_token(parameters["input_token"])}
        raise build_graph_error(100, 33, "Unsupported request with an app token")

    def handle_user_call(self, token: UserToken, path: str, parameters: JsonObject) -> JsonObject:
        if path == "me":
            return {"id": token.user.id, "name": token.user.name}
        if path != "me/accounts":
            raise build_graph_error(100, 33, "Unsupported request with a user token")
        accounts = [
            {
                "id": page.id,
                "name": page.name,
                "tasks": page.tasks,
                "access_token": page.token if token.is_long_lived else "expired-page-token",
            }
            for page in self._list_pages(token.user)
        ]
        return paginate_items(accounts, parameters)

    def _issue_token(self, parameters: JsonObject) -> JsonObject:
        app = get_meta_app(self._settings)
        if (parameters["client_id"], parameters["client_secret"]) != (app.id, app.secret):
            raise build_graph_error(101, message="Error validating application")
        if parameters.get("grant_type") == "fb_exchange_token":
            user = self.user_tokens[parameters["fb_exchange_token"]].user
            token = UserToken(user, is_long_lived=True)
        else:
            token = UserToken(self._consume_code(parameters), is_long_lived=False)
        access_token = secrets.token_hex()
        self.user_tokens[access_token] = token
        return {"access_token": access_token, "token_type": "bearer"}

    def _consume_code(self, parameters: JsonObject) -> FakeUser:
        user = self._users_by_code.pop(parameters["code"], None)
        if user is None or parameters["redirect_uri"] != self._redirect_uri:
            raise build_graph_error(100, message="Invalid verification code or redirect_uri")
        return user

    def _inspect_token(self, token: str) -> JsonObject:
        users_by_token = {page.token: page.owner for page in self._pages.values()}
        users_by_token |= {key: value.user for key, value in self.user_tokens.items()}
        user = users_by_token.get(token)
        return {"is_valid": user is not None, "scopes": sorted(user.granted_scopes) if user else []}

    def _list_pages(self, user: FakeUser) -> list[FakePage]:
        return [page for page in self._pages.values() if page.owner is user]
