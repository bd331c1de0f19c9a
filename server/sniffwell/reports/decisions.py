"""A moderator's decisions. Each one closes every open report on its target."""

from sqlalchemy.orm import Session

from sniffwell.audit_log.models import AuditAction
from sniffwell.audit_log.service import record_moderator_action
from sniffwell.core.clock import Clock
from sniffwell.core.content import HiddenReason
from sniffwell.core.database import get_row, lock_row
from sniffwell.core.error_codes import ErrorCode
from sniffwell.core.errors import ApiError
from sniffwell.live_updates.models import LiveUpdateType
from sniffwell.live_updates.service import publish_live_update
from sniffwell.reports.hiding import hide_target, restore_target
from sniffwell.reports.models import Report, ReportStatus, ReportTargetType
from sniffwell.reports.schemas import ReportTargetFields
from sniffwell.reports.service import lock_open_reports
from sniffwell.reports.targets import Target, find_target, lock_target
from sniffwell.users.models import User
from sniffwell.users.service import lock_users


def decide_report(
    session: Session, clock: Clock, moderator: User, report_id: int, *, is_upheld: bool
) -> None:
    lock_users(session, [moderator.id, get_row(session, Report, report_id).author_id])
    report = lock_row(session, Report, report_id)
    if report.status is not ReportStatus.OPEN:
        raise ApiError(ErrorCode.ALREADY_DECIDED, f"report_id={report_id} is {report.status}")
    target = find_target(session, report.target_type, report.target_id)
    previous_snapshot = _build_snapshot(report.target_type, target)
    if target and is_upheld:
        hide_target(session, clock, target, HiddenReason.VIOLATION)
    elif target and target.is_hidden:
        restore_target(session, clock, target)
    status = ReportStatus.UPHELD if is_upheld else ReportStatus.DISMISSED
    _close_reports(session, clock, report.target_type, report.target_id, status)
    record_moderator_action(
        session,
        clock,
        moderator,
        AuditAction.REPORT_UPHELD if is_upheld else AuditAction.REPORT_DISMISSED,
        subject_id=report.target_id,
        subject_title=report.subject_title,
        before={**previous_snapshot, "reportStatus": ReportStatus.OPEN},
        after={**_build_snapshot(report.target_type, target), "reportStatus": status},
    )


def hide_content(
    session: Session, clock: Clock, moderator: User, fields: ReportTargetFields
) -> None:
    """Hide content as a violation, whether or not anyone has reported it."""
    target = lock_target(session, moderator.id, fields.target_type, fields.target_id)
    if target.content.hidden_reason is HiddenReason.VIOLATION:
        raise ApiError(
            ErrorCode.ALREADY_DECIDED,
            f"{fields.target_type} id={fields.target_id} is already hidden as a violation",
        )
    previous_snapshot = _build_snapshot(fields.target_type, target)
    hide_target(session, clock, target, HiddenReason.VIOLATION)
    _close_reports(session, clock, fields.target_type, fields.target_id, ReportStatus.UPHELD)
    record_moderator_action(
        session,
        clock,
        moderator,
        AuditAction.CONTENT_HIDDEN,
        subject_id=fields.target_id,
        subject_title=target.subject_title,
        before=previous_snapshot,
        after=_build_snapshot(fields.target_type, target),
    )


def _close_reports(
    session: Session,
    clock: Clock,
    target_type: ReportTargetType,
    target_id: int,
    status: ReportStatus,
) -> None:
    for report in lock_open_reports(session, target_type, target_id):
        report.status = status
        publish_live_update(session, clock, LiveUpdateType.REPORT_QUEUE, report.id)


def _build_snapshot(target_type: ReportTargetType, target: Target | None) -> dict[str, object]:
    if target is None:
        return {"targetType": target_type}
    return {
        "targetType": target_type,
        "status": target.content.status,
        "hiddenReason": target.content.hidden_reason,
    }
