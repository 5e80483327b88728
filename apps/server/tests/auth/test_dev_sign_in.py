import asyncio
from uuid import uuid4

from dev.fake_auth import remove_code_limits
from mouy.core.dependencies import get_context


async def test_sixth_code_for_one_email_is_sent_in_development(
    app, context, anonymous_client, monkeypatch
):
    monkeypatch.setitem(app.dependency_overrides, get_context, lambda: remove_code_limits(context))
    body = {"email": f"{uuid4().hex}@example.com"}
    await asyncio.gather(*(anonymous_client.post("/auth/code", json=body) for _ in range(5)))

    response = await anonymous_client.post("/auth/code", json=body)

    assert response.status_code == 204
