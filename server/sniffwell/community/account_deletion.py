"""The posts and comments of an account that is being deleted.

Other steps void its points and uploads.
"""

from collections import Counter

from sqlalchemy import delete, select, update
from sqlalchemy.orm import Session, undefer

from sniffwell.community.comments import record_comment_change
from sniffwell.community.models import Comment, Post
from sniffwell.community.search import unindex_posts
from sniffwell.core.clock import Clock
from sniffwell.core.content import ContentStatus
from sniffwell.core.database import lock_rows
from sniffwell.live_updates.models import LiveUpdateType
from sniffwell.live_updates.service import publish_live_update


def erase_community_data(
    session: Session, clock: Clock, user_id: int, *, delete_content: bool
) -> None:
    """Remove the photos from the member's posts or, with delete_content, all that they wrote."""
    if not delete_content:
        session.execute(update(Post).where(Post.author_id == user_id).values(photo_urls=[]))
        return
    is_own_post, is_own_comment = Post.author_id == user_id, Comment.author_id == user_id
    own_post_ids = session.scalars(select(Post.id).where(is_own_post)).all()
    comments = session.execute(select(Comment.post_id, Comment.status).where(is_own_comment)).all()
    visible_comment_counts = Counter(
        post_id for post_id, status in comments if status is ContentStatus.VISIBLE
    )
    post_ids = [*own_post_ids, *(comment.post_id for comment in comments)]
    for post in lock_rows(session, Post, post_ids).values():
        if post.author_id == user_id:
            publish_live_update(session, clock, LiveUpdateType.POST, post.id)
        else:
            count_change = -visible_comment_counts[post.id]
            record_comment_change(session, clock, post, count_change=count_change)
    own_posts = select(Post).where(is_own_post).options(undefer(Post.search_text))
    unindex_posts(session, session.scalars(own_posts))
    session.execute(delete(Comment).where(is_own_comment))
    session.execute(delete(Post).where(is_own_post))
