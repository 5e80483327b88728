from datetime import date, datetime
from uuid import UUID

from sqlalchemy import Date, func, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from mouy.conversations.models import Message
from mouy.dashboard.schemas import DailySales, OrderCounts, ProductSales
from mouy.orders.models import Order, OrderLine
from mouy.products.models import Product

TOP_PRODUCT_COUNT = 5


async def sum_sales_by_date(
    session: AsyncSession, shop_id: UUID, start_time: datetime
) -> dict[date, DailySales]:
    paid_date = func.timezone("Asia/Phnom_Penh", Order.paid_at).cast(Date).label("date")
    rows = await session.execute(
        select(paid_date, func.sum(Order.total).label("total"), func.count().label("order_count"))
        .where(Order.shop_id == shop_id, Order.paid_at >= start_time)
        .group_by(paid_date)
    )
    return {row.date: DailySales.model_validate(row) for row in rows}


async def count_orders_by_status(
    session: AsyncSession, shop_id: UUID, start_time: datetime
) -> OrderCounts:
    rows = await session.execute(
        select(Order.status, func.count())
        .where(Order.shop_id == shop_id, Order.created_at >= start_time)
        .group_by(Order.status)
    )
    return OrderCounts.model_validate(dict(rows.all()))


async def list_top_products(
    session: AsyncSession, shop_id: UUID, start_time: datetime
) -> list[ProductSales]:
    """Rank by paid amount. A renamed product appears once, under its current name."""
    # OFFSET 0 keeps one index lookup per order. With a plain join, PostgreSQL scans all lines.
    lines = select(OrderLine).where(OrderLine.order_id == Order.id).offset(0).lateral()
    total = func.sum(lines.c.unit_price * lines.c.qty).label("total")
    ranking = (
        select(lines.c.product_id, func.sum(lines.c.qty).label("qty"), total)
        .join_from(Order, lines, true())
        .where(Order.shop_id == shop_id, Order.paid_at >= start_time)
        .group_by(lines.c.product_id)
        .order_by(total.desc(), lines.c.product_id)
        .limit(TOP_PRODUCT_COUNT)
        .subquery()
    )
    rows = await session.execute(
        select(ranking, Product.name)
        .join(Product, Product.id == ranking.c.product_id)
        .order_by(ranking.c.total.desc(), ranking.c.product_id)
    )
    return [ProductSales.model_validate(row) for row in rows]


async def count_inbound_activity(
    session: AsyncSession, shop_id: UUID, start_time: datetime
) -> tuple[int, int]:
    """Return the number of conversations with an inbound message, and of those messages."""
    # Grouping uses a hash table, whereas count(DISTINCT conversation_id) would sort every row.
    conversations = (
        select(func.count().label("message_count"))
        .where(
            Message.shop_id == shop_id, Message.direction == "in", Message.created_at >= start_time
        )
        .group_by(Message.conversation_id)
        .subquery()
    )
    result = await session.execute(
        select(func.count(), func.coalesce(func.sum(conversations.c.message_count), 0))
    )
    conversation_count, message_count = result.one()
    return conversation_count, int(message_count)
