"""Bearer tokens."""

import secrets
from datetime import timedelta

import jwt
from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from sniffwell.auth.models import AccessToken
from sniffwell.core.clock import Clock
from sniffwell.core.settings import ApiSettings
from sniffwell.users.models import User

TOKEN_LIFETIME = timedelta(days=30)
JWT_ALGORITHM = "HS256"


def issue_token(session: Session, clock: Clock, settings: ApiSettings, user: User) -> str:
    token_id = secrets.token_hex(16)
    expires_at = clock.get_now() + TOKEN_LIFETIME
    session.add(AccessToken(id=token_id, user_id=user.id, expires_at=expires_at))
    claims = {"sub": str(user.id), "jti": token_id, "exp": expires_at}
    return jwt.encode(claims, settings.jwt_secret.get_secret_value(), JWT_ALGORITHM)


def decode_token_id(settings: ApiSettings, token: str) -> str | None:
    """Return the id of a correctly signed token. find_token_user checks expiry and revocation."""
    try:
        claims = jwt.decode(
            token,
            settings.jwt_secret.get_secret_value(),
            [JWT_ALGORITHM],
            options={"verify_exp": False, "require": ["jti"]},
        )
    except jwt.InvalidTokenError:
        return None
    return str(claims["jti"])


def find_token_user(session: Session, clock: Clock, token_id: str) -> User | None:
    return session.scalar(
        select(User)
        .join(AccessToken)
        .where(AccessToken.id == token_id, AccessToken.expires_at > clock.get_now(), ~User.deleted)
    )


def revoke_token(session: Session, token_id: str) -> None:
    session.execute(delete(AccessToken).where(AccessToken.id == token_id))


def revoke_user_tokens(session: Session, user_id: int) -> None:
    session.execute(delete(AccessToken).where(AccessToken.user_id == user_id))
