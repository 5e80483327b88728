from uuid import UUID

from fastapi import APIRouter

from mouy.core.dependencies import Context, DatabaseSession
from mouy.core.money import Currency
from mouy.core.schemas import Page
from mouy.core.transaction import begin_transaction
from mouy.payments import service
from mouy.payments.models import KhqrCode
from mouy.payments.order_codes import create_order_code
from mouy.payments.payloads import read_payee
from mouy.payments.schemas import KhqrCodeCreate, KhqrCodeResponse, KhqrPayee, OrderKhqrResponse
from mouy.shops.dependencies import CurrentShop, DetachedShop
from mouy.shops.tenancy import get_shop_row

router = APIRouter(tags=["payments"])


@router.get("/shop/khqr-codes")
async def list_khqr_codes(shop: CurrentShop, session: DatabaseSession) -> Page[KhqrCodeResponse]:
    codes = await service.list_codes(session, shop)
    return Page(items=[_build_code_response(code) for code in codes], next_cursor=None)


@router.post("/shop/khqr-previews")
async def preview_khqr_code(
    body: KhqrCodeCreate, shop: DetachedShop, context: Context
) -> KhqrPayee:
    """Read the payee from a screenshot, for the seller to confirm. Nothing is stored."""
    return read_payee(await service.decode_screenshot(context, shop.id, body.media_id))


@router.post("/shop/khqr-codes", status_code=201)
async def save_khqr_code(
    body: KhqrCodeCreate, shop: DetachedShop, context: Context
) -> KhqrCodeResponse:
    """Store the code in a screenshot, replacing the shop's code in the same currency."""
    payload = await service.decode_screenshot(context, shop.id, body.media_id)
    async with begin_transaction(context) as session:
        return _build_code_response(await service.save_code(session, shop.id, payload))


@router.delete("/shop/khqr-codes/{code_id}", status_code=204)
async def delete_khqr_code(code_id: UUID, shop: CurrentShop, session: DatabaseSession) -> None:
    await session.delete(await get_shop_row(session, KhqrCode, shop.id, code_id))


@router.post("/orders/{order_id}/khqr-code", status_code=201)
async def create_order_khqr_code(
    order_id: UUID, shop: DetachedShop, context: Context, currency: Currency | None = None
) -> OrderKhqrResponse:
    """`currency` defaults to the shop's, or to that of its only code."""
    return await create_order_code(context, shop, order_id, currency)


def _build_code_response(code: KhqrCode) -> KhqrCodeResponse:
    return KhqrCodeResponse(id=code.id, **dict(read_payee(code.payload)))
