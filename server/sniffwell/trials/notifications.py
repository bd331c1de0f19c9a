"""Applicants' notifications and the winner's email."""

from datetime import datetime

from sqlalchemy.orm import Session

from sniffwell.core.clock import Clock
from sniffwell.core.mail import Email
from sniffwell.notifications.models import NotificationType
from sniffwell.notifications.service import notify_user
from sniffwell.trials.models import TrialApplication
from sniffwell.trials.statuses import TrialApplicationStatus, get_application_status


def notify_applicant(
    session: Session,
    clock: Clock,
    application: TrialApplication,
    notification_type: NotificationType,
) -> None:
    notify_user(
        session,
        clock,
        application.user,
        notification_type,
        subject_id=application.event_id,
        subject_title=application.event.title,
    )


def send_due_notifications(
    session: Session, clock: Clock, application: TrialApplication, now: datetime
) -> None:
    """Send the notifications that are planned up to now. The caller has locked the applicant."""

    def is_due(notify_at: datetime | None) -> bool:
        return notify_at is not None and notify_at <= now

    if is_due(application.notify_result_at):
        application.notify_result_at = None
        if application.review_due_at is None:
            notify_applicant(session, clock, application, NotificationType.TRIAL_NOT_SELECTED)
        else:
            notify_applicant(session, clock, application, NotificationType.TRIAL_SELECTED)
    if is_due(application.notify_overdue_at):
        # A reminder that downtime delayed past the due date is dropped.
        application.notify_overdue_at = application.notify_due_soon_at = None
        notify_applicant(session, clock, application, NotificationType.TRIAL_REVIEW_OVERDUE)
    elif is_due(application.notify_due_soon_at):
        application.notify_due_soon_at = None
        notify_applicant(session, clock, application, NotificationType.TRIAL_REVIEW_DUE_SOON)


def build_winner_email(clock: Clock, application: TrialApplication) -> Email | None:
    """Return None if the email is obsolete, because no review is pending any more."""
    recipient, review_due_at = application.user.email, application.review_due_at
    is_pending = get_application_status(clock, application) is TrialApplicationStatus.SELECTED
    if not is_pending or recipient is None or review_due_at is None:
        return None
    local_due_at = review_due_at.astimezone(clock.time_zone)
    due_time = f"{local_due_at:%I:%M %p %Z}".removeprefix("0")
    return Email(
        recipient=recipient,
        subject=f"You won a free trial: {application.event.title}",
        introduction="Good news! You were drawn to try:",
        highlight=application.event.product.full_name,
        closing=(
            "Open My trials in Sniffwell and tell us where to send it. Your honest review is due "
            f"on {local_due_at:%B} {local_due_at.day} at {due_time}."
        ),
    )
