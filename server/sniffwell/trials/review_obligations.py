"""A winner's obligation to review. Writers hold the winner's user lock and need no event lock."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import Select, select
from sqlalchemy.orm import Session

from sniffwell.core.clock import Clock
from sniffwell.trials.models import TrialApplication, TrialEvent

REMINDER_LEAD_TIME = timedelta(days=3)


@dataclass(frozen=True)
class PendingTrial:
    application_id: int
    review_due_at: datetime
    is_on_time: bool


def find_pending_trial(
    session: Session, clock: Clock, user_id: int, product_id: int
) -> PendingTrial | None:
    """Return the member's latest announced win of the product that has no review yet."""
    applications = _list_unreviewed_wins(session, clock, user_id, product_id)
    return _describe_latest_win(clock, applications)


def complete_trial_application(
    session: Session, clock: Clock, user_id: int, product_id: int
) -> PendingTrial | None:
    """Record that the member reviewed the product, and return the trial that was pending.

    A member has one review per product, so it completes every win of that product.
    """
    applications = _list_unreviewed_wins(session, clock, user_id, product_id)
    for application in applications:
        application.reviewed_at = clock.get_now()
        schedule_review_notifications(application)
    return _describe_latest_win(clock, applications)


def reopen_trial_application(session: Session, user_id: int, product_id: int) -> None:
    """Undo complete_trial_application after the review was deleted or upheld as a violation."""
    statement = _select_wins(user_id, product_id).where(TrialApplication.reviewed_at.is_not(None))
    for application in session.scalars(statement):
        application.reviewed_at = None
        schedule_review_notifications(application)


def schedule_review_notifications(application: TrialApplication) -> None:
    """Plan or cancel the reminder and the overdue notification after a change to application."""
    if application.review_due_at is None or application.reviewed_at is not None:
        application.notify_due_soon_at = application.notify_overdue_at = None
    else:
        remind_at = application.review_due_at - REMINDER_LEAD_TIME
        # A reminder before the announcement would reveal the result.
        follows_announcement = remind_at > application.event.announce_at
        application.notify_due_soon_at = remind_at if follows_announcement else None
        # review_due_at itself is still on time.
        application.notify_overdue_at = application.review_due_at + timedelta.resolution


def _select_wins(user_id: int, product_id: int) -> Select[TrialApplication]:
    return (
        select(TrialApplication)
        .join(TrialApplication.event)
        .where(
            TrialApplication.user_id == user_id,
            TrialApplication.review_due_at.is_not(None),
            TrialEvent.product_id == product_id,
        )
        .order_by(TrialApplication.review_due_at)
    )


def _list_unreviewed_wins(
    session: Session, clock: Clock, user_id: int, product_id: int
) -> Sequence[TrialApplication]:
    statement = _select_wins(user_id, product_id).where(
        TrialApplication.reviewed_at.is_(None), TrialEvent.announce_at <= clock.get_now()
    )
    return session.scalars(statement).all()


def _describe_latest_win(
    clock: Clock, applications: Sequence[TrialApplication]
) -> PendingTrial | None:
    if not applications or (review_due_at := applications[-1].review_due_at) is None:
        return None
    return PendingTrial(applications[-1].id, review_due_at, clock.get_now() <= review_due_at)
