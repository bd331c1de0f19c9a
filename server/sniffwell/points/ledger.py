"""The only writer of point entries and balances. Callers pass a user whom they have locked."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import func, select, update
from sqlalchemy.orm import Session

from sniffwell.core.clock import Clock
from sniffwell.core.error_codes import ErrorCode
from sniffwell.core.errors import ApiError
from sniffwell.core.models import MAX_SUBJECT_TITLE_LENGTH
from sniffwell.live_updates.models import LiveUpdateType
from sniffwell.live_updates.service import publish_live_update
from sniffwell.points.models import PointEntry, PointEntryKind, PointReason
from sniffwell.points.schemas import PointAward
from sniffwell.users.models import User
from sniffwell.users.service import add_to_point_balance

DAILY_POINT_LIMIT = 200
POINTS_BY_REASON = {
    PointReason.REVIEW: 50,
    PointReason.TRIAL_REVIEW: 100,
    PointReason.POST: 10,
    PointReason.COMMENT: 2,
}
# Both reasons refer to a review id, and one review can have entries of each.
_REVIEW_REASONS = (PointReason.REVIEW, PointReason.TRIAL_REVIEW)


@dataclass(frozen=True)
class PointSubject:
    """What an entry is for. title is shown in the member's history."""

    reason: PointReason
    ref_id: int
    title: str


def award_points(session: Session, clock: Clock, user: User, subject: PointSubject) -> PointAward:
    """Award the points for new content, as far as today's limit allows.

    A trial review is outside the limit, and tops up what the same review earned before.
    """
    full_amount = POINTS_BY_REASON[subject.reason]
    if subject.reason is PointReason.TRIAL_REVIEW:
        entries = _list_subject_entries(session, user, subject.reason, subject.ref_id)
        award = PointAward(amount=full_amount - _sum_awards(entries), is_limited=False)
    else:
        amount = apply_daily_limit(session, clock, user.id, full_amount)
        award = PointAward(amount=amount, is_limited=amount < full_amount)
    _append_entry(session, clock, user, subject, PointEntryKind.AWARD, award.amount)
    return award


def reverse_points(
    session: Session, clock: Clock, user: User, reason: PointReason, ref_id: int
) -> None:
    """Take back what deleted or hidden content earned. A second call changes nothing."""
    if entries := _list_subject_entries(session, user, reason, ref_id):
        amount = -sum(entry.amount for entry in entries)
        _append_entry(session, clock, user, _get_subject(entries), PointEntryKind.REVERSAL, amount)


def restore_points(
    session: Session, clock: Clock, user: User, reason: PointReason, ref_id: int
) -> None:
    """Give back what was reversed, outside the daily limit. A second call changes nothing."""
    if entries := _list_subject_entries(session, user, reason, ref_id):
        amount = _sum_awards(entries) - sum(entry.amount for entry in entries)
        subject = _get_subject(entries)
        _append_entry(session, clock, user, subject, PointEntryKind.RESTORATION, amount)


def spend_points(
    session: Session, clock: Clock, user: User, subject: PointSubject, amount: int
) -> None:
    if amount > user.point_balance:
        raise ApiError(
            ErrorCode.INSUFFICIENT_POINTS,
            f"amount={amount} exceeds point_balance={user.point_balance}",
        )
    _append_entry(session, clock, user, subject, PointEntryKind.DEBIT, -amount)


def void_points(session: Session, clock: Clock, user: User) -> None:
    """Bring the balance of an account that is being deleted to zero and erase its entry titles."""
    subject = PointSubject(PointReason.ADJUSTMENT, user.id, title="")
    _append_entry(session, clock, user, subject, PointEntryKind.DEBIT, -user.point_balance)
    session.execute(
        update(PointEntry).where(PointEntry.user_id == user.id).values(subject_title="")
    )


def apply_daily_limit(session: Session, clock: Clock, user_id: int, amount: int) -> int:
    """Return the part of amount that the user can still earn today."""
    remaining_amount = DAILY_POINT_LIMIT - sum_points_earned_today(session, clock, user_id)
    return max(min(amount, remaining_amount), 0)


def sum_points_earned_today(session: Session, clock: Clock, user_id: int) -> int:
    """Return the gross awards that count against the limit. Reversals do not reduce them."""
    statement = select(func.sum(PointEntry.amount)).where(
        PointEntry.user_id == user_id,
        PointEntry.created_at >= clock.get_day_start(clock.get_today()),
        PointEntry.created_at < clock.get_day_start(clock.get_today() + timedelta(days=1)),
        PointEntry.kind == PointEntryKind.AWARD,
        PointEntry.reason != PointReason.TRIAL_REVIEW,
    )
    return int(session.scalar(statement) or 0)


def _list_subject_entries(
    session: Session, user: User, reason: PointReason, ref_id: int
) -> Sequence[PointEntry]:
    reasons = _REVIEW_REASONS if reason in _REVIEW_REASONS else (reason,)
    statement = select(PointEntry).where(
        PointEntry.user_id == user.id, PointEntry.reason.in_(reasons), PointEntry.ref_id == ref_id
    )
    return session.scalars(statement).all()


def _sum_awards(entries: Sequence[PointEntry]) -> int:
    return sum(entry.amount for entry in entries if entry.kind is PointEntryKind.AWARD)


def _get_subject(entries: Sequence[PointEntry]) -> PointSubject:
    latest_entry = max(entries, key=lambda entry: entry.id)
    return PointSubject(latest_entry.reason, latest_entry.ref_id, latest_entry.subject_title)


def _append_entry(
    session: Session,
    clock: Clock,
    user: User,
    subject: PointSubject,
    kind: PointEntryKind,
    amount: int,
) -> None:
    # A deleted account stays at zero when its remaining content is moderated.
    if amount == 0 or user.deleted:
        return
    session.add(
        PointEntry(
            user_id=user.id,
            amount=amount,
            reason=subject.reason,
            kind=kind,
            ref_id=subject.ref_id,
            subject_title=subject.title[:MAX_SUBJECT_TITLE_LENGTH],
            created_at=clock.get_now(),
        )
    )
    add_to_point_balance(user, amount)
    publish_live_update(session, clock, LiveUpdateType.POINTS, user.id)
