"""An answered and an open inquiry for the established login, and two more in the queue."""

import tomllib
from datetime import timedelta
from pathlib import Path

from dev.sample_data.context import SampleContext
from dev.sample_data.logins import ESTABLISHED_MEMBER, MODERATOR
from sniffwell.inquiries.schemas import InquiryFields
from sniffwell.inquiries.service import answer_inquiry, create_inquiry

REPLY_DELAY = timedelta(hours=3)


class SampleInquiry(InquiryFields):
    age_hours: int
    is_from_test_login: bool = False
    reply: str | None = None


def load_inquiries(context: SampleContext) -> None:
    session, logins = context.session, context.members_by_login
    data = tomllib.loads(Path(__file__).with_suffix(".toml").read_text(encoding="utf-8"))
    for index, sample in enumerate(map(SampleInquiry.model_validate, data["inquiries"])):
        sender = logins[ESTABLISHED_MEMBER] if sample.is_from_test_login else context.members[index]
        age = timedelta(hours=sample.age_hours)
        inquiry = create_inquiry(session, context.create_past_clock(age), sender.user.id, sample)
        if sample.reply:
            clock = context.create_past_clock(age - REPLY_DELAY)
            answer_inquiry(session, clock, logins[MODERATOR].user.id, inquiry.id, sample.reply)
