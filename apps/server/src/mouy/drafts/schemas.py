from datetime import datetime
from typing import Annotated
from uuid import UUID

from mouy.conversations.schemas import MessageResponse
from mouy.core.money import Currency, DecimalString
from mouy.core.schemas import ApiModel, constrain_text
from mouy.drafts.models import DraftStatus, ReplyLanguage, Tone

MAX_AUTOMATIC_DRAFTS_PER_DAY = 300


class DraftCreate(ApiModel):
    """`productId` names the product when the conversation does not, as after a photo."""

    product_id: UUID | None = None


class DraftSend(ApiModel):
    message_id: UUID
    text: Annotated[str, constrain_text(1, 20_000)]


class UnverifiedAmount(ApiModel):
    currency: Currency
    amount: DecimalString


class DraftResponse(ApiModel):
    id: UUID
    conversation_id: UUID
    for_message_id: UUID | None
    product_id: UUID | None
    status: DraftStatus
    text: str
    unverified_amounts: list[UnverifiedAmount]
    # The customer sent a photo or a voice note without naming a product.
    needs_product: bool
    # The customer has written since the draft was requested.
    is_outdated: bool = False
    created_at: datetime


class SentDraftResponse(DraftResponse):
    message: MessageResponse


class CurrentDraftResponse(ApiModel):
    draft: DraftResponse | None


class SuggestedProduct(ApiModel):
    product_id: UUID


class AiSettingsBody(ApiModel):
    tone: Tone = "friendly"
    reply_language: ReplyLanguage = "auto"
    instructions: Annotated[str, constrain_text(0, 500)] = ""
    automatic_drafts: bool = False


class AiSettingsResponse(AiSettingsBody):
    shop_id: UUID
    max_automatic_drafts_per_day: int = MAX_AUTOMATIC_DRAFTS_PER_DAY
