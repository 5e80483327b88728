from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from mouy.auth.models import UserSession
from mouy.auth.sessions import TokenClaims, build_missing_session_error
from mouy.shops.errors import ShopExistsError, ShopNotFoundError
from mouy.shops.models import Shop
from mouy.shops.schemas import ShopCreate, ShopUpdate

SELECT_SESSION_SHOP = (
    select(UserSession.id, Shop)
    .outerjoin(Shop, Shop.owner_user_id == UserSession.user_id)
    .where(UserSession.id == bindparam("session_id"))
)


async def get_session_shop(session: AsyncSession, claims: TokenClaims) -> Shop:
    row = (await session.execute(SELECT_SESSION_SHOP, {"session_id": claims.session_id})).first()
    if row is None:
        raise await build_missing_session_error(session, claims)
    shop: Shop | None = row.Shop
    if shop is None:
        raise ShopNotFoundError("the user has not created a shop")
    return shop


async def create_shop(session: AsyncSession, user_id: UUID, body: ShopCreate) -> Shop:
    shop = await session.scalar(
        insert(Shop)
        .values(owner_user_id=user_id, **dict(body))
        .on_conflict_do_nothing()
        .returning(Shop)
    )
    if shop is None:
        raise ShopExistsError(f"user {user_id} already has a shop")
    return shop


def update_shop(shop: Shop, body: ShopUpdate) -> None:
    shop.name = body.name or shop.name
    shop.language = body.language or shop.language
    if "exchange_rate" in body.model_fields_set:
        shop.exchange_rate = body.exchange_rate
