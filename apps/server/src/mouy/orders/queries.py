from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import selectinload

from mouy.core.errors import NotFoundError
from mouy.core.pagination import CursorInteger, decode_cursor, split_page
from mouy.orders.models import Order, OrderStatus

PAGE_SIZE = 30
SELECT_ORDERS = select(Order).options(selectinload(Order.lines))


async def get_order(
    session: AsyncSession, shop_id: UUID, order_id: UUID, *, for_update: bool = False
) -> Order:
    statement = SELECT_ORDERS.where(Order.shop_id == shop_id, Order.id == order_id)
    order = await session.scalar(statement.with_for_update() if for_update else statement)
    if order is None:
        raise NotFoundError(f"order {order_id} does not exist")
    return order


async def list_orders(
    session: AsyncSession,
    shop_id: UUID,
    *,
    status: OrderStatus | None,
    customer_id: UUID | None,
    cursor: str | None,
) -> tuple[Sequence[Order], str | None]:
    """Return one page, highest number first, and the cursor of the next page."""
    statement = SELECT_ORDERS.where(Order.shop_id == shop_id)
    if status:
        statement = statement.where(Order.status == status)
    if customer_id:
        statement = statement.where(Order.customer_id == customer_id)
    if cursor:
        (last_number,) = decode_cursor(cursor, tuple[CursorInteger])
        statement = statement.where(Order.number < last_number)
    orders = await session.scalars(statement.order_by(Order.number.desc()).limit(PAGE_SIZE + 1))
    return split_page(orders.all(), PAGE_SIZE, lambda order: (order.number,))
