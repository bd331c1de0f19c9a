"""Hiding and restoring. The caller has locked the author. Repeating a call changes nothing."""

from sqlalchemy.orm import Session

from sniffwell.community.comments import lock_comment, record_comment_change, withdraw_comment
from sniffwell.community.models import Post
from sniffwell.core.clock import Clock
from sniffwell.core.content import ContentStatus, HiddenReason
from sniffwell.core.database import lock_row
from sniffwell.live_updates.models import LiveUpdateType
from sniffwell.live_updates.service import publish_live_update
from sniffwell.points.ledger import restore_points, reverse_points
from sniffwell.points.models import PointReason


def hide_post(session: Session, clock: Clock, post_id: int, reason: HiddenReason) -> None:
    post = lock_row(session, Post, post_id)
    post.status, post.hidden_reason = ContentStatus.HIDDEN, reason
    reverse_points(session, clock, post.author, PointReason.POST, post.id)
    publish_live_update(session, clock, LiveUpdateType.POST, post.id)


def restore_post(session: Session, clock: Clock, post_id: int) -> None:
    post = lock_row(session, Post, post_id)
    post.status, post.hidden_reason = ContentStatus.VISIBLE, None
    restore_points(session, clock, post.author, PointReason.POST, post.id)
    publish_live_update(session, clock, LiveUpdateType.POST, post.id)


def hide_comment(session: Session, clock: Clock, comment_id: int, reason: HiddenReason) -> None:
    comment = lock_comment(session, comment_id)
    withdraw_comment(session, clock, comment)
    comment.status, comment.hidden_reason = ContentStatus.HIDDEN, reason


def restore_comment(session: Session, clock: Clock, comment_id: int) -> None:
    comment = lock_comment(session, comment_id)
    if comment.status is ContentStatus.HIDDEN:
        comment.status, comment.hidden_reason = ContentStatus.VISIBLE, None
        record_comment_change(session, clock, comment.post, count_change=1)
        restore_points(session, clock, comment.author, PointReason.COMMENT, comment.id)
