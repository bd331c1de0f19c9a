from fastapi import APIRouter

from sniffwell.auth.dependencies import CurrentModerator
from sniffwell.core.database import get_row
from sniffwell.core.dependencies import AppClock, RequestSession
from sniffwell.core.pagination import CursorParameter
from sniffwell.core.schemas import Id
from sniffwell.inquiries import service
from sniffwell.inquiries.models import Inquiry
from sniffwell.inquiries.schemas import InquiryDetail, InquiryPage, InquiryReplyFields

router = APIRouter(prefix="/moderator/inquiries", tags=["inquiries"])


@router.get("")
def list_inquiry_queue(
    moderator: CurrentModerator, session: RequestSession, cursor: CursorParameter = None
) -> InquiryPage:
    return service.list_open_inquiries(session, cursor)


@router.get("/{id}")
def get_inquiry(id: Id, moderator: CurrentModerator, session: RequestSession) -> InquiryDetail:
    return InquiryDetail.model_validate(get_row(session, Inquiry, id))


@router.post("/{id}/reply")
def answer_inquiry(
    id: Id,
    body: InquiryReplyFields,
    moderator: CurrentModerator,
    session: RequestSession,
    clock: AppClock,
) -> InquiryDetail:
    inquiry = service.answer_inquiry(session, clock, moderator.id, id, body.reply)
    session.commit()
    return InquiryDetail.model_validate(inquiry)
