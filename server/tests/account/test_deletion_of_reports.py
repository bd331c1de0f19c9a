from sqlalchemy import select

from sniffwell.reports.models import Report
from tests.support.community import create_post
from tests.support.concurrency import count_status_codes, run_in_parallel
from tests.support.members import create_member
from tests.support.reports import create_reports, list_report_queue, send_report


def test_open_report_is_removed(member, other_member, moderator):
    send_report(member, "post", create_post(other_member))

    member.delete("/me")

    assert list_report_queue(moderator) == []


def test_hidden_content_stays_in_queue_with_remaining_reports(
    client, member, other_member, moderator
):
    post = create_post(other_member)
    send_report(member, "post", post, reason="privacy")
    create_reports(client, "post", post, 2)

    member.delete("/me")

    [item] = list_report_queue(moderator)
    assert [report["reason"] for report in item["reports"]] == ["abuse", "abuse"]
    assert item["currentContent"]["isHidden"] is True


def test_parallel_deletion_of_all_reporters_leaves_one_anonymous_report(
    client, member, moderator, session
):
    post = create_post(member)
    reporters = [create_member(client) for _ in range(3)]
    for reporter in reporters:
        send_report(reporter, "post", post, detail="That is my phone number")

    responses = run_in_parallel(lambda reporter: reporter.delete("/me"), reporters)

    assert count_status_codes(responses) == {204: 3}
    assert session.execute(select(Report.reporter_id, Report.detail)).all() == [(None, None)]
    assert len(list_report_queue(moderator)) == 1
