from uuid import UUID

from mouy.providers.wire import WireModel


class SendMetadata(WireModel):
    """Sent as `message.metadata`, which Meta returns in the message's echo.

    Media with text takes two calls. The media's call is not final, and the text's call names the
    media's mid, so that only the second echo confirms the message, under the first one's id.
    """

    message_id: UUID
    is_final: bool = True
    media_mid: str | None = None
