import hashlib
from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Header, Response

from sniffwell.auth.dependencies import CurrentModerator
from sniffwell.core.dependencies import AppClock, RequestSession
from sniffwell.core.schemas import Id
from sniffwell.dictionary import service
from sniffwell.dictionary.schemas import (
    DictionaryEntryDetail,
    DictionaryEntryFields,
    DictionaryEntryList,
    DictionaryEntryUpdate,
)
from sniffwell.idempotency.dependencies import ResponseRecorder

router = APIRouter(tags=["dictionary"])


@router.get("/dictionary", response_model=DictionaryEntryList)
def list_dictionary_entries(
    session: RequestSession, if_none_match: Annotated[str, Header(alias="If-None-Match")] = ""
) -> Response:
    """Return every entry, ordered by name, or 304 when If-None-Match has the current ETag."""
    body = DictionaryEntryList(items=service.list_entries(session)).model_dump_json().encode()
    etag = f'"{hashlib.sha256(body).hexdigest()}"'
    # no-cache makes every HTTP cache revalidate, so a corrected verdict is never served stale.
    headers = {"ETag": etag, "Cache-Control": "no-cache"}
    # The header can list several tags, and a compressing proxy prefixes a tag with W/.
    if etag in if_none_match:
        return Response(status_code=HTTPStatus.NOT_MODIFIED, headers=headers)
    return Response(body, headers=headers, media_type="application/json")


@router.post("/moderator/dictionary", status_code=HTTPStatus.CREATED)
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


@router.put("/moderator/dictionary/{id}")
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
