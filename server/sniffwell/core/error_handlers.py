"""Converts every exception into the API's error body."""

import json
from collections.abc import Mapping
from http import HTTPStatus

import structlog
from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from pydantic import ValidationError
from sqlalchemy.exc import DBAPIError, InterfaceError, InternalError, OperationalError
from starlette.exceptions import HTTPException

from sniffwell.core.error_codes import ErrorCode, get_http_status
from sniffwell.core.errors import ApiError, ErrorResponse, FieldError

# A body of the maximum size can hold 100,000 invalid list items.
MAX_FIELD_ERROR_COUNT = 50

logger = structlog.get_logger()

_CODE_BY_HTTP_STATUS: dict[int, ErrorCode] = {
    HTTPStatus.NOT_FOUND: ErrorCode.NOT_FOUND,
    HTTPStatus.METHOD_NOT_ALLOWED: ErrorCode.METHOD_NOT_ALLOWED,
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: ErrorCode.BODY_TOO_LARGE,
}


def build_error_response(
    code: ErrorCode,
    message: str,
    field_errors: list[FieldError] | None = None,
    headers: Mapping[str, str] | None = None,
) -> Response:
    body = ErrorResponse(code=code, message=message, field_errors=field_errors or [])
    # json.dumps escapes the lone surrogates that a rejected input can bring into the message.
    content = json.dumps(body.model_dump())
    return Response(content, get_http_status(code), headers, media_type="application/json")


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(request: Request, error: ApiError) -> Response:
        return build_error_response(error.code, error.message, error.field_errors, error.headers)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(request: Request, error: RequestValidationError) -> Response:
        field_errors = [
            FieldError(field=".".join(map(str, issue["loc"][1:])), message=issue["msg"])
            for issue in error.errors()[:MAX_FIELD_ERROR_COUNT]
        ]
        return build_error_response(ErrorCode.VALIDATION_FAILED, "invalid request", field_errors)

    @app.exception_handler(HTTPException)
    async def handle_http_error(request: Request, error: HTTPException) -> Response:
        code = _CODE_BY_HTTP_STATUS.get(error.status_code, ErrorCode.BAD_REQUEST)
        return build_error_response(code, error.detail, headers=error.headers)

    @app.exception_handler(InterfaceError)
    @app.exception_handler(InternalError)
    @app.exception_handler(OperationalError)
    async def handle_database_error(request: Request, error: DBAPIError) -> Response:
        logger.error("database_unavailable", cause=str(error.orig), statement=error.statement)
        return build_error_response(ErrorCode.SERVICE_UNAVAILABLE, "database unavailable")

    # Pydantic replaces an exception from a lazy relationship load with its own.
    @app.exception_handler(ValidationError)
    async def handle_lazy_load_error(request: Request, error: ValidationError) -> Response:
        issue = error.errors()[0]
        if issue["type"] != "get_attribute_error" or "(pymysql.err." not in issue["msg"]:
            raise error
        logger.error("database_unavailable", cause=issue["msg"])
        return build_error_response(ErrorCode.SERVICE_UNAVAILABLE, "database unavailable")

    # Starlette raises the exception again after this handler, and uvicorn logs it.
    @app.exception_handler(Exception)
    async def handle_unexpected_error(request: Request, error: Exception) -> Response:
        return build_error_response(ErrorCode.INTERNAL_ERROR, "internal server error")
