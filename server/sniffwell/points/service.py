from sqlalchemy import func, select
from sqlalchemy.orm import Session

from sniffwell.core.clock import Clock
from sniffwell.core.pagination import fetch_page
from sniffwell.points.ledger import DAILY_POINT_LIMIT, POINTS_BY_REASON, sum_points_earned_today
from sniffwell.points.models import PointEntry, PointReason
from sniffwell.points.schemas import EarningRule, PointEntryPage, PointSummary
from sniffwell.users.models import User


def get_point_summary(session: Session, clock: Clock, user: User) -> PointSummary:
    return PointSummary(
        balance=user.point_balance,
        earned_today=sum_points_earned_today(session, clock, user.id),
        daily_limit=DAILY_POINT_LIMIT,
        donated_points=sum_donated_points(session, user.id),
        earning_rules=[
            EarningRule(reason=reason, amount=amount) for reason, amount in POINTS_BY_REASON.items()
        ],
    )


def list_point_entries(session: Session, user_id: int, cursor: str | None) -> PointEntryPage:
    statement = select(PointEntry).where(PointEntry.user_id == user_id)
    entries, next_cursor = fetch_page(
        session, statement, [PointEntry.created_at, PointEntry.id], cursor
    )
    return PointEntryPage(items=entries, next_cursor=next_cursor)


def sum_donated_points(session: Session, user_id: int, campaign_id: int | None = None) -> int:
    """Return what the user gave to campaign_id, or to all campaigns when it is None."""
    statement = select(func.sum(PointEntry.amount)).where(
        PointEntry.user_id == user_id, PointEntry.reason == PointReason.DONATION
    )
    if campaign_id is not None:
        statement = statement.where(PointEntry.ref_id == campaign_id)
    return -int(session.scalar(statement) or 0)
