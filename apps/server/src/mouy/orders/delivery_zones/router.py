from uuid import UUID

from fastapi import APIRouter

from mouy.core.dependencies import DatabaseSession
from mouy.core.schemas import Page
from mouy.orders.delivery_zones import service
from mouy.orders.delivery_zones.schemas import DeliveryZoneInput, DeliveryZoneResponse
from mouy.orders.models import DeliveryZone
from mouy.shops.dependencies import CurrentShop
from mouy.shops.idempotency import Idempotency
from mouy.shops.tenancy import get_shop_row

router = APIRouter()


@router.get("/delivery-zones")
async def list_delivery_zones(
    shop: CurrentShop, session: DatabaseSession
) -> Page[DeliveryZoneResponse]:
    """A shop's zones always fit in one page."""
    zones = await service.list_delivery_zones(session, shop.id)
    items = [DeliveryZoneResponse.model_validate(zone) for zone in zones]
    return Page(items=items, next_cursor=None)


@router.put("/delivery-zones/{zone_id}")
async def save_delivery_zone(
    zone_id: UUID,
    body: DeliveryZoneInput,
    shop: CurrentShop,
    session: DatabaseSession,
    idempotency: Idempotency,
) -> DeliveryZoneResponse:
    """Create the zone under a client-generated id, or replace it."""
    zone = await service.save_delivery_zone(session, shop, zone_id, body)
    return idempotency.record_response(DeliveryZoneResponse.model_validate(zone))


@router.delete("/delivery-zones/{zone_id}", status_code=204)
async def delete_delivery_zone(
    zone_id: UUID, shop: CurrentShop, session: DatabaseSession, idempotency: Idempotency
) -> None:
    await session.delete(await get_shop_row(session, DeliveryZone, shop.id, zone_id))
