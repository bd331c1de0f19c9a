from zoneinfo import ZoneInfo

import pytest

from sniffwell.points.ledger import PointSubject, award_points, restore_points, reverse_points
from sniffwell.points.models import PointReason
from sniffwell.users.service import lock_user
from tests.support.points import get_balance, list_ledger_amounts
from tests.support.responses import get_body


@pytest.fixture
def call_ledger(session, clock, member):
    def call_and_commit(function, *arguments):
        result = function(session, clock, lock_user(session, int(member.id)), *arguments)
        session.commit()
        return result

    return call_and_commit


def build_subject(ref_id, reason=PointReason.REVIEW):
    return PointSubject(reason, ref_id, "Duck Stew")


def reach_daily_limit(call_ledger):
    for review_id in range(1, 5):
        call_ledger(award_points, build_subject(review_id))


def test_review_at_190_points_earns_10(call_ledger):
    for post_id in range(19):
        call_ledger(award_points, build_subject(post_id, PointReason.POST))

    award = call_ledger(award_points, build_subject(1))

    assert (award.amount, award.is_limited) == (10, True)


def test_reversal_does_not_reopen_daily_limit(call_ledger):
    reach_daily_limit(call_ledger)
    call_ledger(reverse_points, PointReason.REVIEW, 1)

    assert call_ledger(award_points, build_subject(5)).amount == 0


def test_daily_limit_resets_at_midnight_in_service_time_zone(call_ledger, clock):
    clock.time_zone = ZoneInfo("Asia/Seoul")
    reach_daily_limit(call_ledger)
    clock.advance_time(hours=3)

    assert call_ledger(award_points, build_subject(5)).amount == 50


def test_trial_review_is_outside_daily_limit(call_ledger):
    reach_daily_limit(call_ledger)

    assert call_ledger(award_points, build_subject(5, PointReason.TRIAL_REVIEW)).amount == 100


def test_trial_review_tops_up_earlier_award(call_ledger, member):
    call_ledger(award_points, build_subject(1))

    call_ledger(award_points, build_subject(1, PointReason.TRIAL_REVIEW))

    assert list_ledger_amounts(member) == [50, 50]


def test_reversal_applies_once(call_ledger, member):
    call_ledger(award_points, build_subject(1))

    for _ in range(2):
        call_ledger(reverse_points, PointReason.REVIEW, 1)

    assert list_ledger_amounts(member) == [50, -50]


def test_restoration_is_outside_daily_limit(call_ledger, member):
    reach_daily_limit(call_ledger)
    call_ledger(reverse_points, PointReason.REVIEW, 1)

    call_ledger(restore_points, PointReason.REVIEW, 1)

    assert get_balance(member) == 200


def test_restoration_without_reversal_changes_nothing(call_ledger, member):
    call_ledger(award_points, build_subject(1))

    call_ledger(restore_points, PointReason.REVIEW, 1)

    assert list_ledger_amounts(member) == [50]


def test_summary_reports_gross_earnings_of_today(call_ledger, member):
    call_ledger(award_points, build_subject(1))
    call_ledger(reverse_points, PointReason.REVIEW, 1)

    summary = get_body(member.get("/points"))

    assert (summary["balance"], summary["earnedToday"], summary["dailyLimit"]) == (0, 50, 200)


def test_history_continues_after_cursor_among_equal_timestamps(call_ledger, member):
    for comment_id in range(1, 23):
        call_ledger(award_points, build_subject(comment_id, PointReason.COMMENT))
    cursor = get_body(member.get("/points/entries"))["nextCursor"]

    page = get_body(member.get("/points/entries", params={"cursor": cursor}))

    assert ([entry["refId"] for entry in page["items"]], page["nextCursor"]) == (["2", "1"], None)
