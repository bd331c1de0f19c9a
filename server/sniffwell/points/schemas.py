from datetime import datetime

from pydantic import Field

from sniffwell.core.pagination import CursorPage
from sniffwell.core.schemas import Id, ResponseModel
from sniffwell.points.models import PointEntryKind, PointReason


class PointAward(ResponseModel):
    amount: int
    is_limited: bool = Field(description="Whether the daily limit reduced the amount.")


class EarningRule(ResponseModel):
    reason: PointReason
    amount: int


class PointSummary(ResponseModel):
    balance: int
    earned_today: int
    daily_limit: int
    donated_points: int
    earning_rules: list[EarningRule]


class PointEntryDetail(ResponseModel):
    id: Id
    amount: int
    reason: PointReason
    kind: PointEntryKind
    ref_id: Id
    subject_title: str
    created_at: datetime


class PointEntryPage(CursorPage[PointEntryDetail]):
    pass
