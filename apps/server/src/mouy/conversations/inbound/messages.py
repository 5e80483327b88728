"""Customers' new messages, which are stored a batch at a time."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from mouy.conversations.changes import edit_customer
from mouy.conversations.events import ConversationUpdatedEvent, MessageNewEvent
from mouy.conversations.inbound.lookups import find_message_id
from mouy.conversations.inbound.statements import append_customer_messages
from mouy.conversations.inbound.values import (
    LockedConversation,
    MessageValues,
    build_message_values,
)
from mouy.conversations.models import Message
from mouy.conversations.responses import build_conversation_response, build_message_response
from mouy.conversations.rows import InboxRow
from mouy.conversations.schemas import MessageResponse
from mouy.core.settings import Settings
from mouy.core.transaction import enqueue_job, publish_event
from mouy.customers.phone import normalize_phone_number
from mouy.providers.events import NewMessage

CustomerMessage = tuple[LockedConversation, NewMessage]


async def store_customer_messages(
    session: AsyncSession, settings: Settings, messages: Sequence[CustomerMessage]
) -> None:
    """Store and publish those of `messages` that are not redeliveries."""
    if not messages:
        return
    parts = await _build_parts(session, messages)
    rows = await append_customer_messages(session, [values for values, _ in parts])

    inserted_ids = {message_id for row in rows for message_id in row.inserted_ids}
    events_by_conversation_id: dict[UUID, list[NewMessage]] = {row.id: [] for row in rows}
    for values, event in parts:
        if values["id"] in inserted_ids:
            events_by_conversation_id[values["conversation_id"]].append(event)
            await _publish_message(session, settings, values)
            if values["download_due_at"]:
                enqueue_job(session, "conversations.download_media")
    for row in rows:
        conversation = build_conversation_response(settings, row)
        publish_event(session, row.shop_id, ConversationUpdatedEvent(data=conversation))
        await _update_sender(session, settings, row, events_by_conversation_id[row.id])


async def _build_parts(
    session: AsyncSession, messages: Sequence[CustomerMessage]
) -> list[tuple[MessageValues, NewMessage]]:
    parts = []
    # A message can quote an earlier one of the same batch.
    unsaved_ids: dict[tuple[UUID, str], UUID] = {}
    for conversation, event in messages:
        reply_to_id = None
        if quoted_external_id := event.reply_to_external_id:
            stored_id = await find_message_id(session, conversation.id, quoted_external_id)
            reply_to_id = stored_id or unsaved_ids.get((conversation.id, quoted_external_id))
        event_values = build_message_values(conversation, event, reply_to_id)
        conversation.version += len(event_values)
        unsaved_ids.setdefault((conversation.id, event.external_id), event_values[0]["id"])
        parts += [(values, event) for values in event_values]
    return parts


async def _publish_message(
    session: AsyncSession, settings: Settings, values: MessageValues
) -> None:
    if values["reply_to_id"]:
        message = build_message_response(settings, await session.get_one(Message, values["id"]))
    else:
        message = MessageResponse.model_validate(values)
    publish_event(session, values["shop_id"], MessageNewEvent(data=message))


async def _update_sender(
    session: AsyncSession, settings: Settings, row: InboxRow, events: Sequence[NewMessage]
) -> None:
    """Save the sender's changed name, unless the seller chose one, and their own contact card."""
    name, phone = row.customer_name, row.customer_phone
    for event in events:
        if row.customer_name_source != "seller":
            name = event.customer_name or name
        if (contact := event.parts[0].contact) and contact.is_sender:
            # A contact card has the country code, with or without the plus sign.
            phone = normalize_phone_number(f"+{contact.phone.lstrip('+')}") or phone
    if (name, phone) != (row.customer_name, row.customer_phone):
        async with edit_customer(session, settings, row.shop_id, row.customer_id) as customer:
            customer.name, customer.phone = name, phone
