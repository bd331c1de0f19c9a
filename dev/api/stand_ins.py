"""Stand-ins that the dev entry hands to the application."""

from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import QueuePool, create_engine

from sniffwell.core.clock import Clock
from sniffwell.core.database import Database
from sniffwell.core.mail import Email
from sniffwell.core.models import Base


class OffsetClock(Clock):
    """Runs at normal speed, offset from the real time."""

    def __init__(self, time_zone: ZoneInfo, offset: timedelta = timedelta()) -> None:
        super().__init__(time_zone)
        self.offset = offset

    def get_now(self) -> datetime:
        return super().get_now() + self.offset


class ConsoleMailer:
    """Prints each subject, which includes any sign-in code, and keeps the email for /dev/mail."""

    def __init__(self) -> None:
        self.emails: list[Email] = []

    def send_email(self, email: Email) -> None:
        self.emails.append(email)
        print(f"Email to {email.recipient}: {email.subject}", flush=True)


class MemoryMediaStorage:
    def __init__(self) -> None:
        self._files: dict[str, bytes] = {}

    def write_file(self, key: str, content: bytes) -> None:
        self._files[key] = content

    def read_file(self, key: str) -> bytes | None:
        return self._files.get(key)

    def delete_file(self, key: str) -> None:
        self._files.pop(key, None)


def create_memory_database() -> Database:
    """Create an in-memory SQLite database. Its single connection runs transactions in sequence."""
    engine = create_engine(
        "sqlite://",
        poolclass=QueuePool,
        pool_size=1,
        max_overflow=0,
        connect_args={"check_same_thread": False},
    )
    with engine.begin() as connection:
        connection.exec_driver_sql("PRAGMA foreign_keys = ON")
        Base.metadata.create_all(connection)
    return Database(engine, request_session_limit=1)
