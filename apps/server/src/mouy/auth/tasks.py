from sqlalchemy import delete

from mouy.auth.models import SignInCode, UserSession
from mouy.auth.sessions import revoke_sessions
from mouy.core.clock import get_current_time
from mouy.core.context import AppContext
from mouy.core.jobs import register_job
from mouy.core.transaction import begin_transaction


@register_job("auth.delete_expired_credentials", interval_seconds=3600)
async def delete_expired_credentials(context: AppContext) -> None:
    now = get_current_time()
    async with begin_transaction(context) as session:
        await session.execute(delete(SignInCode).where(SignInCode.expires_at < now))
        await revoke_sessions(session, UserSession.expires_at < now)
