"""Statuses are derived from the clock on each request, so a late job opens no gap.

Deadlines are inclusive: an application at apply_until and a review at review_due_at are on time.
"""

from datetime import datetime
from enum import StrEnum

from sqlalchemy import ColumnElement, and_, or_

from sniffwell.core.clock import Clock
from sniffwell.trials.models import TrialApplication, TrialEvent


class TrialEventStatus(StrEnum):
    DRAFT = "draft"
    # Published before its Monday. Like a draft, it is visible to moderators only.
    SCHEDULED = "scheduled"
    OPEN = "open"
    DRAWING = "drawing"
    ANNOUNCED = "announced"
    CLOSED = "closed"


class TrialApplicationStatus(StrEnum):
    APPLIED = "applied"
    SELECTED = "selected"
    NOT_SELECTED = "notSelected"
    REVIEWED = "reviewed"
    OVERDUE = "overdue"


def has_opened(clock: Clock, event: TrialEvent) -> bool:
    return event.is_published and event.week_start <= clock.get_today()


def has_deadline_passed(clock: Clock, event: TrialEvent) -> bool:
    # Another server process, whose clock is slightly ahead, may have drawn already.
    return clock.get_now() > event.apply_until or event.drawn_at is not None


def is_announced(clock: Clock, event: TrialEvent) -> bool:
    return event.drawn_at is not None and clock.get_now() >= event.announce_at


def get_event_status(
    clock: Clock, event: TrialEvent, *, has_pending_review: bool
) -> TrialEventStatus:
    if not has_opened(clock, event):
        return TrialEventStatus.SCHEDULED if event.is_published else TrialEventStatus.DRAFT
    if not has_deadline_passed(clock, event):
        return TrialEventStatus.OPEN
    if not is_announced(clock, event):
        return TrialEventStatus.DRAWING
    return TrialEventStatus.ANNOUNCED if has_pending_review else TrialEventStatus.CLOSED


def get_application_status(clock: Clock, application: TrialApplication) -> TrialApplicationStatus:
    """Return the status that moderators see: the result counts from the draw."""
    if application.event.drawn_at is None:
        return TrialApplicationStatus.APPLIED
    if application.review_due_at is None:
        return TrialApplicationStatus.NOT_SELECTED
    if (application.reviewed_at or clock.get_now()) > application.review_due_at:
        return TrialApplicationStatus.OVERDUE
    if application.reviewed_at is None:
        return TrialApplicationStatus.SELECTED
    return TrialApplicationStatus.REVIEWED


def get_announced_status(clock: Clock, application: TrialApplication) -> TrialApplicationStatus:
    """Return the status that the applicant sees: the result counts from the announcement."""
    if not is_announced(clock, application.event):
        return TrialApplicationStatus.APPLIED
    return get_application_status(clock, application)


def build_selected_condition(now: datetime) -> ColumnElement[bool]:
    """Match the applications for which get_application_status returns SELECTED."""
    return and_(TrialApplication.review_due_at >= now, TrialApplication.reviewed_at.is_(None))


def build_overdue_condition(now: datetime) -> ColumnElement[bool]:
    """Match the applications for which get_application_status returns OVERDUE."""
    return and_(
        TrialApplication.review_due_at < now,
        or_(
            TrialApplication.reviewed_at.is_(None),
            TrialApplication.reviewed_at > TrialApplication.review_due_at,
        ),
    )
