import asyncio
from unittest.mock import Mock

import httpx
import pytest

from mouy.providers.errors import RejectedError, RetryableError, UnknownOutcomeError
from mouy.providers.transport import download_file, send_request

FILE_URL = "https://cdn.test/file"


def create_http_client(handler):
    return httpx.AsyncClient(transport=httpx.MockTransport(handler))


def create_redirect(url):
    return httpx.Response(302, headers={"Location": url})


async def download_from_cdn(handler, url=FILE_URL):
    return await download_file(create_http_client(handler), url, lambda url: url.host == "cdn.test")


@pytest.mark.parametrize(
    ("transport_error", "is_idempotent", "expected_class"),
    [
        (httpx.ConnectError, False, RetryableError),
        (httpx.ConnectTimeout, False, RetryableError),
        (httpx.PoolTimeout, False, RetryableError),
        (httpx.ReadTimeout, False, UnknownOutcomeError),
        (httpx.RemoteProtocolError, False, UnknownOutcomeError),
        (httpx.ReadTimeout, True, RetryableError),
    ],
)
async def test_transport_error_is_classified(transport_error, is_idempotent, expected_class):
    http_client = create_http_client(Mock(side_effect=transport_error("")))
    request = httpx.Request("POST", FILE_URL)

    with pytest.raises(expected_class):
        await send_request(http_client, request, is_idempotent=is_idempotent)


async def test_download_follows_an_allowed_redirect():
    handler = Mock(side_effect=[create_redirect("/moved"), httpx.Response(200, content=b"photo")])

    assert await download_from_cdn(handler) == b"photo"


async def test_redirect_to_another_host_is_not_requested():
    handler = Mock(return_value=create_redirect("https://other.test/file"))

    with pytest.raises(RejectedError, match="not allowed"):
        await download_from_cdn(handler)

    assert handler.call_count == 1


async def test_redirect_loop_is_rejected():
    with pytest.raises(RejectedError, match="redirects"):
        await download_from_cdn(lambda _: create_redirect(FILE_URL))


async def test_invalid_url_is_rejected():
    with pytest.raises(RejectedError, match="invalid"):
        await download_from_cdn(Mock(), "https://cdn.test:port/")


async def test_slow_download_is_retryable(monkeypatch):
    monkeypatch.setattr("mouy.providers.transport.DOWNLOAD_TIMEOUT_SECONDS", 0)

    with pytest.raises(RetryableError):
        await download_from_cdn(lambda _: asyncio.Event().wait())


async def test_download_over_25_mb_is_too_large():
    with pytest.raises(RejectedError) as raised:
        await download_from_cdn(lambda _: httpx.Response(200, content=bytes(26 * 1024 * 1024)))

    assert raised.value.reason == "media_too_large"


@pytest.mark.parametrize(
    ("status_code", "expected_class"),
    [(403, RejectedError), (404, RejectedError), (429, RetryableError), (503, RetryableError)],
)
async def test_download_status_is_classified(status_code, expected_class):
    with pytest.raises(expected_class):
        await download_from_cdn(lambda _: httpx.Response(status_code))
