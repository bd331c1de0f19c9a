"""Who may read and change a post or comment."""

from sqlalchemy.orm import Session

from sniffwell.community.models import Post
from sniffwell.core.content import ContentStatus
from sniffwell.core.database import get_row
from sniffwell.core.errors import NotFoundError
from sniffwell.users.blocks import has_blocked_user
from sniffwell.users.models import Role, User


def get_readable_post(session: Session, viewer: User | None, post_id: int) -> Post:
    """Return the post. One that viewer may not read is reported as missing."""
    post = get_row(session, Post, post_id)
    if not _can_read_post(session, viewer, post):
        raise NotFoundError("Post", post_id)
    return post


def _can_read_post(session: Session, viewer: User | None, post: Post) -> bool:
    is_visible = post.status is ContentStatus.VISIBLE
    if viewer is None:
        return is_visible
    if viewer.id == post.author_id or viewer.role is Role.MODERATOR:
        return True
    return is_visible and not has_blocked_user(session, viewer.id, post.author_id)
