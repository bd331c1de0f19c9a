from sqlalchemy import func, select
from sqlalchemy.orm import Session, joinedload, selectinload

from sniffwell.core.clock import Clock
from sniffwell.core.database import lock_row
from sniffwell.core.error_codes import ErrorCode
from sniffwell.core.errors import ApiError, NotFoundError
from sniffwell.core.pagination import fetch_page
from sniffwell.pets.models import Pet
from sniffwell.pets.service import get_own_pet
from sniffwell.trials.eligibility import (
    IneligibilityReason,
    count_remaining_barred_events,
    find_ineligibility_reason,
)
from sniffwell.trials.errors import IneligibleError
from sniffwell.trials.models import TrialApplication, TrialEvent
from sniffwell.trials.responses import build_applicant, build_event_summaries, build_own_application
from sniffwell.trials.schemas import (
    TrialApplicantPage,
    TrialApplicationFields,
    TrialApplicationItem,
    TrialApplicationPage,
    TrialMemberStatus,
)
from sniffwell.trials.statuses import build_selected_condition, has_deadline_passed, has_opened
from sniffwell.users.service import lock_user


def check_event_visible(clock: Clock, event: TrialEvent) -> None:
    """Report an event that has not opened as missing."""
    if not has_opened(clock, event):
        raise NotFoundError("TrialEvent", event.id)


def find_application(session: Session, user_id: int, event_id: int) -> TrialApplication | None:
    return session.scalar(select(TrialApplication).filter_by(user_id=user_id, event_id=event_id))


def create_application(
    session: Session, clock: Clock, user_id: int, event_id: int, fields: TrialApplicationFields
) -> TrialApplication:
    user = lock_user(session, user_id)
    event = lock_row(session, TrialEvent, event_id)
    check_event_visible(clock, event)
    pet = get_own_pet(session, user.id, fields.pet_id)
    if reason := find_ineligibility_reason(session, clock, event, user, [pet]):
        raise IneligibleError(event.id, reason)
    if find_application(session, user.id, event.id):
        raise ApiError(
            ErrorCode.ALREADY_APPLIED, f"user_id={user.id} has applied to event_id={event.id}"
        )
    application = TrialApplication(
        event=event, user=user, pet=pet, message=fields.message, created_at=clock.get_now()
    )
    session.add(application)
    event.applicant_count += 1
    session.flush()
    return application


def withdraw_application(session: Session, clock: Clock, user_id: int, event_id: int) -> None:
    """Delete the member's application. A second call changes nothing."""
    lock_user(session, user_id)
    event = lock_row(session, TrialEvent, event_id)
    check_event_visible(clock, event)
    if has_deadline_passed(clock, event):
        raise IneligibleError(event.id, IneligibilityReason.CLOSED)
    if application := find_application(session, user_id, event.id):
        delete_application(session, event, application)


def list_own_applications(
    session: Session, clock: Clock, user_id: int, cursor: str | None
) -> TrialApplicationPage:
    statement = (
        select(TrialApplication)
        .where(TrialApplication.user_id == user_id)
        .options(
            selectinload(TrialApplication.event).joinedload(TrialEvent.product),
            joinedload(TrialApplication.pet),
            joinedload(TrialApplication.delivery_address),
        )
    )
    applications, next_cursor = fetch_page(session, statement, [TrialApplication.id], cursor)
    events = [application.event for application in applications]
    summaries = build_event_summaries(session, clock, events)
    items = [
        TrialApplicationItem(**dict(build_own_application(clock, application)), event=summary)
        for application, summary in zip(applications, summaries, strict=True)
    ]
    return TrialApplicationPage(items=items, next_cursor=next_cursor)


def list_applicants(
    session: Session, clock: Clock, event: TrialEvent, cursor: str | None, *, winners_only: bool
) -> TrialApplicantPage:
    statement = (
        select(TrialApplication)
        .where(TrialApplication.event_id == event.id)
        .options(
            joinedload(TrialApplication.user),
            joinedload(TrialApplication.pet).joinedload(Pet.breed),
            joinedload(TrialApplication.delivery_address),
        )
    )
    if winners_only:
        statement = statement.where(TrialApplication.review_due_at.is_not(None))
    applications, next_cursor = fetch_page(
        session, statement, [TrialApplication.id], cursor, ascending=True
    )
    items = [build_applicant(clock, application) for application in applications]
    return TrialApplicantPage(items=items, next_cursor=next_cursor)


def get_member_status(session: Session, clock: Clock, user_id: int) -> TrialMemberStatus:
    now = clock.get_now()
    next_review_due_at = session.scalar(
        select(func.min(TrialApplication.review_due_at))
        .join(TrialApplication.event)
        .where(
            TrialApplication.user_id == user_id,
            TrialEvent.announce_at <= now,
            build_selected_condition(now),
        )
    )
    return TrialMemberStatus(
        next_review_due_at=next_review_due_at,
        remaining_barred_event_count=count_remaining_barred_events(session, clock, user_id),
    )


def delete_application(session: Session, event: TrialEvent, application: TrialApplication) -> None:
    session.delete(application)
    # After the draw, applicant_count records how many took part in it.
    if event.drawn_at is None:
        event.applicant_count -= 1
