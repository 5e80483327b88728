"""The tuned statements of the inbound path. Each is built once and handles a whole batch."""

from collections.abc import Collection, Iterable, Sequence
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import (
    CTE,
    Executable,
    Text,
    Uuid,
    any_,
    bindparam,
    case,
    column,
    func,
    literal,
    select,
    tuple_,
    update,
)
from sqlalchemy.dialects.postgresql import ARRAY, JSON, distinct_on, insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.sql.elements import KeyedColumnElement

from mouy.conversations.inbound.values import CustomerValues, LockedConversation, MessageValues
from mouy.conversations.models import Message
from mouy.conversations.responses import build_snippet
from mouy.conversations.rows import JOINED_COLUMNS, InboxRow, channels, conversations, customers
from mouy.core.database import Base

# The channel id and the external user id.
CustomerKey = tuple[UUID, str]

messages = Base.metadata.tables[Message.__tablename__]

CUSTOMER_FIELDS = tuple(CustomerValues.__annotations__)
MESSAGE_FIELDS = tuple(MessageValues.__annotations__)
KEY_COLUMNS = (conversations.c.channel_id, conversations.c.external_user_id)
HAS_LISTED_KEY = tuple_(*KEY_COLUMNS).in_(
    select(
        func.unnest(bindparam("channel_ids", type_=ARRAY(Uuid()))),
        func.unnest(bindparam("external_user_ids", type_=ARRAY(Text))),
    )
)


def _select_records(columns: Iterable[KeyedColumnElement[object]]) -> CTE:
    """Read the parameter `records`, a JSON array of objects, as a table with `columns`."""
    records = (
        func.json_to_recordset(bindparam("records", type_=Text).cast(JSON))
        .table_valued(*[column(source.key, source.type) for source in columns])
        .render_derived(with_types=True)
    )
    return select(records).cte("records")


def _build_create_statement() -> Executable:
    records = _select_records(customers.c[CUSTOMER_FIELDS])
    customer = (
        insert(customers)
        .from_select(CUSTOMER_FIELDS, select(records))
        .on_conflict_do_nothing()
        .returning(customers)
        .cte("customer")
    )
    channel_type = select(channels.c.type).where(channels.c.id == customer.c.channel_id)
    values = {
        "id": func.gen_random_uuid(),
        "shop_id": customer.c.shop_id,
        "channel_id": customer.c.channel_id,
        "channel_type": channel_type.scalar_subquery(),
        "customer_id": customer.c.id,
        "external_user_id": customer.c.external_user_id,
        "last_message_at": customer.c.created_at,
        "created_at": customer.c.created_at,
        "updated_at": customer.c.created_at,
    }
    return insert(conversations).from_select(list(values), select(*values.values()))


def _build_message_insert() -> CTE:
    """Insert the messages, and select the newest inserted one of each conversation."""
    records = _select_records([*messages.c[MESSAGE_FIELDS], column("snippet", Text)])
    inserted = (
        insert(messages)
        .from_select(MESSAGE_FIELDS, select(*records.c[MESSAGE_FIELDS]))
        .on_conflict_do_nothing(constraint="uq_messages_external_id")
        .returning(messages.c.id)
        .cte("inserted")
    )
    message = records.c
    return (
        select(
            *message["conversation_id", "id", "kind", "snippet", "created_at", "updated_at"],
            func.array_agg(message.id)
            .over(partition_by=message.conversation_id)
            .label("inserted_ids"),
            func.max(message.sequence)
            .over(partition_by=message.conversation_id)
            .label("max_sequence"),
        )
        .where(message.id.in_(select(inserted.c.id)))
        .ext(distinct_on(message.conversation_id))
        .order_by(message.conversation_id, message.created_at.desc(), message.sequence.desc())
        .cte("newest")
    )


def _build_append_statement() -> Executable:
    current, newest = conversations.c, _build_message_insert().c
    is_last = current.last_message_id.is_(None) | (newest.created_at >= current.last_message_at)
    last_message_values = {
        "last_message_id": newest.id,
        "last_message_at": newest.created_at,
        "last_message_kind": newest.kind,
        "last_message_direction": literal("in"),
        "last_snippet": newest.snippet,
        "is_last_message_failed": literal(False),
    }
    return (
        update(conversations)
        .where(current.id == newest.conversation_id)
        .where(current.customer_id == customers.c.id, current.channel_id == channels.c.id)
        # The planner cannot count JSON records, and without this it can choose a table scan.
        .where(current.id == any_(bindparam("conversation_ids")))
        .values(
            {
                name: case((is_last, value), else_=current[name])
                for name, value in last_message_values.items()
            }
        )
        .values(
            last_inbound_at=func.greatest(current.last_inbound_at, newest.created_at),
            last_received_at=newest.updated_at,
            needs_reply=current.needs_reply | is_last | current.is_last_message_failed,
            unread_count=current.unread_count + func.cardinality(newest.inserted_ids),
            is_blocked=False,
            version=newest.max_sequence,
            updated_at=newest.updated_at,
        )
        .returning(conversations, *JOINED_COLUMNS, newest.inserted_ids)
    )


APPEND_MESSAGES = _build_append_statement()
CREATE_CONVERSATIONS = _build_create_statement()
SELECT_KNOWN_CUSTOMERS = select(*KEY_COLUMNS).where(HAS_LISTED_KEY)
LOCK_CONVERSATIONS = (
    SELECT_KNOWN_CUSTOMERS.add_columns(*conversations.c["id", "shop_id", "version"])
    # Concurrent batches lock in the same order, so that they do not deadlock.
    .order_by(*KEY_COLUMNS)
    .with_for_update(key_share=True)
)


async def filter_known_customers(
    session: AsyncSession, keys: Collection[CustomerKey]
) -> set[CustomerKey]:
    rows = await session.execute(SELECT_KNOWN_CUSTOMERS, _build_key_parameters(keys))
    return {(row.channel_id, row.external_user_id) for row in rows}


async def insert_conversations(
    session: AsyncSession, new_customers: Sequence[CustomerValues]
) -> None:
    """Insert each customer with a conversation, unless the customer exists."""
    await session.execute(CREATE_CONVERSATIONS, {"records": to_json(new_customers).decode()})


async def lock_conversations(
    session: AsyncSession, keys: Collection[CustomerKey]
) -> dict[CustomerKey, LockedConversation]:
    rows = await session.execute(LOCK_CONVERSATIONS, _build_key_parameters(keys))
    return {
        (channel_id, external_user_id): LockedConversation(*fields)
        for channel_id, external_user_id, *fields in rows
    }


async def append_customer_messages(
    session: AsyncSession, new_messages: Sequence[MessageValues]
) -> Sequence[InboxRow]:
    """Skip duplicates, and return each changed conversation with its messages' `inserted_ids`."""
    records = [{**values, "snippet": build_snippet(values["text"])} for values in new_messages]
    parameters = {
        "records": to_json(records).decode(),
        "conversation_ids": [values["conversation_id"] for values in new_messages],
    }
    return (await session.execute(APPEND_MESSAGES, parameters)).all()


def _build_key_parameters(keys: Collection[CustomerKey]) -> dict[str, object]:
    return {
        "channel_ids": [channel_id for channel_id, _ in keys],
        "external_user_ids": [external_user_id for _, external_user_id in keys],
    }
