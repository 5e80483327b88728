"""The Facebook login that precedes linking a Page.

`state` identifies the shop in the browser's callback. The Pages are then available only to a
request that has both the resulting `linkToken` and a session of that same shop.
"""

import secrets
from datetime import timedelta
from typing import Literal
from uuid import UUID

import structlog
from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from mouy.channels.errors import LinkExpiredError, MessengerNotConfiguredError
from mouy.channels.models import Channel, PageAuthorization
from mouy.core.clock import get_current_time
from mouy.core.context import AppContext
from mouy.core.encryption import calculate_keyed_hash, decrypt_secret, encrypt_secret
from mouy.core.settings import Settings
from mouy.core.transaction import begin_transaction, enqueue_job
from mouy.providers.errors import ProviderError
from mouy.providers.messenger import login

logger = structlog.get_logger()

AUTHORIZATION_LIFETIME = timedelta(minutes=15)

LoginFailure = Literal["cancelled", "expired", "permission_declined", "provider_unavailable"]


class LoginFailedError(Exception):
    def __init__(self, failure: LoginFailure) -> None:
        super().__init__(f"Facebook login failed: {failure}")
        self.failure: LoginFailure = failure


def create_authorization_url(session: AsyncSession, settings: Settings, shop_id: UUID) -> str:
    if settings.meta_app_id is None:
        raise MessengerNotConfiguredError("META_APP_ID is not set")
    state = secrets.token_urlsafe()
    session.add(
        PageAuthorization(
            shop_id=shop_id,
            state_hash=_hash_token(settings, state),
            expires_at=get_current_time() + AUTHORIZATION_LIFETIME,
        )
    )
    return login.build_authorization_url(settings, state)


async def complete_authorization(context: AppContext, state: str, code: str | None) -> str:
    """Consume `state`, exchange `code` and return a new link token."""
    settings = context.settings
    async with begin_transaction(context) as session:
        authorization_id = await _consume_state(session, settings, state)
    if not code:
        raise LoginFailedError("cancelled")
    grant = await _exchange_code(context, code)

    link_token = secrets.token_urlsafe()
    async with begin_transaction(context) as session:
        await session.execute(
            update(PageAuthorization)
            .where(PageAuthorization.id == authorization_id)
            .values(
                link_token_hash=_hash_token(settings, link_token),
                meta_user_id=grant.user_id,
                encrypted_grant=encrypt_secret(settings, grant.model_dump_json()),
                expires_at=get_current_time() + AUTHORIZATION_LIFETIME,
            )
        )
        await _schedule_health_checks(session, grant.user_id)
    return link_token


async def get_grant(
    session: AsyncSession, settings: Settings, shop_id: UUID, link_token: str
) -> login.LoginGrant:
    encrypted_grant = await session.scalar(
        select(PageAuthorization.encrypted_grant).where(
            PageAuthorization.link_token_hash == _hash_token(settings, link_token),
            PageAuthorization.shop_id == shop_id,
            PageAuthorization.expires_at > get_current_time(),
        )
    )
    if encrypted_grant is None:
        raise LinkExpiredError("linkToken is unknown or expired")
    return login.LoginGrant.model_validate_json(decrypt_secret(settings, encrypted_grant))


async def _consume_state(session: AsyncSession, settings: Settings, state: str) -> UUID:
    authorization_id = await session.scalar(
        update(PageAuthorization)
        .where(
            PageAuthorization.state_hash == _hash_token(settings, state),
            PageAuthorization.expires_at > get_current_time(),
        )
        .values(state_hash=None)
        .returning(PageAuthorization.id)
    )
    if authorization_id is None:
        raise LoginFailedError("expired")
    return authorization_id


async def _exchange_code(context: AppContext, code: str) -> login.LoginGrant:
    try:
        return await login.exchange_code(context.settings, context.http_client, code)
    except login.ScopeDeclinedError as error:
        raise LoginFailedError("permission_declined") from error
    except ProviderError as error:
        logger.warning("facebook_login_failed", error=str(error))
        raise LoginFailedError("provider_unavailable") from error


async def _schedule_health_checks(session: AsyncSession, meta_user_id: str) -> None:
    """Check the user's Pages now: one that was deselected in this login has lost its token."""
    await session.execute(
        update(Channel)
        .where(Channel.meta_user_id == meta_user_id, Channel.status == "connected")
        .values(health_check_due_at=get_current_time())
    )
    enqueue_job(session, "channels.check_due_channels")


def _hash_token(settings: Settings, token: str) -> str:
    return calculate_keyed_hash(settings, "page-authorization", token)
