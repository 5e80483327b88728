from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete

from mouy.alerts import delivery, scheduling
from mouy.alerts.models import PairingCode
from mouy.core.clock import get_current_time
from mouy.core.context import AppContext
from mouy.core.jobs import register_job
from mouy.core.transaction import begin_transaction

# Telegram redelivers an update for up to a day, and the used code identifies it.
CODE_RETENTION = timedelta(days=1)


@register_job("alerts.schedule_alerts", interval_seconds=2)
async def schedule_alerts(context: AppContext) -> None:
    await scheduling.schedule_alerts(context)


@register_job("alerts.send_alert")
async def send_alert(context: AppContext, shop_id: UUID) -> None:
    await delivery.send_alert(context, shop_id)


@register_job("alerts.send_pairing_confirmation")
async def send_pairing_confirmation(context: AppContext, shop_id: UUID) -> None:
    await delivery.send_pairing_confirmation(context, shop_id)


@register_job("alerts.delete_expired_codes", interval_seconds=3600)
async def delete_expired_codes(context: AppContext) -> None:
    async with begin_transaction(context) as session:
        await session.execute(
            delete(PairingCode).where(PairingCode.expires_at < get_current_time() - CODE_RETENTION)
        )
