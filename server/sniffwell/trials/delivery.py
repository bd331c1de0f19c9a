"""Winners' delivery addresses, which exist from the announcement to the review due date."""

from sqlalchemy.orm import Session

from sniffwell.core.clock import Clock
from sniffwell.core.errors import NotFoundError
from sniffwell.trials.errors import TrialStatusError
from sniffwell.trials.models import DeliveryAddress, TrialApplication
from sniffwell.trials.schemas import DeliveryAddressFields
from sniffwell.trials.statuses import is_announced
from sniffwell.users.service import lock_user


def is_delivery_period(clock: Clock, application: TrialApplication) -> bool:
    return (
        application.review_due_at is not None
        and is_announced(clock, application.event)
        and clock.get_now() <= application.review_due_at
    )


def save_delivery_address(
    session: Session, clock: Clock, user_id: int, application_id: int, fields: DeliveryAddressFields
) -> TrialApplication:
    lock_user(session, user_id)
    application = session.get(TrialApplication, application_id)
    if application is None or application.user_id != user_id:
        raise NotFoundError("TrialApplication", application_id)
    if not is_delivery_period(clock, application):
        raise TrialStatusError(f"application_id={application_id} accepts no delivery address")
    application.delivery_address = session.merge(
        DeliveryAddress(application_id=application.id, **dict(fields))
    )
    session.flush()
    return application
