from enum import StrEnum

from sqlalchemy import String
from sqlalchemy.orm import Mapped, mapped_column

from sniffwell.core.models import Base, PrimaryKey

MAX_NAME_LENGTH = 60
MAX_NAME_KEY_LENGTH = 255
MAX_SUMMARY_LENGTH = 30
MAX_REASON_LENGTH = 1000
MAX_NOTE_LENGTH = 500
MAX_SOURCE_URL_LENGTH = 500
MAX_KEY_LENGTH = 60


class FoodVerdict(StrEnum):
    """Members are declared from least to most strict."""

    SAFE = "safe"
    CAUTION = "caution"
    DANGEROUS = "dangerous"

    def is_less_strict_than(self, other: "FoodVerdict") -> bool:
        verdicts = list(FoodVerdict)
        return verdicts.index(self) < verdicts.index(other)


class DictionaryEntry(Base):
    __tablename__ = "dictionary_entries"

    id: Mapped[PrimaryKey]
    # The entry's key in reference_entries.json. Null for an entry that a moderator created.
    reference_key: Mapped[str | None] = mapped_column(String(MAX_KEY_LENGTH), unique=True)
    name: Mapped[str] = mapped_column(String(MAX_NAME_LENGTH))
    name_key: Mapped[str] = mapped_column(String(MAX_NAME_KEY_LENGTH), unique=True)
    aliases: Mapped[list[str]]
    verdict_dog: Mapped[FoodVerdict]
    verdict_cat: Mapped[FoodVerdict]
    summary: Mapped[str] = mapped_column(String(MAX_SUMMARY_LENGTH))
    reason: Mapped[str] = mapped_column(String(MAX_REASON_LENGTH))
    amount_note: Mapped[str] = mapped_column(String(MAX_NOTE_LENGTH))
    # Separated by commas.
    symptoms: Mapped[str] = mapped_column(String(MAX_NOTE_LENGTH))
    source_url: Mapped[str | None] = mapped_column(String(MAX_SOURCE_URL_LENGTH))
    # The key of an image in the app. Not an enum, so that an older app accepts a newer key.
    illustration: Mapped[str | None] = mapped_column(String(MAX_KEY_LENGTH))
    featured: Mapped[bool]
    version: Mapped[int]
    edited_by_moderator: Mapped[bool] = mapped_column(default=False)
