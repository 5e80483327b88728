from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from mouy.core.clock import get_current_time
from mouy.core.money import round_amount
from mouy.customers.models import Customer
from mouy.orders.lines import build_lines, calculate_order_total
from mouy.orders.models import Order
from mouy.orders.queries import get_order
from mouy.orders.schemas import OrderCreate, OrderUpdate
from mouy.orders.status import apply_status, require_open_order
from mouy.products.stock import StockReduction
from mouy.shops.models import Shop
from mouy.shops.tenancy import get_shop_row

# The request fields that are stored without further processing.
VERBATIM_FIELDS = {
    "delivery_zone_name",
    "payment_method",
    "recipient_phone",
    "recipient_address",
    "note",
}


async def create_order(
    session: AsyncSession, shop: Shop, body: OrderCreate
) -> tuple[Order, StockReduction]:
    """A repeated `body.id` returns the existing order unchanged."""
    if body.customer_id:
        await get_shop_row(session, Customer, shop.id, body.customer_id)
    lines = await build_lines(session, shop, body.lines)
    delivery_fee = round_amount(body.delivery_fee, shop.currency)
    has_own_rate = "exchange_rate" in body.model_fields_set

    number = await _reserve_order_number(session, shop.id)
    if await session.scalar(select(Order.id).where(Order.id == body.id)):
        return await get_order(session, shop.id, body.id), StockReduction()

    order = Order(
        id=body.id,
        shop_id=shop.id,
        number=number,
        customer_id=body.customer_id,
        source=body.source,
        history=[],
        lines=lines,
        delivery_fee=delivery_fee,
        total=calculate_order_total(lines, delivery_fee),
        exchange_rate=body.exchange_rate if has_own_rate else shop.exchange_rate,
        created_at=body.created_at or get_current_time(),
        **body.model_dump(include=VERBATIM_FIELDS, by_alias=False),
    )
    reduction = await apply_status(session, order, body.status, order.created_at)
    session.add(order)
    await _load_customer_columns(session, order)
    return order, reduction


async def update_order(session: AsyncSession, shop: Shop, order: Order, body: OrderUpdate) -> None:
    require_open_order(order)
    if body.lines:
        order.lines = await build_lines(session, shop, body.lines, order.lines)
    if body.delivery_fee is not None:
        order.delivery_fee = round_amount(body.delivery_fee, shop.currency)
    order.total = calculate_order_total(order.lines, order.delivery_fee)

    values = body.model_dump(include=VERBATIM_FIELDS, by_alias=False, exclude_none=True)
    for name, value in values.items():
        setattr(order, name, value)

    if "customer_id" in body.model_fields_set:
        if body.customer_id:
            await get_shop_row(session, Customer, shop.id, body.customer_id)
        order.customer_id = body.customer_id
        order.source = "chat" if body.customer_id else "walk_in"
        await _load_customer_columns(session, order)


async def _reserve_order_number(session: AsyncSession, shop_id: UUID) -> int:
    """Serialise the shop's order creation until the commit, and return the next number."""
    # FOR NO KEY UPDATE does not block the inserts of other rows that reference the shop.
    await session.execute(select(Shop.id).where(Shop.id == shop_id).with_for_update(key_share=True))
    last_number = await session.scalar(
        select(func.max(Order.number)).where(Order.shop_id == shop_id)
    )
    return (last_number or 0) + 1


async def _load_customer_columns(session: AsyncSession, order: Order) -> None:
    await session.flush()
    await session.refresh(order, ["customer_name", "conversation_id"])
