from datetime import datetime
from typing import Annotated

from pydantic import AfterValidator, EmailStr

from sniffwell.core.schemas import Id, ResponseModel
from sniffwell.users.models import Role


def _normalize_email(email: str) -> str:
    # A mail header would decode it into a different address, or into a line break.
    if "=?" in email:
        raise ValueError("email contains an RFC 2047 encoded word")
    return email.lower()


EmailAddress = Annotated[EmailStr, AfterValidator(_normalize_email)]


class UserSummary(ResponseModel):
    """What anyone may see of a member. nickname is null once the account is deleted."""

    id: Id
    nickname: str | None
    photo_url: str | None


class Account(ResponseModel):
    """What only the member sees."""

    id: Id
    email: str
    nickname: str
    photo_url: str | None
    role: Role
    point_balance: int
    suspended: bool
    created_at: datetime
