import asyncio
from collections.abc import AsyncIterable
from contextlib import suppress
from uuid import UUID

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from fastapi.security.utils import get_authorization_scheme_param
from prometheus_client import Gauge
from redis.exceptions import RedisError

from mouy.auth.sessions import decode_token, get_revocation_topic
from mouy.core.dependencies import Context
from mouy.core.errors import ServiceUnavailableError
from mouy.core.transaction import get_shop_topic
from mouy.realtime.hub import EventHub, Publication
from mouy.shops.dependencies import get_detached_shop

router = APIRouter()
open_sockets = Gauge("mouy_open_sockets", "Open WebSocket connections", multiprocess_mode="livesum")

SESSION_ENDED_CLOSE_CODE = 4401


@router.websocket("/ws")
async def stream_events(socket: WebSocket, context: Context) -> None:
    _, token = get_authorization_scheme_param(socket.headers.get("authorization"))
    claims = decode_token(context.settings, token)
    shop = await get_detached_shop(claims, context)
    hub: EventHub = socket.app.state.event_hub

    try:
        # The client catches up when the socket opens, so the subscription must exist by then.
        async with hub.subscribe(
            get_shop_topic(shop.id), get_revocation_topic(claims.session_id)
        ) as publications:
            await socket.accept()
            with open_sockets.track_inprogress():
                await _serve_socket(socket, publications, claims.session_id)
    except (RedisError, TimeoutError) as error:
        raise ServiceUnavailableError("the event subscription failed") from error


async def _serve_socket(
    socket: WebSocket, publications: AsyncIterable[Publication], session_id: UUID
) -> None:
    async with asyncio.TaskGroup() as group:
        tasks = [
            group.create_task(_forward_events(socket, publications, session_id)),
            group.create_task(_answer_heartbeats(socket)),
        ]
        _, running_tasks = await asyncio.wait(tasks, return_when=asyncio.FIRST_COMPLETED)
        for task in running_tasks:
            task.cancel()


async def _forward_events(
    socket: WebSocket, publications: AsyncIterable[Publication], session_id: UUID
) -> None:
    revocation_topic = get_revocation_topic(session_id)
    with suppress(WebSocketDisconnect):
        async for publication in publications:
            if publication.topic == revocation_topic:
                await socket.close(SESSION_ENDED_CLOSE_CODE)
                return
            await socket.send_text(publication.payload)
        await socket.close(status.WS_1012_SERVICE_RESTART)


async def _answer_heartbeats(socket: WebSocket) -> None:
    with suppress(WebSocketDisconnect):
        while (message := await socket.receive())["type"] == "websocket.receive":
            if message.get("text") == "ping":
                await socket.send_text("pong")
