from datetime import UTC, datetime, timedelta
from zoneinfo import ZoneInfo

from sniffwell.core.clock import Clock
from sniffwell.core.mail import MailDeliveryError


class FrozenClock(Clock):
    """Stands at noon UTC on Wednesday 2026-03-04 until a test moves it."""

    def __init__(self):
        super().__init__(ZoneInfo("UTC"))
        self.now = datetime(2026, 3, 4, 12, tzinfo=UTC)

    def get_now(self):
        return self.now

    def advance_time(self, **duration):
        self.now += timedelta(**duration)


class RecordingMailer:
    def __init__(self):
        self.emails = []
        self.is_failing = False

    def send_email(self, email):
        if self.is_failing:
            raise MailDeliveryError("is_failing=True")
        self.emails.append(email)
