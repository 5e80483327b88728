from typing import Annotated, Self
from uuid import UUID

from pydantic import model_validator

from mouy.channels.limits import CHANNEL_LIMITS
from mouy.core.schemas import ApiModel, constrain_text
from mouy.media.schemas import MediaResponse
from mouy.saved_replies.models import SavedReplyKind

# A saved reply can be sent on every channel.
MAX_TEXT_LENGTH = min(limits.max_text_length for limits in CHANNEL_LIMITS.values())


class SavedReplyContent(ApiModel):
    """`text` is the message of a text reply, and the optional caption of an image."""

    title: Annotated[str, constrain_text(1, 60)]
    kind: SavedReplyKind
    text: Annotated[str, constrain_text(1, MAX_TEXT_LENGTH)] | None = None
    media_id: UUID | None = None

    @model_validator(mode="after")
    def validate_kind_fields(self) -> Self:
        if self.kind == "text" and (self.text is None or self.media_id is not None):
            raise ValueError("kind 'text' requires text and takes no mediaId")
        if self.kind != "text" and self.media_id is None:
            raise ValueError(f"kind '{self.kind}' requires mediaId")
        if self.kind == "voice" and self.text is not None:
            raise ValueError("kind 'voice' takes no text")
        return self


class SavedReplyCreate(SavedReplyContent):
    id: UUID


class SavedReplyResponse(ApiModel):
    id: UUID
    title: str
    kind: SavedReplyKind
    text: str | None
    media: MediaResponse | None
