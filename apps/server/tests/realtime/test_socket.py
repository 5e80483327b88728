import json
from contextlib import suppress
from uuid import uuid4

import pytest
from websockets.exceptions import InvalidStatus

from mouy.core.transaction import begin_transaction, get_shop_topic, publish_payload


def publish_example(session, shop_id, data):
    publish_payload(session, get_shop_topic(shop_id), json.dumps({"type": "example", "data": data}))


async def test_socket_receives_only_its_own_shops_events(context, shop_id, events):
    async with begin_transaction(context) as session:
        publish_example(session, uuid4(), "other shop")
        publish_example(session, shop_id, "own shop")

    assert await events.receive("example") == "own shop"


async def test_rolled_back_transaction_publishes_nothing(context, shop_id, events):
    with suppress(ValueError):
        async with begin_transaction(context) as session:
            publish_example(session, shop_id, "rolled back")
            raise ValueError
    async with begin_transaction(context) as session:
        publish_example(session, shop_id, "committed")

    assert await events.receive("example") == "committed"


async def test_closing_one_socket_keeps_the_other_subscribed(
    context, client, shop_id, events, open_socket
):
    await (await open_socket(client)).socket.close()

    async with begin_transaction(context) as session:
        publish_example(session, shop_id, "delivered")

    assert await events.receive("example") == "delivered"


async def test_handshake_without_token_is_refused(anonymous_client, open_socket):
    with pytest.raises(InvalidStatus, match="HTTP 401"):
        await open_socket(anonymous_client)


async def test_ping_is_answered(events):
    await events.socket.send("ping")

    assert await events.socket.recv() == "pong"


async def test_sign_out_closes_socket(client, events):
    await client.post("/auth/sign-out")

    assert await events.wait_for_close_code() == 4401


async def test_lost_subscription_closes_socket(app, events):
    await app.state.event_hub.aclose()

    assert await events.wait_for_close_code() == 1012


async def test_expired_session_closes_socket(events, advance_clock, run_job):
    advance_clock(days=91)

    await run_job("auth.delete_expired_credentials")

    assert await events.wait_for_close_code() == 4401
