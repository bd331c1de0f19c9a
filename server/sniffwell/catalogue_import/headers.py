"""Recognition of the header row and of the product field that each column holds."""

import re
from collections.abc import Sequence
from dataclasses import dataclass

from sniffwell.catalogue_import.errors import ImportFileError
from sniffwell.core.text import fold_text

_HEADER_NAMES_BY_FIELD = {
    "barcode": "barcode, code, ean, ean13, ean code, upc, upc code, gtin, gtin13, gtin14, ean upc",
    "name": "name, product name, title, product title, product, item name",
    "brand": "brand, brands, brand name",
    "category": "category, product category, product type",
    "species": "species, animal, pet, pet type, animal type",
    "life_stage": "life stage, life stages",
    "raw_materials": "ingredients, ingredients text, ingredient list, raw materials, composition",
    "protein": "protein, proteins",
    "fat": "fat, fats, oils and fats",
    "fiber": "fiber, fibre, fibers, fibres",
    "ash": "ash, inorganic matter",
    "moisture": "moisture, water, humidity",
    "calcium": "calcium",
    "phosphorus": "phosphorus, phosphorous",
    "kcal_per_kg": "kcal kg, kcalperkg, energy kcal kg, calories kcal kg, me kcal kg",
    "images": "image, images, image file, image files, image filename, photo, photos, picture",
}
_FIELDS_BY_HEADER_KEY = {
    name.replace(" ", ""): field
    for field, names in _HEADER_NAMES_BY_FIELD.items()
    for name in names.split(",")
}
_MAX_HEADER_NAME_LENGTH = 40
# Any other qualifier, such as "dry matter" or "g/kg", changes the meaning of a column's values,
# so it leaves the column unrecognized.
_NEUTRAL_QUALIFIER_PATTERN = re.compile(
    r"\b(crude|min|max|minimum|maximum|percent|pct|content|as fed|per|100g)\b"
)


@dataclass(frozen=True)
class Header:
    names: Sequence[str]
    column_indexes: dict[str, int]

    def get_column_name(self, field: str) -> str:
        """Return the file's own name for the column of field, or field if there is none."""
        return self.names[self.column_indexes[field]] if field in self.column_indexes else field

    def list_ignored_columns(self) -> list[str]:
        used_indexes = set(self.column_indexes.values())
        return [name for index, name in enumerate(self.names) if name and index not in used_indexes]


def find_field(header_name: str) -> str | None:
    words = re.sub(r"[\W_]+", " ", fold_text(header_name))
    return _FIELDS_BY_HEADER_KEY.get(_NEUTRAL_QUALIFIER_PATTERN.sub("", words).replace(" ", ""))


def is_header_row(cells: Sequence[str]) -> bool:
    fields = {find_field(cell) for cell in cells}
    return "name" in fields and ("brand" in fields or "barcode" in fields)


def is_further_header_row(cells: Sequence[str]) -> bool:
    """Stricter than is_header_row, because a product can be named "Product" by "Brand"."""
    short_cells = [cell for cell in cells if 0 < len(cell) <= _MAX_HEADER_NAME_LENGTH]
    return is_header_row(short_cells) and sum(bool(find_field(cell)) for cell in short_cells) > 2


def parse_header(cells: Sequence[str]) -> Header:
    column_indexes: dict[str, int] = {}
    for index, name in enumerate(cells):
        field = find_field(name)
        if field is None:
            continue
        if field in column_indexes:
            raise ImportFileError(
                f"columns {cells[column_indexes[field]]!r} and {name!r} both map to {field}; "
                "rename or remove one"
            )
        column_indexes[field] = index
    return Header(cells, column_indexes)
