from mouy.core.errors import ApiError


class DraftAlreadySentError(ApiError):
    status_code = 409
    code = "draft_already_sent"


class DraftNotProposedError(ApiError):
    status_code = 409
    code = "draft_not_proposed"
