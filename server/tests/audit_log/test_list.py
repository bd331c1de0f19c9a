from tests.support.moderation import list_audit_entries, post_reinstatement, post_suspension


def test_entries_are_listed_newest_first(member, moderator):
    post_suspension(moderator, member)
    post_reinstatement(moderator, member)

    actions = [entry["action"] for entry in list_audit_entries(moderator)]

    assert actions == ["memberReinstated", "memberSuspended"]


def test_entry_names_moderator_subject_and_change(member, moderator):
    post_suspension(moderator, member, "Spam.")

    [entry] = list_audit_entries(moderator)

    assert (entry["moderator"]["nickname"], entry["subjectTitle"]) == ("Morgan", "Alice")
    assert entry["before"] == {"suspended": False}
    assert entry["after"] == {"suspended": True, "reason": "Spam."}


def test_refused_action_leaves_no_entry(member, moderator):
    post_reinstatement(moderator, member)

    assert list_audit_entries(moderator) == []
