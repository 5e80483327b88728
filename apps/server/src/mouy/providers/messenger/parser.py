from collections.abc import Iterable, Iterator
from datetime import datetime
from hashlib import sha256

import structlog

from mouy.core.clock import get_current_time
from mouy.core.settings import Settings
from mouy.providers.events import (
    InboundEvent,
    MessageDeletion,
    MessageEdit,
    MessagePart,
    NewMessage,
    RestrictionChange,
    SendConfirmation,
)
from mouy.providers.messenger.content import build_parts
from mouy.providers.messenger.metadata import SendMetadata
from mouy.providers.messenger.webhook_schemas import Entry, Message, MessagingEvent, Webhook
from mouy.providers.wire import ModelT, parse_json

logger = structlog.get_logger()


def parse_webhook(settings: Settings, body: bytes) -> dict[str, list[InboundEvent]]:
    """Return the batch's events by Page id. Whatever is unparsable is logged and skipped."""
    try:
        webhook = parse_json(body, Webhook)
    except ValueError:
        logger.warning("messenger_payload_skipped", model="Webhook")
        return {}
    if webhook.object_type != "page":
        return {}

    events_by_page_id: dict[str, list[InboundEvent]] = {}
    for entry in _validate_items(webhook.entry, Entry):
        for item in _validate_items(entry.messaging + entry.standby, MessagingEvent):
            sent_at = item.timestamp or entry.time or get_current_time()
            if event := _convert_event(item, entry.id, sent_at, settings.meta_app_id):
                events_by_page_id.setdefault(entry.id, []).append(event)
    return events_by_page_id


def _validate_items(items: Iterable[object], model: type[ModelT]) -> Iterator[ModelT]:
    for item in items:
        try:
            yield model.model_validate(item)
        except ValueError:
            logger.warning("messenger_payload_skipped", model=model.__name__)


def _convert_event(
    event: MessagingEvent, page_id: str, sent_at: datetime, app_id: str | None
) -> InboundEvent | None:
    if (policy := event.policy_enforcement) and policy.action in ("block", "unblock"):
        return RestrictionChange((policy.reason or "") if policy.action == "block" else None)

    is_from_page = event.sender is not None and event.sender.id == page_id
    customer = event.recipient if is_from_page else event.sender
    if customer is None:
        return None
    if edit := event.message_edit:
        return MessageEdit(customer.id, edit.mid, edit.num_edit, MessagePart("text", edit.text))

    message = _extract_message(event)
    if message is None or message.admin_text:
        return None
    mid = message.mid or _derive_mid(event, sent_at)
    if message.is_deleted:
        return MessageDeletion(customer.id, mid)
    if metadata := _parse_own_metadata(message, app_id):
        confirmation = SendConfirmation(customer.id, mid, metadata.message_id)
        return confirmation if metadata.is_complete else None
    return NewMessage(
        external_user_id=customer.id,
        external_id=mid,
        sent_at=sent_at,
        parts=build_parts(message.text, message.attachments or [], message.referral),
        direction="out" if is_from_page else "in",
        reply_to_external_id=message.reply_to.mid if message.reply_to else None,
    )


def _extract_message(event: MessagingEvent) -> Message | None:
    """Treat a button tap and a referral as messages, because each can start a conversation."""
    if postback := event.postback:
        text = postback.title or postback.payload
        return Message(mid=postback.mid, text=text, referral=postback.referral)
    if event.referral:
        return (event.message or Message()).model_copy(update={"referral": event.referral})
    return event.message


def _derive_mid(event: MessagingEvent, sent_at: datetime) -> str:
    """Identify an event that has no mid by its content, which a redelivery repeats."""
    return sha256(f"{sent_at.isoformat()}{event.model_dump()}".encode()).hexdigest()


def _parse_own_metadata(message: Message, app_id: str | None) -> SendMetadata | None:
    if not (message.is_echo and message.app_id == app_id and message.metadata):
        return None
    try:
        return SendMetadata.model_validate_json(message.metadata)
    except ValueError:
        return None
