from typing import Annotated
from uuid import UUID

from mouy.core.money import Amount, DecimalString
from mouy.core.schemas import ApiModel, constrain_text


class DeliveryZoneInput(ApiModel):
    name: Annotated[str, constrain_text(1, 60)]
    fee: Amount
    usual_time: Annotated[str, constrain_text(0, 60)] = ""


class DeliveryZoneResponse(ApiModel):
    id: UUID
    name: str
    fee: DecimalString
    usual_time: str
