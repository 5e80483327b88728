from sqlalchemy import delete

from mouy.account.errors import ShopNameMismatchError
from mouy.account.models import PendingDeletion
from mouy.auth.models import SignInCode, User, UserSession
from mouy.auth.sessions import revoke_sessions
from mouy.channels.service import unlink_shop_channels
from mouy.core.context import AppContext
from mouy.core.search_key import build_search_key
from mouy.core.transaction import begin_transaction, enqueue_job
from mouy.shops.models import Shop


async def delete_account(context: AppContext, shop: Shop, typed_shop_name: str) -> None:
    if build_search_key(typed_shop_name) != build_search_key(shop.name):
        raise ShopNameMismatchError("shopName does not match the shop's name")

    await unlink_shop_channels(context, shop.id)
    async with begin_transaction(context) as session:
        await revoke_sessions(session, UserSession.user_id == shop.owner_user_id)
        # Every table that holds the shop's data cascades from its user.
        email = await session.scalar(
            delete(User).where(User.id == shop.owner_user_id).returning(User.email)
        )
        await session.execute(delete(SignInCode).where(SignInCode.email == email))
        await session.merge(PendingDeletion(shop_id=shop.id))
        enqueue_job(session, "account.delete_pending_media")
