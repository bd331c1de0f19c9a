from collections.abc import Sequence

from sqlalchemy import select
from sqlalchemy.orm import Session

from sniffwell.core.clock import Clock
from sniffwell.products.responses import build_product_summary
from sniffwell.trials.delivery import is_delivery_period
from sniffwell.trials.models import TrialApplication, TrialEvent
from sniffwell.trials.schemas import (
    ModeratorTrialEvent,
    TrialApplicant,
    TrialApplicationDetail,
    TrialEventSummary,
)
from sniffwell.trials.statuses import (
    TrialApplicationStatus,
    build_selected_condition,
    get_announced_status,
    get_application_status,
    get_event_status,
)


def build_event_summaries(
    session: Session, clock: Clock, events: Sequence[TrialEvent]
) -> list[TrialEventSummary]:
    pending_statement = select(TrialApplication.event_id).where(
        TrialApplication.event_id.in_([event.id for event in events]),
        build_selected_condition(clock.get_now()),
    )
    pending_event_ids = set(session.scalars(pending_statement.distinct()))
    return [
        TrialEventSummary(
            id=event.id,
            product_id=event.product_id,
            product=build_product_summary(event.product),
            title=event.title,
            conditions=event.conditions,
            status=get_event_status(clock, event, has_pending_review=event.id in pending_event_ids),
            slots=event.slots,
            applicant_count=event.applicant_count,
            week_start=event.week_start,
            apply_until=event.apply_until,
            announce_at=event.announce_at,
            review_due_days=event.review_due_days,
            review_due_at=event.review_due_at,
        )
        for event in events
    ]


def build_moderator_events(
    session: Session, clock: Clock, events: Sequence[TrialEvent]
) -> list[ModeratorTrialEvent]:
    summaries = build_event_summaries(session, clock, events)
    return [
        ModeratorTrialEvent(**dict(summary), version=event.version, winner_count=event.winner_count)
        for event, summary in zip(events, summaries, strict=True)
    ]


def build_moderator_event(session: Session, clock: Clock, event: TrialEvent) -> ModeratorTrialEvent:
    return build_moderator_events(session, clock, [event])[0]


def build_own_application(clock: Clock, application: TrialApplication) -> TrialApplicationDetail:
    return _build_application_detail(clock, application, get_announced_status(clock, application))


def build_applicant(clock: Clock, application: TrialApplication) -> TrialApplicant:
    status = get_application_status(clock, application)
    return TrialApplicant(
        **dict(_build_application_detail(clock, application, status)),
        user=application.user,
        breed_name=application.pet.breed.name if application.pet else None,
    )


def _build_application_detail(
    clock: Clock, application: TrialApplication, status: TrialApplicationStatus
) -> TrialApplicationDetail:
    # A due date would reveal a result that is not announced yet.
    shows_result = status is not TrialApplicationStatus.APPLIED
    accepts_address = is_delivery_period(clock, application)
    return TrialApplicationDetail(
        id=application.id,
        event_id=application.event_id,
        pet_id=application.pet_id,
        pet_name=application.pet.name if application.pet else None,
        message=application.message,
        status=status,
        created_at=application.created_at,
        review_due_at=application.review_due_at if shows_result else None,
        reviewed_at=application.reviewed_at,
        accepts_delivery_address=accepts_address,
        delivery_address=application.delivery_address if accepts_address else None,
    )
