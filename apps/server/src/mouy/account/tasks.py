from datetime import timedelta

from sqlalchemy import delete, select

from mouy.account.models import PendingDeletion
from mouy.core.clock import get_current_time
from mouy.core.context import AppContext
from mouy.core.jobs import register_job
from mouy.core.transaction import begin_transaction
from mouy.media.storage import delete_shop_objects

# A download that started before the deletion can still write an object during this period.
GRACE_PERIOD = timedelta(minutes=5)


@register_job("account.delete_pending_media", interval_seconds=60)
async def delete_pending_media(context: AppContext) -> None:
    cutoff = get_current_time() - GRACE_PERIOD
    async with begin_transaction(context) as session:
        shop_ids = (await session.scalars(select(PendingDeletion.shop_id))).all()
    for shop_id in shop_ids:
        await delete_shop_objects(context.settings, shop_id)
        async with begin_transaction(context) as session:
            await session.execute(
                delete(PendingDeletion).where(
                    PendingDeletion.shop_id == shop_id, PendingDeletion.created_at < cutoff
                )
            )
