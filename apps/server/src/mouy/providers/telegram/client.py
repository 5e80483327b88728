from collections.abc import Mapping

import httpx

from mouy.core.settings import Settings
from mouy.providers.protocol import OutboundMedia
from mouy.providers.telegram.errors import classify_failure
from mouy.providers.telegram.schemas import Failure, ResultT, Success
from mouy.providers.transport import (
    build_post_request,
    build_unanswered_error,
    download_file,
    send_request,
)
from mouy.providers.wire import parse_json


class BotClient:
    def __init__(self, settings: Settings, http_client: httpx.AsyncClient, token: str) -> None:
        self._api_url = settings.telegram_api_url
        self._http_client = http_client
        self._token = token

    async def call_method(
        self,
        method: str,
        response_model: type[Success[ResultT]],
        parameters: Mapping[str, object] | None = None,
        uploads: Mapping[str, OutboundMedia] | None = None,
    ) -> ResultT:
        url = f"{self._api_url}/bot{self._token}/{method}"
        request = build_post_request(self._http_client, url, parameters or {}, uploads or {})
        is_idempotent = not method.startswith("send")
        response = await send_request(self._http_client, request, is_idempotent=is_idempotent)
        try:
            if response.is_success:
                return parse_json(response.content, response_model).result
            failure = parse_json(response.content, Failure)
        except ValueError:
            message = f"{method} returned HTTP {response.status_code} with an unexpected body"
            raise build_unanswered_error(message, is_idempotent=is_idempotent) from None
        raise classify_failure(failure, is_idempotent=is_idempotent)

    async def download_file(self, file_path: str) -> bytes:
        return await download_file(
            self._http_client,
            f"{self._api_url}/file/bot{self._token}/{file_path}",
            is_allowed_url=lambda url: str(url).startswith(f"{self._api_url}/"),
        )
