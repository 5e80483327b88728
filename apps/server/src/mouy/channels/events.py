from typing import Literal

from mouy.channels.schemas import ChannelResponse
from mouy.core.schemas import Event


class ChannelStatusEvent(Event):
    type: Literal["channel.status"] = "channel.status"
    data: ChannelResponse
