"""Base classes and field types for request and response bodies."""

import re
from datetime import UTC, datetime
from typing import Annotated, Self, cast

from pydantic import (
    AwareDatetime,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    PlainSerializer,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel

from sniffwell.core.text import normalize_text

MAX_BIGINT = 2**63 - 1

# Control characters other than tab and line breaks, and lone surrogates.
_INVALID_CHARACTER_PATTERN = re.compile(r"[\x00-\x08\x0e-\x1f\ud800-\udfff]")


def _normalize_user_text(value: object) -> object:
    if not isinstance(value, str):
        return value
    if match := _INVALID_CHARACTER_PATTERN.search(value):
        raise ValueError(f"text contains the invalid character U+{ord(match[0]):04X}")
    return normalize_text(value)


def _convert_blank_to_none(value: object) -> object:
    return None if isinstance(value, str) and not value.strip() else value


# An integer in Python and a string in JSON, paths and queries.
Id = Annotated[
    int,
    Field(ge=0, le=MAX_BIGINT),
    PlainSerializer(str, when_used="json"),
    WithJsonSchema({"type": "string"}),
]

# Text that a person typed. Length constraints apply after trimming and NFC.
UserText = Annotated[str, BeforeValidator(_normalize_user_text)]

BlankAsNone = BeforeValidator(_convert_blank_to_none)

# Bounded, so that time zone conversion and date arithmetic cannot overflow.
Timestamp = Annotated[
    AwareDatetime, Field(ge=datetime(2000, 1, 1, tzinfo=UTC), lt=datetime(2200, 1, 1, tzinfo=UTC))
]


class _CamelCaseModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel, validate_by_name=True, serialize_by_alias=True
    )


class RequestModel(_CamelCaseModel):
    model_config = ConfigDict(extra="forbid", allow_inf_nan=False)

    @classmethod
    def read_fields(cls, source: object) -> Self:
        """Copy this model's fields from a row or a larger model, without validating them again."""
        values = {name: getattr(source, name) for name in cls.model_fields}
        return cast(Self, cls.model_construct(**values))


class ResponseModel(_CamelCaseModel):
    """Fields have no defaults, so that the generated client marks all of them as present."""

    model_config = ConfigDict(from_attributes=True)
