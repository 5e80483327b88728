from mouy.core.errors import ApiError


class SavedReplyLimitError(ApiError):
    status_code = 409
    code = "saved_reply_limit_reached"
