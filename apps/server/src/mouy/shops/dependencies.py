from typing import Annotated

from fastapi import Depends

from mouy.auth.dependencies import Claims
from mouy.core.dependencies import Context, DatabaseSession
from mouy.core.transaction import begin_transaction
from mouy.shops.models import Shop
from mouy.shops.service import get_session_shop


async def get_current_shop(claims: Claims, session: DatabaseSession) -> Shop:
    return await get_session_shop(session, claims)


async def get_detached_shop(claims: Claims, context: Context) -> Shop:
    async with begin_transaction(context) as session:
        return await get_session_shop(session, claims)


CurrentShop = Annotated[Shop, Depends(get_current_shop)]
# For routes that do slow work, such as a provider call, and must hold no transaction meanwhile.
DetachedShop = Annotated[Shop, Depends(get_detached_shop)]
