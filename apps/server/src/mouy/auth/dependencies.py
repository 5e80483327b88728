from contextlib import suppress
from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from limits import RateLimitItemPerMinute
from redis.exceptions import RedisError
from sqlalchemy import select

from mouy.auth.models import User, UserSession
from mouy.auth.sessions import TokenClaims, build_missing_session_error, decode_token
from mouy.core.dependencies import Context, DatabaseSession
from mouy.core.rate_limit import enforce_rate_limit

# Leaves room for a phone that replays hundreds of queued writes at once.
REQUESTS_PER_SESSION = RateLimitItemPerMinute(6000)


async def get_token_claims(
    context: Context, bearer: Annotated[HTTPAuthorizationCredentials, Depends(HTTPBearer())]
) -> TokenClaims:
    claims = decode_token(context.settings, bearer.credentials)
    # A signed-in seller can keep working while Redis is down.
    with suppress(RedisError):
        await enforce_rate_limit(
            context.rate_limiter, REQUESTS_PER_SESSION, f"api:{claims.session_id}"
        )
    return claims


Claims = Annotated[TokenClaims, Depends(get_token_claims)]


async def get_current_user(claims: Claims, session: DatabaseSession) -> User:
    user = await session.scalar(
        select(User).join(UserSession).where(UserSession.id == claims.session_id)
    )
    if user is None:
        raise await build_missing_session_error(session, claims)
    return user


CurrentUser = Annotated[User, Depends(get_current_user)]


async def get_client_ip(request: Request) -> str:
    return request.client.host if request.client else "unknown"


ClientIp = Annotated[str, Depends(get_client_ip)]
