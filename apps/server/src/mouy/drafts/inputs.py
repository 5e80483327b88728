"""Everything that a draft is written from and checked against."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Literal

from mouy.drafts.schemas import AiSettingsBody
from mouy.orders.models import DeliveryZone
from mouy.products.models import Product
from mouy.providers.events import MessageKind
from mouy.shops.models import Shop


@dataclass(frozen=True)
class TranscriptMessage:
    sender: Literal["customer", "seller"]
    text: str
    kind: MessageKind = "text"
    # The quoted message, or the title of the ad or post that the customer came from.
    refers_to: str = ""


@dataclass(frozen=True)
class DraftInputs:
    shop: Shop
    ai_settings: AiSettingsBody
    # Oldest first.
    messages: Sequence[TranscriptMessage]
    candidates: Sequence[Product]
    # The candidates that the conversation names, or the one that the seller picked.
    discussed_products: Sequence[Product]
    delivery_zones: Sequence[DeliveryZone]

    def get_texts(self, sender: Literal["customer", "seller"]) -> list[str]:
        return [message.text for message in self.messages if message.sender == sender]
