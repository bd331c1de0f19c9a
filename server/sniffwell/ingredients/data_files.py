"""Reading of the TOML files that hold the allergen terms and the glossary."""

import itertools
import re
import tomllib
from pathlib import Path
from typing import TypeVar

from pydantic import BaseModel, ConfigDict

DATA_DIRECTORY = Path(__file__).parent / "data"

_ALTERNATIVES_PATTERN = re.compile(r"\{([^{}]*)\}")


class PhraseTable(BaseModel):
    """A TOML table that describes a list of label phrases."""

    model_config = ConfigDict(extra="forbid", frozen=True)

    phrases: tuple[str, ...] = ()

    def expand_phrases(self) -> list[str]:
        """Return phrases with braces expanded: "{beef|lamb} fat" is "beef fat" and "lamb fat"."""
        return [
            "".join(combination).strip()
            for phrase in self.phrases
            for combination in itertools.product(
                *(segment.split("|") for segment in _ALTERNATIVES_PATTERN.split(phrase))
            )
        ]


TableT = TypeVar("TableT", bound=PhraseTable)


def read_tables(path: Path, table_type: type[TableT]) -> dict[str, TableT]:
    """Return the validated top-level tables of the file at path, by table name."""
    document = tomllib.loads(path.read_text(encoding="utf-8"))
    return {name: table_type.model_validate(table) for name, table in document.items()}
