from uuid import UUID

from mouy.providers.wire import WireModel


class SendMetadata(WireModel):
    """Sent as `message.metadata`, which Meta returns in the message's echo.

    Media with text takes two calls, and only the echo of the second confirms the message.
    """

    message_id: UUID
    is_complete: bool = True
