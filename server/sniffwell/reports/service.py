from collections.abc import Sequence

from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Session

from sniffwell.core.clock import Clock
from sniffwell.core.content import HiddenReason
from sniffwell.core.database import select_for_update
from sniffwell.core.error_codes import ErrorCode
from sniffwell.core.errors import ApiError
from sniffwell.core.models import MAX_SUBJECT_TITLE_LENGTH
from sniffwell.live_updates.models import LiveUpdateType
from sniffwell.live_updates.service import publish_live_update
from sniffwell.reports.hiding import hide_target
from sniffwell.reports.models import Report, ReportStatus, ReportTargetType
from sniffwell.reports.schemas import ReportFields
from sniffwell.reports.targets import lock_target

REPORT_HIDE_THRESHOLD = 3


def create_report(session: Session, clock: Clock, reporter_id: int, fields: ReportFields) -> Report:
    target = lock_target(session, reporter_id, fields.target_type, fields.target_id)
    target_name = f"{fields.target_type} id={fields.target_id}"
    if target.content.author_id == reporter_id:
        raise ApiError(
            ErrorCode.FORBIDDEN, f"reporter_id={reporter_id} is the author of {target_name}"
        )
    if target.is_hidden:
        raise ApiError(ErrorCode.CONTENT_HIDDEN, f"{target_name} is hidden")
    report = Report(
        **dict(fields),
        reporter_id=reporter_id,
        author_id=target.content.author_id,
        subject_id=target.subject_id,
        subject_title=target.subject_title[:MAX_SUBJECT_TITLE_LENGTH],
        reported_text=target.text,
        created_at=clock.get_now(),
    )
    session.add(report)
    try:
        session.flush()
    except IntegrityError:
        raise ApiError(
            ErrorCode.ALREADY_REPORTED, f"reporter_id={reporter_id} has reported {target_name}"
        ) from None
    open_reports = lock_open_reports(session, fields.target_type, fields.target_id)
    if len(open_reports) >= REPORT_HIDE_THRESHOLD:
        hide_target(session, clock, target, HiddenReason.PENDING_MODERATION)
    publish_live_update(session, clock, LiveUpdateType.REPORT_QUEUE, report.id)
    return report


def lock_open_reports(
    session: Session, target_type: ReportTargetType, target_id: int
) -> Sequence[Report]:
    statement = select_for_update(Report).filter_by(
        target_type=target_type, target_id=target_id, status=ReportStatus.OPEN
    )
    return session.scalars(statement).all()
