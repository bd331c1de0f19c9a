from sqlalchemy import ColumnElement, func, select
from sqlalchemy.orm import Session, selectinload

from sniffwell.audit_log.models import AuditAction
from sniffwell.audit_log.service import record_moderator_action
from sniffwell.core.clock import Clock
from sniffwell.core.database import get_row, lock_row, select_for_update
from sniffwell.core.error_codes import ErrorCode
from sniffwell.core.errors import ApiError
from sniffwell.core.pagination import fetch_page
from sniffwell.inquiries.models import Inquiry, InquiryStatus
from sniffwell.inquiries.schemas import InquiryFields, InquiryPage
from sniffwell.live_updates.models import LiveUpdateType
from sniffwell.live_updates.service import publish_live_update
from sniffwell.notifications.models import NotificationType
from sniffwell.notifications.service import notify_user
from sniffwell.users.models import User
from sniffwell.users.service import lock_user, lock_users

_IS_OPEN = Inquiry.status == InquiryStatus.OPEN


def create_inquiry(session: Session, clock: Clock, user_id: int, fields: InquiryFields) -> Inquiry:
    inquiry = Inquiry(
        user=lock_user(session, user_id),
        category=fields.category,
        body=fields.body,
        device_info=fields.device_info.model_dump(),
        status=InquiryStatus.OPEN,
        created_at=clock.get_now(),
    )
    session.add(inquiry)
    session.flush()
    publish_live_update(session, clock, LiveUpdateType.INQUIRY_QUEUE, inquiry.id)
    return inquiry


def answer_inquiry(
    session: Session, clock: Clock, moderator_id: int, inquiry_id: int, reply: str
) -> Inquiry:
    member_id = get_row(session, Inquiry, inquiry_id).user_id
    users = lock_users(session, [moderator_id, member_id])
    inquiry = lock_row(session, Inquiry, inquiry_id)
    if inquiry.status is not InquiryStatus.OPEN:
        raise ApiError(
            ErrorCode.ALREADY_DECIDED, f"inquiry_id={inquiry.id} has status={inquiry.status}"
        )
    inquiry.status = InquiryStatus.ANSWERED
    inquiry.reply = reply
    inquiry.answered_at = clock.get_now()
    _record_answer(session, clock, users[moderator_id], inquiry)
    session.flush()
    return inquiry


def list_own_inquiries(session: Session, user_id: int, cursor: str | None) -> InquiryPage:
    return _fetch_inquiries(session, Inquiry.user_id == user_id, cursor, ascending=False)


def list_open_inquiries(session: Session, cursor: str | None) -> InquiryPage:
    return _fetch_inquiries(session, _IS_OPEN, cursor, ascending=True)


def count_open_inquiries(session: Session) -> int:
    return session.scalars(select(func.count()).where(_IS_OPEN)).one()


def delete_inquiries(session: Session, clock: Clock, user_id: int) -> None:
    """Delete the locked member's inquiries, with their replies and device information."""
    for inquiry in session.scalars(select_for_update(Inquiry).filter_by(user_id=user_id)).all():
        if inquiry.status is InquiryStatus.OPEN:
            publish_live_update(session, clock, LiveUpdateType.INQUIRY_QUEUE, inquiry.id)
        session.delete(inquiry)


def _record_answer(session: Session, clock: Clock, moderator: User, inquiry: Inquiry) -> None:
    notify_user(
        session,
        clock,
        inquiry.user,
        NotificationType.INQUIRY_ANSWERED,
        subject_id=inquiry.id,
        subject_title=" ".join(inquiry.body.split()),
    )
    # The audit log outlives the account, so it omits the body and the reply, which can quote it.
    record_moderator_action(
        session,
        clock,
        moderator,
        AuditAction.INQUIRY_ANSWERED,
        subject_id=inquiry.id,
        subject_title=inquiry.category.capitalize(),
        before={"status": InquiryStatus.OPEN},
        after={"status": inquiry.status},
    )
    publish_live_update(session, clock, LiveUpdateType.INQUIRY_QUEUE, inquiry.id)


def _fetch_inquiries(
    session: Session, condition: ColumnElement[bool], cursor: str | None, *, ascending: bool
) -> InquiryPage:
    statement = select(Inquiry).where(condition).options(selectinload(Inquiry.user))
    inquiries, next_cursor = fetch_page(
        session, statement, [Inquiry.id], cursor, ascending=ascending
    )
    return InquiryPage(items=inquiries, next_cursor=next_cursor)
