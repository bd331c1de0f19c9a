from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Query

from sniffwell.auth.dependencies import ActiveUser, CurrentUser, OptionalUser
from sniffwell.core.dependencies import AppClock, RequestSession
from sniffwell.core.pagination import CursorParameter
from sniffwell.core.schemas import Id
from sniffwell.idempotency.dependencies import ResponseRecorder
from sniffwell.trials import applications, delivery, events
from sniffwell.trials.responses import build_own_application
from sniffwell.trials.schemas import (
    DeliveryAddressFields,
    TrialApplicationDetail,
    TrialApplicationFields,
    TrialApplicationPage,
    TrialEventDetail,
    TrialEventPage,
    TrialMemberStatus,
)

router = APIRouter(tags=["trials"])


@router.get("/trials")
def list_trial_events(
    user: OptionalUser,
    session: RequestSession,
    clock: AppClock,
    cursor: CursorParameter = None,
    this_week: Annotated[bool, Query(alias="thisWeek")] = False,
) -> TrialEventPage:
    return events.list_events(session, clock, user, cursor, this_week=this_week)


@router.get("/trials/{id}")
def get_trial_event(
    id: Id, user: OptionalUser, session: RequestSession, clock: AppClock
) -> TrialEventDetail:
    return events.get_event_detail(session, clock, user, id)


@router.post("/trials/{id}/apply", status_code=HTTPStatus.CREATED)
def create_trial_application(
    id: Id,
    body: TrialApplicationFields,
    user: ActiveUser,
    session: RequestSession,
    clock: AppClock,
    record_response: ResponseRecorder,
) -> TrialApplicationDetail:
    application = applications.create_application(session, clock, user.id, id, body)
    response = build_own_application(clock, application)
    record_response(response)
    session.commit()
    return response


@router.delete("/trials/{id}/application", status_code=HTTPStatus.NO_CONTENT)
def withdraw_trial_application(
    id: Id, user: CurrentUser, session: RequestSession, clock: AppClock
) -> None:
    applications.withdraw_application(session, clock, user.id, id)
    session.commit()


@router.get("/trial-applications")
def list_trial_applications(
    user: CurrentUser, session: RequestSession, clock: AppClock, cursor: CursorParameter = None
) -> TrialApplicationPage:
    return applications.list_own_applications(session, clock, user.id, cursor)


@router.put("/trial-applications/{id}/delivery-address")
def save_delivery_address(
    id: Id, body: DeliveryAddressFields, user: ActiveUser, session: RequestSession, clock: AppClock
) -> TrialApplicationDetail:
    application = delivery.save_delivery_address(session, clock, user.id, id, body)
    session.commit()
    return build_own_application(clock, application)


@router.get("/me/trial-status")
def get_trial_member_status(
    user: CurrentUser, session: RequestSession, clock: AppClock
) -> TrialMemberStatus:
    return applications.get_member_status(session, clock, user.id)
