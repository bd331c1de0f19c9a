from http import HTTPStatus

from fastapi import APIRouter

from sniffwell.auth.dependencies import CurrentUser
from sniffwell.core.dependencies import AppClock, AppDependencies, RequestSession
from sniffwell.core.pagination import CursorParameter
from sniffwell.idempotency.dependencies import ResponseRecorder
from sniffwell.inquiries import service
from sniffwell.inquiries.schemas import InquiryDetail, InquiryFields, InquiryPage, SupportContact

router = APIRouter(tags=["inquiries"])


@router.get("/inquiries")
def list_own_inquiries(
    user: CurrentUser, session: RequestSession, cursor: CursorParameter = None
) -> InquiryPage:
    return service.list_own_inquiries(session, user.id, cursor)


# CurrentUser, not ActiveUser: an inquiry is how a suspended member appeals.
@router.post("/inquiries", status_code=HTTPStatus.CREATED)
def create_inquiry(
    body: InquiryFields,
    user: CurrentUser,
    session: RequestSession,
    clock: AppClock,
    record_response: ResponseRecorder,
) -> InquiryDetail:
    response = InquiryDetail.model_validate(service.create_inquiry(session, clock, user.id, body))
    record_response(response)
    session.commit()
    return response


@router.get("/support-contact")
def get_support_contact(dependencies: AppDependencies) -> SupportContact:
    return SupportContact(email=dependencies.settings.support_email)
