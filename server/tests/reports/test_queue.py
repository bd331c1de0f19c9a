from sniffwell.reports.queue import count_report_queue
from tests.support.community import build_post_fields, create_comment, create_post
from tests.support.database import record_statements
from tests.support.reports import create_reports, list_report_queue, send_decision, send_report


def test_queue_has_one_item_per_target_oldest_first(client, member, moderator, session):
    post = create_post(member)
    create_reports(client, "comment", create_comment(member, post), 2)
    create_reports(client, "post", post, 3)

    items = [
        (item["targetType"], len(item["reports"]), item["currentContent"]["isHidden"])
        for item in list_report_queue(moderator)
    ]

    assert items == [("comment", 2, False), ("post", 3, True)]
    assert count_report_queue(session) == 2


def test_item_has_reason_and_detail(member, other_member, moderator):
    send_report(other_member, "post", create_post(member), reason="privacy", detail="My address")

    [report] = list_report_queue(moderator)[0]["reports"]

    assert (report["reason"], report["detail"]) == ("privacy", "My address")


def test_item_keeps_reported_text_after_edit(client, member, moderator):
    post = create_post(member, title="Sale", body="Buy now")
    create_reports(client, "post", post, 1)

    member.put(f"/posts/{post['id']}", json=build_post_fields(title="Hello", body="Nice day"))

    [item] = list_report_queue(moderator)
    assert item["reports"][0]["reportedText"] == "Sale\nBuy now"
    assert item["currentContent"]["text"] == "Hello\nNice day"


def test_deleted_target_stays_in_queue_until_decided(client, member, moderator, content):
    report = content.create_reports(client)
    member.delete(f"/{content.target_type}s/{content.target['id']}")

    assert [item["currentContent"] for item in list_report_queue(moderator)] == [None]

    send_decision(moderator, report, "uphold")

    assert list_report_queue(moderator) == []


def test_statement_count_is_independent_of_queue_length(client, database, moderator, content):
    with record_statements(database) as empty_queue_statements:
        list_report_queue(moderator)
    content.create_reports(client)

    with record_statements(database) as statements:
        list_report_queue(moderator)

    assert len(statements) == len(empty_queue_statements)
