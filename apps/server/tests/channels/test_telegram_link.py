import pytest
from sqlalchemy import text

from dev.fake_telegram.bot import Webhook
from dev.fake_telegram.errors import build_telegram_error


@pytest.fixture
def bot(fake_telegram):
    return fake_telegram.create_bot("Sokha Silk", "7001")


async def post_token(client, token, **fields):
    return await client.post("/channels/telegram", json={"botToken": token, **fields})


async def test_valid_token_creates_connected_channel(client, bot):
    channel = (await post_token(client, bot.token)).json()

    assert channel["status"] == "connected"
    assert channel["externalId"] == "7001"
    assert channel["displayName"] == "Sokha Silk"
    assert channel["username"] == "SokhaSilkBot"


async def test_webhook_url_names_the_channel(link_telegram, settings):
    bot = await link_telegram()

    assert bot.webhook.url == f"{settings.public_base_url}/webhooks/telegram/{bot.channel['id']}"


async def test_webhook_subscribes_to_messages_edits_and_blocks(link_telegram):
    bot = await link_telegram()

    assert bot.webhook.allowed_updates == ("message", "edited_message", "my_chat_member")


async def test_whole_botfather_message_is_accepted(client, bot):
    message = f"Use this token to access the HTTP API:\n{bot.token}\nKeep your token secure."

    assert (await post_token(client, message)).status_code == 201


@pytest.mark.parametrize("token", ["not a token", "7001:wrong-secret", "សួស្តី"])
async def test_invalid_token_is_rejected_and_creates_no_channel(client, bot, list_channels, token):
    response = await post_token(client, token)

    assert (response.status_code, response.json()["code"]) == (422, "token_rejected")
    assert await list_channels() == []


@pytest.mark.parametrize("fault", ["rate_limit", "server_error"])
async def test_telegram_outage_is_not_reported_as_a_rejected_token(client, bot, fault):
    bot.inject_fault(fault)

    assert (await post_token(client, bot.token)).json()["code"] == "provider_unavailable"


async def test_refused_webhook_creates_no_channel(client, bot, list_channels):
    error = build_telegram_error(400, "Bad Request: bad webhook: Failed to resolve host")
    bot.inject_fault(error, operation="setWebhook")

    response = await post_token(client, bot.token)

    assert response.json()["code"] == "webhook_refused"
    assert await list_channels() == []


async def test_foreign_webhook_is_kept_without_replace_webhook(client, bot):
    bot.webhook = Webhook("https://other.example.com/hook")

    response = await post_token(client, bot.token, replaceWebhook=False)

    assert response.json()["code"] == "bot_has_webhook"
    assert bot.webhook.url == "https://other.example.com/hook"


async def test_own_webhook_needs_no_replace_webhook(client, link_telegram):
    bot = await link_telegram()

    assert (await post_token(client, bot.token, replaceWebhook=False)).status_code == 201


async def test_repeated_link_registers_the_same_secret(link_telegram):
    bot = await link_telegram()
    first_webhook = bot.webhook

    await link_telegram(bot)

    assert bot.webhook == first_webhook


async def test_token_and_webhook_secret_are_not_stored_in_plaintext(read_scalar, link_telegram):
    bot = await link_telegram()

    row = await read_scalar(text("SELECT channels::text FROM channels"))

    assert bot.token not in row
    assert bot.webhook.secret_token not in row
