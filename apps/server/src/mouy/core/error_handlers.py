import structlog
from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from redis.exceptions import RedisError
from starlette.exceptions import HTTPException

from mouy.core.errors import (
    ApiError,
    InvalidRequestError,
    NotFoundError,
    PayloadTooLargeError,
    ServiceUnavailableError,
    UnauthorizedError,
)
from mouy.core.schemas import ErrorResponse

logger = structlog.get_logger()

MAX_REPORTED_VALIDATION_ERRORS = 5
ERROR_CLASSES_BY_STATUS: dict[int, type[ApiError]] = {
    401: UnauthorizedError,
    404: NotFoundError,
    413: PayloadTooLargeError,
}


def build_error_response(error: ApiError) -> Response:
    body = ErrorResponse(code=error.code, message=error.message, **error.details)
    headers = {"Retry-After": str(body.retry_after_seconds)} if body.retry_after_seconds else None
    return Response(
        body.model_dump_json(exclude_none=True), error.status_code, headers, "application/json"
    )


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> Response:
        return build_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> Response:
        descriptions = [
            f"{'.'.join(map(str, item['loc']))}: {item['msg']}"
            for item in error.errors()[:MAX_REPORTED_VALIDATION_ERRORS]
        ]
        return build_error_response(InvalidRequestError("; ".join(descriptions)))

    @app.exception_handler(HTTPException)
    async def handle_framework_error(_: Request, error: HTTPException) -> Response:
        error_class = ERROR_CLASSES_BY_STATUS.get(error.status_code, InvalidRequestError)
        response = build_error_response(error_class(error.detail))
        response.status_code = error.status_code
        response.headers.update(error.headers or {})
        return response

    @app.exception_handler(RedisError)
    async def handle_redis_error(_: Request, error: RedisError) -> Response:
        logger.error("redis_unavailable", exc_info=error)
        return build_error_response(ServiceUnavailableError("Redis is unavailable"))
