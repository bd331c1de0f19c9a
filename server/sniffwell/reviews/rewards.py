"""What saving a review gives its author: points, and the completion of a won trial."""

from sqlalchemy.orm import Session

from sniffwell.core.clock import Clock
from sniffwell.points.ledger import POINTS_BY_REASON, PointSubject, apply_daily_limit, award_points
from sniffwell.points.models import PointReason
from sniffwell.points.schemas import PointAward
from sniffwell.reviews.models import Review
from sniffwell.trials.review_obligations import PendingTrial, complete_trial_application
from sniffwell.users.models import User


def reward_review(
    session: Session, clock: Clock, author: User, review: Review, *, is_new: bool
) -> PointAward:
    """Complete a pending trial and award points. An edit earns only by completing a trial."""
    trial = complete_trial_application(session, clock, author.id, review.product_id)
    if trial is not None:
        review.trial_application_id = trial.application_id
        review.sponsored = True
    if trial is not None and trial.is_on_time:
        reason = PointReason.TRIAL_REVIEW
    elif is_new:
        reason = PointReason.REVIEW
    else:
        return PointAward(amount=0, is_limited=False)
    subject = PointSubject(reason, review.id, review.product.name)
    return award_points(session, clock, author, subject)


def estimate_new_review_points(
    session: Session, clock: Clock, author_id: int, trial: PendingTrial | None
) -> int:
    if trial is not None and trial.is_on_time:
        return POINTS_BY_REASON[PointReason.TRIAL_REVIEW]
    return apply_daily_limit(session, clock, author_id, POINTS_BY_REASON[PointReason.REVIEW])
