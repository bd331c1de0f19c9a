from typing import Annotated

from pydantic import StringConstraints

from sniffwell.core.schemas import RequestModel, ResponseModel
from sniffwell.users.schemas import Account, EmailAddress


class CodeRequest(RequestModel):
    email: EmailAddress


class CodeRequestResult(ResponseModel):
    expires_in_seconds: int
    resend_after_seconds: int


class CodeVerification(RequestModel):
    email: EmailAddress
    code: Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[0-9]{6}$")]


class SignInResult(ResponseModel):
    token: str
    user: Account
    is_new_user: bool
