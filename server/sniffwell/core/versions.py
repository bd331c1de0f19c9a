"""Optimistic concurrency for the rows that moderators edit."""

from typing import Protocol

from sniffwell.core.error_codes import ErrorCode
from sniffwell.core.errors import ApiError


class VersionedRow(Protocol):
    @property
    def version(self) -> int: ...


def check_version(row: VersionedRow, expected_version: int) -> None:
    """Refuse an edit that started from another version of the locked row."""
    if row.version != expected_version:
        raise ApiError(
            ErrorCode.EDIT_CONFLICT,
            f"{type(row).__name__} has version={row.version}, not {expected_version}",
        )
