import secrets
from collections.abc import Awaitable, Callable
from datetime import timedelta

import structlog
from limits import RateLimitItemPerDay, RateLimitItemPerMinute
from sqlalchemy.dialects.postgresql import insert

from mouy.auth.errors import CodeExpiredError, MailUnavailableError, WrongCodeError
from mouy.auth.models import SignInCode
from mouy.auth.schemas import CodeVerification
from mouy.core.clock import get_current_time
from mouy.core.context import AppContext
from mouy.core.encryption import calculate_keyed_hash, compare_secrets
from mouy.core.rate_limit import enforce_rate_limit
from mouy.core.transaction import begin_transaction
from mouy.providers.mail import MailError, send_mail

logger = structlog.get_logger()

CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPTS = 5
CODES_PER_EMAIL = (RateLimitItemPerMinute(5, 15), RateLimitItemPerDay(20))
# Mobile carriers put many subscribers behind one address.
CODES_PER_CLIENT_IP = RateLimitItemPerMinute(60, 15)
VERIFICATIONS_PER_CLIENT_IP = RateLimitItemPerMinute(300, 15)

MAIL_SUBJECT = "{code} is your Mouy code"
MAIL_BODY = """\
លេខកូដចូលម៉ូយរបស់អ្នកគឺ {code}
លេខកូដនេះប្រើបានរយៈពេល ១០ នាទី។ សូមកុំប្រាប់អ្នកដទៃ។

Your Mouy sign-in code is {code}
It works for 10 minutes. Don't share it with anyone.
"""

# Receives the client's IP address last, and raises unless the code is valid.
CodeVerifier = Callable[[AppContext, CodeVerification, str], Awaitable[None]]


async def send_code(context: AppContext, email: str, client_ip: str) -> None:
    await enforce_rate_limit(context.rate_limiter, CODES_PER_CLIENT_IP, f"code:{client_ip}")
    email_hash = calculate_keyed_hash(context.settings, "rate-limit", email)
    for limit in CODES_PER_EMAIL:
        await enforce_rate_limit(context.rate_limiter, limit, f"code:{email_hash}")

    code = f"{secrets.randbelow(1_000_000):06d}"
    values = {
        "code_hash": _hash_code(context, email, code),
        "attempts_left": MAX_ATTEMPTS,
        "expires_at": get_current_time() + CODE_LIFETIME,
    }
    async with begin_transaction(context) as session:
        await session.execute(
            insert(SignInCode)
            .values(email=email, **values)
            .on_conflict_do_update(index_elements=[SignInCode.email], set_=values)
        )
    try:
        await send_mail(
            context.settings, email, MAIL_SUBJECT.format(code=code), MAIL_BODY.format(code=code)
        )
    except MailError as error:
        logger.exception("sign_in_mail_failed")
        raise MailUnavailableError("the sign-in code could not be sent") from error


async def consume_code(context: AppContext, attempt: CodeVerification, client_ip: str) -> None:
    await enforce_rate_limit(
        context.rate_limiter, VERIFICATIONS_PER_CLIENT_IP, f"verify:{client_ip}"
    )
    async with begin_transaction(context) as session:
        stored = await session.get(SignInCode, attempt.email, with_for_update=True)
        if stored is None or stored.attempts_left == 0 or stored.expires_at <= get_current_time():
            raise CodeExpiredError("email has no valid code", attempts_left=0)
        if compare_secrets(_hash_code(context, attempt.email, attempt.code), stored.code_hash):
            await session.delete(stored)
            return
        stored.attempts_left -= 1
    # Raised after the commit, so that the attempt is counted.
    raise WrongCodeError("code does not match", attempts_left=stored.attempts_left)


def _hash_code(context: AppContext, email: str, code: str) -> str:
    return calculate_keyed_hash(context.settings, "sign-in-code", f"{email}:{code}")
