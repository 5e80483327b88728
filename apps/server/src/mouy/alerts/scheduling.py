"""Finds the shops that are due an alert. Polling adds no statement to the inbound path."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, and_, exists, select

from mouy.alerts.models import AlertRecipient
from mouy.conversations.models import Conversation
from mouy.core.clock import get_current_time
from mouy.core.context import AppContext
from mouy.core.transaction import begin_transaction, enqueue_job, get_shop_topic

MIN_ALERT_INTERVAL = timedelta(seconds=60)
MAX_MESSAGE_AGE = timedelta(minutes=30)
# A socket outlives its phone's connection by up to uvicorn's ping interval plus its ping timeout.
DEAD_SOCKET_TIMEOUT = timedelta(seconds=45)


def match_unreported_conversations() -> ColumnElement[bool]:
    """The join condition between a recipient and the conversations of its next alert."""
    return and_(
        Conversation.shop_id == AlertRecipient.shop_id,
        Conversation.last_received_at > AlertRecipient.reported_until,
        Conversation.last_received_at > get_current_time() - MAX_MESSAGE_AGE,
        Conversation.unread_count > 0,
        Conversation.external_user_id != AlertRecipient.chat_id,
    )


async def schedule_alerts(context: AppContext) -> None:
    now = get_current_time()
    async with begin_transaction(context) as session:
        recipients = await session.scalars(
            select(AlertRecipient)
            .where(exists().where(match_unreported_conversations()))
            .with_for_update(skip_locked=True)
        )
        for recipient in recipients:
            if await _has_open_socket(context, recipient.shop_id):
                # Newer messages may not have reached the phone, so they are reported if the
                # socket closes while they are unread.
                recipient.reported_until = max(recipient.reported_until, now - DEAD_SOCKET_TIMEOUT)
            elif recipient.next_alert_at <= now:
                # `reported_until` advances after the send, so a lost job is scheduled again.
                recipient.next_alert_at = now + MIN_ALERT_INTERVAL
                enqueue_job(session, "alerts.send_alert", shop_id=recipient.shop_id)


async def _has_open_socket(context: AppContext, shop_id: UUID) -> bool:
    """An API process subscribes to a shop's topic only while it serves one of its sockets."""
    [(_, subscriber_count)] = await context.redis.pubsub_numsub(get_shop_topic(shop_id))
    return bool(subscriber_count)
