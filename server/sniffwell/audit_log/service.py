from collections.abc import Mapping

from pydantic import BaseModel
from pydantic_core import to_jsonable_python
from sqlalchemy.orm import Session

from sniffwell.audit_log.models import AuditAction, AuditEntry
from sniffwell.core.clock import Clock
from sniffwell.core.models import MAX_SUBJECT_TITLE_LENGTH
from sniffwell.users.models import User

# The subject's fields, by their camelCase API names.
Snapshot = BaseModel | Mapping[str, object]


def record_moderator_action(
    session: Session,
    clock: Clock,
    moderator: User,
    action: AuditAction,
    *,
    subject_id: int,
    subject_title: str,
    before: Snapshot,
    after: Snapshot,
) -> None:
    """Append an audit entry. The caller has locked moderator. A creation has before={}."""
    session.add(
        AuditEntry(
            moderator_id=moderator.id,
            action=action,
            subject_id=subject_id,
            subject_title=subject_title[:MAX_SUBJECT_TITLE_LENGTH],
            before=to_jsonable_python(before),
            after=to_jsonable_python(after),
            created_at=clock.get_now(),
        )
    )
