from mouy.core.errors import ApiError


class ShopNameMismatchError(ApiError):
    status_code = 422
    code = "shop_name_mismatch"
