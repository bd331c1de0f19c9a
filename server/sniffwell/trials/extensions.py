"""A moderator's extension of one winner's review due date."""

from datetime import timedelta

from sqlalchemy.orm import Session

from sniffwell.audit_log.models import AuditAction
from sniffwell.audit_log.service import record_moderator_action
from sniffwell.core.clock import Clock
from sniffwell.core.database import get_row, lock_row
from sniffwell.core.error_codes import ErrorCode
from sniffwell.core.errors import ApiError
from sniffwell.notifications.models import NotificationType
from sniffwell.trials.errors import TrialStatusError
from sniffwell.trials.models import TrialApplication
from sniffwell.trials.notifications import notify_applicant
from sniffwell.trials.review_obligations import schedule_review_notifications
from sniffwell.trials.schemas import DueDateExtension
from sniffwell.trials.statuses import TrialApplicationStatus, get_announced_status
from sniffwell.users.service import lock_users


def extend_due_date(
    session: Session,
    clock: Clock,
    moderator_id: int,
    application_id: int,
    extension: DueDateExtension,
) -> TrialApplication:
    """Move the due date into the future, which also lifts the bar that is derived from it."""
    winner_id = get_row(session, TrialApplication, application_id).user_id
    users = lock_users(session, [moderator_id, winner_id])
    application = lock_row(session, TrialApplication, application_id)
    status = get_announced_status(clock, application)
    if status not in (TrialApplicationStatus.SELECTED, TrialApplicationStatus.OVERDUE):
        raise TrialStatusError(f"application_id={application_id} has status={status}")
    if extension.review_due_at != application.review_due_at:
        raise ApiError(
            ErrorCode.EDIT_CONFLICT,
            f"application_id={application_id} has review_due_at={application.review_due_at}",
        )

    if status is TrialApplicationStatus.OVERDUE:
        # The address has expired, even if the job has not erased it yet.
        application.delivery_address = None
    extended_from = max(extension.review_due_at, clock.get_now())
    application.review_due_at = extended_from + timedelta(days=extension.day_count)
    schedule_review_notifications(application)
    notify_applicant(session, clock, application, NotificationType.TRIAL_DUE_DATE_EXTENDED)
    record_moderator_action(
        session,
        clock,
        users[moderator_id],
        AuditAction.TRIAL_DUE_DATE_EXTENDED,
        subject_id=winner_id,
        subject_title=users[winner_id].nickname or "",
        before={"reviewDueAt": extension.review_due_at},
        after={"eventTitle": application.event.title, "reviewDueAt": application.review_due_at},
    )
    session.flush()
    return application
