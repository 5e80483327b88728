"""A conversation with the fields of its customer and channel, read without the ORM's overhead."""

from typing import Any

from sqlalchemy import Row, select

from mouy.channels.models import Channel
from mouy.conversations.models import Conversation
from mouy.core.database import Base
from mouy.customers.models import Customer

InboxRow = Row[*tuple[Any, ...]]

channels = Base.metadata.tables[Channel.__tablename__]
conversations = Base.metadata.tables[Conversation.__tablename__]
customers = Base.metadata.tables[Customer.__tablename__]

JOINED_COLUMNS = (
    customers.c.name.label("customer_name"),
    customers.c.name_source.label("customer_name_source"),
    customers.c.phone.label("customer_phone"),
    customers.c.avatar_media_id.label("avatar_media_id"),
    channels.c.status.label("channel_status"),
)
SELECT_INBOX_ROWS = (
    select(conversations, *JOINED_COLUMNS)
    .join_from(conversations, customers, customers.c.id == conversations.c.customer_id)
    .join(channels, channels.c.id == conversations.c.channel_id)
)
