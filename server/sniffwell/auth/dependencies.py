"""Who is calling. Role, suspension and deletion are read from the database on each request."""

from datetime import timedelta
from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy.orm import Session

from sniffwell.auth.tokens import decode_token_id, find_token_user
from sniffwell.core.dependencies import AppDependencies, Dependencies, RequestSession
from sniffwell.core.error_codes import ErrorCode
from sniffwell.core.errors import ApiError
from sniffwell.core.rate_limits import RateLimit, consume_rate_limits
from sniffwell.users.models import Role, User

_Credentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


class UnauthenticatedError(ApiError):
    def __init__(self) -> None:
        super().__init__(ErrorCode.UNAUTHENTICATED, "bearer token is missing, expired or revoked")
        self.headers["WWW-Authenticate"] = "Bearer"


def authenticate_user(
    session: Session, dependencies: Dependencies, token_id: str, *, is_write: bool
) -> User:
    """Return the token's user. A write also counts against that user's rate limit."""
    user = find_token_user(session, dependencies.clock, token_id)
    if user is not None and is_write:
        consume_write_limit(session, dependencies, user)
    if user is None or user.deleted:
        raise UnauthenticatedError
    return user


def consume_write_limit(session: Session, dependencies: Dependencies, user: User) -> None:
    """Count one write by user.

    The counter stays locked until the transaction ends, so one member's writes run in sequence.
    """
    max_count = dependencies.settings.write_limit_per_minute
    limit = RateLimit("write", str(user.id), max_count, timedelta(minutes=1))
    consume_rate_limits(session, dependencies.clock, [limit])
    # The write that held the counter before this one may have deleted the account.
    session.refresh(user)


def check_not_suspended(user: User) -> None:
    if user.suspended:
        raise ApiError(ErrorCode.ACCOUNT_SUSPENDED, f"user_id={user.id} is suspended")


async def find_token_id(dependencies: AppDependencies, credentials: _Credentials) -> str | None:
    return decode_token_id(dependencies.settings, credentials.credentials) if credentials else None


_OptionalTokenId = Annotated[str | None, Depends(find_token_id)]


async def require_token_id(token_id: _OptionalTokenId) -> str:
    if token_id is None:
        raise UnauthenticatedError
    return token_id


TokenId = Annotated[str, Depends(require_token_id)]


def find_user(
    token_id: _OptionalTokenId, session: RequestSession, dependencies: AppDependencies
) -> User | None:
    return find_token_user(session, dependencies.clock, token_id) if token_id else None


def require_user(
    request: Request, token_id: TokenId, session: RequestSession, dependencies: AppDependencies
) -> User:
    return authenticate_user(session, dependencies, token_id, is_write=request.method != "GET")


# A member, or None for a guest.
OptionalUser = Annotated[User | None, Depends(find_user)]
# Any member, even a suspended one.
CurrentUser = Annotated[User, Depends(require_user)]


async def require_active_user(user: CurrentUser) -> User:
    check_not_suspended(user)
    return user


# A member who is not suspended.
ActiveUser = Annotated[User, Depends(require_active_user)]


async def require_moderator(user: ActiveUser) -> User:
    if user.role is not Role.MODERATOR:
        raise ApiError(ErrorCode.FORBIDDEN, f"user_id={user.id} is not a moderator")
    return user


CurrentModerator = Annotated[User, Depends(require_moderator)]
