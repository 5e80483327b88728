from datetime import datetime

from mouy.channels.limits import CHANNEL_LIMITS
from mouy.conversations.models import Conversation
from mouy.conversations.rows import InboxRow


def calculate_reply_window_end(conversation: Conversation | InboxRow) -> datetime | None:
    """Return when replies stop being allowed, or None if the channel has no window."""
    reply_window = CHANNEL_LIMITS[conversation.channel_type].reply_window
    if reply_window is None:
        return None
    opened_at, closed_at = conversation.last_inbound_at, conversation.window_closed_at
    if opened_at is None:
        return conversation.created_at
    if closed_at and closed_at > opened_at:
        return closed_at
    return opened_at + reply_window
