from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID, uuid4

import jwt
from sqlalchemy import ColumnElement, delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from mouy.auth.errors import AccountDeletedError
from mouy.auth.models import User, UserSession
from mouy.core.clock import get_current_time
from mouy.core.errors import ApiError, UnauthorizedError
from mouy.core.settings import Settings
from mouy.core.transaction import publish_payload

SESSION_LIFETIME = timedelta(days=90)
TOKEN_ALGORITHM = "HS256"


@dataclass(frozen=True)
class TokenClaims:
    session_id: UUID
    user_id: UUID


async def create_session_token(session: AsyncSession, settings: Settings, email: str) -> str:
    """Start a session for `email`, creating the user on the first sign-in."""
    user_id = await session.scalar(
        insert(User)
        .values(email=email)
        .on_conflict_do_update(index_elements=[User.email], set_={"email": email})
        .returning(User.id)
    )
    user_session = UserSession(
        id=uuid4(), user_id=user_id, expires_at=get_current_time() + SESSION_LIFETIME
    )
    session.add(user_session)
    claims = {"sid": str(user_session.id), "sub": str(user_id), "exp": user_session.expires_at}
    return jwt.encode(claims, _get_signing_key(settings), TOKEN_ALGORITHM)


def decode_token(settings: Settings, token: str) -> TokenClaims:
    """Check the signature and expiry. The caller must check that the session row still exists."""
    try:
        claims = jwt.decode(
            token,
            _get_signing_key(settings),
            [TOKEN_ALGORITHM],
            options={"require": ["sid", "sub"]},
        )
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError("bearer token is invalid or expired") from error
    return TokenClaims(session_id=UUID(claims["sid"]), user_id=UUID(claims["sub"]))


async def build_missing_session_error(session: AsyncSession, claims: TokenClaims) -> ApiError:
    """The app erases its unsynced data for a deleted account, but not for a revoked session."""
    if await session.get(User, claims.user_id) is None:
        return AccountDeletedError(f"user {claims.user_id} was deleted")
    return UnauthorizedError("session was revoked")


def get_revocation_topic(session_id: UUID) -> str:
    return f"mouy:revocation:{session_id}"


async def revoke_sessions(session: AsyncSession, condition: ColumnElement[bool]) -> None:
    """Delete the sessions that match `condition` and close their sockets."""
    statement = delete(UserSession).where(condition).returning(UserSession.id)
    for session_id in await session.scalars(statement):
        publish_payload(session, get_revocation_topic(session_id), "")


def _get_signing_key(settings: Settings) -> jwt.Key:
    return jwt.Key.from_secret(settings.secret_key.get_secret_value(), TOKEN_ALGORITHM)
