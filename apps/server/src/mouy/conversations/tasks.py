from uuid import UUID

from mouy.conversations import delivery
from mouy.conversations.downloads import download_message_media, download_queue
from mouy.conversations.inbound.history import history_queue, import_next_page
from mouy.conversations.profiles import fetch_profile, profile_queue
from mouy.core.context import AppContext
from mouy.core.jobs import register_job


@register_job("conversations.send_messages")
async def send_messages(context: AppContext, conversation_id: UUID) -> None:
    await delivery.send_messages(context, conversation_id)


@register_job("conversations.recover_sends", interval_seconds=5)
async def recover_sends(context: AppContext) -> None:
    await delivery.recover_sends(context)


@register_job("conversations.download_media", interval_seconds=5)
async def download_media(context: AppContext) -> None:
    await download_queue.process_rows(context, download_message_media)


@register_job("conversations.fetch_profiles", interval_seconds=3)
async def fetch_profiles(context: AppContext) -> None:
    await profile_queue.process_rows(context, fetch_profile)


@register_job("conversations.import_history", interval_seconds=3)
async def import_history(context: AppContext) -> None:
    await history_queue.process_rows(context, import_next_page)
