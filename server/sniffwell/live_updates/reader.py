"""Reads each committed live update once, although ids can commit out of order."""

from datetime import datetime, timedelta

from sqlalchemy import func, or_, select
from sqlalchemy.orm import Session

from sniffwell.core.clock import Clock
from sniffwell.live_updates.models import LiveUpdate
from sniffwell.live_updates.topics import Topic, build_topic

READ_BATCH_SIZE = 2000
MAX_SKIPPED_ID_COUNT = 500
# Longer than InnoDB's lock wait timeout of 50 s. An id that is absent for longer was rolled back.
SKIPPED_ID_TIMEOUT = timedelta(seconds=60)


class LiveUpdateReader:
    def __init__(self) -> None:
        self._last_id: int | None = None
        # Ids below _last_id whose transactions may still commit, in ascending order.
        self._deadlines_by_skipped_id: dict[int, datetime] = {}

    def read_changed_topics(self, session: Session, clock: Clock) -> set[Topic]:
        """Return the topics of the rows committed since the previous call; none on the first."""
        if self._last_id is not None:
            return self._read_rows_after(session, clock, self._last_id)
        # Transactions that are open now hold ids just below the newest row.
        newest_id = session.scalar(select(func.max(LiveUpdate.id))) or 0
        self._read_rows_after(session, clock, max(newest_id - MAX_SKIPPED_ID_COUNT, 0))
        return set()

    def _read_rows_after(self, session: Session, clock: Clock, last_id: int) -> set[Topic]:
        now = clock.get_now()
        deadlines = {
            skipped_id: deadline
            for skipped_id, deadline in self._deadlines_by_skipped_id.items()
            if deadline > now
        }
        rows = session.execute(
            select(LiveUpdate.id, LiveUpdate.type, LiveUpdate.subject_id)
            .where(or_(LiveUpdate.id > last_id, LiveUpdate.id.in_(deadlines)))
            .order_by(LiveUpdate.id)
            .limit(READ_BATCH_SIZE)
        ).all()
        for row in rows:
            deadlines.pop(row.id, None)
            skipped_ids = range(last_id + 1, row.id)[-MAX_SKIPPED_ID_COUNT:]
            deadlines |= dict.fromkeys(skipped_ids, now + SKIPPED_ID_TIMEOUT)
            last_id = max(last_id, row.id)
        self._last_id = last_id
        self._deadlines_by_skipped_id = dict(list(deadlines.items())[-MAX_SKIPPED_ID_COUNT:])
        return {build_topic(row.type, row.subject_id) for row in rows}
