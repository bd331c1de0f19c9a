from tests.support.catalogue_requests import post_request
from tests.support.concurrency import count_status_codes, run_in_parallel
from tests.support.members import create_moderator
from tests.support.moderation import post_reinstatement, post_suspension
from tests.support.notifications import list_notification_types
from tests.support.responses import get_body, get_error


def test_suspension_refuses_writes(member, moderator):
    post_suspension(moderator, member)

    assert get_error(post_request(member)) == (403, "ACCOUNT_SUSPENDED")


def test_suspended_member_reads_reason(member, moderator):
    post_suspension(moderator, member, "Spam.")

    assert get_body(member.get("/me/suspension"))["reason"] == "Spam."


def test_suspended_member_can_delete_account(member, moderator):
    post_suspension(moderator, member)

    assert member.delete("/me").status_code == 204


def test_reinstatement_allows_writes(member, moderator):
    post_suspension(moderator, member)

    post_reinstatement(moderator, member)

    assert post_request(member).status_code == 201


def test_second_suspension_has_its_own_reason(member, moderator):
    post_suspension(moderator, member, "Spam.")
    post_reinstatement(moderator, member)

    post_suspension(moderator, member, "Abuse.")

    assert get_body(member.get("/me/suspension"))["reason"] == "Abuse."


def test_each_change_notifies_member(member, moderator):
    post_suspension(moderator, member)
    post_reinstatement(moderator, member)

    assert list_notification_types(member) == ["accountSuspended", "accountReinstated"]


def test_suspension_requires_reason(member, moderator):
    assert get_error(post_suspension(moderator, member, " ")) == (422, "VALIDATION_FAILED")


def test_moderator_cannot_be_suspended(client, moderator):
    assert get_error(post_suspension(moderator, create_moderator(client))) == (403, "FORBIDDEN")


def test_deleted_member_cannot_be_suspended(member, moderator):
    member.delete("/me")

    assert get_error(post_suspension(moderator, member)) == (404, "NOT_FOUND")


def test_active_member_cannot_be_reinstated(member, moderator):
    assert get_error(post_reinstatement(moderator, member)) == (409, "ALREADY_DECIDED")


def test_parallel_suspensions_give_one_result(client, member):
    moderators = [create_moderator(client) for _ in range(3)]

    responses = run_in_parallel(lambda moderator: post_suspension(moderator, member), moderators)

    assert count_status_codes(responses) == {204: 1, 409: 2}
