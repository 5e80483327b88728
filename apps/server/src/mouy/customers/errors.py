from mouy.core.errors import ApiError


class InvalidPhoneError(ApiError):
    status_code = 422
    code = "invalid_phone"
