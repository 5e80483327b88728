"""A provider redelivers an event until it receives a 2xx, which here follows the commit."""

from uuid import UUID

from fastapi import APIRouter, Request, Response
from fastapi.responses import PlainTextResponse

from mouy.conversations.inbound.channels import find_active_channel, list_active_channels
from mouy.core.dependencies import Context
from mouy.core.errors import NotFoundError
from mouy.core.transaction import begin_transaction
from mouy.providers import messenger, telegram
from mouy.webhooks.errors import WebhookForbiddenError
from mouy.webhooks.service import store_events

router = APIRouter(tags=["webhooks"])


@router.post("/webhooks/telegram/{channel_id}", response_class=Response)
async def receive_telegram_update(channel_id: UUID, request: Request, context: Context) -> Response:
    body = await request.body()
    secret_token = request.headers.get("X-Telegram-Bot-Api-Secret-Token", "")
    async with begin_transaction(context) as session:
        channel = await find_active_channel(session, channel_id)
        if channel is None:
            raise NotFoundError(f"Telegram channel {channel_id} does not exist")
        if not telegram.verify_secret_token(secret_token, channel.webhook_secret_hash):
            raise WebhookForbiddenError("X-Telegram-Bot-Api-Secret-Token is missing or wrong")
        await store_events(session, context.settings, channel, telegram.parse_update(body))
    # Telegram executes a `method` in the response body, so the body is empty.
    return Response()


@router.post("/webhooks/messenger", response_class=Response)
async def receive_messenger_events(request: Request, context: Context) -> Response:
    body = await request.body()
    signature = request.headers.get("X-Hub-Signature-256", "")
    if not messenger.verify_signature(context.settings, body, signature):
        raise WebhookForbiddenError("X-Hub-Signature-256 is missing or wrong")
    events_by_page_id = messenger.parse_webhook(context.settings, body)
    async with begin_transaction(context) as session:
        for channel in await list_active_channels(session, "messenger", events_by_page_id):
            events = events_by_page_id[channel.external_id]
            await store_events(session, context.settings, channel, events)
    return Response()


@router.get("/webhooks/messenger", response_class=PlainTextResponse)
async def verify_messenger_subscription(request: Request, context: Context) -> str:
    query = request.query_params
    mode, verify_token = query.get("hub.mode", ""), query.get("hub.verify_token", "")
    if not messenger.verify_subscription(context.settings, mode, verify_token):
        raise WebhookForbiddenError("hub.mode or hub.verify_token is wrong")
    return query.get("hub.challenge", "")
