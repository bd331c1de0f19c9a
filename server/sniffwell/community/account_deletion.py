"""The posts and comments of a deleted account.

The caller has locked it, and voids its points and uploads.
"""

from collections import Counter

from sqlalchemy import delete, select, update
from sqlalchemy.orm import Session, undefer

from sniffwell.community.comments import record_comment_change
from sniffwell.community.models import Comment, Post
from sniffwell.community.search import unindex_posts
from sniffwell.core.clock import Clock
from sniffwell.core.content import ContentStatus
from sniffwell.core.database import lock_rows, select_for_update
from sniffwell.live_updates.models import LiveUpdateType
from sniffwell.live_updates.service import publish_live_update


def remove_post_photos(session: Session, author_id: int) -> None:
    session.execute(update(Post).filter_by(author_id=author_id).values(photo_urls=[]))


def delete_author_posts(session: Session, clock: Clock, author_id: int, max_count: int) -> int:
    """Return the number of deleted posts."""
    posts = session.scalars(
        select_for_update(Post)
        .filter_by(author_id=author_id)
        .options(undefer(Post.search_text))
        .order_by(Post.id)
        .limit(max_count)
    ).all()
    if not posts:
        return 0
    for post in posts:
        publish_live_update(session, clock, LiveUpdateType.POST, post.id)
    unindex_posts(session, posts)
    session.execute(delete(Post).where(Post.id.in_([post.id for post in posts])))
    return len(posts)


def delete_author_comments(session: Session, clock: Clock, author_id: int, max_count: int) -> int:
    """Return the number of deleted comments."""
    statement = select(Comment).filter_by(author_id=author_id).limit(max_count)
    comments = session.scalars(statement).all()
    if not comments:
        return 0
    visible_counts = Counter(
        comment.post_id for comment in comments if comment.status is ContentStatus.VISIBLE
    )
    for post in lock_rows(session, Post, [comment.post_id for comment in comments]).values():
        record_comment_change(session, clock, post, count_change=-visible_counts[post.id])
    session.execute(delete(Comment).where(Comment.id.in_([comment.id for comment in comments])))
    return len(comments)
