import structlog

from mouy.providers.events import (
    BlockChange,
    Contact,
    InboundEvent,
    Location,
    MessageEdit,
    MessageKind,
    MessagePart,
    NewMessage,
    RemoteMedia,
)
from mouy.providers.telegram.schemas import File, Message, Sticker, Update
from mouy.providers.wire import parse_json

logger = structlog.get_logger()

# Notices that Telegram itself puts in a private chat. Any other unknown field is content.
SERVICE_FIELDS = frozenset(
    {
        "chat_background_set",
        "connected_website",
        "forum_topic_created",
        "forum_topic_edited",
        "message_auto_delete_timer_changed",
        "pinned_message",
        "proximity_alert_triggered",
        "write_access_allowed",
    }
)


def parse_update(body: bytes) -> list[InboundEvent]:
    """Return the update's event, or no event if it is unparsable or not from a private chat."""
    try:
        update = parse_json(body, Update)
    except ValueError:
        logger.warning("telegram_update_skipped", exc_info=True)
        return []

    if (message := update.message) and _is_customer_message(message):
        return [_convert_message(message)]
    if (edit := update.edited_message) and _is_customer_message(edit):
        return [MessageEdit(edit.chat.id, edit.message_id, edit.edit_date, _convert_content(edit))]
    if (membership := update.my_chat_member) and membership.chat.type == "private":
        return [BlockChange(membership.chat.id, membership.new_chat_member.status == "kicked")]
    return []


def _is_customer_message(message: Message) -> bool:
    return message.chat.type == "private" and SERVICE_FIELDS.isdisjoint(message.model_fields_set)


def _convert_message(message: Message) -> NewMessage:
    quoted_message = message.reply_to_message
    return NewMessage(
        external_user_id=message.chat.id,
        external_id=message.message_id,
        # `date` is truncated to seconds. The end of that second keeps a quick answer after the
        # seller's message of the same second.
        sent_at=message.date.replace(microsecond=999_999),
        parts=(_convert_content(message),),
        customer_name=(message.sender or message.chat).full_name or None,
        reply_to_external_id=quoted_message.message_id if quoted_message else None,
    )


def _convert_content(message: Message) -> MessagePart:
    if message.text:
        return MessagePart("text", message.text)
    if message.photo:
        largest = max(message.photo, key=lambda size: size.width * size.height)
        return _convert_file("image", largest, message.caption)
    if audio := message.voice or message.audio:
        return _convert_file("voice", audio, message.caption)
    # An animation also sets `document`, so it is tested first.
    if video := message.video or message.video_note or message.animation:
        return _convert_file("video", video, message.caption)
    if message.document:
        return _convert_file("file", message.document, message.caption)
    if message.sticker:
        return _convert_sticker(message.sticker)
    if location := message.location:
        label = f"{message.venue.title}\n{message.venue.address}" if message.venue else None
        return MessagePart(
            "location", label, location=Location(location.latitude, location.longitude)
        )
    if contact := message.contact:
        is_sender = contact.user_id == message.chat.id
        return MessagePart(
            "contact", contact=Contact(contact.full_name, contact.phone_number, is_sender)
        )
    return MessagePart("unsupported", message.caption)


def _convert_sticker(sticker: Sticker) -> MessagePart:
    still_image = sticker.thumbnail if sticker.is_animated or sticker.is_video else sticker
    if still_image:
        return _convert_file("image", still_image, sticker.emoji)
    return MessagePart("text" if sticker.emoji else "unsupported", sticker.emoji)


def _convert_file(kind: MessageKind, file: File, text: str | None) -> MessagePart:
    return MessagePart(kind, text, RemoteMedia(file.file_id, file.file_name, file.duration))
