from tests.support.responses import get_body


def list_audit_entries(moderator):
    return get_body(moderator.get("/moderator/audit-entries"))["items"]


def post_suspension(moderator, member, reason="Repeated advertising."):
    return moderator.post(f"/moderator/members/{member.id}/suspend", json={"reason": reason})


def post_reinstatement(moderator, member):
    return moderator.post(f"/moderator/members/{member.id}/reinstate")
