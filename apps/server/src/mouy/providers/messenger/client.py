import hmac
from collections.abc import Mapping
from dataclasses import dataclass, field

import httpx

from mouy.core.settings import Settings
from mouy.providers.errors import RejectedError
from mouy.providers.messenger.errors import classify_error
from mouy.providers.messenger.graph_schemas import Failure, TokenDetails, TokenInspection
from mouy.providers.protocol import OutboundMedia
from mouy.providers.transport import build_post_request, build_unanswered_error, send_request
from mouy.providers.wire import ModelT, parse_json

Query = Mapping[str, str | int | None]


@dataclass(frozen=True)
class MetaApp:
    id: str
    secret: str = field(repr=False)


def get_meta_app(settings: Settings) -> MetaApp:
    if settings.meta_app_id is None or settings.meta_app_secret is None:
        raise RejectedError("app_not_approved", "META_APP_ID and META_APP_SECRET are not set")
    return MetaApp(settings.meta_app_id, settings.meta_app_secret.get_secret_value())


class GraphClient:
    """Calls the Graph API with a user's or a Page's `token`, or without one as the app itself."""

    def __init__(
        self, settings: Settings, http_client: httpx.AsyncClient, token: str | None = None
    ) -> None:
        app = get_meta_app(settings)
        self._base_url = f"{settings.graph_api_url}/{settings.graph_api_version}"
        self._http_client = http_client
        self._token = token or f"{app.id}|{app.secret}"
        self._proof = hmac.digest(app.secret.encode(), self._token.encode(), "sha256").hex()

    async def call_endpoint(
        self, method: str, path: str, response_model: type[ModelT], query: Query | None = None
    ) -> ModelT:
        """Make a call that is safe to repeat."""
        request = self._http_client.build_request(method, self._build_url(path, query or {}))
        return await self._send_request(request, response_model, is_idempotent=True)

    async def create_object(
        self,
        path: str,
        response_model: type[ModelT],
        fields: Mapping[str, object],
        uploads: Mapping[str, OutboundMedia],
    ) -> ModelT:
        """Make a call that must not be repeated unless it certainly failed."""
        request = build_post_request(self._http_client, self._build_url(path, {}), fields, uploads)
        return await self._send_request(request, response_model, is_idempotent=False)

    def _build_url(self, path: str, query: Query) -> httpx.URL:
        parameters = {name: value for name, value in query.items() if value is not None}
        return httpx.URL(
            f"{self._base_url}/{path}", params={**parameters, "appsecret_proof": self._proof}
        )

    async def _send_request(
        self, request: httpx.Request, response_model: type[ModelT], *, is_idempotent: bool
    ) -> ModelT:
        request.headers["Authorization"] = f"Bearer {self._token}"
        response = await send_request(self._http_client, request, is_idempotent=is_idempotent)
        try:
            if response.is_success:
                return parse_json(response.content, response_model)
            failure = parse_json(response.content, Failure)
        except ValueError:
            message = f"Graph returned HTTP {response.status_code} with an unexpected body"
            raise build_unanswered_error(message, is_idempotent=is_idempotent) from None
        raise classify_error(failure.error, is_idempotent=is_idempotent)


async def inspect_token(
    settings: Settings, http_client: httpx.AsyncClient, token: str
) -> TokenDetails:
    inspection = await GraphClient(settings, http_client).call_endpoint(
        "GET", "debug_token", TokenInspection, {"input_token": token}
    )
    return inspection.data
