"""Six-digit codes that prove control of an email address."""

import hmac
import secrets
from datetime import timedelta

import structlog
from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from sniffwell.auth.models import SignInCode
from sniffwell.core.clock import Clock
from sniffwell.core.concurrency import ConcurrencyLimit, OverloadError
from sniffwell.core.database import lock_rows
from sniffwell.core.dependencies import Dependencies
from sniffwell.core.error_codes import ErrorCode
from sniffwell.core.errors import ApiError
from sniffwell.core.hashing import calculate_keyed_hash
from sniffwell.core.mail import Email, MailDeliveryError
from sniffwell.core.rate_limits import RateLimit, consume_rate_limits, refund_rate_limits
from sniffwell.core.settings import ApiSettings

CODE_LIFETIME_MINUTES = 10
RESEND_INTERVAL_SECONDS = 60
MAX_FAILED_ATTEMPTS = 5

logger = structlog.get_logger()
_smtp_limit = ConcurrencyLimit("SMTP", max_count=20)


def generate_code() -> str:
    return f"{secrets.randbelow(1_000_000):06d}"


async def send_code(dependencies: Dependencies, email: str, client_ip: str) -> None:
    """Store a new code and email it. No session is held during delivery."""
    clock, settings = dependencies.clock, dependencies.settings
    code = generate_code()
    limits = _build_rate_limits(settings, email, client_ip)
    stored_code = SignInCode(
        email_hash=calculate_keyed_hash(settings, email),
        code_hash=_hash_code(settings, email, code),
        expires_at=clock.get_now() + timedelta(minutes=CODE_LIFETIME_MINUTES),
    )

    def store_code(session: Session) -> None:
        consume_rate_limits(session, clock, limits)
        session.add(stored_code)

    def withdraw_code(session: Session) -> None:
        # Only the resend interval is refunded: a code can be guessed while its delivery is
        # failing, so refunding the other limits would allow unlimited guesses.
        refund_rate_limits(session, [_build_resend_limit(settings, email)])
        session.execute(delete(SignInCode).where(SignInCode.id == stored_code.id))

    await dependencies.database.run_transaction(store_code)
    try:
        await _smtp_limit.run_in_thread(
            lambda: dependencies.mailer.send_email(_build_email(email, code))
        )
    except (MailDeliveryError, OverloadError) as error:
        logger.error("sign_in_code_not_sent", cause=str(error))
        await dependencies.database.run_transaction(withdraw_code)
        raise ApiError(ErrorCode.MAIL_UNAVAILABLE, "sign-in code delivery failed") from error


def consume_code(
    session: Session, clock: Clock, settings: ApiSettings, email: str, code: str
) -> None:
    """Delete all codes of email if one matches code; otherwise raise INVALID_SIGN_IN_CODE.

    Call this first in a transaction: it commits a failed attempt before it raises.
    """
    code_ids = session.scalars(
        select(SignInCode.id).where(
            SignInCode.email_hash == calculate_keyed_hash(settings, email),
            SignInCode.expires_at > clock.get_now(),
        )
    )
    # The lock makes parallel guesses count one after another. It is taken by primary key, as
    # other deletions take it: locking through the email_hash index could deadlock with them.
    stored_codes = lock_rows(session, SignInCode, code_ids).values()
    code_hash = _hash_code(settings, email, code)
    is_match = any(hmac.compare_digest(stored.code_hash, code_hash) for stored in stored_codes)
    attempt_count = 1 + max((stored.failed_attempt_count for stored in stored_codes), default=0)
    for stored_code in stored_codes:
        if is_match or attempt_count >= MAX_FAILED_ATTEMPTS:
            session.delete(stored_code)
        else:
            stored_code.failed_attempt_count = attempt_count
    if not is_match:
        session.commit()
        raise ApiError(ErrorCode.INVALID_SIGN_IN_CODE, "code is wrong or expired", field="code")


def _hash_code(settings: ApiSettings, email: str, code: str) -> str:
    return calculate_keyed_hash(settings, f"{email} {code}")


def _build_resend_limit(settings: ApiSettings, email: str) -> RateLimit:
    email_hash = calculate_keyed_hash(settings, email)
    return RateLimit("code_resend", email_hash, 1, timedelta(seconds=RESEND_INTERVAL_SECONDS))


def _build_rate_limits(settings: ApiSettings, email: str, client_ip: str) -> list[RateLimit]:
    email_hash = calculate_keyed_hash(settings, email)
    ip_hash = calculate_keyed_hash(settings, client_ip)
    hour = timedelta(hours=1)
    return [
        RateLimit("code_per_email", email_hash, 30, timedelta(days=1)),
        RateLimit("code_per_ip", ip_hash, settings.code_request_limit_per_ip_per_hour, hour),
        RateLimit("code_per_email_and_ip", email_hash + ip_hash, 5, hour),
        _build_resend_limit(settings, email),
    ]


def _build_email(recipient: str, code: str) -> Email:
    return Email(
        recipient=recipient,
        subject=f"{code} is your Sniffwell code",
        introduction="Enter this code in Sniffwell to confirm it’s you:",
        highlight=code,
        closing=(
            f"It works for {CODE_LIFETIME_MINUTES} minutes. Don’t share it with anyone. "
            "If you didn’t ask for it, you can ignore this email."
        ),
    )
