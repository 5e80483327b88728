"""The tuned statements of the inbound path. Each is built once and costs one round trip."""

from collections.abc import Mapping, Sequence
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import (
    ColumnElement,
    Executable,
    Table,
    Text,
    Uuid,
    bindparam,
    case,
    func,
    literal,
    select,
    tuple_,
    update,
)
from sqlalchemy.dialects.postgresql import ARRAY, Insert, insert
from sqlalchemy.ext.asyncio import AsyncSession

from mouy.channels.models import ChannelType
from mouy.conversations.inbound.values import CustomerValues, MessageValues
from mouy.conversations.models import Message
from mouy.conversations.responses import build_snippet
from mouy.conversations.rows import (
    JOINED_COLUMNS,
    SELECT_INBOX_ROWS,
    InboxRow,
    conversations,
    customers,
)
from mouy.core.database import Base

# The channel id and the external user id.
CustomerKey = tuple[UUID, str]

messages = Base.metadata.tables[Message.__tablename__]


def _bind_columns(table: Table, values_type: type) -> dict[str, ColumnElement[Any]]:
    # SQLAlchemy reserves the bare column names for the parameters that it generates.
    return {
        name: bindparam(f"new_{name}", type_=table.c[name].type)
        for name in values_type.__annotations__
    }


def _build_parameters(values: Mapping[str, object]) -> dict[str, object]:
    return {f"new_{name}": value for name, value in values.items()}


def _build_insert(table: Table, values: Mapping[str, ColumnElement[Any]]) -> Insert:
    return insert(table).from_select(list(values), select(*values.values()))


def _build_append_statement() -> Executable:
    # After waiting for a lock, a statement sees the new version of only the rows that it locks.
    locked = (
        SELECT_INBOX_ROWS.where(
            conversations.c.channel_id == bindparam("sender_channel_id"),
            conversations.c.external_user_id == bindparam("sender_external_id"),
        )
        .with_for_update(key_share=True, of=[conversations, customers])
        .cte("locked")
    )
    message_values = {
        **_bind_columns(messages, MessageValues),
        "shop_id": locked.c.shop_id,
        "conversation_id": locked.c.id,
        "sequence": locked.c.version + 1,
    }
    inserted = (
        _build_insert(messages, message_values)
        .on_conflict_do_nothing(constraint="uq_messages_external_id")
        .returning(messages.c.id, messages.c.kind, messages.c.created_at, messages.c.updated_at)
        .returning(messages.c.conversation_id)
        .cte("inserted")
    )

    current = conversations.c
    is_newest = current.last_message_id.is_(None) | (
        inserted.c.created_at >= current.last_message_at
    )
    last_message_values = {
        "last_message_id": inserted.c.id,
        "last_message_at": inserted.c.created_at,
        "last_message_kind": inserted.c.kind,
        "last_message_direction": literal("in"),
        "last_snippet": bindparam("snippet", type_=current.last_snippet.type),
        "is_last_message_failed": literal(False),
    }
    return (
        update(conversations)
        .where(current.id == locked.c.id, current.id == inserted.c.conversation_id)
        .values(
            {
                name: case((is_newest, value), else_=current[name])
                for name, value in last_message_values.items()
            }
        )
        .values(
            last_inbound_at=func.greatest(current.last_inbound_at, inserted.c.created_at),
            last_received_at=inserted.c.updated_at,
            needs_reply=current.needs_reply | is_newest | current.is_last_message_failed,
            unread_count=current.unread_count + 1,
            is_blocked=False,
            version=current.version + 1,
            updated_at=inserted.c.updated_at,
        )
        .returning(conversations, *[locked.c[column.name] for column in JOINED_COLUMNS])
    )


def _build_create_statement() -> Executable:
    customer = (
        _build_insert(customers, _bind_columns(customers, CustomerValues))
        .on_conflict_do_nothing()
        .returning(customers)
        .cte("customer")
    )
    conversation_values = {
        "id": bindparam("conversation_id", type_=conversations.c.id.type),
        "channel_type": bindparam("type", type_=conversations.c.channel_type.type),
        "shop_id": customer.c.shop_id,
        "channel_id": customer.c.channel_id,
        "customer_id": customer.c.id,
        "external_user_id": customer.c.external_user_id,
        "last_message_at": customer.c.created_at,
        "created_at": customer.c.created_at,
        "updated_at": customer.c.created_at,
    }
    return _build_insert(conversations, conversation_values)


def _build_lookup_statement() -> Executable:
    key_columns = (conversations.c.channel_id, conversations.c.external_user_id)
    keys = select(
        func.unnest(bindparam("channel_ids", type_=ARRAY(Uuid()))),
        func.unnest(bindparam("external_user_ids", type_=ARRAY(Text))),
    )
    return select(*key_columns).where(tuple_(*key_columns).in_(keys))


APPEND_CUSTOMER_MESSAGE = _build_append_statement()
CREATE_CONVERSATION = _build_create_statement()
SELECT_KNOWN_CUSTOMERS = _build_lookup_statement()


async def append_customer_message(
    session: AsyncSession, channel_id: UUID, external_user_id: str, values: MessageValues
) -> InboxRow | None:
    """Insert the message and return its updated conversation.

    Returns None, having changed nothing, for a duplicate or if the conversation was deleted.
    """
    connection = await session.connection()
    result = await connection.execute(
        APPEND_CUSTOMER_MESSAGE,
        {
            **_build_parameters(values),
            "sender_channel_id": channel_id,
            "sender_external_id": external_user_id,
            "snippet": build_snippet(values["text"]),
        },
    )
    return result.first()


async def filter_known_customers(
    session: AsyncSession, keys: Sequence[CustomerKey]
) -> set[CustomerKey]:
    parameters = {
        "channel_ids": [channel_id for channel_id, _ in keys],
        "external_user_ids": [external_user_id for _, external_user_id in keys],
    }
    rows = await session.execute(SELECT_KNOWN_CUSTOMERS, parameters)
    return {(row.channel_id, row.external_user_id) for row in rows}


async def insert_conversations(
    session: AsyncSession, new_customers: Sequence[tuple[ChannelType, CustomerValues]]
) -> None:
    """Insert each customer with a conversation, unless the customer exists."""
    await session.execute(
        CREATE_CONVERSATION,
        [
            {**_build_parameters(values), "conversation_id": uuid4(), "type": channel_type}
            for channel_type, values in new_customers
        ],
    )
