"""A moderator's edits of events, with their audit entries."""

from calendar import MONDAY

from sqlalchemy.orm import Session

from sniffwell.audit_log.models import AuditAction
from sniffwell.core.clock import Clock
from sniffwell.core.database import lock_row
from sniffwell.core.errors import InvalidFieldError
from sniffwell.core.versions import check_version
from sniffwell.products.service import get_product
from sniffwell.trials.audit import record_event_action
from sniffwell.trials.errors import TrialStatusError
from sniffwell.trials.models import TrialEvent
from sniffwell.trials.schemas import TrialEventFields, TrialEventUpdate
from sniffwell.trials.statuses import has_deadline_passed, has_opened
from sniffwell.users.service import lock_user


def create_event(
    session: Session, clock: Clock, moderator_id: int, fields: TrialEventFields
) -> TrialEvent:
    """Create a draft."""
    moderator = lock_user(session, moderator_id)
    event = TrialEvent()
    _save_fields(session, clock, event, fields)
    action = AuditAction.TRIAL_EVENT_CREATED
    record_event_action(session, clock, moderator, action, event, {}, _build_snapshot(event))
    return event


def update_event(
    session: Session, clock: Clock, moderator_id: int, event_id: int, update: TrialEventUpdate
) -> TrialEvent:
    moderator = lock_user(session, moderator_id)
    event = lock_row(session, TrialEvent, event_id)
    check_version(event, update.version)
    if event.is_published:
        _check_published_edit(clock, event, update)
    before = _build_snapshot(event)
    event.version += 1
    _save_fields(session, clock, event, update)
    action = AuditAction.TRIAL_EVENT_UPDATED
    record_event_action(session, clock, moderator, action, event, before, _build_snapshot(event))
    return event


def publish_event(
    session: Session, clock: Clock, moderator_id: int, event_id: int, version: int
) -> TrialEvent:
    moderator = lock_user(session, moderator_id)
    event = lock_row(session, TrialEvent, event_id)
    check_version(event, version)
    if event.is_published:
        raise TrialStatusError(f"event_id={event.id} is published already")
    _check_deadline_in_future(clock, TrialEventFields.read_fields(event))
    event.is_published = True
    event.version += 1
    record_event_action(
        session,
        clock,
        moderator,
        AuditAction.TRIAL_EVENT_PUBLISHED,
        event,
        before={"isPublished": False},
        after={"isPublished": True},
    )
    session.flush()
    return event


def delete_event(session: Session, clock: Clock, moderator_id: int, event_id: int) -> None:
    """Delete an event to which nobody has applied, until its deadline has passed."""
    moderator = lock_user(session, moderator_id)
    event = lock_row(session, TrialEvent, event_id)
    # An elapsed event counts towards bars, so its deletion would prolong them.
    if event.applicant_count > 0 or (event.is_published and has_deadline_passed(clock, event)):
        raise TrialStatusError(f"event_id={event.id} has applicants or is past apply_until")
    action = AuditAction.TRIAL_EVENT_DELETED
    record_event_action(session, clock, moderator, action, event, _build_snapshot(event), {})
    session.delete(event)


def _check_published_edit(clock: Clock, event: TrialEvent, fields: TrialEventFields) -> None:
    if has_deadline_passed(clock, event):
        raise TrialStatusError(f"event_id={event.id} is past apply_until={event.apply_until}")
    _check_deadline_in_future(clock, fields)
    if has_opened(clock, event) and fields.product_id != event.product_id:
        raise InvalidFieldError("productId", "product_id of an open event cannot change")
    if has_opened(clock, event) and fields.week_start != event.week_start:
        raise InvalidFieldError("weekStart", "week_start of an open event cannot change")


def _check_deadline_in_future(clock: Clock, fields: TrialEventFields) -> None:
    if fields.apply_until <= clock.get_now():
        raise InvalidFieldError("applyUntil", f"apply_until={fields.apply_until} has passed")


def _check_schedule(clock: Clock, fields: TrialEventFields) -> None:
    if fields.week_start.weekday() != MONDAY:
        raise InvalidFieldError("weekStart", f"week_start={fields.week_start} is not a Monday")
    if fields.apply_until <= clock.get_day_start(fields.week_start):
        raise InvalidFieldError(
            "applyUntil", f"apply_until={fields.apply_until} is not after week_start"
        )
    if fields.announce_at <= fields.apply_until:
        raise InvalidFieldError(
            "announceAt", f"announce_at={fields.announce_at} is not after apply_until"
        )


def _build_snapshot(event: TrialEvent) -> dict[str, object]:
    fields = TrialEventFields.read_fields(event)
    return {**fields.model_dump(mode="json"), "productName": event.product.full_name}


def _save_fields(
    session: Session, clock: Clock, event: TrialEvent, fields: TrialEventFields
) -> None:
    _check_schedule(clock, fields)
    event.product = get_product(session, fields.product_id)
    event.title = fields.title
    event.conditions = fields.conditions
    event.slots = fields.slots
    event.week_start = fields.week_start
    event.apply_until = fields.apply_until
    event.announce_at = fields.announce_at
    event.review_due_days = fields.review_due_days
    session.add(event)
    session.flush()
