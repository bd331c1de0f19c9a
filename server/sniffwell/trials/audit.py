from sqlalchemy.orm import Session

from sniffwell.audit_log.models import AuditAction
from sniffwell.audit_log.service import Snapshot, record_moderator_action
from sniffwell.core.clock import Clock
from sniffwell.trials.models import TrialEvent
from sniffwell.users.models import User


def record_event_action(
    session: Session,
    clock: Clock,
    moderator: User,
    action: AuditAction,
    event: TrialEvent,
    before: Snapshot,
    after: Snapshot,
) -> None:
    record_moderator_action(
        session,
        clock,
        moderator,
        action,
        subject_id=event.id,
        subject_title=event.title,
        before=before,
        after=after,
    )
