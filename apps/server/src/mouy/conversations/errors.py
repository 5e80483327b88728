from mouy.core.errors import ApiError


class ReplyWindowClosedError(ApiError):
    status_code = 409
    code = "reply_window_closed"


class ConversationReadOnlyError(ApiError):
    status_code = 409
    code = "conversation_read_only"


class MessageNotRetryableError(ApiError):
    status_code = 409
    code = "message_not_retryable"


class TextTooLongError(ApiError):
    status_code = 422
    code = "text_too_long"
