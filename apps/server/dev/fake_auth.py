from dataclasses import replace

from limits import RateLimitItem
from limits.aio.strategies import FixedWindowRateLimiter

from mouy.auth.codes import CODES_PER_CLIENT_IP, CODES_PER_EMAIL
from mouy.auth.schemas import CodeVerification
from mouy.core.context import AppContext

DEMO_EMAIL = "demo@example.com"


class FakeRateLimiter(FixedWindowRateLimiter):
    """Allows any number of sign-in codes, and enforces every other limit."""

    async def hit(self, item: RateLimitItem, *identifiers: str, cost: int = 1) -> bool:
        if item in (CODES_PER_CLIENT_IP, *CODES_PER_EMAIL):
            return True
        return await super().hit(item, *identifiers, cost=cost)


def remove_code_limits(context: AppContext) -> AppContext:
    return replace(context, rate_limiter=FakeRateLimiter(context.rate_limiter.storage))


async def accept_any_code(context: AppContext, attempt: CodeVerification, client_ip: str) -> None:
    """A code verifier with which any six digits sign in any email address."""
