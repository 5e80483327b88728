from uuid import UUID

from sqlalchemy import ColumnElement, and_, literal_column, select, true, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from mouy.channels.models import Channel
from mouy.conversations.models import Conversation, Message
from mouy.conversations.responses import build_conversation_response, build_message_response
from mouy.conversations.rows import SELECT_INBOX_ROWS
from mouy.conversations.schemas import (
    ConversationPage,
    ConversationResponse,
    InboxFilter,
    MessagePage,
)
from mouy.conversations.service import NEWEST_FIRST
from mouy.core.errors import NotFoundError
from mouy.core.pagination import (
    CursorInteger,
    CursorTime,
    create_sync_cursor,
    decode_cursor,
    decode_sync_cursor,
    split_page,
)
from mouy.core.settings import Settings

FILTER_CONDITIONS: dict[InboxFilter, ColumnElement[bool]] = {
    "all": true(),
    "messenger": Conversation.channel_type == "messenger",
    "telegram": Conversation.channel_type == "telegram",
    # With a bound parameter, a prepared statement's generic plan cannot use the partial index.
    "unread": Conversation.unread_count > literal_column("0"),
    "needs_reply": and_(Conversation.needs_reply, Channel.status != "disconnected"),
}


async def find_conversations(
    session: AsyncSession, settings: Settings, shop_id: UUID, condition: ColumnElement[bool]
) -> list[ConversationResponse]:
    rows = await session.execute(
        SELECT_INBOX_ROWS.where(Conversation.shop_id == shop_id, condition)
    )
    return [build_conversation_response(settings, row) for row in rows]


async def get_conversation_response(
    session: AsyncSession, settings: Settings, shop_id: UUID, conversation_id: UUID
) -> ConversationResponse:
    responses = await find_conversations(
        session, settings, shop_id, Conversation.id == conversation_id
    )
    if not responses:
        raise NotFoundError(f"conversation {conversation_id} does not exist")
    return responses[0]


async def list_conversations(
    session: AsyncSession,
    settings: Settings,
    shop_id: UUID,
    *,
    inbox_filter: InboxFilter,
    changed_since: str | None,
    cursor: str | None,
    limit: int,
) -> ConversationPage:
    sync_cursor = create_sync_cursor()
    sort_time = Conversation.updated_at if changed_since else Conversation.last_message_at
    statement = (
        SELECT_INBOX_ROWS.where(Conversation.shop_id == shop_id, FILTER_CONDITIONS[inbox_filter])
        .order_by(sort_time.desc(), Conversation.id.desc())
        .limit(limit + 1)
    )
    if changed_since:
        statement = statement.where(Conversation.updated_at >= decode_sync_cursor(changed_since))
    if cursor:
        sort_key = decode_cursor(cursor, tuple[CursorTime, UUID])
        statement = statement.where(tuple_(sort_time, Conversation.id) < sort_key)

    rows, next_cursor = split_page(
        (await session.execute(statement)).all(),
        limit,
        lambda row: (getattr(row, sort_time.key), row.id),
    )
    items = [build_conversation_response(settings, row) for row in rows]
    return ConversationPage(items=items, next_cursor=next_cursor, sync_cursor=sync_cursor)


async def list_messages(
    session: AsyncSession,
    settings: Settings,
    conversation_id: UUID,
    *,
    changed_since: str | None,
    cursor: str | None,
    limit: int,
) -> MessagePage:
    sync_cursor = create_sync_cursor()
    statement = (
        select(Message)
        .where(Message.conversation_id == conversation_id)
        .order_by(*NEWEST_FIRST)
        .limit(limit + 1)
    )
    if changed_since:
        statement = statement.where(Message.updated_at >= decode_sync_cursor(changed_since))
    if cursor:
        sort_key = decode_cursor(cursor, tuple[CursorTime, CursorInteger])
        statement = statement.where(tuple_(Message.created_at, Message.sequence) < sort_key)

    messages, next_cursor = split_page(
        (await session.scalars(statement)).all(),
        limit,
        lambda message: (message.created_at, message.sequence),
    )
    items = [build_message_response(settings, message) for message in messages]
    return MessagePage(items=items, next_cursor=next_cursor, sync_cursor=sync_cursor)
