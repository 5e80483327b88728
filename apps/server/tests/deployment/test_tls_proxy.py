"""The nginx configuration of the deployment guide, in front of `mouy api --workers 2`."""

import asyncio
import ssl
from uuid import uuid4

import httpx
import pytest
from websockets.asyncio.client import connect

from dev.cluster import create_cluster
from dev.environment import HOST, find_free_ports
from dev.link_channels import link_bot
from dev.processes import wait_until_ready
from dev.services import Service
from tests.fixtures.events import EventSocket

pytestmark = pytest.mark.operations

METRICS_HEADERS = {"Authorization": "Bearer metrics-token"}
CERTIFICATE_COMMAND = (
    "openssl req -x509 -newkey rsa:2048 -nodes -keyout privkey.pem -out fullchain.pem"
    f" -subj /CN=mouy -addext subjectAltName=IP:{HOST}"
)
NGINX_CONFIG = """
daemon off;
master_process off;
pid nginx.pid;
events {{}}
http {{
    access_log off;
    client_body_temp_path body;
    proxy_temp_path proxy;
    fastcgi_temp_path fastcgi;
    scgi_temp_path scgi;
    uwsgi_temp_path uwsgi;
    {site}
}}
"""


@pytest.fixture(scope="module")
async def cluster():
    async with create_cluster() as cluster:
        cluster.environment |= {"TRUSTED_PROXIES": HOST, "METRICS_TOKEN": "metrics-token"}
        await cluster.run_command(*CERTIFICATE_COMMAND.split())
        await cluster.run_command(*cluster.mouy_command, "migrate")
        yield cluster


@pytest.fixture(scope="module")
async def proxy_address(cluster, read_documented_code):
    address = f"{HOST}:{find_free_ports(1)[0]}"
    site = (
        read_documented_code("ssl_certificate")
        .replace("listen 443", f"listen {address}")
        .replace(":8000;", f":{cluster.api_port};")
        .replace("/etc/mouy", str(cluster.directory))
    )
    (cluster.directory / "nginx.conf").write_text(NGINX_CONFIG.format(site=site))
    command = ["nginx", "-p", cluster.directory, "-c", "nginx.conf", "-e", "stderr"]
    async with Service(command, cluster.directory / "nginx.log"):
        await cluster.start_service("api", "api", f"--port={cluster.api_port}", "--workers=2")
        await wait_until_ready(cluster.api_url)
        yield address


@pytest.fixture
def ssl_context(cluster):
    return ssl.create_default_context(cafile=cluster.directory / "fullchain.pem")


@pytest.fixture
def send_request(proxy_address, ssl_context):
    """Send one request on a new connection from `source_ip`. A relative `url` uses the proxy."""

    async def send_request(method, url, source_ip=HOST, **options):
        transport = httpx.AsyncHTTPTransport(verify=ssl_context, local_address=source_ip)
        base_url = f"https://{proxy_address}"
        async with httpx.AsyncClient(transport=transport, base_url=base_url, timeout=60) as client:
            return await client.request(method, url, **options)

    return send_request


@pytest.fixture
def request_codes(send_request):
    """Request `count` codes, each with its own X-Forwarded-For, and return the last status."""

    async def request_codes(url, source_ip, count):
        for index in range(count):
            body = {"email": f"{uuid4().hex}@example.com"}
            headers = {"X-Forwarded-For": f"203.0.113.{index}"}
            response = await send_request("POST", url, source_ip, json=body, headers=headers)
        return response.status_code

    return request_codes


@pytest.fixture
async def seller(cluster, proxy_address):
    return await cluster.create_seller()


async def test_socket_receives_events_over_tls(cluster, seller, proxy_address, ssl_context):
    bot = await link_bot(seller.client, cluster.providers.telegram.create_bot())
    headers = {"Authorization": seller.client.headers["Authorization"]}

    async with connect(
        f"wss://{proxy_address}/ws", ssl=ssl_context, additional_headers=headers, proxy=None
    ) as socket:
        await bot.send_text("1001", "Hello")

        assert (await EventSocket(socket).receive("message.new"))["text"] == "Hello"


async def test_oversized_upload_gets_the_error_of_the_api(seller, send_request):
    files = {"file": bytes(10 * 1024 * 1024 + 1)}

    response = await send_request("POST", "/media", files=files, headers=seller.client.headers)

    assert response.json()["code"] == "payload_too_large"


async def test_clients_behind_the_proxy_have_separate_rate_limits(request_codes):
    assert await request_codes("/auth/code", "127.0.0.2", count=61) == 429
    assert await request_codes("/auth/code", "127.0.0.3", count=1) == 204


async def test_forwarded_address_from_an_untrusted_peer_is_ignored(cluster, request_codes):
    assert await request_codes(f"{cluster.api_url}/auth/code", "127.0.0.4", count=61) == 429


async def test_proxy_hides_the_metrics(send_request):
    assert (await send_request("GET", "/metrics", headers=METRICS_HEADERS)).status_code == 404


async def test_metrics_count_the_requests_of_both_processes(cluster, send_request):
    await asyncio.gather(*(send_request("GET", f"{cluster.api_url}/health") for _ in range(100)))

    response = await send_request("GET", f"{cluster.api_url}/metrics", headers=METRICS_HEADERS)

    assert '_count{operation="check_liveness",status="200"} 100.0' in response.text
