from sniffwell.core.error_codes import ErrorCode
from sniffwell.core.schemas import ResponseModel


class FieldError(ResponseModel):
    field: str
    message: str


class ErrorResponse(ResponseModel):
    code: ErrorCode
    message: str
    field_errors: list[FieldError]


class ApiError(Exception):
    """A refusal that reaches the client as an ErrorResponse. The transaction is rolled back."""

    def __init__(self, code: ErrorCode, message: str, *, field: str | None = None) -> None:
        """field is the camelCase name of the request field that caused the error, if any."""
        super().__init__(message)
        self.code = code
        self.message = message
        self.field_errors = [FieldError(field=field, message=message)] if field else []
        self.headers: dict[str, str] = {}


class NotFoundError(ApiError):
    def __init__(self, resource_name: str, resource_id: int | str) -> None:
        super().__init__(ErrorCode.NOT_FOUND, f"{resource_name} id={resource_id} not found")


class InvalidFieldError(ApiError):
    def __init__(self, field: str, message: str) -> None:
        super().__init__(ErrorCode.VALIDATION_FAILED, message, field=field)
