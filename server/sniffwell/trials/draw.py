"""The single draw of an event's winners."""

from collections.abc import Iterator
from itertools import islice
from secrets import SystemRandom

from sqlalchemy import select, update
from sqlalchemy.orm import Session, joinedload

from sniffwell.audit_log.models import AuditAction
from sniffwell.core.clock import Clock
from sniffwell.core.database import get_row, lock_row
from sniffwell.core.error_codes import ErrorCode
from sniffwell.core.errors import ApiError
from sniffwell.trials.audit import record_event_action
from sniffwell.trials.eligibility import find_member_ineligibility_reason, get_sanctions_by_user_id
from sniffwell.trials.errors import TrialStatusError
from sniffwell.trials.models import TrialApplication, TrialEvent
from sniffwell.trials.review_obligations import schedule_review_notifications
from sniffwell.trials.statuses import has_deadline_passed
from sniffwell.users.models import User
from sniffwell.users.service import lock_user_ids

ELIGIBILITY_BATCH_SIZE = 20


def draw_as_moderator(
    session: Session, clock: Clock, moderator_id: int, event_id: int
) -> TrialEvent:
    lock_user_ids(session, [moderator_id, *_list_applicant_ids(session, event_id)])
    event = lock_row(session, TrialEvent, event_id)
    if event.drawn_at is not None:
        raise ApiError(ErrorCode.ALREADY_DECIDED, f"event_id={event.id} is drawn already")
    if not (event.is_published and has_deadline_passed(clock, event)):
        raise TrialStatusError(f"event_id={event.id} is a draft or not past apply_until")
    _draw_winners(session, clock, event)
    record_event_action(
        session,
        clock,
        get_row(session, User, moderator_id),
        AuditAction.TRIAL_WINNERS_DRAWN,
        event,
        before={},
        after={"applicantCount": event.applicant_count, "winnerCount": event.winner_count},
    )
    return event


def draw_unless_drawn(session: Session, clock: Clock, event_id: int) -> None:
    lock_user_ids(session, _list_applicant_ids(session, event_id))
    event = lock_row(session, TrialEvent, event_id)
    if event.drawn_at is None:
        _draw_winners(session, clock, event)


def record_draw(
    session: Session,
    clock: Clock,
    event: TrialEvent,
    application_ids: list[int],
    winners: list[TrialApplication],
) -> None:
    """Store the result, and plan its announcement to every applicant."""
    event.drawn_at = clock.get_now()
    event.winner_count = len(winners)
    session.execute(
        update(TrialApplication)
        .where(TrialApplication.id.in_(application_ids))
        .values(notify_result_at=event.announce_at)
    )
    for winner in winners:
        winner.review_due_at = event.review_due_at
        winner.send_email_at = event.announce_at
        schedule_review_notifications(winner)


def _list_applicant_ids(session: Session, event_id: int) -> list[int]:
    return list(session.scalars(select(TrialApplication.user_id).filter_by(event_id=event_id)))


def _draw_winners(session: Session, clock: Clock, event: TrialEvent) -> None:
    """The first eligible applications of a random order win, so the others need not be read."""
    # Read under the event lock, to include an application that committed at the last instant.
    statement = select(TrialApplication.id).filter_by(event_id=event.id)
    application_ids = list(session.scalars(statement))
    SystemRandom().shuffle(application_ids)
    candidates = _iterate_eligible_applications(session, clock, event, application_ids)
    record_draw(session, clock, event, application_ids, list(islice(candidates, event.slots)))
    session.flush()


def _iterate_eligible_applications(
    session: Session, clock: Clock, event: TrialEvent, application_ids: list[int]
) -> Iterator[TrialApplication]:
    """Yield in the order of application_ids."""
    statement = select(TrialApplication).options(
        joinedload(TrialApplication.user), joinedload(TrialApplication.pet)
    )
    for start_index in range(0, len(application_ids), ELIGIBILITY_BATCH_SIZE):
        batch_ids = application_ids[start_index : start_index + ELIGIBILITY_BATCH_SIZE]
        applications = session.scalars(statement.where(TrialApplication.id.in_(batch_ids))).all()
        user_ids = [application.user_id for application in applications]
        sanctions = get_sanctions_by_user_id(session, clock, event, user_ids)
        for application in sorted(applications, key=lambda item: batch_ids.index(item.id)):
            pets = [application.pet] if application.pet else []
            if not find_member_ineligibility_reason(event, application.user, pets, sanctions):
                yield application
