"""Moderation state shared by reviews, posts and comments."""

from enum import StrEnum


class ContentStatus(StrEnum):
    VISIBLE = "visible"
    HIDDEN = "hidden"


class HiddenReason(StrEnum):
    PENDING_MODERATION = "pendingModeration"
    VIOLATION = "violation"
