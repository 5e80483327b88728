from fastapi import APIRouter

from mouy.auth.dependencies import CurrentUser
from mouy.core.dependencies import DatabaseSession
from mouy.shops import service
from mouy.shops.dependencies import CurrentShop
from mouy.shops.schemas import ShopCreate, ShopResponse, ShopUpdate

router = APIRouter(tags=["shop"])


@router.post("/shop", status_code=201)
async def create_shop(
    body: ShopCreate, user: CurrentUser, session: DatabaseSession
) -> ShopResponse:
    return ShopResponse.model_validate(await service.create_shop(session, user.id, body))


@router.get("/shop")
async def get_shop(shop: CurrentShop) -> ShopResponse:
    return ShopResponse.model_validate(shop)


@router.patch("/shop")
async def update_shop(body: ShopUpdate, shop: CurrentShop) -> ShopResponse:
    service.update_shop(shop, body)
    return ShopResponse.model_validate(shop)
