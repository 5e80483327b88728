from typing import Literal

from mouy.conversations.schemas import ConversationResponse, MessageResponse
from mouy.core.schemas import Event


class MessageNewEvent(Event):
    type: Literal["message.new"] = "message.new"
    data: MessageResponse


class MessageStatusEvent(Event):
    """An outbound message was sent, failed or is being retried."""

    type: Literal["message.status"] = "message.status"
    data: MessageResponse


class MessageUpdatedEvent(Event):
    """A message was edited or unsent, or its download ended."""

    type: Literal["message.updated"] = "message.updated"
    data: MessageResponse


class ConversationUpdatedEvent(Event):
    type: Literal["conversation.updated"] = "conversation.updated"
    data: ConversationResponse
