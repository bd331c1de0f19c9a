"""The points that saving a review earns."""

from sqlalchemy.orm import Session

from sniffwell.core.clock import Clock
from sniffwell.points.ledger import (
    DAILY_POINT_LIMIT,
    POINTS_BY_REASON,
    PointSubject,
    award_points,
    sum_points_earned_today,
)
from sniffwell.points.models import PointReason
from sniffwell.points.schemas import PointAward
from sniffwell.reviews.models import Review
from sniffwell.users.models import User


def reward_review(
    session: Session, clock: Clock, author: User, review: Review, *, is_new: bool
) -> PointAward:
    if not is_new:
        return PointAward(amount=0, is_limited=False)
    subject = PointSubject(PointReason.REVIEW, review.id, review.product.name)
    return award_points(session, clock, author, subject)


def estimate_new_review_points(session: Session, clock: Clock, author_id: int) -> int:
    remaining_amount = DAILY_POINT_LIMIT - sum_points_earned_today(session, clock, author_id)
    return min(POINTS_BY_REASON[PointReason.REVIEW], remaining_amount)
