from http import HTTPStatus

from fastapi import APIRouter

from sniffwell.auth.dependencies import CurrentModerator
from sniffwell.core.dependencies import AppClock, RequestSession
from sniffwell.core.schemas import Id
from sniffwell.dictionary import service
from sniffwell.dictionary.schemas import (
    DictionaryEntryDetail,
    DictionaryEntryFields,
    DictionaryEntryUpdate,
)
from sniffwell.idempotency.dependencies import ResponseRecorder

router = APIRouter(prefix="/moderator", tags=["dictionary"])


@router.post("/dictionary", status_code=HTTPStatus.CREATED)
def create_dictionary_entry(
    body: DictionaryEntryFields,
    moderator: CurrentModerator,
    session: RequestSession,
    clock: AppClock,
    record_response: ResponseRecorder,
) -> DictionaryEntryDetail:
    entry = service.create_entry(session, clock, moderator.id, body)
    response = DictionaryEntryDetail.model_validate(entry)
    record_response(response)
    session.commit()
    return response


@router.put("/dictionary/{id}")
def update_dictionary_entry(
    id: Id,
    body: DictionaryEntryUpdate,
    moderator: CurrentModerator,
    session: RequestSession,
    clock: AppClock,
) -> DictionaryEntryDetail:
    entry = service.update_entry(session, clock, moderator.id, id, body)
    session.commit()
    return DictionaryEntryDetail.model_validate(entry)
