import re
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from mouy.core.search_key import build_search_key
from mouy.customers.phone import normalize_phone_number
from mouy.orders.models import Order

MAX_ORDER_COUNT = 5
ORDER_NUMBER = re.compile(r"#? ?([0-9]{1,9})")


async def search_orders(session: AsyncSession, shop_id: UUID, query: str) -> Sequence[Order]:
    """Return the newest orders whose recipient's phone or whose number is exactly `query`."""
    if phone := normalize_phone_number(query):
        is_match = Order.recipient_phone == phone
    elif number := ORDER_NUMBER.fullmatch(build_search_key(query)):
        is_match = Order.number == int(number[1])
    else:
        return []
    orders = await session.scalars(
        select(Order)
        .where(Order.shop_id == shop_id, is_match)
        .order_by(Order.number.desc())
        .limit(MAX_ORDER_COUNT)
    )
    return orders.all()
