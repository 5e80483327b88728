from mouy.core.errors import ApiError


class WrongCodeError(ApiError):
    status_code = 401
    code = "wrong_code"


class CodeExpiredError(ApiError):
    status_code = 401
    code = "code_expired"


class MailUnavailableError(ApiError):
    status_code = 503
    code = "mail_unavailable"


class AccountDeletedError(ApiError):
    status_code = 401
    code = "account_deleted"
