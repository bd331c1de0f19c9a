"""What an import did. Notices are passed on as they occur, so that none is kept in memory."""

from collections import Counter
from collections.abc import Callable
from dataclasses import dataclass, field
from enum import StrEnum

from sniffwell.catalogue_import.errors import RowError


class Outcome(StrEnum):
    CREATED = "created"
    UPDATED = "updated"
    UNCHANGED = "unchanged"
    SKIPPED = "skipped"
    REJECTED = "rejected"


@dataclass
class ImportReport:
    write_notice: Callable[[str], None]
    row_counts: Counter[Outcome] = field(default_factory=Counter)
    warning_count: int = 0
    image_count: int = 0

    def reject_row(self, row_number: int, error: RowError) -> None:
        self.row_counts[Outcome.REJECTED] += 1
        self._write_row_notice(row_number, error.column, f"rejected: {error.cause}")

    def skip_row(self, row_number: int, cause: str) -> None:
        self.row_counts[Outcome.SKIPPED] += 1
        self._write_row_notice(row_number, None, f"skipped: {cause}")

    def add_warning(self, row_number: int, column: str | None, cause: str) -> None:
        self.warning_count += 1
        self._write_row_notice(row_number, column, f"warning: {cause}")

    def format_summary(self) -> str:
        counts = ", ".join(f"{self.row_counts[outcome]} {outcome}" for outcome in Outcome)
        return f"Rows: {counts}. Warnings: {self.warning_count}. Images: {self.image_count}."

    def _write_row_notice(self, row_number: int, column: str | None, message: str) -> None:
        location = f"Row {row_number}, column {column!r}" if column else f"Row {row_number}"
        self.write_notice(f"{location}: {message}")
