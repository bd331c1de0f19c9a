"""Account deletion without the app. A refusal renders the form again, with the input kept."""

from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Form
from fastapi.responses import HTMLResponse
from pydantic import ValidationError

from sniffwell.auth.schemas import CodeRequest, CodeVerification
from sniffwell.auth.sign_in_codes import send_code
from sniffwell.core.dependencies import AppDependencies, ClientIp, Dependencies
from sniffwell.core.error_codes import ErrorCode, get_http_status
from sniffwell.core.errors import ApiError
from sniffwell.public_pages.deletion import delete_account_by_code
from sniffwell.public_pages.rendering import render_page

_EMAIL_TEMPLATE = "deletion_email.html"
_CODE_TEMPLATE = "deletion_code.html"

_FormText = Annotated[str, Form()]

router = APIRouter(prefix="/account-deletion", include_in_schema=False)


@router.get("")
def render_deletion_page(dependencies: AppDependencies) -> HTMLResponse:
    return _render_form(dependencies, _EMAIL_TEMPLATE, email="")


@router.post("")
async def request_deletion_code(
    dependencies: AppDependencies, client_ip: ClientIp, email: _FormText = ""
) -> HTMLResponse:
    try:
        await send_code(dependencies, CodeRequest(email=email).email, client_ip)
    except ValidationError:
        return _render_form(dependencies, _EMAIL_TEMPLATE, email, ErrorCode.VALIDATION_FAILED)
    except ApiError as error:
        # A reload reaches the resend limit, and the code that was already sent is still valid.
        template_name = _CODE_TEMPLATE if error.code is ErrorCode.RATE_LIMITED else _EMAIL_TEMPLATE
        return _render_form(dependencies, template_name, email, error.code)
    return _render_form(dependencies, _CODE_TEMPLATE, email)


@router.post("/confirm")
async def confirm_deletion(
    dependencies: AppDependencies,
    email: _FormText = "",
    code: _FormText = "",
    delete_content: Annotated[bool, Form(alias="deleteContent")] = False,
) -> HTMLResponse:
    try:
        verification = CodeVerification(email=email, code=code)
        is_deleted = await dependencies.database.run_transaction(
            lambda session: delete_account_by_code(
                session, dependencies, verification, delete_content=delete_content
            )
        )
    except ValidationError:
        error_code = ErrorCode.INVALID_SIGN_IN_CODE
    except ApiError as error:
        error_code = error.code
    else:
        template_name = "deletion_done.html" if is_deleted else "deletion_no_account.html"
        return render_page(
            dependencies.settings, template_name, email=email, delete_content=delete_content
        )
    return _render_form(dependencies, _CODE_TEMPLATE, email, error_code, delete_content)


def _render_form(
    dependencies: Dependencies,
    template_name: str,
    email: str,
    error_code: ErrorCode | None = None,
    delete_content: bool = False,
) -> HTMLResponse:
    return render_page(
        dependencies.settings,
        template_name,
        get_http_status(error_code) if error_code else HTTPStatus.OK,
        email=email,
        error_code=error_code,
        delete_content=delete_content,
    )
