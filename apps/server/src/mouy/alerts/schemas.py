from datetime import datetime
from typing import Literal

from mouy.core.schemas import ApiModel

AlertStatus = Literal["needs_bot", "unpaired", "paired", "bot_blocked", "bot_error"]


class AlertSettingsResponse(ApiModel):
    """`accountName` is null until an account is paired."""

    status: AlertStatus
    bot_username: str | None = None
    account_name: str | None = None


class PairingResponse(ApiModel):
    pairing_url: str
    expires_at: datetime
