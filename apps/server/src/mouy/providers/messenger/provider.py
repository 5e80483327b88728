from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress

import httpx
import structlog

from mouy.core.settings import Settings
from mouy.providers.errors import BrokenChannelError, RejectedError
from mouy.providers.messenger.client import GraphClient, inspect_token
from mouy.providers.messenger.errors import PermissionDeniedError
from mouy.providers.messenger.graph_schemas import (
    Edge,
    Profile,
    SendResult,
    Subscription,
    SuccessResult,
)
from mouy.providers.messenger.history import fetch_history_page, fetch_participant_name
from mouy.providers.messenger.login import REQUIRED_SCOPES
from mouy.providers.messenger.metadata import SendMetadata
from mouy.providers.messenger.origins import is_allowed_origin
from mouy.providers.protocol import (
    CustomerProfile,
    HealthResult,
    HistoryPage,
    OutboundMedia,
    OutboundMessage,
    SendReceipt,
)
from mouy.providers.transport import download_file

logger = structlog.get_logger()

SUBSCRIBED_FIELDS = (
    "messages",
    "message_echoes",
    "message_edits",
    "messaging_postbacks",
    "messaging_referrals",
    "messaging_policy_enforcement",
    "standby",
)


class MessengerProvider:
    def __init__(
        self, settings: Settings, http_client: httpx.AsyncClient, token: str, page_id: str
    ) -> None:
        self._settings = settings
        self._http_client = http_client
        self._token = token
        self._page_id = page_id
        self._client = GraphClient(settings, http_client, token)
        self._subscriptions_path = f"{page_id}/subscribed_apps"

    async def send_message(self, message: OutboundMessage) -> SendReceipt:
        # Messenger has no captions.
        is_complete = not (message.media and message.text)
        mid = await self._send_content(
            message.external_user_id,
            message.media or message.text or "",
            SendMetadata(message_id=message.id, is_complete=is_complete),
        )
        return SendReceipt(mid, is_complete)

    async def download_media(self, reference: str) -> bytes:
        return await download_file(
            self._http_client,
            reference,
            is_allowed_url=lambda url: is_allowed_origin(url, self._settings.meta_media_origins),
        )

    async def fetch_profile(self, external_user_id: str) -> CustomerProfile:
        query = {"fields": "name,first_name,last_name,profile_pic"}
        try:
            profile = await self._client.call_endpoint("GET", external_user_id, Profile, query)
        except RejectedError:
            # An account made with a phone number has no profile, but its conversation has a name.
            name = await fetch_participant_name(self._client, self._page_id, external_user_id)
            return CustomerProfile(name, avatar_reference=None)
        name = profile.name or f"{profile.first_name} {profile.last_name}".strip()
        return CustomerProfile(name or None, profile.profile_pic)

    async def fetch_history(self, cursor: str | None) -> HistoryPage:
        return await fetch_history_page(self._client, self._page_id, cursor)

    async def check_health(self) -> HealthResult:
        async with self._detect_withdrawn_permission():
            if await self._is_subscribed():
                return "healthy"
        # Meta unsubscribes the app after an hour of failed deliveries.
        with suppress(RejectedError):
            await self.connect()
            return "repaired"
        raise BrokenChannelError("subscription_dropped", "the Page refused a new subscription")

    async def connect(self) -> None:
        query = {"subscribed_fields": ",".join(SUBSCRIBED_FIELDS)}
        result = await self._client.call_endpoint(
            "POST", self._subscriptions_path, SuccessResult, query
        )
        if not result.success:
            raise RejectedError("rejected", "subscribed_apps returned success=false")

    async def disconnect(self) -> None:
        await self._client.call_endpoint("DELETE", self._subscriptions_path, SuccessResult)

    async def _is_subscribed(self) -> bool:
        apps = await self._client.call_endpoint("GET", self._subscriptions_path, Edge[Subscription])
        return any(
            app.id == self._settings.meta_app_id and "messages" in app.subscribed_fields
            for app in apps.data
        )

    async def _send_content(
        self, recipient_id: str, content: str | OutboundMedia, metadata: SendMetadata
    ) -> str:
        message: dict[str, object] = {"metadata": metadata.model_dump_json(exclude_defaults=True)}
        uploads = {}
        if isinstance(content, str):
            message["text"] = content
        else:
            attachment_type = "image" if content.kind == "image" else "audio"
            message["attachment"] = {"type": attachment_type, "payload": {}}
            uploads["filedata"] = content

        fields = {
            "recipient": {"id": recipient_id},
            "messaging_type": "RESPONSE",
            "message": message,
        }
        async with self._detect_withdrawn_permission():
            result = await self._client.create_object(
                f"{self._page_id}/messages", SendResult, fields, uploads
            )
        return result.message_id

    @asynccontextmanager
    async def _detect_withdrawn_permission(self) -> AsyncIterator[None]:
        """Turn a permission error into BrokenChannelError if the token's scopes confirm it."""
        try:
            yield
        except PermissionDeniedError as error:
            details = await inspect_token(self._settings, self._http_client, self._token)
            if not (details.is_valid and details.scopes >= REQUIRED_SCOPES):
                raise BrokenChannelError("permission_missing", str(error)) from error
            # Only the operator can correct this, usually through App Review.
            logger.error("meta_app_permission_denied", page_id=self._page_id, error=str(error))
            raise
