from mouy.core.errors import ApiError


class ShopNotFoundError(ApiError):
    status_code = 404
    code = "shop_not_found"


class ShopExistsError(ApiError):
    status_code = 409
    code = "shop_exists"
