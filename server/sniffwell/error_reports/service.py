from sqlalchemy import func, select
from sqlalchemy.orm import Session

from sniffwell.core.clock import Clock
from sniffwell.core.pagination import fetch_page
from sniffwell.error_reports.models import ErrorReport
from sniffwell.error_reports.schemas import (
    ErrorReportDetail,
    ErrorReportFields,
    ErrorReportGroup,
    ErrorReportGroupPage,
)


def create_error_report(session: Session, clock: Clock, fields: ErrorReportFields) -> None:
    session.add(
        ErrorReport(
            source=fields.source,
            message=fields.message,
            stack=fields.stack,
            device_info=fields.device_info.model_dump(),
            created_at=clock.get_now(),
        )
    )


def list_error_report_groups(session: Session, cursor: str | None) -> ErrorReportGroupPage:
    """Return one group per message, the most recently reported first."""
    latest_ids = select(func.max(ErrorReport.id)).group_by(ErrorReport.message)
    latest_reports, next_cursor = fetch_page(
        session, select(ErrorReport).where(ErrorReport.id.in_(latest_ids)), [ErrorReport.id], cursor
    )
    counts_by_message = _count_reports(session, [report.message for report in latest_reports])
    groups = [
        ErrorReportGroup(
            id=report.id,
            message=report.message,
            report_count=counts_by_message.get(report.message, 0),
            latest_report=ErrorReportDetail.model_validate(report),
        )
        for report in latest_reports
    ]
    return ErrorReportGroupPage(items=groups, next_cursor=next_cursor)


def _count_reports(session: Session, messages: list[str]) -> dict[str, int]:
    statement = (
        select(ErrorReport.message, func.count())
        .where(ErrorReport.message.in_(messages))
        .group_by(ErrorReport.message)
    )
    return dict(session.execute(statement).all())
