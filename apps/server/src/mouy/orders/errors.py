from mouy.core.errors import ApiError


class OrderAlreadyPaidError(ApiError):
    status_code = 409
    code = "order_already_paid"


class OrderAlreadyCancelledError(ApiError):
    status_code = 409
    code = "order_already_cancelled"


class InvalidStatusChangeError(ApiError):
    status_code = 409
    code = "invalid_status_change"


class TooManyDeliveryZonesError(ApiError):
    status_code = 409
    code = "too_many_delivery_zones"
