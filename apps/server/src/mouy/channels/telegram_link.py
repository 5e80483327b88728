from uuid import UUID

import structlog

from mouy.channels.errors import (
    BotHasWebhookError,
    ProviderUnavailableError,
    TokenRejectedError,
    WebhookRefusedError,
)
from mouy.channels.linking import ChannelLink, release_from_other_shop, save_channel
from mouy.channels.models import Channel
from mouy.channels.schemas import TelegramLink
from mouy.core.context import AppContext
from mouy.core.encryption import calculate_keyed_hash
from mouy.core.settings import Settings
from mouy.providers import telegram
from mouy.providers.errors import BrokenChannelError, RejectedError, RetryableError

logger = structlog.get_logger()


async def link_bot(context: AppContext, shop_id: UUID, body: TelegramLink) -> Channel:
    token = telegram.extract_bot_token(body.bot_token)
    if token is None:
        raise TokenRejectedError("Token rejected: botToken does not contain <bot id>:<secret>")
    try:
        return await _register_bot(context, shop_id, token, body.replace_webhook)
    except BrokenChannelError as error:
        raise TokenRejectedError(f"Token rejected: {error}") from error
    except RetryableError as error:
        raise ProviderUnavailableError(f"Telegram is unavailable: {error}") from error
    except RejectedError as error:
        logger.error("telegram_webhook_refused", error=str(error))
        raise WebhookRefusedError(f"PUBLIC_BASE_URL cannot receive webhooks: {error}") from error


def derive_secret_token(settings: Settings, channel_id: UUID, bot_token: str) -> str:
    """Return the channel's webhook secret.

    With a random one, a relink whose setWebhook response is lost would leave Telegram with a
    secret that was never stored.
    """
    return calculate_keyed_hash(settings, "telegram-webhook", f"{channel_id}:{bot_token}")


async def _register_bot(
    context: AppContext, shop_id: UUID, token: str, replace_webhook: bool
) -> Channel:
    settings = context.settings
    bot = await telegram.fetch_bot_identity(settings, context.http_client, token)
    link = ChannelLink(shop_id, "telegram", bot.id, bot.full_name, token, username=bot.username)
    provider = telegram.TelegramProvider(settings, context.http_client, token, link.channel_id)
    if not replace_webhook and await provider.has_foreign_webhook():
        raise BotHasWebhookError(f"bot {bot.id} has another webhook and replaceWebhook is false")
    await release_from_other_shop(context, link)

    secret_token = derive_secret_token(settings, link.channel_id, token)
    await provider.connect(secret_token)
    return await save_channel(context, link, telegram.hash_secret_token(secret_token))
