from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from sniffwell.audit_log.models import AuditAction
from sniffwell.audit_log.service import record_moderator_action
from sniffwell.core.clock import Clock
from sniffwell.core.error_codes import ErrorCode
from sniffwell.core.errors import ApiError, NotFoundError
from sniffwell.live_updates.models import LiveUpdateType
from sniffwell.live_updates.service import publish_live_update
from sniffwell.notifications.models import NotificationType
from sniffwell.notifications.service import notify_user
from sniffwell.suspensions.models import Suspension
from sniffwell.users.models import Role, User
from sniffwell.users.service import lock_users, set_suspended


def get_suspension(session: Session, user_id: int) -> Suspension:
    suspension = session.scalar(select(Suspension).filter_by(user_id=user_id))
    if suspension is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"user_id={user_id} has no suspension")
    return suspension


def suspend_member(
    session: Session, clock: Clock, moderator_id: int, member_id: int, reason: str
) -> None:
    moderator, member = _lock_participants(session, moderator_id, member_id)
    if member.role is Role.MODERATOR:
        raise ApiError(ErrorCode.FORBIDDEN, f"user_id={member.id} is a moderator")
    _change_suspension(session, clock, moderator, member, reason)
    session.add(Suspension(user_id=member.id, reason=reason, created_at=clock.get_now()))


def reinstate_member(session: Session, clock: Clock, moderator_id: int, member_id: int) -> None:
    moderator, member = _lock_participants(session, moderator_id, member_id)
    _change_suspension(session, clock, moderator, member, reason=None)
    session.execute(delete(Suspension).filter_by(user_id=member.id))


def _lock_participants(session: Session, moderator_id: int, member_id: int) -> tuple[User, User]:
    users = lock_users(session, [moderator_id, member_id])
    if member_id not in users or users[member_id].deleted:
        raise NotFoundError("User", member_id)
    return users[moderator_id], users[member_id]


def _change_suspension(
    session: Session, clock: Clock, moderator: User, member: User, reason: str | None
) -> None:
    """Set the flag, notify the member and write the audit entry. reason=None reinstates."""
    suspended = reason is not None
    if member.suspended == suspended:
        raise ApiError(ErrorCode.ALREADY_DECIDED, f"user_id={member.id} has suspended={suspended}")
    set_suspended(member, suspended)
    publish_live_update(session, clock, LiveUpdateType.ACCOUNT, member.id)
    notify_user(
        session,
        clock,
        member,
        NotificationType.ACCOUNT_SUSPENDED if suspended else NotificationType.ACCOUNT_REINSTATED,
        subject_id=member.id,
        subject_title=reason or "",
    )
    record_moderator_action(
        session,
        clock,
        moderator,
        AuditAction.MEMBER_SUSPENDED if suspended else AuditAction.MEMBER_REINSTATED,
        subject_id=member.id,
        subject_title=member.nickname or "",
        before={"suspended": not suspended},
        after={"suspended": suspended, "reason": reason},
    )
