"""Rate limits counted in the database, so that they hold across server processes."""

import math
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import String, insert
from sqlalchemy.orm import Mapped, Session, mapped_column

from sniffwell.core.clock import Clock
from sniffwell.core.database import select_for_update
from sniffwell.core.error_codes import ErrorCode
from sniffwell.core.errors import ApiError
from sniffwell.core.models import Base


class RateLimitCounter(Base):
    __tablename__ = "rate_limit_counters"

    key: Mapped[str] = mapped_column(String(160), primary_key=True)
    request_count: Mapped[int]
    expires_at: Mapped[datetime]


@dataclass(frozen=True)
class RateLimit:
    """At most max_count requests by subject in a window that starts at its first request."""

    name: str
    subject: str
    max_count: int
    window: timedelta

    @property
    def key(self) -> str:
        return f"{self.name}:{self.subject}"


class RateLimitedError(ApiError):
    def __init__(self, limit: RateLimit, retry_after: timedelta) -> None:
        super().__init__(
            ErrorCode.RATE_LIMITED, f"rate limit {limit.name} reached max_count={limit.max_count}"
        )
        self.headers["Retry-After"] = str(math.ceil(retry_after.total_seconds()))


def consume_rate_limits(session: Session, clock: Clock, limits: Sequence[RateLimit]) -> None:
    """Count one request against all limits, or against none if one is exhausted.

    Call this first in a transaction: it commits when it has to create a counter. The counters
    stay locked until the transaction ends.
    """
    now = clock.get_now()
    counters = _lock_counters(session, limits)
    while missing_limits := [limit for limit in limits if limit.key not in counters]:
        _create_counters(session, missing_limits, now)
        counters = _lock_counters(session, limits)
    for limit in limits:
        counter = counters[limit.key]
        if counter.expires_at <= now or counter.request_count == 0:
            counter.request_count = 0
            counter.expires_at = now + limit.window
        if counter.request_count >= limit.max_count:
            raise RateLimitedError(limit, counter.expires_at - now)
        counter.request_count += 1
    session.flush()


def refund_rate_limits(session: Session, limits: Sequence[RateLimit]) -> None:
    """Take back one committed request that failed through no fault of the client."""
    for counter in _lock_counters(session, limits).values():
        counter.request_count = max(counter.request_count - 1, 0)


def _lock_counters(session: Session, limits: Sequence[RateLimit]) -> dict[str, RateLimitCounter]:
    statement = (
        select_for_update(RateLimitCounter)
        .where(RateLimitCounter.key.in_([limit.key for limit in limits]))
        .order_by(RateLimitCounter.key)
    )
    return {counter.key: counter for counter in session.scalars(statement)}


def _create_counters(session: Session, limits: Sequence[RateLimit], now: datetime) -> None:
    # A duplicate INSERT takes a shared lock. Holding it beside any other lock can deadlock,
    # so each INSERT has a transaction of its own.
    session.commit()
    for limit in limits:
        session.execute(
            insert(RateLimitCounter)
            .values(key=limit.key, request_count=0, expires_at=now + limit.window)
            .prefix_with("IGNORE", dialect="mysql")
            .prefix_with("OR IGNORE", dialect="sqlite")
        )
        session.commit()
