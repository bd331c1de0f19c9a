from sqlalchemy import exists, func, select
from sqlalchemy.orm import Session

from sniffwell.community.models import Comment, Post, PostLike
from sniffwell.community.schemas import (
    CreatedPost,
    PostDetail,
    PostFields,
    PostLikeState,
    PostSummary,
)
from sniffwell.community.search import index_post, unindex_posts
from sniffwell.core.clock import Clock
from sniffwell.core.content import ContentStatus, check_authorship, check_not_hidden
from sniffwell.core.database import lock_row
from sniffwell.live_updates.models import LiveUpdateType
from sniffwell.live_updates.service import publish_live_update
from sniffwell.media.service import replace_attachments
from sniffwell.points.ledger import PointSubject, award_points, reverse_points
from sniffwell.points.models import PointReason
from sniffwell.users.blocks import select_blocked_ids
from sniffwell.users.models import User
from sniffwell.users.service import lock_user


def create_post(session: Session, clock: Clock, author_id: int, fields: PostFields) -> CreatedPost:
    author = lock_user(session, author_id)
    post = Post(author=author, photo_urls=[], search_text="", created_at=clock.get_now())
    _save_fields(session, post, fields)
    subject = PointSubject(PointReason.POST, post.id, post.title)
    point_award = award_points(session, clock, author, subject)
    return CreatedPost(**dict(build_post_detail(session, author, post)), point_award=point_award)


def update_post(
    session: Session, clock: Clock, author_id: int, post_id: int, fields: PostFields
) -> PostDetail:
    author = lock_user(session, author_id)
    post = lock_row(session, Post, post_id)
    check_authorship(post, author_id)
    check_not_hidden(post)
    post.edited_at = clock.get_now()
    _save_fields(session, post, fields)
    publish_live_update(session, clock, LiveUpdateType.POST, post.id)
    return build_post_detail(session, author, post)


def delete_post(session: Session, clock: Clock, author_id: int, post_id: int) -> None:
    """Delete the post with its comments and likes. The commenters keep their points."""
    author = lock_user(session, author_id)
    post = lock_row(session, Post, post_id)
    check_authorship(post, author_id)
    reverse_points(session, clock, author, PointReason.POST, post.id)
    unindex_posts(session, [post])
    replace_attachments(session, author_id, post.photo_urls, [])
    publish_live_update(session, clock, LiveUpdateType.POST, post.id)
    session.delete(post)


def set_post_like(
    session: Session, clock: Clock, user_id: int, post_id: int, *, is_liked: bool
) -> PostLikeState:
    """Add or remove the member's like. A second call with the same is_liked changes nothing."""
    lock_user(session, user_id)
    post = lock_row(session, Post, post_id)
    check_not_hidden(post)
    like = session.get(PostLike, (post_id, user_id))
    if is_liked and like is None:
        session.add(PostLike(post_id=post_id, user_id=user_id))
        post.like_count += 1
    elif not is_liked and like is not None:
        session.delete(like)
        post.like_count -= 1
    publish_live_update(session, clock, LiveUpdateType.POST, post_id)
    return PostLikeState(is_liked=is_liked, like_count=post.like_count)


def build_post_detail(session: Session, viewer: User | None, post: Post) -> PostDetail:
    """comment_count omits the members whom viewer has blocked, as the comment list does."""
    detail = PostDetail(**dict(PostSummary.model_validate(post)), is_liked=False)
    if viewer is None:
        return detail
    like_exists = exists().where(PostLike.post_id == post.id, PostLike.user_id == viewer.id)
    statement = select(like_exists, func.count(Comment.id)).where(
        Comment.post_id == post.id,
        Comment.status == ContentStatus.VISIBLE,
        Comment.author_id.in_(select_blocked_ids(viewer.id)),
    )
    detail.is_liked, blocked_comment_count = session.execute(statement).one()
    detail.comment_count -= blocked_comment_count
    return detail


def _save_fields(session: Session, post: Post, fields: PostFields) -> None:
    replace_attachments(session, post.author.id, post.photo_urls, fields.photo_urls)
    post.board = fields.board
    post.title = " ".join(fields.title.split())
    post.body = fields.body
    post.photo_urls = list(dict.fromkeys(fields.photo_urls))
    session.add(post)
    session.flush()
    index_post(session, post)
