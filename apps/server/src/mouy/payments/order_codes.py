"""The payment code of one order."""

import asyncio
from collections.abc import Sequence
from datetime import timedelta
from decimal import Decimal
from uuid import UUID

from mouy.core.clock import get_current_time
from mouy.core.context import AppContext
from mouy.core.money import Currency, convert_amount
from mouy.core.transaction import begin_transaction
from mouy.media.preparation import image_executor, prepare_upload
from mouy.media.service import UPLOAD_RETENTION, store_media
from mouy.media.urls import build_media_response
from mouy.orders.models import Order
from mouy.orders.queries import get_order
from mouy.orders.status import require_open_order
from mouy.payments.card import PaymentCard, render_card
from mouy.payments.errors import (
    ExchangeRateMissingError,
    KhqrCodeMissingError,
    OrderNotPayableError,
)
from mouy.payments.models import KhqrCode
from mouy.payments.payloads import MAX_PAYLOAD_AMOUNT, derive_dynamic_payload, read_payee
from mouy.payments.schemas import OrderKhqrResponse
from mouy.payments.service import list_codes
from mouy.shops.models import Shop


async def create_order_code(
    context: AppContext, shop: Shop, order_id: UUID, currency: Currency | None
) -> OrderKhqrResponse:
    async with begin_transaction(context) as session:
        order = await get_order(session, shop.id, order_id)
        codes = await list_codes(session, shop)
    require_open_order(order)
    ttl = timedelta(minutes=context.settings.khqr_ttl_minutes)
    card = _build_card(order, shop.currency, _select_code(codes, currency), ttl)

    content = await asyncio.wrap_future(image_executor.submit(render_card, card))
    prepared = await prepare_upload(content)
    media = await store_media(context, shop.id, prepared, retention=UPLOAD_RETENTION)
    return OrderKhqrResponse(
        **dict(build_media_response(context.settings, media)),
        payee_name=card.payee_name,
        amount=card.amount,
        currency=card.currency,
        expires_at=card.expires_at,
    )


def _select_code(codes: Sequence[KhqrCode], currency: Currency | None) -> KhqrCode:
    for code in codes:
        if currency is None or code.currency == currency:
            return code
    raise KhqrCodeMissingError(f"shop has no KHQR code in {currency or 'any currency'}")


def _calculate_amount(order: Order, shop_currency: Currency, code_currency: Currency) -> Decimal:
    if code_currency == shop_currency:
        return order.total
    if order.exchange_rate is None:
        raise ExchangeRateMissingError(f"order {order.id} has no exchange rate to {code_currency}")
    return convert_amount(order.total, shop_currency, order.exchange_rate)


def _build_card(
    order: Order, shop_currency: Currency, code: KhqrCode, ttl: timedelta
) -> PaymentCard:
    amount = _calculate_amount(order, shop_currency, code.currency)
    if not 0 < amount <= MAX_PAYLOAD_AMOUNT:
        raise OrderNotPayableError(f"amount {amount} is zero or exceeds {MAX_PAYLOAD_AMOUNT}")

    payee = read_payee(code.payload)
    # A merchant code can hold proprietary data that an edit would invalidate.
    payload, expires_at = code.payload, None
    if not payee.is_merchant:
        created_at = get_current_time()
        expires_at = created_at + ttl
        payload = derive_dynamic_payload(
            code.payload,
            amount=amount,
            bill_number=str(order.number),
            created_at=created_at,
            expires_at=expires_at,
        )
    return PaymentCard(payload, payee.payee_name, amount, code.currency, order.number, expires_at)
