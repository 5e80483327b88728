"""Removes what orders copied from a customer who is being erased. The sales themselves remain."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import Text, select, update
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.ext.asyncio import AsyncSession

from mouy.customers.models import Customer
from mouy.orders.models import Order
from mouy.shops.models import IdempotencyRecord

ERASED_RESPONSE_FIELDS = {
    "conversationId": None,
    "customerId": None,
    "customerName": None,
    "recipientAddress": "",
    "recipientPhone": "",
}


async def erase_order_recipients(session: AsyncSession, channel_ids: Collection[UUID]) -> None:
    """Call this before deleting the channels, whose cascade sets `Order.customer_id` to NULL."""
    is_erased = Customer.channel_id.in_(channel_ids)
    await session.execute(
        update(Order)
        .where(Order.customer_id.in_(select(Customer.id).where(is_erased)))
        .values(recipient_phone="", recipient_address="")
    )
    # The records are redacted, not deleted, so that a repeated key still changes nothing.
    response_body = IdempotencyRecord.response_body.cast(JSONB)
    await session.execute(
        update(IdempotencyRecord)
        .where(
            IdempotencyRecord.shop_id.in_(select(Customer.shop_id).where(is_erased)),
            response_body["customerId"].astext.in_(select(Customer.id.cast(Text)).where(is_erased)),
        )
        .values(response_body=response_body.concat(ERASED_RESPONSE_FIELDS).cast(Text))
    )
