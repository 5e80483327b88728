from datetime import datetime
from typing import Annotated
from uuid import UUID

from mouy.core.schemas import ApiModel, constrain_text


class AccountResponse(ApiModel):
    id: UUID
    email: str
    created_at: datetime


class AccountDeletion(ApiModel):
    shop_name: Annotated[str, constrain_text(1, 200)]
