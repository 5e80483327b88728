from mouy.core.errors import ApiError


class InvalidOptionLabelsError(ApiError):
    status_code = 422
    code = "invalid_option_labels"


class InvalidDiscountError(ApiError):
    status_code = 422
    code = "invalid_discount"
