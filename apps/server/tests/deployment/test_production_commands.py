"""The core flow through `mouy migrate`, `mouy api`, `mouy worker` and a real SMTP exchange."""

from uuid import uuid4

import httpx
import pytest

from dev.deployment import start_deployment
from dev.link_channels import link_bot
from dev.processes import MOUY_COMMAND, start_process
from tests.deployment.core_flow import answer_price_question


@pytest.fixture(scope="module")
async def deployment():
    async with start_deployment() as deployment:
        yield deployment


@pytest.fixture
async def verify_code(deployment):
    """Request a code, and return a function that submits it plus `offset`."""
    email = f"{uuid4().hex}@example.com"
    async with httpx.AsyncClient(base_url=deployment.settings.public_base_url) as client:
        await client.post("/auth/code", json={"email": email})
        code = int(deployment.mail.get_code(email))
        yield lambda offset: client.post(
            "/auth/verify", json={"email": email, "code": f"{(code + offset) % 10**6:06d}"}
        )


async def test_migrate_can_be_repeated(deployment):
    process = await start_process([*MOUY_COMMAND, "migrate"], deployment.environment)

    assert await process.wait() == 0


async def test_mailed_code_signs_in(verify_code):
    assert "token" in (await verify_code(offset=0)).json()


async def test_wrong_code_is_refused(verify_code):
    assert (await verify_code(offset=1)).status_code == 401


async def test_question_is_answered_with_a_draft_from_the_catalogue(deployment):
    seller = await deployment.create_seller()
    bot = await link_bot(seller.client, deployment.providers.telegram.create_bot())

    assert "$10.80" in await answer_price_question(seller, bot)
