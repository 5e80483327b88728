"""A Page's earlier conversations, from the Conversations API."""

import asyncio

from mouy.providers.errors import RejectedError
from mouy.providers.events import MessagePart, NewMessage, RemoteMedia
from mouy.providers.messenger.client import GraphClient, Query
from mouy.providers.messenger.graph_schemas import (
    Conversation,
    Edge,
    HistoryAttachment,
    HistoryMessage,
    Node,
)
from mouy.providers.protocol import HistoryPage
from mouy.providers.wire import ModelT, WireModel

# Meta allows two calls a second per Page, and details of the newest 20 messages only.
CALL_INTERVAL_SECONDS = 0.5
MESSAGES_PER_CONVERSATION = 20
CONVERSATIONS_PER_PAGE = 5
MAX_CONVERSATIONS = 100


class HistoryCursor(WireModel):
    after: str | None = None
    conversation_count: int = 0


async def fetch_history_page(client: GraphClient, page_id: str, cursor: str | None) -> HistoryPage:
    history_cursor = HistoryCursor.model_validate_json(cursor) if cursor else HistoryCursor()
    conversations = await _fetch_conversations(
        client, page_id, {"limit": CONVERSATIONS_PER_PAGE, "after": history_cursor.after}
    )
    messages: list[NewMessage] = []
    for conversation in conversations.data:
        if customer := _find_customer(conversation, page_id):
            messages += await _fetch_messages(client, conversation.id, customer)

    conversation_count = history_cursor.conversation_count + CONVERSATIONS_PER_PAGE
    if conversations.next_cursor is None or conversation_count >= MAX_CONVERSATIONS:
        return HistoryPage(messages, next_cursor=None)
    next_cursor = HistoryCursor(
        after=conversations.next_cursor, conversation_count=conversation_count
    )
    return HistoryPage(messages, next_cursor.model_dump_json())


async def fetch_participant_name(client: GraphClient, page_id: str, user_id: str) -> str | None:
    conversations = await _fetch_conversations(client, page_id, {"user_id": user_id})
    customer = _find_customer(conversations.data[0], page_id) if conversations.data else None
    return customer.name if customer else None


async def _fetch_conversations(
    client: GraphClient, page_id: str, query: Query
) -> Edge[Conversation]:
    query = {"platform": "messenger", "fields": "participants", **query}
    return await _fetch_throttled(client, f"{page_id}/conversations", Edge[Conversation], query)


async def _fetch_messages(
    client: GraphClient, conversation_id: str, customer: Node
) -> list[NewMessage]:
    """Return the messages oldest first, or none if Meta withholds the conversation."""
    query: Query = {
        "fields": "id,message,from,created_time,attachments",
        "limit": MESSAGES_PER_CONVERSATION,
    }
    try:
        messages = await _fetch_throttled(
            client, f"{conversation_id}/messages", Edge[HistoryMessage], query
        )
    except RejectedError:
        return []
    return [
        NewMessage(
            external_user_id=customer.id,
            external_id=message.id,
            sent_at=message.created_time,
            parts=_build_parts(message),
            direction="in" if message.sender.id == customer.id else "out",
            customer_name=customer.name,
        )
        for message in reversed(messages.data)
        if message.sender
    ]


async def _fetch_throttled(
    client: GraphClient, path: str, response_model: type[ModelT], query: Query
) -> ModelT:
    await asyncio.sleep(CALL_INTERVAL_SECONDS)
    return await client.call_endpoint("GET", path, response_model, query)


def _find_customer(conversation: Conversation, page_id: str) -> Node | None:
    return next((node for node in conversation.participants.data if node.id != page_id), None)


def _build_parts(message: HistoryMessage) -> tuple[MessagePart, ...]:
    """Order the parts as a webhook does, so that both give a part the same index."""
    parts = [MessagePart("text", message.message)] if message.message else []
    parts += map(_convert_attachment, message.attachments.data if message.attachments else [])
    return tuple(parts) or (MessagePart("unsupported"),)


def _convert_attachment(attachment: HistoryAttachment) -> MessagePart:
    if attachment.image_data.url:
        return MessagePart("image", media=RemoteMedia(attachment.image_data.url))
    if attachment.video_data.url:
        return MessagePart("video", media=RemoteMedia(attachment.video_data.url))
    if attachment.file_url is None:
        return MessagePart("unsupported")
    if attachment.mime_type.startswith("audio/"):
        return MessagePart("voice", media=RemoteMedia(attachment.file_url))
    return MessagePart("file", media=RemoteMedia(attachment.file_url, attachment.name))
