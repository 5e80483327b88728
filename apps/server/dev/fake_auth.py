from mouy.auth.schemas import CodeVerification
from mouy.core.context import AppContext

DEMO_EMAIL = "demo@example.com"


async def accept_any_code(context: AppContext, attempt: CodeVerification, client_ip: str) -> None:
    """A code verifier with which any six digits sign in any email address."""
