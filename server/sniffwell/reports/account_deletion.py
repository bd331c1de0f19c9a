from sqlalchemy import delete
from sqlalchemy.orm import Session

from sniffwell.core.database import select_for_update
from sniffwell.reports.models import Report, ReportStatus
from sniffwell.reports.targets import find_target


def erase_report_data(session: Session, user_id: int, *, delete_content: bool) -> None:
    """Delete the member's reports and, with delete_content, those that quote their content."""
    own_reports = select_for_update(Report).filter_by(reporter_id=user_id).order_by(Report.id)
    for report in session.scalars(own_reports).all():
        if _is_hiding_content(session, report):
            # Without its reports, hidden content would leave the queue and never be decided.
            report.detail = None
        else:
            session.delete(report)
    if delete_content:
        session.execute(delete(Report).where(Report.author_id == user_id))


def _is_hiding_content(session: Session, report: Report) -> bool:
    if report.status is not ReportStatus.OPEN:
        return False
    target = find_target(session, report.target_type, report.target_id)
    return target is not None and target.is_hidden
