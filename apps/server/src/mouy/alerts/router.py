from uuid import UUID

from fastapi import APIRouter
from fastapi.responses import RedirectResponse

from mouy.alerts import pairing, service
from mouy.alerts.schemas import AlertSettingsResponse, PairingResponse
from mouy.core.dependencies import DatabaseSession
from mouy.shops.dependencies import CurrentShop

router = APIRouter(tags=["alerts"])


@router.get("/alerts")
async def get_alert_settings(shop: CurrentShop, session: DatabaseSession) -> AlertSettingsResponse:
    return await service.get_alert_settings(session, shop.id)


@router.post("/alerts/pairing", status_code=201)
async def create_alert_pairing(shop: CurrentShop, session: DatabaseSession) -> PairingResponse:
    return await pairing.create_pairing(session, shop.id)


@router.delete("/alerts/pairing", status_code=204)
async def delete_alert_pairing(shop: CurrentShop, session: DatabaseSession) -> None:
    await pairing.delete_unused_codes(session, shop.id)
    await service.delete_recipient(session, shop.id)


@router.get("/open/conversations/{conversation_id}", include_in_schema=False)
async def open_conversation(conversation_id: UUID) -> RedirectResponse:
    """Forward an alert's link to the app, because Telegram does not link custom schemes."""
    return RedirectResponse(f"mouy://conversations/{conversation_id}", status_code=302)
