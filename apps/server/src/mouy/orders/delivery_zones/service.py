from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from mouy.core.errors import NotFoundError
from mouy.core.money import round_amount
from mouy.orders.delivery_zones.schemas import DeliveryZoneInput
from mouy.orders.errors import TooManyDeliveryZonesError
from mouy.orders.models import DeliveryZone
from mouy.shops.models import Shop

MAX_ZONE_COUNT = 50


async def list_delivery_zones(session: AsyncSession, shop_id: UUID) -> Sequence[DeliveryZone]:
    zones = await session.scalars(
        select(DeliveryZone)
        .where(DeliveryZone.shop_id == shop_id)
        .order_by(DeliveryZone.created_at, DeliveryZone.id)
    )
    return zones.all()


async def save_delivery_zone(
    session: AsyncSession, shop: Shop, zone_id: UUID, body: DeliveryZoneInput
) -> DeliveryZone:
    other_zone_count = await session.execute(
        select(func.count()).where(DeliveryZone.shop_id == shop.id, DeliveryZone.id != zone_id)
    )
    if other_zone_count.scalar_one() >= MAX_ZONE_COUNT:
        raise TooManyDeliveryZonesError(f"a shop can have at most {MAX_ZONE_COUNT} delivery zones")

    values = {**dict(body), "fee": round_amount(body.fee, shop.currency)}
    zone = await session.scalar(
        insert(DeliveryZone)
        .values(id=zone_id, shop_id=shop.id, **values)
        .on_conflict_do_update(
            index_elements=[DeliveryZone.id], set_=values, where=DeliveryZone.shop_id == shop.id
        )
        .returning(DeliveryZone)
    )
    if zone is None:
        raise NotFoundError(f"delivery zone {zone_id} does not exist")
    return zone
