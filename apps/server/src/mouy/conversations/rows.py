"""A conversation with the fields of its customer and channel, read without the ORM's overhead."""

from typing import Any

from sqlalchemy import Row, select

from mouy.channels.models import Channel
from mouy.conversations.models import Conversation
from mouy.customers.models import Customer

InboxRow = Row[*tuple[Any, ...]]

INBOX_COLUMNS = (
    *Conversation.__table__.columns,
    Customer.__table__.c.name.label("customer_name"),
    Customer.__table__.c.phone.label("customer_phone"),
    Customer.__table__.c.avatar_media_id,
    Channel.__table__.c.status.label("channel_status"),
)
INBOX_JOIN_CONDITIONS = (
    Customer.id == Conversation.customer_id,
    Channel.id == Conversation.channel_id,
)
SELECT_INBOX_ROWS = select(*INBOX_COLUMNS).where(*INBOX_JOIN_CONDITIONS)
