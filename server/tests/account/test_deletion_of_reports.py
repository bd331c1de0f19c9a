from tests.support.community import create_post
from tests.support.reports import create_reports, list_report_queue, send_report


def test_open_report_is_removed(member, other_member, moderator):
    send_report(member, "post", create_post(other_member))

    member.delete("/me")

    assert list_report_queue(moderator) == []


def test_report_that_hides_content_stays_without_detail(client, member, other_member, moderator):
    post = create_post(other_member)
    send_report(member, "post", post, detail="That is my phone number")
    create_reports(client, "post", post, 2)

    member.delete("/me")

    [item] = list_report_queue(moderator)
    assert [report["detail"] for report in item["reports"]] == [None, None, None]


def test_delete_content_removes_reports_that_quote_it(client, member, moderator):
    create_reports(client, "post", create_post(member))

    member.delete("/me", params={"deleteContent": True})

    assert list_report_queue(moderator) == []
