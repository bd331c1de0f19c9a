from sqlalchemy import select

from sniffwell.audit_log.models import AuditEntry
from tests.support.community import create_comment, create_post, get_post
from tests.support.concurrency import count_status_codes, run_in_parallel
from tests.support.members import create_moderator
from tests.support.notifications import list_notification_types
from tests.support.points import get_balance, list_ledger_amounts
from tests.support.products import create_product
from tests.support.reports import create_reports, list_report_queue, send_decision, send_report
from tests.support.responses import get_body, get_error
from tests.support.reviews import create_review, delete_review, post_review


def hide_content(moderator, target_type, target):
    fields = {"targetType": target_type, "targetId": target["id"]}
    return moderator.post("/moderator/hidden-content", json=fields)


def test_dismissal_restores_content_and_points(client, member, moderator, content):
    send_decision(moderator, content.create_reports(client), "dismiss")

    assert content.is_listed(client)
    assert get_balance(member) == content.point_amount
    assert f"{content.target_type}Restored" in list_notification_types(member)
    assert list_report_queue(moderator) == []


def test_upholding_one_report_hides_content(client, member, moderator, content):
    send_decision(moderator, content.create_reports(client, report_count=1), "uphold")

    assert not content.is_listed(client)
    assert get_balance(member) == 0
    assert list_notification_types(member) == [f"{content.target_type}Removed"]


def test_moderator_hides_content_at_once(client, moderator, content):
    content.create_reports(client, report_count=1)

    hide_content(moderator, content.target_type, content.target)

    assert not content.is_listed(client)
    assert list_report_queue(moderator) == []


def test_second_hide_is_refused(member, moderator):
    post = create_post(member)
    hide_content(moderator, "post", post)

    assert get_error(hide_content(moderator, "post", post)) == (409, "ALREADY_DECIDED")


def test_dismissal_of_visible_content_sends_no_notification(client, member, moderator):
    send_decision(moderator, create_reports(client, "post", create_post(member), 1), "dismiss")

    assert list_notification_types(member) == []


def test_dismissed_reporter_cannot_report_again(member, other_member, moderator):
    post = create_post(member)
    send_decision(moderator, get_body(send_report(other_member, "post", post)), "dismiss")

    assert get_error(send_report(other_member, "post", post)) == (409, "ALREADY_REPORTED")


def test_dismissed_reports_do_not_count_towards_threshold(client, member, moderator):
    post = create_post(member)
    send_decision(moderator, create_reports(client, "post", post, 2), "dismiss")

    create_reports(client, "post", post, 2)

    assert get_post(client, post)["status"] == "visible"


def test_restored_comment_is_counted_again(client, member, moderator):
    post = create_post(member)
    report = create_reports(client, "comment", create_comment(member, post))

    send_decision(moderator, report, "dismiss")

    assert get_post(client, post)["commentCount"] == 1


def test_hidden_upheld_and_deleted_comment_is_reversed_once(client, member, moderator):
    post = create_post(moderator)
    comment = create_comment(member, post)
    send_decision(moderator, create_reports(client, "comment", comment), "uphold")

    assert member.delete(f"/comments/{comment['id']}").status_code == 204

    assert get_post(client, post)["commentCount"] == 0
    assert list_ledger_amounts(member) == [2, -2]


def test_dismissal_lets_author_rewrite_review_deleted_while_hidden(client, member, moderator):
    product = create_product(client)
    review = create_review(member, product)
    report = create_reports(client, "review", review)
    delete_review(member, review)

    send_decision(moderator, report, "dismiss")

    assert post_review(member, product).status_code == 201


def test_parallel_decisions_give_one_result(client, member, session):
    report = create_reports(client, "post", create_post(member))
    moderators = {"uphold": create_moderator(client), "dismiss": create_moderator(client)}

    responses = run_in_parallel(
        lambda decision: send_decision(moderators[decision], report, decision), moderators
    )

    assert count_status_codes(responses) == {204: 1, 409: 1}
    assert len(session.scalars(select(AuditEntry)).all()) == 1


def test_decision_is_audited_with_state_before_and_after(client, member, moderator, session):
    send_decision(moderator, create_reports(client, "post", create_post(member)), "uphold")

    entry = session.scalars(select(AuditEntry)).one()

    assert (entry.action, entry.subject_title) == ("reportUpheld", "Morning walk")
    assert entry.before["hiddenReason"] == "pendingModeration"
    assert entry.after["hiddenReason"] == "violation"
