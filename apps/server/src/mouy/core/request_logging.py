import time
from uuid import uuid4

import structlog
from prometheus_client import Histogram
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from mouy.core.error_handlers import build_error_response
from mouy.core.errors import InternalError

logger = structlog.get_logger()
request_duration = Histogram(
    "mouy_request_duration_seconds", "HTTP request duration", ["operation", "status"]
)


class RequestLoggingMiddleware:
    """Give each request an id, log and time it, and answer unhandled exceptions with a 500."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return

        request_id = uuid4().hex
        structlog.contextvars.bind_contextvars(request_id=request_id)
        start_time = time.perf_counter()
        status: int | None = None

        async def send_with_request_id(message: Message) -> None:
            nonlocal status
            if message["type"] == "http.response.start":
                status = message["status"]
                message["headers"] = [*message["headers"], (b"x-request-id", request_id.encode())]
            await send(message)

        try:
            await self._app(scope, receive, send_with_request_id)
        except Exception:
            logger.exception("request_failed")
            if status is None:
                response = build_error_response(InternalError(f"request {request_id} failed"))
                await response(scope, receive, send_with_request_id)

        duration = time.perf_counter() - start_time
        # The URL is not logged: its query can hold search text, an OAuth code or a signature.
        operation = getattr(scope.get("route"), "name", "unknown")
        request_duration.labels(operation, status).observe(duration)
        logger.info(
            "request", operation=operation, status=status, duration_ms=round(duration * 1000, 1)
        )
