from sqlalchemy import select

from sniffwell.suspensions.models import Suspension
from tests.support.moderation import list_audit_entries, post_suspension


def test_account_deletion_removes_only_that_members_suspension(
    member, other_member, moderator, session
):
    post_suspension(moderator, member, "Spam.")
    post_suspension(moderator, other_member, "Abuse.")

    member.delete("/me")

    assert session.scalars(select(Suspension.reason)).all() == ["Abuse."]


def test_account_deletion_erases_nickname_and_reason_from_audit_log(member, moderator):
    post_suspension(moderator, member)

    member.delete("/me")

    [entry] = list_audit_entries(moderator)
    assert (entry["subjectTitle"], entry["after"]) == ("", {})
