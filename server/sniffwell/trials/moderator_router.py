from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Query

from sniffwell.auth.dependencies import CurrentModerator
from sniffwell.core.dependencies import AppClock, RequestSession
from sniffwell.core.pagination import CursorParameter
from sniffwell.core.schemas import Id
from sniffwell.idempotency.dependencies import ResponseRecorder
from sniffwell.trials import applications, draw, editing, events, extensions
from sniffwell.trials.responses import build_applicant, build_moderator_event
from sniffwell.trials.schemas import (
    DueDateExtension,
    ModeratorTrialEvent,
    ModeratorTrialEventPage,
    TrialApplicant,
    TrialApplicantPage,
    TrialEventFields,
    TrialEventUpdate,
    TrialEventVersion,
)

router = APIRouter(prefix="/moderator", tags=["trials"])


@router.get("/trials")
def list_moderator_trial_events(
    moderator: CurrentModerator,
    session: RequestSession,
    clock: AppClock,
    cursor: CursorParameter = None,
) -> ModeratorTrialEventPage:
    return events.list_moderator_events(session, clock, cursor)


@router.post("/trials", status_code=HTTPStatus.CREATED)
def create_trial_event(
    body: TrialEventFields,
    moderator: CurrentModerator,
    session: RequestSession,
    clock: AppClock,
    record_response: ResponseRecorder,
) -> ModeratorTrialEvent:
    event = editing.create_event(session, clock, moderator.id, body)
    response = build_moderator_event(session, clock, event)
    record_response(response)
    session.commit()
    return response


@router.get("/trials/{id}")
def get_moderator_trial_event(
    id: Id, moderator: CurrentModerator, session: RequestSession, clock: AppClock
) -> ModeratorTrialEvent:
    return build_moderator_event(session, clock, events.get_event(session, id))


@router.put("/trials/{id}")
def update_trial_event(
    id: Id,
    body: TrialEventUpdate,
    moderator: CurrentModerator,
    session: RequestSession,
    clock: AppClock,
) -> ModeratorTrialEvent:
    event = editing.update_event(session, clock, moderator.id, id, body)
    session.commit()
    return build_moderator_event(session, clock, event)


@router.delete("/trials/{id}", status_code=HTTPStatus.NO_CONTENT)
def delete_trial_event(
    id: Id, moderator: CurrentModerator, session: RequestSession, clock: AppClock
) -> None:
    editing.delete_event(session, clock, moderator.id, id)
    session.commit()


@router.post("/trials/{id}/publish")
def publish_trial_event(
    id: Id,
    body: TrialEventVersion,
    moderator: CurrentModerator,
    session: RequestSession,
    clock: AppClock,
) -> ModeratorTrialEvent:
    event = editing.publish_event(session, clock, moderator.id, id, body.version)
    session.commit()
    return build_moderator_event(session, clock, event)


@router.post("/trials/{id}/draw")
def draw_trial_winners(
    id: Id, moderator: CurrentModerator, session: RequestSession, clock: AppClock
) -> ModeratorTrialEvent:
    event = draw.draw_as_moderator(session, clock, moderator.id, id)
    session.commit()
    return build_moderator_event(session, clock, event)


@router.get("/trials/{id}/applications")
def list_trial_applicants(
    id: Id,
    moderator: CurrentModerator,
    session: RequestSession,
    clock: AppClock,
    cursor: CursorParameter = None,
    winners_only: Annotated[bool, Query(alias="winnersOnly")] = False,
) -> TrialApplicantPage:
    event = events.get_event(session, id)
    return applications.list_applicants(session, clock, event, cursor, winners_only=winners_only)


@router.post("/trial-applications/{id}/extend")
def extend_trial_due_date(
    id: Id,
    body: DueDateExtension,
    moderator: CurrentModerator,
    session: RequestSession,
    clock: AppClock,
) -> TrialApplicant:
    application = extensions.extend_due_date(session, clock, moderator.id, id, body)
    session.commit()
    return build_applicant(clock, application)
