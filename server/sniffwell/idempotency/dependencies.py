"""Answers a repeated create request with its first result."""

import hashlib
from collections.abc import Callable
from http import HTTPStatus
from typing import Annotated

from fastapi import Depends, Header, Request
from fastapi.responses import JSONResponse
from pydantic import BaseModel, JsonValue

from sniffwell.auth.dependencies import CurrentUser
from sniffwell.core.dependencies import AppClock, RequestSession
from sniffwell.core.error_codes import ErrorCode
from sniffwell.core.errors import ApiError
from sniffwell.idempotency.models import MAX_KEY_LENGTH, IdempotencyRecord
from sniffwell.idempotency.service import find_idempotency_record


class RepeatedRequestError(Exception):
    """Skips the route; replay_response answers in its place."""

    def __init__(self, response_body: dict[str, JsonValue]) -> None:
        self.response_body = response_body


async def replay_response(request: Request, error: RepeatedRequestError) -> JSONResponse:
    return JSONResponse(error.response_body, HTTPStatus.CREATED)


async def hash_request(request: Request) -> str:
    return hashlib.sha256(request.scope["raw_path"] + b"\n" + await request.body()).hexdigest()


def check_idempotency_key(
    user: CurrentUser,
    session: RequestSession,
    clock: AppClock,
    request_hash: Annotated[str, Depends(hash_request)],
    key: Annotated[str | None, Header(alias="Idempotency-Key", max_length=MAX_KEY_LENGTH)] = None,
) -> Callable[[BaseModel], None]:
    # CurrentUser runs a member's writes in sequence, so a parallel repeat finds the first record.
    record = find_idempotency_record(session, user.id, key) if key else None
    if record is not None:
        if record.request_hash != request_hash:
            raise ApiError(
                ErrorCode.IDEMPOTENCY_KEY_REUSED, f"key={key!r} was used for a different request"
            )
        raise RepeatedRequestError(record.response_body)

    def record_response(response: BaseModel) -> None:
        if key:
            session.add(
                IdempotencyRecord(
                    user_id=user.id,
                    key=key,
                    request_hash=request_hash,
                    response_body=response.model_dump(mode="json"),
                    created_at=clock.get_now(),
                )
            )

    return record_response


# A route that answers 201 calls this with its response before it commits.
ResponseRecorder = Annotated[Callable[[BaseModel], None], Depends(check_idempotency_key)]
