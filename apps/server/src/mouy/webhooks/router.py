"""A provider redelivers an event until it receives a 2xx, which here follows the commit."""

from functools import cache, partial
from uuid import UUID

from fastapi import APIRouter, FastAPI, Request, Response
from fastapi.responses import PlainTextResponse

from mouy.core.dependencies import Context, get_context
from mouy.providers import messenger
from mouy.webhooks import service
from mouy.webhooks.batching import Batcher
from mouy.webhooks.errors import WebhookForbiddenError
from mouy.webhooks.meta_router import router as meta_router
from mouy.webhooks.service import (
    BATCH_LOCK_TIMEOUT,
    RETRY_LOCK_TIMEOUT,
    ErrorsByWebhook,
    EventsByPageId,
    TelegramWebhook,
)

router = APIRouter(tags=["webhooks"])


@router.post("/webhooks/telegram/{channel_id}", response_class=Response)
async def receive_telegram_update(channel_id: UUID, request: Request) -> Response:
    secret_token = request.headers.get("X-Telegram-Bot-Api-Secret-Token", "")
    webhook = TelegramWebhook(channel_id, secret_token, await request.body())
    errors = await _get_telegram_batcher(request.app).submit_item(webhook)
    if webhook in errors:
        raise errors[webhook]
    # Telegram executes a `method` in the response body, so the body is empty.
    return Response()


@router.post("/webhooks/messenger", response_class=Response)
async def receive_messenger_events(request: Request) -> Response:
    settings = (await get_context(request)).settings
    body = await request.body()
    signature = request.headers.get("X-Hub-Signature-256", "")
    if not messenger.verify_signature(settings, body, signature):
        raise WebhookForbiddenError("X-Hub-Signature-256 is missing or wrong")
    await _get_messenger_batcher(request.app).submit_item(messenger.parse_webhook(settings, body))
    return Response()


@router.get("/webhooks/messenger", response_class=PlainTextResponse)
async def verify_messenger_subscription(request: Request, context: Context) -> str:
    query = request.query_params
    mode, verify_token = query.get("hub.mode", ""), query.get("hub.verify_token", "")
    if not messenger.verify_subscription(context.settings, mode, verify_token):
        raise WebhookForbiddenError("hub.mode or hub.verify_token is wrong")
    return query.get("hub.challenge", "")


router.include_router(meta_router)


@cache
def _get_telegram_batcher(app: FastAPI) -> Batcher[TelegramWebhook, ErrorsByWebhook]:
    store = partial(service.store_telegram_webhooks, app.state.context)
    return Batcher(partial(store, BATCH_LOCK_TIMEOUT), retry=partial(store, RETRY_LOCK_TIMEOUT))


@cache
def _get_messenger_batcher(app: FastAPI) -> Batcher[EventsByPageId, None]:
    store = partial(service.store_messenger_webhooks, app.state.context)
    return Batcher(partial(store, BATCH_LOCK_TIMEOUT), retry=partial(store, RETRY_LOCK_TIMEOUT))
