from collections.abc import Sequence

from sqlalchemy import select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Session

from sniffwell.audit_log.models import AuditAction
from sniffwell.audit_log.service import record_moderator_action
from sniffwell.core.clock import Clock
from sniffwell.core.database import lock_row
from sniffwell.core.error_codes import ErrorCode
from sniffwell.core.errors import ApiError
from sniffwell.core.text import fold_text
from sniffwell.core.versions import check_version
from sniffwell.dictionary.models import MAX_NAME_KEY_LENGTH, DictionaryEntry
from sniffwell.dictionary.schemas import DictionaryEntryFields, DictionaryEntryUpdate
from sniffwell.users.service import lock_user


def list_entries(session: Session) -> Sequence[DictionaryEntry]:
    return session.scalars(select(DictionaryEntry).order_by(DictionaryEntry.name_key)).all()


def create_entry(
    session: Session, clock: Clock, moderator_id: int, fields: DictionaryEntryFields
) -> DictionaryEntry:
    moderator = lock_user(session, moderator_id)
    entry = DictionaryEntry(version=0)
    _save_moderator_edit(session, entry, fields)
    record_moderator_action(
        session,
        clock,
        moderator,
        AuditAction.DICTIONARY_ENTRY_CREATED,
        subject_id=entry.id,
        subject_title=entry.name,
        before={},
        after=DictionaryEntryFields.read_fields(entry),
    )
    return entry


def update_entry(
    session: Session, clock: Clock, moderator_id: int, entry_id: int, update: DictionaryEntryUpdate
) -> DictionaryEntry:
    moderator = lock_user(session, moderator_id)
    entry = lock_row(session, DictionaryEntry, entry_id)
    check_version(entry, update.version)
    _check_less_strict_confirmed(entry, update)
    previous_fields = DictionaryEntryFields.read_fields(entry)
    _save_moderator_edit(session, entry, update)
    record_moderator_action(
        session,
        clock,
        moderator,
        AuditAction.DICTIONARY_ENTRY_UPDATED,
        subject_id=entry.id,
        subject_title=entry.name,
        before=previous_fields,
        after=DictionaryEntryFields.read_fields(entry),
    )
    return entry


def build_name_key(name: str) -> str:
    return " ".join(fold_text(name).split())[:MAX_NAME_KEY_LENGTH]


def apply_fields(entry: DictionaryEntry, fields: DictionaryEntryFields) -> None:
    """Copy the editable fields to entry and increment its version."""
    for name, value in DictionaryEntryFields.read_fields(fields):
        setattr(entry, name, value)
    entry.name_key = build_name_key(fields.name)
    entry.version += 1


def _check_less_strict_confirmed(entry: DictionaryEntry, update: DictionaryEntryUpdate) -> None:
    if update.confirm_less_strict:
        return
    for field, stored_verdict, new_verdict in [
        ("verdictDog", entry.verdict_dog, update.verdict_dog),
        ("verdictCat", entry.verdict_cat, update.verdict_cat),
    ]:
        if new_verdict.is_less_strict_than(stored_verdict):
            raise ApiError(
                ErrorCode.CONFIRMATION_REQUIRED,
                f"changing {field} from {stored_verdict} to {new_verdict} "
                "requires confirmLessStrict=true",
                field=field,
            )


def _save_moderator_edit(
    session: Session, entry: DictionaryEntry, fields: DictionaryEntryFields
) -> None:
    apply_fields(entry, fields)
    entry.edited_by_moderator = True
    session.add(entry)
    try:
        session.flush()
    except IntegrityError as error:
        raise ApiError(
            ErrorCode.FOOD_NAME_TAKEN, f"another entry has name={fields.name!r}", field="name"
        ) from error
