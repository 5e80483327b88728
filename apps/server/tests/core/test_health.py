from dataclasses import replace

import pytest

from dev.environment import find_free_ports, parse_settings
from mouy.core.context import create_context
from mouy.core.dependencies import get_context


@pytest.fixture
async def unreachable_context(environment):
    """A context whose PostgreSQL and Redis addresses refuse connections."""
    [port] = find_free_ports(1)
    addresses = {
        "DATABASE_URL": f"postgresql://127.0.0.1:{port}/mouy",
        "REDIS_URL": f"redis://127.0.0.1:{port}",
    }
    context = create_context(parse_settings(environment | addresses))
    yield context
    await context.aclose()


@pytest.fixture
def without_redis(app, context, unreachable_context, monkeypatch):
    broken_context = replace(
        context, redis=unreachable_context.redis, rate_limiter=unreachable_context.rate_limiter
    )
    monkeypatch.setitem(app.dependency_overrides, get_context, lambda: broken_context)


@pytest.fixture
def without_postgresql(app, context, client, unreachable_context, monkeypatch):
    broken_context = replace(context, engine=unreachable_context.engine)
    monkeypatch.setitem(app.dependency_overrides, get_context, lambda: broken_context)


async def test_server_is_ready_with_both_databases(anonymous_client):
    assert (await anonymous_client.get("/health/ready")).status_code == 200


async def test_server_is_not_ready_without_redis(anonymous_client, without_redis):
    assert (await anonymous_client.get("/health/ready")).status_code == 503


async def test_server_is_not_ready_without_postgresql(anonymous_client, without_postgresql):
    assert (await anonymous_client.get("/health/ready")).status_code == 503


async def test_write_that_publishes_succeeds_without_redis(client, without_redis):
    assert (await client.post("/auth/sign-out")).status_code == 204


async def test_internal_error_names_the_request_id(client, without_postgresql):
    response = await client.get("/shop")

    assert response.json() == {
        "code": "internal_error",
        "message": f"request {response.headers['X-Request-Id']} failed",
    }
