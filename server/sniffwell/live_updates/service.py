from sqlalchemy import event
from sqlalchemy.orm import Session

from sniffwell.core.bulk_writes import insert_rows
from sniffwell.core.clock import Clock
from sniffwell.live_updates.models import LiveUpdate, LiveUpdateType

_PENDING_ROWS_KEY = "pending_live_updates"


def publish_live_update(
    session: Session, clock: Clock, update_type: LiveUpdateType, subject_id: int
) -> None:
    """Queue an update in the caller's transaction. Sockets receive it only after the commit."""
    row = {"type": update_type, "subject_id": subject_id, "created_at": clock.get_now()}
    session.info.setdefault(_PENDING_ROWS_KEY, []).append(row)


@event.listens_for(Session, "before_commit")
def _insert_pending_rows(session: Session) -> None:
    """Write all of a transaction's updates with one statement."""
    insert_rows(session, LiveUpdate, session.info.pop(_PENDING_ROWS_KEY, []))
