from sqlalchemy import select

from dev.fake_channel import FakeChannel
from dev.fake_graph import FakeGraph
from dev.fake_telegram import FakeTelegram
from dev.fake_telegram.bot import Webhook
from mouy.channels.models import Channel
from mouy.channels.telegram_link import derive_secret_token
from mouy.core.context import AppContext
from mouy.core.encryption import decrypt_secret
from mouy.core.settings import Settings
from mouy.core.transaction import begin_transaction
from mouy.customers.models import Customer
from mouy.providers.messenger.provider import SUBSCRIBED_FIELDS


async def restore_channels(context: AppContext, telegram: FakeTelegram, graph: FakeGraph) -> None:
    """Register the database's linked channels with the fakes, whose state is in memory."""
    async with begin_transaction(context) as session:
        for channel in await session.scalars(select(Channel)):
            if channel.encrypted_token is None:
                continue
            token = decrypt_secret(context.settings, channel.encrypted_token)
            if channel.type == "telegram":
                fake_channel = _restore_bot(context.settings, telegram, channel, token)
            else:
                fake_channel = _restore_page(graph, channel, token)
            customers = select(Customer).where(Customer.channel_id == channel.id)
            for customer in await session.scalars(customers):
                fake_channel.add_customer(customer.external_user_id, customer.name)


def _restore_bot(
    settings: Settings, telegram: FakeTelegram, channel: Channel, token: str
) -> FakeChannel:
    bot = telegram.create_bot(channel.display_name, channel.external_id)
    bot.token = token
    bot.webhook = Webhook(
        f"{settings.public_base_url}/webhooks/telegram/{channel.id}",
        derive_secret_token(settings, channel.id, token),
    )
    return bot


def _restore_page(graph: FakeGraph, channel: Channel, token: str) -> FakeChannel:
    user_id = channel.meta_user_id or ""
    owner = graph.users.get(user_id) or graph.create_user(f"{channel.display_name} admin", user_id)
    page = graph.create_page(channel.display_name, owner, channel.external_id)
    page.token = token
    page.subscribed_fields = list(SUBSCRIBED_FIELDS)
    return page
