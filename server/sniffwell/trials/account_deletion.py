from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from sniffwell.core.database import lock_rows
from sniffwell.trials.applications import delete_application
from sniffwell.trials.models import TrialApplication, TrialEvent, TrialExclusion


def erase_trial_data(session: Session, user_id: int) -> None:
    """Delete the locked user's applications. One that a review refers to is anonymized instead."""
    applications = session.scalars(select(TrialApplication).filter_by(user_id=user_id)).all()
    events = lock_rows(session, TrialEvent, [application.event_id for application in applications])
    for application in applications:
        if application.reviewed_at is None:
            delete_application(session, events[application.event_id], application)
        else:
            application.message = application.delivery_address = None
    session.execute(delete(TrialExclusion).filter_by(user_id=user_id))
    session.flush()
