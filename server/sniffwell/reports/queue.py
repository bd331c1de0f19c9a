"""The moderators' queue: one item per target, represented by its oldest open report."""

from collections.abc import Sequence

from sqlalchemy import ColumnElement, and_, exists, func, select
from sqlalchemy.orm import Session, aliased, joinedload

from sniffwell.core.pagination import fetch_page
from sniffwell.reports.models import Report, ReportStatus, ReportTargetType
from sniffwell.reports.schemas import ReportQueueItem, ReportQueuePage
from sniffwell.reports.targets import Target, load_targets


def count_report_queue(session: Session) -> int:
    return session.scalars(select(func.count(Report.id)).where(_build_queue_condition())).one()


def list_report_queue(session: Session, cursor: str | None) -> ReportQueuePage:
    statement = select(Report).where(_build_queue_condition()).options(joinedload(Report.author))
    oldest_reports, next_cursor = fetch_page(
        session, statement, [Report.id], cursor, ascending=True
    )
    target_ids = [report.target_id for report in oldest_reports]
    open_reports = session.scalars(
        select(Report)
        .where(Report.status == ReportStatus.OPEN, Report.target_id.in_(target_ids))
        .order_by(Report.id)
    ).all()
    targets = {
        target_type: load_targets(session, target_type, target_ids)
        for target_type in ReportTargetType
    }
    items = [
        _build_item(report, targets[report.target_type].get(report.target_id), open_reports)
        for report in oldest_reports
    ]
    return ReportQueuePage(items=items, next_cursor=next_cursor)


def _build_queue_condition() -> ColumnElement[bool]:
    other_report = aliased(Report)
    has_older_open_report = exists().where(
        other_report.target_id == Report.target_id,
        other_report.target_type == Report.target_type,
        other_report.status == ReportStatus.OPEN,
        other_report.id < Report.id,
    )
    return and_(Report.status == ReportStatus.OPEN, ~has_older_open_report)


def _build_item(
    oldest_report: Report, target: Target | None, open_reports: Sequence[Report]
) -> ReportQueueItem:
    target_key = (oldest_report.target_type, oldest_report.target_id)
    return ReportQueueItem(
        id=oldest_report.id,
        created_at=oldest_report.created_at,
        target_type=oldest_report.target_type,
        target_id=oldest_report.target_id,
        author=oldest_report.author,
        subject_id=oldest_report.subject_id,
        subject_title=oldest_report.subject_title,
        current_content=None if target is None or target.is_deleted else target,
        reports=[
            report
            for report in open_reports
            if (report.target_type, report.target_id) == target_key
        ],
    )
