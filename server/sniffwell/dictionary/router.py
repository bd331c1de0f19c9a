import hashlib
from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Header, Response

from sniffwell.core.dependencies import RequestSession
from sniffwell.dictionary import service
from sniffwell.dictionary.schemas import (
    DictionaryEntryList,
)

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
