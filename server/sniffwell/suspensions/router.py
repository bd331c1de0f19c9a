from fastapi import APIRouter

from sniffwell.auth.dependencies import CurrentUser
from sniffwell.core.dependencies import RequestSession
from sniffwell.suspensions import service
from sniffwell.suspensions.schemas import (
    SuspensionDetail,
)

router = APIRouter(tags=["suspensions"])


@router.get("/me/suspension")
def get_own_suspension(user: CurrentUser, session: RequestSession) -> SuspensionDetail:
    return SuspensionDetail.model_validate(service.get_suspension(session, user.id))
