from datetime import datetime
from typing import Annotated
from uuid import UUID

from mouy.core.schemas import ApiModel, constrain_text

MAX_NAME_LENGTH = 130


class CustomerSummary(ApiModel):
    id: UUID
    name: str
    avatar_url: str | None
    phone: str | None


class CustomerResponse(CustomerSummary):
    """`phone` is in E.164, and `formattedPhone` is the same number for display."""

    shop_id: UUID
    channel_id: UUID
    external_user_id: str
    formatted_phone: str | None
    address: str | None
    created_at: datetime


class CustomerUpdate(ApiModel):
    """An omitted field is unchanged. Null or an empty string clears `phone` or `address`."""

    name: Annotated[str, constrain_text(1, MAX_NAME_LENGTH)] | None = None
    phone: Annotated[str, constrain_text(0, 40)] | None = None
    address: Annotated[str, constrain_text(0, 300)] | None = None
