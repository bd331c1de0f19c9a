"""Nickname rules."""

import secrets
import unicodedata
from typing import Annotated

from pydantic import AfterValidator, Field

from sniffwell.core.schemas import UserText
from sniffwell.users.models import MAX_NICKNAME_LENGTH

MIN_NICKNAME_LENGTH = 2

_GENERATED_PREFIXES = ["Paws", "Biscuit", "Whisker", "Snout", "Pebble", "Maple", "Clover", "Waggy"]


def build_nickname_key(nickname: str) -> str:
    """Return the form in which nicknames are unique: NFKC, case-folded, no format characters."""
    visible_text = "".join(
        character for character in nickname if unicodedata.category(character) != "Cf"
    )
    return " ".join(unicodedata.normalize("NFKC", visible_text).casefold().split())


def generate_nickname() -> str:
    prefix = secrets.choice(_GENERATED_PREFIXES)
    return f"{prefix}{secrets.randbelow(10 ** (MAX_NICKNAME_LENGTH - len(prefix)))}"


def _validate_nickname(nickname: str) -> str:
    if len(build_nickname_key(nickname)) < MIN_NICKNAME_LENGTH:
        raise ValueError(f"nickname has fewer than {MIN_NICKNAME_LENGTH} visible characters")
    return " ".join(nickname.split())


Nickname = Annotated[
    UserText,
    Field(min_length=MIN_NICKNAME_LENGTH, max_length=MAX_NICKNAME_LENGTH),
    AfterValidator(_validate_nickname),
]
