from datetime import datetime
from typing import Annotated

from pydantic import AfterValidator, EmailStr

from sniffwell.core.schemas import Id, ResponseModel
from sniffwell.users.models import Role

EmailAddress = Annotated[EmailStr, AfterValidator(str.lower)]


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
