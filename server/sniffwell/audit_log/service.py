from collections.abc import Mapping

from pydantic import BaseModel
from pydantic_core import to_jsonable_python
from sqlalchemy import select, update
from sqlalchemy.orm import Session, selectinload

from sniffwell.audit_log.models import AuditAction, AuditEntry
from sniffwell.audit_log.schemas import AuditEntryPage
from sniffwell.core.clock import Clock
from sniffwell.core.models import MAX_SUBJECT_TITLE_LENGTH
from sniffwell.core.pagination import fetch_page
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


def list_audit_entries(session: Session, cursor: str | None) -> AuditEntryPage:
    statement = select(AuditEntry).options(selectinload(AuditEntry.moderator))
    sort_columns = (AuditEntry.created_at, AuditEntry.id)
    entries, next_cursor = fetch_page(session, statement, sort_columns, cursor)
    return AuditEntryPage(items=entries, next_cursor=next_cursor)


def anonymize_member_entries(session: Session, user_id: int) -> None:
    """Erase the nickname and the snapshots from the entries whose subject is the member."""
    member_actions = [
        AuditAction.MEMBER_SUSPENDED,
        AuditAction.MEMBER_REINSTATED,
        AuditAction.TRIAL_DUE_DATE_EXTENDED,
    ]
    session.execute(
        update(AuditEntry)
        .where(AuditEntry.subject_id == user_id, AuditEntry.action.in_(member_actions))
        .values(subject_title="", before={}, after={})
    )
