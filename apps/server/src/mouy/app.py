from collections.abc import AsyncIterator
from contextlib import aclosing, asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI
from starlette.middleware.gzip import DEFAULT_EXCLUDED_CONTENT_TYPES, GZipMiddleware

import mouy.registry  # noqa: F401
from mouy.account.router import router as account_router
from mouy.alerts.router import router as alerts_router
from mouy.auth.codes import CodeVerifier, consume_code
from mouy.auth.router import router as auth_router
from mouy.channels.router import router as channels_router
from mouy.conversations.router import router as conversations_router
from mouy.core.body_limit import BodyLimitMiddleware
from mouy.core.context import create_context
from mouy.core.error_handlers import add_error_handlers
from mouy.core.health import router as health_router
from mouy.core.interpreter import tune_interpreter
from mouy.core.job_queue import JobQueue
from mouy.core.request_logging import RequestLoggingMiddleware
from mouy.core.schemas import ErrorResponse
from mouy.core.settings import Settings
from mouy.customers.router import router as customers_router
from mouy.dashboard.router import router as dashboard_router
from mouy.drafts.router import router as drafts_router
from mouy.media.preparation import MAX_UPLOAD_BYTES
from mouy.media.router import router as media_router
from mouy.monitoring.router import router as monitoring_router
from mouy.orders.router import router as orders_router
from mouy.payments.router import router as payments_router
from mouy.products.router import router as products_router
from mouy.realtime.hub import EventHub
from mouy.realtime.router import router as realtime_router
from mouy.saved_replies.router import router as saved_replies_router
from mouy.search.router import router as search_router
from mouy.shops.idempotency import RepeatedRequestError, replay_response
from mouy.shops.router import router as shops_router
from mouy.webhooks.router import router as webhooks_router

# Routes are matched in order, so the busiest come first.
ROUTERS = (
    webhooks_router,
    conversations_router,
    media_router,
    drafts_router,
    products_router,
    orders_router,
    customers_router,
    search_router,
    saved_replies_router,
    payments_router,
    dashboard_router,
    channels_router,
    alerts_router,
    shops_router,
    account_router,
    auth_router,
    realtime_router,
    monitoring_router,
    health_router,
)
MULTIPART_OVERHEAD_BYTES = 16 * 1024
MAX_BODY_BYTES_BY_PATH = {
    "/media": MAX_UPLOAD_BYTES + MULTIPART_OVERHEAD_BYTES,
    # Meta batches up to 1,000 messages of 2,000 characters and escapes each Khmer one to 6 bytes.
    "/webhooks/messenger": 16 * 1024 * 1024,
}
# Customers' files are up to 25 MB and mostly compressed already.
UNCOMPRESSED_TYPES = (
    *DEFAULT_EXCLUDED_CONTENT_TYPES,
    "application/octet-stream",
    "application/pdf",
)


def create_app(
    settings: Settings,
    *,
    code_verifier: CodeVerifier = consume_code,
    job_queue: JobQueue | None = None,
) -> FastAPI:
    context = create_context(settings, job_queue)
    event_hub = EventHub(context.redis)

    @asynccontextmanager
    async def manage_lifespan(_: FastAPI) -> AsyncIterator[None]:
        tune_interpreter()
        async with aclosing(context), aclosing(event_hub):
            yield

    app = FastAPI(
        title="Mouy",
        version=version("mouy"),
        lifespan=manage_lifespan,
        docs_url=None,
        redoc_url=None,
        generate_unique_id_function=lambda route: route.name,
        responses={"4XX": {"model": ErrorResponse}, "5XX": {"model": ErrorResponse}},
    )
    app.state.context = context
    app.state.event_hub = event_hub
    app.state.code_verifier = code_verifier

    for router in ROUTERS:
        app.include_router(router)
    add_error_handlers(app)
    app.exception_handler(RepeatedRequestError)(replay_response)
    app.add_middleware(GZipMiddleware, compresslevel=3, exclude_content_types=UNCOMPRESSED_TYPES)
    app.add_middleware(BodyLimitMiddleware, max_bytes_by_path=MAX_BODY_BYTES_BY_PATH)
    app.add_middleware(RequestLoggingMiddleware)
    return app
