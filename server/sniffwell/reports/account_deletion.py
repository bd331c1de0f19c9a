from collections.abc import Sequence

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from sniffwell.core.clock import Clock
from sniffwell.live_updates.models import LiveUpdateType
from sniffwell.live_updates.service import publish_live_update
from sniffwell.reports.models import Report, ReportStatus
from sniffwell.reports.service import lock_open_reports
from sniffwell.reports.targets import find_target


def list_reported_author_ids(session: Session, reporter_id: int) -> Sequence[int]:
    """Return the users whom the caller of erase_report_data must lock with reporter_id."""
    return session.scalars(
        select(Report.author_id).filter_by(reporter_id=reporter_id, status=ReportStatus.OPEN)
    ).all()


def erase_report_data(session: Session, clock: Clock, user_id: int) -> None:
    """Delete the reports that the member made."""
    open_reports = select(Report).filter_by(reporter_id=user_id, status=ReportStatus.OPEN)
    for report in session.scalars(open_reports).all():
        publish_live_update(session, clock, LiveUpdateType.REPORT_QUEUE, report.id)
        if _is_last_report_on_hidden_content(session, report):
            # An anonymous row keeps the content in the queue until a moderator decides.
            report.reporter_id = report.detail = None
    session.execute(delete(Report).where(Report.reporter_id == user_id))


def delete_reports_on_author(session: Session, clock: Clock, author_id: int) -> None:
    """Delete the reports that quote the locked author's content."""
    statement = select(Report.id).filter_by(author_id=author_id, status=ReportStatus.OPEN)
    for report_id in session.scalars(statement).all():
        publish_live_update(session, clock, LiveUpdateType.REPORT_QUEUE, report_id)
    session.execute(delete(Report).where(Report.author_id == author_id))


def _is_last_report_on_hidden_content(session: Session, report: Report) -> bool:
    target = find_target(session, report.target_type, report.target_id)
    if target is None or not target.is_hidden:
        return False
    return len(lock_open_reports(session, report.target_type, report.target_id)) == 1
