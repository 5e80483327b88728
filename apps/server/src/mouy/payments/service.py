import asyncio
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from mouy.core.context import AppContext
from mouy.core.transaction import begin_transaction
from mouy.media.preparation import image_executor
from mouy.media.service import get_media, read_media
from mouy.payments.errors import QrNotFoundError
from mouy.payments.models import KhqrCode
from mouy.payments.payloads import read_payee
from mouy.payments.screenshots import find_static_payload
from mouy.shops.models import Shop


async def list_codes(session: AsyncSession, shop: Shop) -> Sequence[KhqrCode]:
    """The code in the shop's currency comes first."""
    statement = (
        select(KhqrCode)
        .where(KhqrCode.shop_id == shop.id)
        .order_by(KhqrCode.currency != shop.currency)
    )
    return (await session.scalars(statement)).all()


async def decode_screenshot(context: AppContext, shop_id: UUID, media_id: UUID) -> str:
    async with begin_transaction(context) as session:
        media = await get_media(session, shop_id, media_id)
    if media.kind != "image":
        raise QrNotFoundError(f"media {media_id} has kind '{media.kind}', not 'image'")
    content = await read_media(context, media)
    return await asyncio.wrap_future(image_executor.submit(find_static_payload, content))


async def save_code(session: AsyncSession, shop_id: UUID, payload: str) -> KhqrCode:
    """Store `payload`, replacing the shop's code in the same currency."""
    statement = (
        insert(KhqrCode)
        .values(shop_id=shop_id, currency=read_payee(payload).currency, payload=payload)
        .on_conflict_do_update(index_elements=["shop_id", "currency"], set_={"payload": payload})
        .returning(KhqrCode)
    )
    return (await session.scalars(statement)).one()
