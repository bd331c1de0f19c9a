"""A block hides one member's posts, comments and reviews from the blocker only."""

from sqlalchemy import ColumnElement, Select, delete, exists, select, true
from sqlalchemy.orm import InstrumentedAttribute, Session

from sniffwell.core.errors import InvalidFieldError, NotFoundError
from sniffwell.core.pagination import fetch_page
from sniffwell.users.models import Block, User
from sniffwell.users.service import lock_users


def block_user(session: Session, blocker_id: int, blocked_id: int) -> None:
    """Add the block. A second call changes nothing."""
    if blocked_id == blocker_id:
        raise InvalidFieldError("id", f"blocked_id={blocked_id} equals blocker_id")
    blocked_user = lock_users(session, [blocker_id, blocked_id]).get(blocked_id)
    if blocked_user is None or blocked_user.deleted:
        raise NotFoundError("User", blocked_id)
    if not has_blocked_user(session, blocker_id, blocked_id):
        session.add(Block(blocker_id=blocker_id, blocked_id=blocked_id))


def unblock_user(session: Session, blocker_id: int, blocked_id: int) -> None:
    session.execute(
        delete(Block).where(Block.blocker_id == blocker_id, Block.blocked_id == blocked_id)
    )


def has_blocked_user(session: Session, blocker_id: int, blocked_id: int) -> bool:
    block_exists = exists().where(Block.blocker_id == blocker_id, Block.blocked_id == blocked_id)
    return session.scalars(select(block_exists)).one()


def list_blocked_users(
    session: Session, blocker_id: int, cursor: str | None
) -> tuple[list[User], str | None]:
    statement = (
        select(User).join(Block, Block.blocked_id == User.id).where(Block.blocker_id == blocker_id)
    )
    return fetch_page(session, statement, [User.id], cursor)


def select_blocked_ids(blocker_id: int) -> Select[int]:
    return select(Block.blocked_id).where(Block.blocker_id == blocker_id)


def exclude_blocked_authors(
    author_id_column: InstrumentedAttribute[int], viewer: User | None
) -> ColumnElement[bool]:
    """Return a WHERE condition that omits rows whose author viewer has blocked."""
    if viewer is None:
        return true()
    return author_id_column.not_in(select_blocked_ids(viewer.id))
