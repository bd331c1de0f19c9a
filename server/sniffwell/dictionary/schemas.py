from typing import Annotated

from pydantic import AfterValidator, Field

from sniffwell.core.schemas import BlankAsNone, Id, RequestModel, ResponseModel, UserText
from sniffwell.dictionary.models import (
    MAX_KEY_LENGTH,
    MAX_NAME_LENGTH,
    MAX_NOTE_LENGTH,
    MAX_REASON_LENGTH,
    MAX_SOURCE_URL_LENGTH,
    MAX_SUMMARY_LENGTH,
    FoodVerdict,
)

MAX_ALIAS_COUNT = 50

# Search never matches a phrase across list punctuation, so such a name could not be found.
FoodName = Annotated[
    UserText, Field(min_length=1, max_length=MAX_NAME_LENGTH, pattern=r"^[^,;:.!?/|+\n]*$")
]
SourceUrl = Annotated[
    UserText, Field(max_length=MAX_SOURCE_URL_LENGTH, pattern=r"^https?://[^\s/?#@\\]+(/\S*)?$")
]
Key = Annotated[str, Field(max_length=MAX_KEY_LENGTH, pattern=r"^[a-z]+(-[a-z]+)*$")]


def _remove_duplicates(aliases: list[str]) -> list[str]:
    return list(dict.fromkeys(aliases))


class DictionaryEntryFields(RequestModel):
    name: FoodName
    aliases: Annotated[
        list[FoodName], Field(max_length=MAX_ALIAS_COUNT), AfterValidator(_remove_duplicates)
    ]
    verdict_dog: FoodVerdict
    verdict_cat: FoodVerdict
    summary: UserText = Field(min_length=1, max_length=MAX_SUMMARY_LENGTH)
    reason: UserText = Field(min_length=1, max_length=MAX_REASON_LENGTH)
    amount_note: UserText = Field(min_length=1, max_length=MAX_NOTE_LENGTH)
    symptoms: UserText = Field(min_length=1, max_length=MAX_NOTE_LENGTH)
    source_url: Annotated[SourceUrl | None, BlankAsNone] = None
    illustration: Key | None = None
    featured: bool = False


class DictionaryEntryUpdate(DictionaryEntryFields):
    version: int = Field(description="The version of the entry that the moderator edited.")
    confirm_less_strict: bool = Field(
        default=False, description="Must be true when either verdict becomes less strict."
    )


class DictionaryEntryDetail(ResponseModel):
    id: Id
    name: str
    aliases: list[str]
    verdict_dog: FoodVerdict
    verdict_cat: FoodVerdict
    summary: str
    reason: str
    amount_note: str
    symptoms: str
    source_url: str | None
    illustration: str | None
    featured: bool
    version: int


class DictionaryEntryList(ResponseModel):
    items: list[DictionaryEntryDetail]
