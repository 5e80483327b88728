import datetime
from typing import Literal
from uuid import UUID

from mouy.core.money import DecimalString
from mouy.core.schemas import ApiModel

DashboardPeriod = Literal["today", "7d", "30d"]


class DailySales(ApiModel):
    date: datetime.date
    total: DecimalString
    order_count: int


class OrderCounts(ApiModel):
    """The orders created in the period, by their current status."""

    pending: int = 0
    confirmed: int = 0
    paid: int = 0
    cancelled: int = 0


class ProductSales(ApiModel):
    product_id: UUID
    name: str
    qty: int
    total: DecimalString


class DashboardResponse(ApiModel):
    """Days are Cambodian calendar days, and a sale counts on the day that it was paid."""

    period: DashboardPeriod
    generated_at: datetime.datetime
    paid_sales_total: DecimalString
    paid_order_count: int
    daily_sales: list[DailySales]
    order_counts: OrderCounts
    top_products: list[ProductSales]
    # Conversations in which the customer wrote during the period.
    conversation_count: int
    received_message_count: int
