from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from mouy.alerts.models import AlertRecipient
from mouy.alerts.schemas import AlertSettingsResponse, AlertStatus
from mouy.channels.models import Channel


async def find_connected_bot(session: AsyncSession, shop_id: UUID) -> Channel | None:
    return await session.scalar(
        select(Channel)
        .where(Channel.shop_id == shop_id, Channel.type == "telegram")
        .where(Channel.status == "connected")
        .order_by(Channel.linked_at.desc())
        .limit(1)
    )


async def get_alert_settings(session: AsyncSession, shop_id: UUID) -> AlertSettingsResponse:
    if recipient := await session.get(AlertRecipient, shop_id):
        paired_bot = await session.get_one(Channel, recipient.channel_id)
        return AlertSettingsResponse(
            status=_get_delivery_status(recipient, paired_bot),
            bot_username=paired_bot.username,
            account_name=recipient.account_name,
        )
    if bot := await find_connected_bot(session, shop_id):
        return AlertSettingsResponse(status="unpaired", bot_username=bot.username)
    return AlertSettingsResponse(status="needs_bot")


async def delete_recipient(session: AsyncSession, shop_id: UUID) -> None:
    await session.execute(delete(AlertRecipient).where(AlertRecipient.shop_id == shop_id))


def _get_delivery_status(recipient: AlertRecipient, bot: Channel) -> AlertStatus:
    if bot.status != "connected":
        return "bot_error"
    return "bot_blocked" if recipient.is_rejected else "paired"
