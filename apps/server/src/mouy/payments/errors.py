from mouy.core.errors import ApiError


class QrNotFoundError(ApiError):
    status_code = 422
    code = "qr_not_found"


class QrNotKhqrError(ApiError):
    status_code = 422
    code = "qr_not_khqr"


class KhqrNotStaticError(ApiError):
    status_code = 422
    code = "khqr_not_static"


class KhqrCodeMissingError(ApiError):
    status_code = 409
    code = "khqr_code_missing"


class ExchangeRateMissingError(ApiError):
    status_code = 409
    code = "exchange_rate_missing"


class OrderNotPayableError(ApiError):
    status_code = 409
    code = "order_not_payable"
