from sqlalchemy import select

from sniffwell.inquiries.models import Inquiry
from tests.support.inquiries import create_inquiry, send_reply


def test_only_own_inquiries_are_deleted(member, other_member, moderator, session):
    create_inquiry(member, body="Open")
    send_reply(moderator, create_inquiry(member, body="Answered"))
    create_inquiry(other_member, body="Other")

    member.delete("/me")

    assert session.scalars(select(Inquiry.body)).all() == ["Other"]
