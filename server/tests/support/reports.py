from collections.abc import Callable
from dataclasses import dataclass

from tests.support.members import create_member
from tests.support.responses import get_body


def send_report(member, target_type, target, **overrides):
    fields = {"targetType": target_type, "targetId": target["id"], "reason": "abuse", **overrides}
    return member.post("/reports", json=fields)


def create_reports(client, target_type, target, report_count=3):
    """Report target as report_count new members, and return the first report."""
    reporters = [create_member(client) for _ in range(report_count)]
    reports = [get_body(send_report(reporter, target_type, target)) for reporter in reporters]
    return reports[0]


def send_decision(moderator, report, decision):
    return moderator.post(f"/moderator/reports/{report['id']}/{decision}")


def list_report_queue(moderator):
    return get_body(moderator.get("/moderator/reports"))["items"]


@dataclass
class ReportableContent:
    target_type: str
    target: dict
    point_amount: int
    list_items: Callable

    def is_listed(self, viewer):
        return len(self.list_items(viewer)) == 1

    def create_reports(self, client, report_count=3):
        return create_reports(client, self.target_type, self.target, report_count)
