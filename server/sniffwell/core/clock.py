from datetime import UTC, date, datetime, time
from zoneinfo import ZoneInfo


class Clock:
    """The current time, and calendar days in the service's time zone."""

    def __init__(self, time_zone: ZoneInfo) -> None:
        self.time_zone = time_zone

    def get_now(self) -> datetime:
        return datetime.now(UTC)

    def get_today(self) -> date:
        return self.get_now().astimezone(self.time_zone).date()

    def get_day_start(self, day: date) -> datetime:
        """Return 00:00 of day in the service's time zone, as a UTC timestamp."""
        return datetime.combine(day, time.min, self.time_zone).astimezone(UTC)
