"""Reading events."""

from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.orm import Session, selectinload

from sniffwell.core.clock import Clock
from sniffwell.core.database import get_row
from sniffwell.core.pagination import fetch_page
from sniffwell.pets.service import list_pets
from sniffwell.trials.applications import check_event_visible, find_application
from sniffwell.trials.eligibility import count_remaining_barred_events, find_ineligibility_reason
from sniffwell.trials.models import TrialApplication, TrialEvent
from sniffwell.trials.responses import (
    build_event_summaries,
    build_moderator_events,
    build_own_application,
)
from sniffwell.trials.schemas import (
    ModeratorTrialEventPage,
    TrialEventDetail,
    TrialEventItem,
    TrialEventPage,
)
from sniffwell.trials.statuses import TrialApplicationStatus, get_announced_status
from sniffwell.users.models import User

_SORT_COLUMNS = (TrialEvent.apply_until, TrialEvent.id)


def get_event(session: Session, event_id: int) -> TrialEvent:
    return get_row(session, TrialEvent, event_id)


def list_events(
    session: Session, clock: Clock, user: User | None, cursor: str | None, *, this_week: bool
) -> TrialEventPage:
    """List the events that have opened, latest deadline first, which puts open ones on top."""
    today = clock.get_today()
    statement = (
        select(TrialEvent)
        .where(TrialEvent.is_published, TrialEvent.week_start <= today)
        .options(selectinload(TrialEvent.product))
    )
    if this_week:
        monday = today - timedelta(days=today.weekday())
        statement = statement.where(TrialEvent.apply_until > clock.get_day_start(monday))
    events, next_cursor = fetch_page(session, statement, _SORT_COLUMNS, cursor)
    statuses = _get_application_statuses(session, clock, user.id, events) if user else {}
    items = [
        TrialEventItem(**dict(summary), application_status=statuses.get(summary.id))
        for summary in build_event_summaries(session, clock, events)
    ]
    return TrialEventPage(items=items, next_cursor=next_cursor)


def list_moderator_events(
    session: Session, clock: Clock, cursor: str | None
) -> ModeratorTrialEventPage:
    statement = select(TrialEvent).options(selectinload(TrialEvent.product))
    events, next_cursor = fetch_page(session, statement, _SORT_COLUMNS, cursor)
    items = build_moderator_events(session, clock, events)
    return ModeratorTrialEventPage(items=items, next_cursor=next_cursor)


def get_event_detail(
    session: Session, clock: Clock, user: User | None, event_id: int
) -> TrialEventDetail:
    event = get_event(session, event_id)
    check_event_visible(clock, event)
    [summary] = build_event_summaries(session, clock, [event])
    pets = list_pets(session, user.id) if user else []
    application = find_application(session, user.id, event.id) if user else None
    barred_event_count = count_remaining_barred_events(session, clock, user.id) if user else 0
    return TrialEventDetail(
        **dict(summary),
        application=build_own_application(clock, application) if application else None,
        ineligibility_reason=find_ineligibility_reason(session, clock, event, user, pets),
        remaining_barred_event_count=barred_event_count,
    )


def _get_application_statuses(
    session: Session, clock: Clock, user_id: int, events: list[TrialEvent]
) -> dict[int, TrialApplicationStatus]:
    statement = select(TrialApplication).where(
        TrialApplication.user_id == user_id,
        TrialApplication.event_id.in_([event.id for event in events]),
    )
    return {
        application.event_id: get_announced_status(clock, application)
        for application in session.scalars(statement)
    }
