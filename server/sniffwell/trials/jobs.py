"""Opening, closing and becoming overdue need no job, because statuses follow the clock."""

from datetime import timedelta

import structlog
from sqlalchemy import or_, select, update

from sniffwell.core.database import lock_rows
from sniffwell.core.dependencies import Dependencies
from sniffwell.core.jobs import delete_in_batches
from sniffwell.core.mail import Email, MailDeliveryError
from sniffwell.trials.draw import draw_unless_drawn
from sniffwell.trials.models import DeliveryAddress, TrialApplication, TrialEvent
from sniffwell.trials.notifications import build_winner_email, send_due_notifications
from sniffwell.users.service import lock_users

NOTIFICATION_BATCH_SIZE = 100
# Longer than any SMTP exchange, so that a claim does not expire while its email is being sent.
EMAIL_RETRY_DELAY = timedelta(minutes=10)

logger = structlog.get_logger()


def draw_due_trial_events(dependencies: Dependencies) -> None:
    clock = dependencies.clock
    statement = select(TrialEvent.id).where(
        TrialEvent.drawn_at.is_(None),
        TrialEvent.is_published,
        TrialEvent.announce_at <= clock.get_now(),
    )
    with dependencies.database.create_session() as session:
        for event_id in session.scalars(statement).all():
            draw_unless_drawn(session, clock, event_id)
            session.commit()


def delete_expired_delivery_addresses(dependencies: Dependencies) -> None:
    is_past_due = TrialApplication.review_due_at < dependencies.clock.get_now()
    is_expired = DeliveryAddress.application.has(is_past_due)
    delete_in_batches(dependencies.database, DeliveryAddress, is_expired)


def send_trial_notifications(dependencies: Dependencies) -> None:
    """Announce results, remind winners and report overdue reviews."""
    now = dependencies.clock.get_now()
    statement = (
        select(TrialApplication.id, TrialApplication.user_id)
        .where(
            or_(
                TrialApplication.notify_result_at <= now,
                TrialApplication.notify_due_soon_at <= now,
                TrialApplication.notify_overdue_at <= now,
            )
        )
        .limit(NOTIFICATION_BATCH_SIZE)
    )
    with dependencies.database.create_session() as session:
        while rows := session.execute(statement).all():
            lock_users(session, [row.user_id for row in rows])
            # Read again under the locks: another process may have sent the notifications.
            applications = lock_rows(session, TrialApplication, [row.id for row in rows])
            for application in applications.values():
                send_due_notifications(session, dependencies.clock, application, now)
            session.commit()


def send_trial_winner_emails(dependencies: Dependencies) -> None:
    """Send each email between two short transactions, so that no session is held during SMTP."""
    while claim := _claim_winner_email(dependencies):
        application_id, email = claim
        try:
            if email is not None:
                dependencies.mailer.send_email(email)
        except MailDeliveryError as error:
            # The next run continues with the other winners.
            logger.warning("winner_email_failed", application_id=application_id, error=str(error))
            return
        with dependencies.database.create_session.begin() as session:
            session.execute(
                update(TrialApplication).filter_by(id=application_id).values(send_email_at=None)
            )


def _claim_winner_email(dependencies: Dependencies) -> tuple[int, Email | None] | None:
    """Postpone the next due email, which hides it from other processes and plans its retry."""
    now = dependencies.clock.get_now()
    with dependencies.database.create_session.begin() as session:
        application = session.scalar(
            select(TrialApplication)
            .where(TrialApplication.send_email_at <= now)
            .order_by(TrialApplication.send_email_at)
            .limit(1)
            .with_for_update(skip_locked=True)
        )
        if application is None:
            return None
        application.send_email_at = now + EMAIL_RETRY_DELAY
        return application.id, build_winner_email(dependencies.clock, application)
