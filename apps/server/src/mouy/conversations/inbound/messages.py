"""New messages, whose conversations `create_missing_conversations` has created."""

from sqlalchemy import insert
from sqlalchemy.ext.asyncio import AsyncSession

from mouy.conversations.changes import publish_conversation_change, refresh_last_message
from mouy.conversations.events import ConversationUpdatedEvent, MessageNewEvent
from mouy.conversations.inbound.channels import InboundChannel
from mouy.conversations.inbound.lookups import (
    find_quoted_message_id,
    list_message_parts,
    match_conversation,
)
from mouy.conversations.inbound.statements import append_customer_message
from mouy.conversations.inbound.values import (
    MessageValues,
    build_message_values,
)
from mouy.conversations.models import Conversation, Message
from mouy.conversations.responses import build_conversation_response, build_message_response
from mouy.conversations.rows import InboxRow
from mouy.conversations.schemas import MessageResponse
from mouy.conversations.service import get_conversation_for_update, lock_conversation
from mouy.core.settings import Settings
from mouy.core.transaction import enqueue_job, publish_event
from mouy.customers.models import Customer
from mouy.customers.phone import normalize_phone_number
from mouy.providers.events import NewMessage


async def store_customer_message(
    session: AsyncSession, settings: Settings, channel: InboundChannel, event: NewMessage
) -> None:
    """Store and publish an inbound message, unless it is a redelivery."""
    reply_to_id = await find_quoted_message_id(session, channel, event)
    for values in build_message_values(event, reply_to_id):
        row = await append_customer_message(session, channel.id, event.external_user_id, values)
        if row is None:
            return
        await _publish_customer_message(session, settings, row, values)
        await _update_sender(session, settings, row, event)
        if values["download_due_at"]:
            enqueue_job(session, "conversations.download_media")


async def store_external_reply(
    session: AsyncSession, settings: Settings, channel: InboundChannel, event: NewMessage
) -> None:
    """Store and publish a reply that the seller typed in the provider's own app."""
    is_target = match_conversation(channel, event.external_user_id)
    conversation = await lock_conversation(session, is_target)
    if conversation is None or await list_message_parts(session, conversation, event.external_id):
        return
    await add_message_parts(session, channel, conversation, event)
    for message in await list_message_parts(session, conversation, event.external_id):
        response = build_message_response(settings, message)
        publish_event(session, channel.shop_id, MessageNewEvent(data=response))
    await refresh_last_message(session, settings, conversation)


async def add_message_parts(
    session: AsyncSession, channel: InboundChannel, conversation: Conversation, event: NewMessage
) -> None:
    """Add `event` to the locked `conversation`, without counting it as unread."""
    reply_to_id = await find_quoted_message_id(session, channel, event)
    for values in build_message_values(event, reply_to_id):
        conversation.version += 1
        await session.execute(
            insert(Message).values(
                shop_id=channel.shop_id,
                conversation_id=conversation.id,
                sequence=conversation.version,
                **values,
            )
        )
        if values["download_due_at"]:
            enqueue_job(session, "conversations.download_media")


async def _publish_customer_message(
    session: AsyncSession, settings: Settings, row: InboxRow, values: MessageValues
) -> None:
    if values["reply_to_id"]:
        message = build_message_response(settings, await session.get_one(Message, values["id"]))
    else:
        message = MessageResponse.model_validate(
            {**values, "conversation_id": row.id, "sequence": row.version}
        )
    conversation = build_conversation_response(settings, row)
    publish_event(session, row.shop_id, MessageNewEvent(data=message))
    publish_event(session, row.shop_id, ConversationUpdatedEvent(data=conversation))


async def _update_sender(
    session: AsyncSession, settings: Settings, row: InboxRow, event: NewMessage
) -> None:
    """Save the sender's changed name, unless the seller chose one, and their own contact card."""
    name, phone = row.customer_name, row.customer_phone
    if row.customer_name_source != "seller":
        name = event.customer_name or name
    if (contact := event.parts[0].contact) and contact.is_sender:
        # A contact card has the country code, with or without the plus sign.
        phone = normalize_phone_number(f"+{contact.phone.lstrip('+')}") or phone
    if (name, phone) == (row.customer_name, row.customer_phone):
        return

    conversation = await get_conversation_for_update(session, row.shop_id, row.id)
    customer = await session.get_one(Customer, row.customer_id)
    customer.name, customer.phone = name, phone
    await publish_conversation_change(session, settings, conversation)
