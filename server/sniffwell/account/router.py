from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Query

from sniffwell.account import deletion, service
from sniffwell.account.schemas import ProfileFields
from sniffwell.auth.dependencies import ActiveUser, CurrentUser
from sniffwell.core.dependencies import AppDependencies, RequestSession
from sniffwell.users.schemas import Account

router = APIRouter(tags=["account"])


@router.get("/me")
def get_account(user: CurrentUser) -> Account:
    return Account.model_validate(user)


@router.put("/me")
def update_account(body: ProfileFields, user: ActiveUser, session: RequestSession) -> Account:
    updated_user = service.update_account(session, user.id, body)
    session.commit()
    return Account.model_validate(updated_user)


@router.delete("/me", status_code=HTTPStatus.NO_CONTENT)
def delete_account(
    user: CurrentUser,
    session: RequestSession,
    dependencies: AppDependencies,
    delete_content: Annotated[bool, Query(alias="deleteContent")] = False,
) -> None:
    deletion.delete_account(
        session, dependencies.clock, dependencies.settings, user.id, delete_content=delete_content
    )
    session.commit()
