"""Meta's Graph API, login dialog and media CDN, with their state in memory."""

import hmac

import httpx
from fastapi import HTTPException, Request, Response
from fastapi.responses import HTMLResponse, JSONResponse, RedirectResponse

from dev.fake_channel import create_numeric_id
from dev.fake_graph.errors import build_graph_error
from dev.fake_graph.login import FakeLogin
from dev.fake_graph.page import FakePage, FakeUser
from dev.fake_graph.page_api import handle_page_call
from dev.fake_http import WEBHOOK_TIMEOUT_SECONDS, create_fake_app, read_parameters
from mouy.core.settings import Settings
from mouy.providers.messenger.client import get_meta_app


class FakeGraph:
    def __init__(self, settings: Settings) -> None:
        self.users: dict[str, FakeUser] = {}
        self.pages: dict[str, FakePage] = {}
        self._settings = settings
        self.login = FakeLogin(settings, self.users, self.pages)
        self._http_client = httpx.AsyncClient(timeout=WEBHOOK_TIMEOUT_SECONDS)
        self.app = create_fake_app()
        self.app.get("/cdn/{page_id}/{file_id}")(self._download_file)
        self.app.get("/{version}/dialog/oauth")(self._show_dialog)
        self.app.post("/{version}/dialog/oauth")(self._submit_dialog)
        self.app.add_api_route(
            "/{version}/{path:path}", self._call_endpoint, methods=["GET", "POST", "DELETE"]
        )

    def reset(self) -> None:
        self.users.clear()
        self.pages.clear()

    def create_user(self, name: str = "Sokha", user_id: str | None = None) -> FakeUser:
        user = FakeUser(user_id or create_numeric_id(), name)
        self.users[user.id] = user
        return user

    def create_page(
        self, name: str = "Sokha Silk", owner: FakeUser | None = None, page_id: str | None = None
    ) -> FakePage:
        owner = owner or self.create_user(f"{name} admin")
        page = FakePage(self._settings, self._http_client, owner, name, page_id)
        self.pages[page.id] = page
        return page

    async def _download_file(self, page_id: str, file_id: str) -> Response:
        page = self.pages.get(page_id)
        if page is None or file_id not in page.files:
            raise HTTPException(404)
        return Response(page.files[file_id])

    async def _show_dialog(self) -> Response:
        return HTMLResponse(self.login.render_dialog())

    async def _submit_dialog(self, request: Request) -> Response:
        return RedirectResponse(self.login.submit_dialog(await read_parameters(request)), 302)

    async def _call_endpoint(self, path: str, request: Request) -> Response:
        parameters = await read_parameters(request)
        token = request.headers.get("authorization", "").removeprefix("Bearer ")
        app = get_meta_app(self._settings)
        expected_proof = hmac.digest(app.secret.encode(), token.encode(), "sha256").hex()
        if parameters.pop("appsecret_proof", None) != expected_proof:
            raise build_graph_error(100, message="Invalid appsecret_proof")

        if token == f"{app.id}|{app.secret}":
            return JSONResponse(self.login.handle_app_call(path, parameters))
        if user_token := self.login.user_tokens.get(token):
            return JSONResponse(self.login.handle_user_call(user_token, path, parameters))
        page = self._authenticate_page(token)
        async with page.apply_fault(path):
            return JSONResponse(handle_page_call(page, request.method, path, parameters))

    def _authenticate_page(self, token: str) -> FakePage:
        page = self.pages.get(token.removeprefix("EAA").partition("_")[0])
        if page is None or page.token != token:
            raise build_graph_error(190, 460, f"Error validating access token {token}")
        return page
