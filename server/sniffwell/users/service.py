from collections.abc import Iterable

from sqlalchemy import delete, exists, or_, select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Session

from sniffwell.core.clock import Clock
from sniffwell.core.database import lock_row, lock_rows
from sniffwell.core.error_codes import ErrorCode
from sniffwell.core.errors import ApiError
from sniffwell.users.models import Block, Role, User
from sniffwell.users.nicknames import build_nickname_key, generate_nickname


def lock_users(session: Session, user_ids: Iterable[int]) -> dict[int, User]:
    """Lock, in one call and before any other row, every user whom the transaction affects."""
    return lock_rows(session, User, user_ids)


def lock_user_ids(session: Session, user_ids: Iterable[int]) -> None:
    """Take the locks of lock_users without loading the rows."""
    statement = select(User.id).where(User.id.in_(user_ids)).order_by(User.id).with_for_update()
    # A secondary index could answer this query, and would take the locks in another order.
    session.execute(statement.with_hint(User, "FORCE INDEX (PRIMARY)", "mysql"))


def lock_user(session: Session, user_id: int) -> User:
    return lock_row(session, User, user_id)


def find_user_by_email(session: Session, email: str) -> User | None:
    return session.scalar(select(User).where(User.email == email))


def create_user(session: Session, clock: Clock, email: str, nickname: str | None = None) -> User:
    now = clock.get_now()
    nickname = nickname or _generate_unused_nickname(session)
    user = User(email=email, terms_accepted_at=now, created_at=now)
    session.add(user)
    update_profile(session, user, nickname, photo_url=None)
    return user


def update_profile(session: Session, user: User, nickname: str, photo_url: str | None) -> None:
    user.nickname = nickname
    user.nickname_key = build_nickname_key(nickname)
    user.photo_url = photo_url
    try:
        session.flush()
    except IntegrityError:
        raise ApiError(
            ErrorCode.NICKNAME_TAKEN, f"nickname={nickname!r} is taken", field="nickname"
        ) from None


def grant_moderator_role(user: User) -> None:
    user.role = Role.MODERATOR


def revoke_moderator_role(user: User) -> None:
    user.role = Role.MEMBER


def set_suspended(user: User, suspended: bool) -> None:
    user.suspended = suspended


def add_to_point_balance(user: User, amount: int) -> None:
    """Only the ledger calls this, so that the balance equals the sum of its entries."""
    user.point_balance += amount


def anonymize_user(session: Session, user: User) -> None:
    user.email = user.nickname = user.nickname_key = user.photo_url = None
    user.role = Role.MEMBER
    user.deleted = True
    session.execute(
        delete(Block).where(or_(Block.blocker_id == user.id, Block.blocked_id == user.id))
    )


def _generate_unused_nickname(session: Session) -> str:
    while True:
        nickname = generate_nickname()
        is_taken = exists().where(User.nickname_key == build_nickname_key(nickname))
        if not session.scalar(select(is_taken)):
            return nickname
