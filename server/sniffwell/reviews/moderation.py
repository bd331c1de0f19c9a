"""Hiding and restoring. Callers lock the author, then read the review. Repeats change nothing."""

from sqlalchemy.orm import Session

from sniffwell.core.clock import Clock
from sniffwell.core.content import ContentStatus, HiddenReason
from sniffwell.points.ledger import restore_points, reverse_points
from sniffwell.points.models import PointReason
from sniffwell.products.service import lock_product
from sniffwell.reviews.aggregates import add_to_aggregates, remove_from_aggregates
from sniffwell.reviews.models import Review
from sniffwell.trials.eligibility import exclude_from_product_trials
from sniffwell.trials.review_obligations import reopen_trial_application
from sniffwell.users.models import User


def hide_review(
    session: Session, clock: Clock, author: User, review: Review, reason: HiddenReason
) -> None:
    product = lock_product(session, review.product_id)
    if not review.is_hidden:
        remove_from_aggregates(session, [review])
        reverse_points(session, clock, author, PointReason.REVIEW, review.id)
    if reason is HiddenReason.VIOLATION:
        reopen_trial_application(session, author.id, product.id)
        exclude_from_product_trials(session, author.id, product.id)
    review.status = ContentStatus.HIDDEN
    review.hidden_reason = reason


def restore_review(session: Session, clock: Clock, author: User, review: Review) -> None:
    """Show the review again. If its author deleted it meanwhile, allow a new one instead."""
    lock_product(session, review.product_id)
    if review.deleted:
        session.delete(review)
    elif review.is_hidden:
        review.status = ContentStatus.VISIBLE
        review.hidden_reason = None
        add_to_aggregates(session, [review])
        restore_points(session, clock, author, PointReason.REVIEW, review.id)
