from typing import ClassVar


class ApiError(Exception):
    """A refusal that clients receive as `{code, message, **details}`.

    Every subclass's `code` joins the `ErrorCode` enum in openapi.json, which the app translates.
    """

    status_code: ClassVar[int]
    code: ClassVar[str]
    registered_codes: ClassVar[set[str]] = set()

    def __init_subclass__(cls) -> None:
        ApiError.registered_codes.add(cls.code)

    def __init__(self, message: str, **details: int) -> None:
        super().__init__(message)
        self.message = message
        self.details = details


class UnauthorizedError(ApiError):
    status_code = 401
    code = "unauthorized"


class NotFoundError(ApiError):
    status_code = 404
    code = "not_found"


class PayloadTooLargeError(ApiError):
    status_code = 413
    code = "payload_too_large"


class InvalidRequestError(ApiError):
    status_code = 422
    code = "invalid_request"


class RateLimitedError(ApiError):
    status_code = 429
    code = "rate_limited"


class InternalError(ApiError):
    status_code = 500
    code = "internal_error"


class ServiceUnavailableError(ApiError):
    status_code = 503
    code = "service_unavailable"
