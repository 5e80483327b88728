from contextlib import suppress
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from limits import RateLimitItemPerMinute
from redis.exceptions import RedisError
from sqlalchemy import select

from mouy.auth.models import User, UserSession
from mouy.auth.sessions import decode_session_id
from mouy.core.dependencies import Context, DatabaseSession
from mouy.core.errors import UnauthorizedError
from mouy.core.rate_limit import enforce_rate_limit

# Leaves room for a phone that replays hundreds of queued writes at once.
REQUESTS_PER_SESSION = RateLimitItemPerMinute(6000)


async def get_session_id(
    context: Context, bearer: Annotated[HTTPAuthorizationCredentials, Depends(HTTPBearer())]
) -> UUID:
    session_id = decode_session_id(context.settings, bearer.credentials)
    # A signed-in seller can keep working while Redis is down.
    with suppress(RedisError):
        await enforce_rate_limit(context.rate_limiter, REQUESTS_PER_SESSION, f"api:{session_id}")
    return session_id


SessionId = Annotated[UUID, Depends(get_session_id)]


async def get_current_user(session_id: SessionId, session: DatabaseSession) -> User:
    user = await session.scalar(select(User).join(UserSession).where(UserSession.id == session_id))
    if user is None:
        raise UnauthorizedError("session was revoked")
    return user


CurrentUser = Annotated[User, Depends(get_current_user)]


async def get_client_ip(request: Request) -> str:
    return request.client.host if request.client else "unknown"


ClientIp = Annotated[str, Depends(get_client_ip)]
