import pytest
from httpx import HTTPStatusError
from sqlalchemy import select

from dev.fake_telegram.bot import Webhook
from mouy.channels.models import Channel
from mouy.channels.service import unlink_shop_channels


async def unlink_channel(client, fake_channel):
    return await client.delete(f"/channels/{fake_channel.channel['id']}")


async def test_channel_list_contains_no_token(client, link_each_channel):
    fake_channel = await link_each_channel()

    assert fake_channel.token not in (await client.get("/channels")).text


async def test_channel_list_omits_other_shops(link_telegram, list_channels, other_client):
    await link_telegram(client=other_client)

    assert await list_channels() == []


async def test_linking_publishes_the_status(events, link_each_channel):
    await link_each_channel()

    assert (await events.receive("channel.status"))["status"] == "connected"


async def test_unlinked_channel_stays_listed(client, link_each_channel, list_channels):
    await unlink_channel(client, await link_each_channel())

    assert (await list_channels())[0]["status"] == "disconnected"


async def test_unlinking_erases_the_token(client, read_scalar, link_each_channel):
    await unlink_channel(client, await link_each_channel())

    assert (await read_scalar(select(Channel))).encrypted_token is None


async def test_unlinking_stops_the_providers_webhooks(client, link_each_channel):
    fake_channel = await link_each_channel()

    await unlink_channel(client, fake_channel)

    assert not fake_channel.is_linked


async def test_unlinking_completes_while_the_provider_is_down(client, link_each_channel):
    fake_channel = await link_each_channel()
    fake_channel.inject_fault("server_error")

    assert (await unlink_channel(client, fake_channel)).status_code == 204


async def test_unlinking_twice_succeeds(client, link_telegram):
    bot = await link_telegram()
    await unlink_channel(client, bot)

    assert (await unlink_channel(client, bot)).status_code == 204


async def test_unlinking_keeps_another_services_webhook(client, link_telegram):
    bot = await link_telegram()
    bot.webhook = Webhook("https://other.example.com/hook")

    await unlink_channel(client, bot)

    assert bot.webhook.url == "https://other.example.com/hook"


async def test_relinking_reconnects_the_same_channel(client, link_each_channel, list_channels):
    fake_channel = await link_each_channel()
    channel_id = fake_channel.channel["id"]
    await unlink_channel(client, fake_channel)
    fake_channel.revoke_token()

    await link_each_channel(fake_channel)

    [channel] = await list_channels()
    assert (channel["id"], channel["status"]) == (channel_id, "connected")


async def test_working_channel_cannot_be_linked_by_a_second_shop(link_each_channel, other_client):
    fake_channel = await link_each_channel()

    with pytest.raises(HTTPStatusError) as raised:
        await link_each_channel(fake_channel, other_client)

    assert raised.value.response.json()["code"] == "channel_in_use"


async def test_refused_second_shop_leaves_the_webhook_unchanged(link_telegram, other_client):
    bot = await link_telegram()

    await other_client.post("/channels/telegram", json={"botToken": bot.token})

    assert bot.webhook.url.endswith(bot.channel["id"])


async def test_unlinked_channel_can_be_linked_by_a_second_shop(
    client, other_client, link_each_channel
):
    fake_channel = await link_each_channel()
    await unlink_channel(client, fake_channel)

    await link_each_channel(fake_channel, other_client)

    assert fake_channel.channel["status"] == "connected"


async def test_linking_a_new_token_unlinks_the_shop_with_the_revoked_one(
    other_client, link_each_channel, list_channels
):
    fake_channel = await link_each_channel()
    fake_channel.revoke_token()

    await link_each_channel(fake_channel, other_client)

    assert (await list_channels())[0]["status"] == "disconnected"


async def test_one_failing_provider_does_not_stop_unlinking_a_shop(
    context, shop_id, link_telegram, link_messenger, list_channels
):
    await link_telegram()
    (await link_messenger()).inject_fault("server_error")

    await unlink_shop_channels(context, shop_id)

    assert [channel["status"] for channel in await list_channels()] == ["disconnected"] * 2
