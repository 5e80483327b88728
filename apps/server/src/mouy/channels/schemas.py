from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from mouy.channels.models import ChannelStatus, ChannelType
from mouy.core.schemas import ApiModel, constrain_text
from mouy.providers.errors import ChannelErrorReason

CallbackText = Annotated[str, constrain_text(0, 4096)]
PageAvailability = Literal["available", "linked", "linked_elsewhere", "no_access"]


class ChannelResponse(ApiModel):
    id: UUID
    shop_id: UUID
    type: ChannelType
    external_id: str
    display_name: str
    username: str | None
    status: ChannelStatus
    last_error: ChannelErrorReason | None
    restriction_reason: str | None
    linked_at: datetime


class TelegramLink(ApiModel):
    """`botToken` may include the text around the token in BotFather's message.

    With `replaceWebhook` false, a bot whose messages go to another service is refused.
    """

    bot_token: Annotated[str, constrain_text(1, 4096)]
    replace_webhook: bool = True


class PageAuthorizationResponse(ApiModel):
    authorization_url: str


class PageListRequest(ApiModel):
    link_token: Annotated[str, constrain_text(1, 100)]


class PageLink(PageListRequest):
    page_id: Annotated[str, constrain_text(1, 100)]


class ManagedPageResponse(ApiModel):
    id: str
    name: str
    availability: PageAvailability
