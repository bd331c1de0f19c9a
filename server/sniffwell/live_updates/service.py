from sqlalchemy.orm import Session

from sniffwell.core.clock import Clock
from sniffwell.live_updates.models import LiveUpdate, LiveUpdateType


def publish_live_update(
    session: Session, clock: Clock, update_type: LiveUpdateType, subject_id: int
) -> None:
    """Queue an update in the caller's transaction. Sockets receive it only after the commit."""
    session.add(LiveUpdate(type=update_type, subject_id=subject_id, created_at=clock.get_now()))
