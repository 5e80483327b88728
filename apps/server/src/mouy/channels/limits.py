from dataclasses import dataclass
from datetime import timedelta

from mouy.channels.models import ChannelType


@dataclass(frozen=True)
class ChannelLimits:
    # In UTF-16 code units.
    max_text_length: int
    # How long after the customer's last message a reply is allowed. None means always.
    reply_window: timedelta | None


CHANNEL_LIMITS: dict[ChannelType, ChannelLimits] = {
    "messenger": ChannelLimits(max_text_length=2000, reply_window=timedelta(hours=24)),
    "telegram": ChannelLimits(max_text_length=4096, reply_window=None),
}
