from sqlalchemy import select, update
from sqlalchemy.orm import Session

from sniffwell.community.comments import delete_comment
from sniffwell.community.models import Comment, Post
from sniffwell.community.posts import delete_post
from sniffwell.core.clock import Clock
from sniffwell.core.database import lock_rows


def erase_community_data(
    session: Session, clock: Clock, user_id: int, *, delete_content: bool
) -> None:
    """Remove the photos from the member's posts or, with delete_content, all that they wrote."""
    if not delete_content:
        session.execute(update(Post).where(Post.author_id == user_id).values(photo_urls=[]))
        return
    post_ids = session.scalars(select(Post.id).filter_by(author_id=user_id)).all()
    commented_post_ids = session.scalars(select(Comment.post_id).filter_by(author_id=user_id)).all()
    lock_rows(session, Post, [*post_ids, *commented_post_ids])
    for comment_id in session.scalars(select(Comment.id).filter_by(author_id=user_id)).all():
        delete_comment(session, clock, user_id, comment_id)
    for post_id in post_ids:
        delete_post(session, clock, user_id, post_id)
