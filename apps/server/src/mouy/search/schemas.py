from typing import Literal
from uuid import UUID

from mouy.conversations.schemas import ConversationResponse, MessageSummary
from mouy.core.money import DecimalString
from mouy.core.schemas import ApiModel


class OrderMatch(ApiModel):
    id: UUID
    number: int
    total: DecimalString


class SearchResult(ApiModel):
    """`id` is that of the matching order, customer or message.

    `conversation` is null only for an order without a customer.
    """

    id: UUID
    kind: Literal["order", "customer", "message"]
    conversation: ConversationResponse | None
    order: OrderMatch | None = None
    message: MessageSummary | None = None
