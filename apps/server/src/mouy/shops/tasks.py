from sqlalchemy import delete

from mouy.core.clock import get_current_time
from mouy.core.context import AppContext
from mouy.core.jobs import register_job
from mouy.core.transaction import begin_transaction
from mouy.shops.models import IdempotencyRecord


@register_job("shops.delete_expired_idempotency_records", interval_seconds=3600)
async def delete_expired_idempotency_records(context: AppContext) -> None:
    async with begin_transaction(context) as session:
        await session.execute(
            delete(IdempotencyRecord).where(IdempotencyRecord.expires_at < get_current_time())
        )
