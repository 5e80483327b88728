from mouy.channels.limits import CHANNEL_LIMITS
from mouy.conversations.models import Message
from mouy.conversations.reply_window import calculate_reply_window_end
from mouy.conversations.rows import InboxRow
from mouy.conversations.schemas import ConversationResponse, MessageResponse, MessageSummary
from mouy.core.settings import Settings
from mouy.core.text import truncate_text
from mouy.customers.responses import build_avatar_url
from mouy.customers.schemas import CustomerSummary
from mouy.media.urls import build_media_url

MAX_SNIPPET_LENGTH = 80


def build_snippet(text: str | None) -> str:
    return truncate_text(" ".join((text or "").split()), MAX_SNIPPET_LENGTH)


def build_conversation_response(settings: Settings, row: InboxRow) -> ConversationResponse:
    response = ConversationResponse(
        **row._asdict(),
        customer=CustomerSummary(
            id=row.customer_id,
            name=row.customer_name,
            avatar_url=build_avatar_url(settings, row.avatar_media_id),
            phone=row.customer_phone,
        ),
        reply_window_ends_at=calculate_reply_window_end(row),
        max_text_length=CHANNEL_LIMITS[row.channel_type].max_text_length,
    )
    if response.channel_status == "disconnected":
        response.needs_reply = False
    return response


def build_message_response(settings: Settings, message: Message) -> MessageResponse:
    response = MessageResponse.model_validate(message)
    if message.reply_to_id and message.reply_to:
        response.quoted_message = build_message_summary(settings, message.reply_to)
    if message.media_id and message.media:
        response.media_url = build_media_url(settings, message.media_id, "original")
        response.thumbnail_url = _build_thumbnail_url(settings, message)
        response.width = message.media.width
        response.height = message.media.height
        response.byte_size = message.media.byte_size
    return response


def build_message_summary(settings: Settings, message: Message) -> MessageSummary:
    return MessageSummary(
        id=message.id,
        direction=message.direction,
        kind=message.kind,
        snippet=build_snippet(message.text),
        thumbnail_url=_build_thumbnail_url(settings, message),
        created_at=message.created_at,
    )


def _build_thumbnail_url(settings: Settings, message: Message) -> str | None:
    if message.kind != "image" or message.media_id is None:
        return None
    return build_media_url(settings, message.media_id, "thumbnail")
