from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from mouy.orders.errors import (
    InvalidStatusChangeError,
    OrderAlreadyCancelledError,
    OrderAlreadyPaidError,
)
from mouy.orders.models import Order, OrderStatus
from mouy.products.stock import SoldItem, StockReduction, reduce_stock

NEXT_STATUSES: dict[OrderStatus, set[OrderStatus]] = {
    "pending": {"confirmed", "paid", "cancelled"},
    "confirmed": {"paid", "cancelled"},
}


def require_open_order(order: Order) -> None:
    if order.status == "paid":
        raise OrderAlreadyPaidError(f"order {order.id} has the final status 'paid'")
    if order.status == "cancelled":
        raise OrderAlreadyCancelledError(f"order {order.id} has the final status 'cancelled'")


def require_allowed_status_change(order: Order, status: OrderStatus) -> None:
    require_open_order(order)
    if status not in NEXT_STATUSES[order.status]:
        raise InvalidStatusChangeError(f"status cannot change from {order.status!r} to {status!r}")


async def apply_status(
    session: AsyncSession, order: Order, status: OrderStatus, changed_at: datetime
) -> StockReduction:
    """Set the status of a new or locked order, and reduce the stock if it is 'paid'."""
    order.status = status
    order.history = [*order.history, {"status": status, "at": changed_at.isoformat()}]
    if status != "paid":
        return StockReduction()
    order.paid_at = changed_at
    items = [SoldItem(line.product_id, line.option_labels, line.qty) for line in order.lines]
    return await reduce_stock(session, order.shop_id, items)
