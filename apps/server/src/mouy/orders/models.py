from datetime import datetime
from decimal import Decimal
from typing import Literal, TypedDict
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, Text, UniqueConstraint, select
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, column_property, mapped_column, relationship

from mouy.conversations.models import Conversation
from mouy.core.database import Base, CreatedAt, UuidPrimaryKey
from mouy.customers.models import Customer
from mouy.shops.models import ShopId

OrderSource = Literal["chat", "walk_in"]
OrderStatus = Literal["pending", "confirmed", "paid", "cancelled"]
PaymentMethod = Literal["cash", "bank_transfer", "cash_on_delivery"]


class StoredHistoryEntry(TypedDict):
    status: OrderStatus
    at: str


class OrderLine(Base):
    """A snapshot of a product, so that a catalogue edit never changes a past order."""

    __tablename__ = "order_lines"

    order_id: Mapped[UUID] = mapped_column(
        ForeignKey("orders.id", ondelete="CASCADE"), primary_key=True
    )
    position: Mapped[int] = mapped_column(primary_key=True)
    product_id: Mapped[UUID] = mapped_column(
        ForeignKey("products.id", ondelete="CASCADE"), index=True
    )
    name: Mapped[str]
    option_labels: Mapped[list[str]] = mapped_column(ARRAY(Text))
    unit_price: Mapped[Decimal]
    qty: Mapped[int]


class Order(Base):
    __tablename__ = "orders"
    __table_args__ = (
        UniqueConstraint("shop_id", "number"),
        CheckConstraint("(status = 'paid') = (paid_at IS NOT NULL)", name="paid_at"),
        Index(None, "shop_id", "status", "number"),
        Index(None, "customer_id", "number"),
        # Covering indexes for the dashboard's aggregates.
        Index(None, "shop_id", "paid_at", postgresql_include=["total", "id"]),
        Index(None, "shop_id", "created_at", postgresql_include=["status"]),
    )

    id: Mapped[UuidPrimaryKey]
    shop_id: Mapped[ShopId]
    number: Mapped[int]
    # The sale stays in the books when a provider's deletion request erases the customer.
    customer_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("customers.id", ondelete="SET NULL")
    )
    source: Mapped[OrderSource]
    status: Mapped[OrderStatus]
    history: Mapped[list[StoredHistoryEntry]] = mapped_column(JSONB)
    # A snapshot instead of a foreign key, so that a queued order survives the zone's deletion.
    delivery_zone_name: Mapped[str] = mapped_column(default="")
    delivery_fee: Mapped[Decimal]
    total: Mapped[Decimal]
    # Riel per dollar when the order was made.
    exchange_rate: Mapped[Decimal | None]
    payment_method: Mapped[PaymentMethod]
    recipient_phone: Mapped[str] = mapped_column(default="")
    recipient_address: Mapped[str] = mapped_column(default="")
    note: Mapped[str] = mapped_column(default="")
    created_at: Mapped[CreatedAt]
    paid_at: Mapped[datetime | None]

    lines: Mapped[list[OrderLine]] = relationship(
        cascade="all, delete-orphan", lazy="raise", order_by=OrderLine.position
    )
    customer_name: Mapped[str | None] = column_property(
        select(Customer.name)
        .where(Customer.id == customer_id)
        .correlate_except(Customer)
        .scalar_subquery(),
        expire_on_flush=False,
    )
    conversation_id: Mapped[UUID | None] = column_property(
        select(Conversation.id)
        .where(Conversation.customer_id == customer_id)
        .correlate_except(Conversation)
        .scalar_subquery(),
        expire_on_flush=False,
    )


class DeliveryZone(Base):
    __tablename__ = "delivery_zones"

    id: Mapped[UuidPrimaryKey]
    shop_id: Mapped[ShopId] = mapped_column(index=True)
    name: Mapped[str]
    fee: Mapped[Decimal]
    # Free text such as "1-2 days"; empty if the seller gave none.
    usual_time: Mapped[str] = mapped_column(default="")
    created_at: Mapped[CreatedAt]
