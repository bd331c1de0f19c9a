"""Moderation state and edit checks shared by reviews, posts and comments."""

from enum import StrEnum
from typing import Protocol

from sniffwell.core.error_codes import ErrorCode
from sniffwell.core.errors import ApiError


class ContentStatus(StrEnum):
    VISIBLE = "visible"
    HIDDEN = "hidden"


class HiddenReason(StrEnum):
    PENDING_MODERATION = "pendingModeration"
    VIOLATION = "violation"


class Content(Protocol):
    @property
    def id(self) -> int: ...

    @property
    def author_id(self) -> int: ...

    @property
    def status(self) -> ContentStatus: ...


def check_not_hidden(content: Content) -> None:
    if content.status is ContentStatus.HIDDEN:
        raise ApiError(
            ErrorCode.CONTENT_HIDDEN, f"{type(content).__name__} id={content.id} is hidden"
        )


def check_authorship(content: Content, user_id: int) -> None:
    if content.author_id != user_id:
        raise ApiError(
            ErrorCode.FORBIDDEN,
            f"user_id={user_id} is not the author of {type(content).__name__} id={content.id}",
        )
