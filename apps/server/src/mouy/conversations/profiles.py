"""Fetches the names and avatars of new customers."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import timedelta

import structlog
from sqlalchemy import select, update

from mouy.channels.models import Channel
from mouy.channels.service import get_provider, mark_channel_error
from mouy.conversations.changes import edit_customer
from mouy.conversations.due_rows import DueRowQueue, calculate_retry_time
from mouy.core.context import AppContext
from mouy.core.errors import NotFoundError
from mouy.core.transaction import begin_transaction
from mouy.customers.models import Customer
from mouy.customers.service import replace_placeholder_name
from mouy.media.preparation import prepare_inbound_media
from mouy.media.service import store_media
from mouy.providers.errors import BrokenChannelError, ProviderError

logger = structlog.get_logger()

RETRY_DELAYS = [timedelta(minutes=1), timedelta(minutes=10), timedelta(hours=1), timedelta(days=1)]

profile_queue = DueRowQueue(
    select(Customer).join_from(Customer, Channel), Customer.profile_due_at, max_calls_per_provider=4
)


async def fetch_profile(context: AppContext, customer: Customer, channel: Channel) -> None:
    update_customer = update(Customer).where(Customer.id == customer.id)
    attempt_count = customer.profile_attempt_count + 1
    # The retry is scheduled first, so that it also follows a crash.
    retry_time = calculate_retry_time(RETRY_DELAYS, attempt_count)
    async with begin_transaction(context) as session:
        await session.execute(
            update_customer.values(profile_attempt_count=attempt_count, profile_due_at=retry_time)
        )

    try:
        has_name = await _copy_profile(context, channel, customer)
    except BrokenChannelError as error:
        async with begin_transaction(context) as session:
            await mark_channel_error(session, channel, error.channel_reason)
    except (ProviderError, NotFoundError):
        logger.info("profile_not_fetched", customer_id=str(customer.id), exc_info=True)
    else:
        if has_name:
            async with begin_transaction(context) as session:
                await session.execute(update_customer.values(profile_due_at=None))


async def _copy_profile(context: AppContext, channel: Channel, customer: Customer) -> bool:
    """Return whether the customer now has a real name."""
    provider = get_provider(context, channel)
    profile = await provider.fetch_profile(customer.external_user_id)
    needs_name = customer.name_source == "placeholder"
    if needs_name and profile.name:
        async with _edit_in_transaction(context, customer) as stored_customer:
            replace_placeholder_name(stored_customer, profile.name)
    if profile.avatar_reference:
        content = await provider.download_media(profile.avatar_reference)
        await _store_avatar(context, customer, content)
    return bool(profile.name) or not needs_name


async def _store_avatar(context: AppContext, customer: Customer, content: bytes) -> None:
    prepared = await prepare_inbound_media(content)
    if prepared.kind != "image":
        return
    media = await store_media(context, customer.shop_id, prepared)
    async with _edit_in_transaction(context, customer) as stored_customer:
        stored_customer.avatar_media_id = media.id


@asynccontextmanager
async def _edit_in_transaction(context: AppContext, customer: Customer) -> AsyncIterator[Customer]:
    async with (
        begin_transaction(context) as session,
        edit_customer(session, context.settings, customer.shop_id, customer.id) as stored_customer,
    ):
        yield stored_customer
