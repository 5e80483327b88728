from fastapi import APIRouter

from mouy.account import service
from mouy.account.schemas import AccountDeletion, AccountResponse
from mouy.auth.dependencies import CurrentUser
from mouy.core.dependencies import Context
from mouy.shops.dependencies import DetachedShop

router = APIRouter(tags=["account"])


@router.get("/account")
async def get_account(user: CurrentUser) -> AccountResponse:
    return AccountResponse.model_validate(user)


@router.post("/account/deletion", status_code=204)
async def delete_account(body: AccountDeletion, shop: DetachedShop, context: Context) -> None:
    await service.delete_account(context, shop, body.shop_name)
