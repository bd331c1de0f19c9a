from sqlalchemy import or_, select
from sqlalchemy.orm import Session, joinedload

from sniffwell.community.models import Comment, Post
from sniffwell.community.schemas import CommentDetail, CommentFields, CommentPage, CreatedComment
from sniffwell.community.visibility import get_readable_post
from sniffwell.core.clock import Clock
from sniffwell.core.content import ContentStatus, check_authorship, check_not_hidden
from sniffwell.core.database import get_row, lock_row
from sniffwell.core.pagination import fetch_page
from sniffwell.live_updates.models import LiveUpdateType
from sniffwell.live_updates.service import publish_live_update
from sniffwell.notifications.models import NotificationType
from sniffwell.notifications.service import delete_subject_notifications, notify_user
from sniffwell.points.ledger import PointSubject, award_points, reverse_points
from sniffwell.points.models import PointReason
from sniffwell.users.blocks import exclude_blocked_authors, has_blocked_user
from sniffwell.users.models import User
from sniffwell.users.service import lock_user, lock_users

COMMENT_PAGE_SIZE = 50


def list_comments(
    session: Session, viewer: User | None, post_id: int, cursor: str | None
) -> CommentPage:
    """Return the post's comments, oldest first. A hidden comment is listed for its author only."""
    get_readable_post(session, viewer, post_id)
    is_readable = Comment.status == ContentStatus.VISIBLE
    if viewer is not None:
        is_readable = or_(is_readable, Comment.author_id == viewer.id)
    statement = (
        select(Comment)
        .where(Comment.post_id == post_id, is_readable)
        .where(exclude_blocked_authors(Comment.author_id, viewer))
        .options(joinedload(Comment.author))
    )
    comments, next_cursor = fetch_page(
        session, statement, [Comment.id], cursor, ascending=True, page_size=COMMENT_PAGE_SIZE
    )
    return CommentPage(items=comments, next_cursor=next_cursor)


def create_comment(
    session: Session, clock: Clock, author_id: int, post_id: int, fields: CommentFields
) -> CreatedComment:
    post_author_id = get_row(session, Post, post_id).author_id
    author = lock_users(session, [author_id, post_author_id])[author_id]
    post = lock_row(session, Post, post_id)
    check_not_hidden(post)
    comment = Comment(post=post, author=author, body=fields.body, created_at=clock.get_now())
    session.add(comment)
    session.flush()
    record_comment_change(session, clock, post, count_change=1)
    _notify_post_author(session, clock, post, author_id)
    subject = PointSubject(PointReason.COMMENT, comment.id, comment.excerpt)
    point_award = award_points(session, clock, author, subject)
    return CreatedComment(**dict(CommentDetail.model_validate(comment)), point_award=point_award)


def update_comment(
    session: Session, clock: Clock, author_id: int, comment_id: int, fields: CommentFields
) -> CommentDetail:
    lock_user(session, author_id)
    comment = lock_comment(session, comment_id)
    check_authorship(comment, author_id)
    check_not_hidden(comment)
    comment.body = fields.body
    comment.edited_at = clock.get_now()
    record_comment_change(session, clock, comment.post, count_change=0)
    return CommentDetail.model_validate(comment)


def delete_comment(session: Session, clock: Clock, author_id: int, comment_id: int) -> None:
    lock_user(session, author_id)
    comment = lock_comment(session, comment_id)
    check_authorship(comment, author_id)
    withdraw_comment(session, clock, comment)
    session.delete(comment)


def lock_comment(session: Session, comment_id: int) -> Comment:
    """Lock the comment's post, then the comment."""
    lock_row(session, Post, get_row(session, Comment, comment_id).post_id)
    return lock_row(session, Comment, comment_id)


def withdraw_comment(session: Session, clock: Clock, comment: Comment) -> None:
    """Take a comment that is about to be hidden or deleted out of the count and the ledger."""
    count_change = -1 if comment.status is ContentStatus.VISIBLE else 0
    record_comment_change(session, clock, comment.post, count_change=count_change)
    reverse_points(session, clock, comment.author, PointReason.COMMENT, comment.id)


def record_comment_change(session: Session, clock: Clock, post: Post, *, count_change: int) -> None:
    """Adjust comment_count of a post that the caller has locked, and update its open screens."""
    publish_live_update(session, clock, LiveUpdateType.POST_COMMENTS, post.id)
    if count_change:
        post.comment_count += count_change
        publish_live_update(session, clock, LiveUpdateType.POST, post.id)


def _notify_post_author(session: Session, clock: Clock, post: Post, commenter_id: int) -> None:
    if commenter_id == post.author_id or has_blocked_user(session, post.author_id, commenter_id):
        return
    # One row per post, so that many comments do not push other notifications off the first page.
    delete_subject_notifications(session, post.author, NotificationType.POST_COMMENTED, post.id)
    notify_user(
        session,
        clock,
        post.author,
        NotificationType.POST_COMMENTED,
        subject_id=post.id,
        subject_title=post.title,
    )
