"""Messages that do not count as unread: replies typed outside Mouy, and imported history."""

from sqlalchemy import insert
from sqlalchemy.ext.asyncio import AsyncSession

from mouy.conversations.changes import refresh_last_message
from mouy.conversations.events import MessageNewEvent
from mouy.conversations.inbound.lookups import find_message_id, list_message_parts
from mouy.conversations.inbound.values import build_message_values
from mouy.conversations.models import Conversation, Message
from mouy.conversations.responses import build_message_response
from mouy.core.settings import Settings
from mouy.core.transaction import enqueue_job, publish_event
from mouy.providers.events import NewMessage


async def store_external_reply(
    session: AsyncSession, settings: Settings, conversation: Conversation, event: NewMessage
) -> None:
    """Store and publish a reply that the seller typed in the provider's own app."""
    if await find_message_id(session, conversation.id, event.external_id):
        return
    await add_message_parts(session, conversation, event)
    for message in await list_message_parts(session, conversation, event.external_id):
        response = build_message_response(settings, message)
        publish_event(session, conversation.shop_id, MessageNewEvent(data=response))
    await refresh_last_message(session, settings, conversation)


async def add_message_parts(
    session: AsyncSession, conversation: Conversation, event: NewMessage
) -> None:
    """Add `event` to the locked `conversation`, without counting it as unread."""
    reply_to_id = None
    if event.reply_to_external_id:
        reply_to_id = await find_message_id(session, conversation.id, event.reply_to_external_id)
    for values in build_message_values(conversation, event, reply_to_id):
        conversation.version += 1
        await session.execute(insert(Message).values(**values))
        if values["download_due_at"]:
            enqueue_job(session, "conversations.download_media")
