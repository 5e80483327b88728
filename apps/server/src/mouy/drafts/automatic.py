"""Prepares drafts, without sending them, for the shops that turned automatic drafts on."""

from datetime import date, datetime, timedelta

from sqlalchemy import Select, exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from mouy.channels.models import Channel
from mouy.conversations.models import Conversation
from mouy.core.clock import CAMBODIA_TIMEZONE, get_current_time
from mouy.drafts.models import AiSettings, Draft
from mouy.drafts.schemas import MAX_AUTOMATIC_DRAFTS_PER_DAY
from mouy.drafts.service import create_draft

# Customers split one question over several messages.
DEBOUNCE_DELAY = timedelta(seconds=4)
MAX_MESSAGE_AGE = timedelta(minutes=5)
BATCH_SIZE = 25


async def create_automatic_drafts(session: AsyncSession) -> None:
    # Overlapping runs would draft a conversation twice and miscount the daily total.
    lock_key = func.hashtext(__name__)
    if not await session.scalar(select(func.pg_try_advisory_xact_lock(lock_key))):
        return
    now = get_current_time()
    today = now.astimezone(CAMBODIA_TIMEZONE).date()
    for conversation, ai_settings in await session.execute(_select_due_conversations(now, today)):
        if ai_settings.automatic_draft_date != today:
            ai_settings.automatic_draft_date = today
            ai_settings.automatic_draft_count = 0
        if ai_settings.automatic_draft_count < MAX_AUTOMATIC_DRAFTS_PER_DAY:
            ai_settings.automatic_draft_count += 1
            await create_draft(session, conversation)


def _select_due_conversations(now: datetime, today: date) -> Select[Conversation, AiSettings]:
    has_newer_draft = exists().where(
        Draft.conversation_id == Conversation.id, Draft.created_at >= Conversation.last_received_at
    )
    is_below_daily_cap = AiSettings.automatic_draft_date.is_distinct_from(today) | (
        AiSettings.automatic_draft_count < MAX_AUTOMATIC_DRAFTS_PER_DAY
    )
    return (
        select(Conversation, AiSettings)
        .join(AiSettings, AiSettings.shop_id == Conversation.shop_id)
        .join(Channel, Channel.id == Conversation.channel_id)
        .where(
            AiSettings.automatic_drafts,
            is_below_daily_cap,
            Channel.status == "connected",
            Conversation.needs_reply,
            Conversation.last_received_at.between(now - MAX_MESSAGE_AGE, now - DEBOUNCE_DELAY),
            # The model cannot answer a message that has no text.
            Conversation.last_snippet != "",
            ~has_newer_draft,
        )
        .order_by(Conversation.last_received_at)
        .limit(BATCH_SIZE)
        .with_for_update(of=Conversation, key_share=True, skip_locked=True)
    )
