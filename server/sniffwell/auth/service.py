from datetime import timedelta

from sqlalchemy.orm import Session

from sniffwell.auth.models import DeletedEmail
from sniffwell.auth.schemas import SignInResult
from sniffwell.auth.tokens import issue_token, revoke_user_tokens
from sniffwell.core.clock import Clock
from sniffwell.core.error_codes import ErrorCode
from sniffwell.core.errors import ApiError
from sniffwell.core.hashing import calculate_keyed_hash
from sniffwell.core.settings import ApiSettings
from sniffwell.users.models import User
from sniffwell.users.schemas import Account
from sniffwell.users.service import create_user, find_user_by_email

REGISTRATION_COOLDOWN = timedelta(days=30)


def sign_in_user(session: Session, clock: Clock, settings: ApiSettings, email: str) -> SignInResult:
    """Issue a token for a verified address, creating its account on first use."""
    user = find_user_by_email(session, email)
    is_new_user = user is None
    if user is None:
        _check_registration_allowed(session, clock, settings, email)
        user = create_user(session, clock, email)
    return SignInResult(
        token=issue_token(session, clock, settings, user),
        user=Account.model_validate(user),
        is_new_user=is_new_user,
    )


def revoke_credentials(session: Session, clock: Clock, settings: ApiSettings, user: User) -> None:
    """Revoke the tokens of an account that is being deleted and start its address's cooldown."""
    revoke_user_tokens(session, user.id)
    if user.email is not None:
        email_hash = calculate_keyed_hash(settings, user.email)
        expires_at = clock.get_now() + REGISTRATION_COOLDOWN
        session.merge(DeletedEmail(email_hash=email_hash, expires_at=expires_at))


def _check_registration_allowed(
    session: Session, clock: Clock, settings: ApiSettings, email: str
) -> None:
    deleted_email = session.get(DeletedEmail, calculate_keyed_hash(settings, email))
    if deleted_email is not None and deleted_email.expires_at > clock.get_now():
        raise ApiError(
            ErrorCode.EMAIL_RECENTLY_DELETED,
            f"email cannot register before {deleted_email.expires_at.isoformat()}",
        )
