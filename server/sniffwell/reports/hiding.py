"""Hides or restores a target through its own package, and tells its author."""

from sqlalchemy.orm import Session

from sniffwell.community.models import Comment, Post
from sniffwell.community.moderation import hide_comment, hide_post, restore_comment, restore_post
from sniffwell.core.clock import Clock
from sniffwell.core.content import HiddenReason
from sniffwell.notifications.models import NotificationType
from sniffwell.notifications.service import notify_user
from sniffwell.reports.targets import Target
from sniffwell.reviews.models import Review
from sniffwell.reviews.moderation import hide_review, restore_review

# By model and new hidden_reason.
_NOTIFICATION_TYPES = {
    (Review, HiddenReason.PENDING_MODERATION): NotificationType.REVIEW_HIDDEN,
    (Review, HiddenReason.VIOLATION): NotificationType.REVIEW_REMOVED,
    (Review, None): NotificationType.REVIEW_RESTORED,
    (Post, HiddenReason.PENDING_MODERATION): NotificationType.POST_HIDDEN,
    (Post, HiddenReason.VIOLATION): NotificationType.POST_REMOVED,
    (Post, None): NotificationType.POST_RESTORED,
    (Comment, HiddenReason.PENDING_MODERATION): NotificationType.COMMENT_HIDDEN,
    (Comment, HiddenReason.VIOLATION): NotificationType.COMMENT_REMOVED,
    (Comment, None): NotificationType.COMMENT_RESTORED,
}


def hide_target(session: Session, clock: Clock, target: Target, reason: HiddenReason) -> None:
    match target.content:
        case Review() as review:
            hide_review(session, clock, review.author, review, reason)
        case Post() as post:
            hide_post(session, clock, post.id, reason)
        case Comment() as comment:
            hide_comment(session, clock, comment.id, reason)
    _notify_author(session, clock, target, reason)


def restore_target(session: Session, clock: Clock, target: Target) -> None:
    match target.content:
        case Review() as review:
            restore_review(session, clock, review.author, review)
        case Post() as post:
            restore_post(session, clock, post.id)
        case Comment() as comment:
            restore_comment(session, clock, comment.id)
    _notify_author(session, clock, target, hidden_reason=None)


def _notify_author(
    session: Session, clock: Clock, target: Target, hidden_reason: HiddenReason | None
) -> None:
    if target.is_deleted:
        return
    content = target.content
    notify_user(
        session,
        clock,
        content.author,
        _NOTIFICATION_TYPES[type(content), hidden_reason],
        subject_id=target.subject_id,
        subject_title=content.excerpt if isinstance(content, Comment) else target.subject_title,
    )
