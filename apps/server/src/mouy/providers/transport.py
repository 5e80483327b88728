"""HTTP calls to channel providers.

An httpx exception is never chained or quoted, because it holds the URL, which holds a bot token.
"""

import asyncio
import json
from collections.abc import Callable, Mapping

import httpx

from mouy.providers.errors import ProviderError, RejectedError, RetryableError, UnknownOutcomeError
from mouy.providers.protocol import OutboundMedia

# The larger of Telegram's download limit (20 MB) and Messenger's attachment limit.
MAX_DOWNLOAD_BYTES = 25 * 1024 * 1024
MAX_REDIRECTS = 5
# httpx's timeout applies to each read, so it does not end a response that is only slow.
DOWNLOAD_TIMEOUT_SECONDS = 35
ERRORS_BEFORE_SENDING = (httpx.ConnectError, httpx.ConnectTimeout, httpx.PoolTimeout)


def build_post_request(
    http_client: httpx.AsyncClient,
    url: str | httpx.URL,
    fields: Mapping[str, object],
    uploads: Mapping[str, OutboundMedia],
) -> httpx.Request:
    """Encode `fields` as JSON, or beside `uploads` as form fields with JSON for non-strings."""
    if not uploads:
        return http_client.build_request("POST", url, json=fields)
    form = {
        name: value if isinstance(value, str) else json.dumps(value)
        for name, value in fields.items()
    }
    files = {
        name: (media.file_name, media.content, media.content_type)
        for name, media in uploads.items()
    }
    return http_client.build_request("POST", url, data=form, files=files)


def build_unanswered_error(message: str, *, is_idempotent: bool) -> ProviderError:
    """Classify a request that may have been processed but got no usable answer."""
    if is_idempotent:
        return RetryableError("provider_unavailable", message)
    return UnknownOutcomeError(message)


async def send_request(
    http_client: httpx.AsyncClient, request: httpx.Request, *, is_idempotent: bool
) -> httpx.Response:
    try:
        return await http_client.send(request)
    except ERRORS_BEFORE_SENDING as error:
        raise RetryableError("provider_unavailable", type(error).__name__) from None
    except httpx.HTTPError as error:
        raise build_unanswered_error(type(error).__name__, is_idempotent=is_idempotent) from None


async def download_file(
    http_client: httpx.AsyncClient, url: str, is_allowed_url: Callable[[httpx.URL], bool]
) -> bytes:
    """Return the body at `url`. Each redirect target must also pass `is_allowed_url`."""
    try:
        async with asyncio.timeout(DOWNLOAD_TIMEOUT_SECONDS):
            return await _follow_redirects(http_client, httpx.URL(url), is_allowed_url)
    except httpx.InvalidURL:
        raise RejectedError("media_rejected", "download URL is invalid") from None
    except (httpx.HTTPError, TimeoutError) as error:
        raise RetryableError("provider_unavailable", type(error).__name__) from None


async def _follow_redirects(
    http_client: httpx.AsyncClient, url: httpx.URL, is_allowed_url: Callable[[httpx.URL], bool]
) -> bytes:
    for _ in range(MAX_REDIRECTS + 1):
        if not is_allowed_url(url):
            raise RejectedError("media_rejected", f"host {url.host!r} is not allowed")
        async with http_client.stream("GET", url, follow_redirects=False) as response:
            if response.next_request is None:
                return await _read_download(response)
            url = response.next_request.url
    raise RejectedError("media_rejected", f"download exceeds {MAX_REDIRECTS} redirects")


async def _read_download(response: httpx.Response) -> bytes:
    failure = f"download returned HTTP {response.status_code}"
    if response.is_server_error or response.status_code == httpx.codes.TOO_MANY_REQUESTS:
        raise RetryableError("provider_unavailable", failure)
    if not response.is_success:
        raise RejectedError("media_rejected", failure)

    content = bytearray()
    async for chunk in response.aiter_bytes():
        content += chunk
        if len(content) > MAX_DOWNLOAD_BYTES:
            raise RejectedError("media_too_large", f"file exceeds {MAX_DOWNLOAD_BYTES} bytes")
    return bytes(content)
