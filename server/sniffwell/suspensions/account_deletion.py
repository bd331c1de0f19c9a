from sqlalchemy import delete
from sqlalchemy.orm import Session

from sniffwell.audit_log.service import anonymize_member_entries
from sniffwell.suspensions.models import Suspension


def erase_suspension_data(session: Session, user_id: int) -> None:
    session.execute(delete(Suspension).filter_by(user_id=user_id))
    anonymize_member_entries(session, user_id)
