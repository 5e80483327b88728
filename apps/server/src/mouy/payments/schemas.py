from datetime import datetime
from uuid import UUID

from mouy.core.money import Currency, DecimalString
from mouy.core.schemas import ApiModel
from mouy.media.schemas import MediaResponse


class KhqrCodeCreate(ApiModel):
    media_id: UUID


class KhqrPayee(ApiModel):
    payee_name: str
    account_number: str
    bank_name: str | None
    currency: Currency
    is_merchant: bool


class KhqrCodeResponse(KhqrPayee):
    id: UUID


class OrderKhqrResponse(MediaResponse):
    payee_name: str
    amount: DecimalString
    currency: Currency
    # None for a merchant code, which is sent unmodified and so holds no amount either.
    expires_at: datetime | None
