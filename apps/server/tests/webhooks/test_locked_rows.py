import asyncio

import pytest
from sqlalchemy import select

from mouy.conversations.models import Conversation
from mouy.core.transaction import begin_transaction


@pytest.fixture
async def locked_conversation(context, conversation):
    async with begin_transaction(context) as session:
        await session.execute(select(Conversation).with_for_update())
        yield conversation


@pytest.mark.usefixtures("locked_conversation")
async def test_locked_conversation_fails_only_its_own_webhook(bot, link_telegram, other_client):
    other_bot = await link_telegram(client=other_client)

    blocked, other = await asyncio.gather(
        bot.deliver_update(bot.build_update("1001", {"text": "Blocked"})),
        other_bot.deliver_update(other_bot.build_update("1001", {"text": "Not blocked"})),
    )

    assert (blocked.status_code, other.status_code) == (500, 200)
