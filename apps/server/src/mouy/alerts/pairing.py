import hashlib
import re
import secrets
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from mouy.alerts.errors import TelegramBotRequiredError
from mouy.alerts.models import AlertRecipient, PairingCode
from mouy.alerts.schemas import PairingResponse
from mouy.alerts.service import find_connected_bot
from mouy.core.clock import get_current_time
from mouy.core.transaction import enqueue_job

CODE_BYTE_COUNT = 24
CODE_LIFETIME = timedelta(minutes=10)
PAIRING_COMMAND = re.compile(r"/start (?P<code>[A-Za-z0-9_-]{32})")


async def create_pairing(session: AsyncSession, shop_id: UUID) -> PairingResponse:
    """Return a single-use link, which replaces the shop's earlier ones."""
    bot = await find_connected_bot(session, shop_id)
    if bot is None:
        raise TelegramBotRequiredError(f"shop {shop_id} has no connected Telegram bot")
    await delete_unused_codes(session, shop_id)
    code = secrets.token_urlsafe(CODE_BYTE_COUNT)
    expires_at = get_current_time() + CODE_LIFETIME
    session.add(
        PairingCode(
            code_hash=_hash_code(code), shop_id=shop_id, channel_id=bot.id, expires_at=expires_at
        )
    )
    return PairingResponse(
        pairing_url=f"https://t.me/{bot.username}?start={code}", expires_at=expires_at
    )


async def delete_unused_codes(session: AsyncSession, shop_id: UUID) -> None:
    await session.execute(
        delete(PairingCode).where(
            PairingCode.shop_id == shop_id, PairingCode.used_by_chat_id.is_(None)
        )
    )


async def consume_pairing_message(
    session: AsyncSession, *, channel_id: UUID, chat_id: str, account_name: str, text: str
) -> bool:
    """Pair `chat_id` if `text` has a valid code. Return True if the message must not be stored."""
    command = PAIRING_COMMAND.fullmatch(text)
    if command is None:
        return False
    code = await session.get(PairingCode, _hash_code(command["code"]), with_for_update=True)
    if code is None or code.channel_id != channel_id:
        return False
    if code.used_by_chat_id:
        # Telegram can redeliver the pairing message.
        return code.used_by_chat_id == chat_id
    now = get_current_time()
    if code.expires_at <= now:
        return False

    code.used_by_chat_id = chat_id
    await session.merge(
        AlertRecipient(
            shop_id=code.shop_id,
            channel_id=channel_id,
            chat_id=chat_id,
            account_name=account_name,
            reported_until=now,
            next_alert_at=now,
            is_rejected=False,
        )
    )
    enqueue_job(session, "alerts.send_pairing_confirmation", shop_id=code.shop_id)
    return True


def _hash_code(code: str) -> str:
    return hashlib.sha256(code.encode()).hexdigest()
