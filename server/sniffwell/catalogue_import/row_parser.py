"""Converts the cells of one row to validated product fields."""

import re
from collections.abc import Callable, Mapping
from dataclasses import dataclass
from decimal import Decimal
from typing import TypeVar

from pydantic import ValidationError

from sniffwell.catalogue_import import cell_parsers
from sniffwell.catalogue_import.errors import ImportFileError, RowError
from sniffwell.catalogue_import.headers import Header
from sniffwell.catalogue_import.report import ImportReport
from sniffwell.catalogue_import.row_readers import SourceRow
from sniffwell.catalogue_import.tables import Table
from sniffwell.nutrition.analysis import MINERALS, PROXIMATE_NUTRIENTS, Nutrient
from sniffwell.products.barcodes import parse_barcode
from sniffwell.products.enums import ProductCategory
from sniffwell.products.fields import ProductFields
from sniffwell.products.service import hash_product_name

ValueT = TypeVar("ValueT")

# A smaller value is a unit error in the source, such as milligrams converted twice.
MIN_MINERAL_PERCENT = Decimal("0.01")
# Every food contains these, so a 0 stands for an empty cell.
_NUTRIENTS_IN_EVERY_FOOD = (Nutrient.MOISTURE, Nutrient.ASH, *MINERALS)

_PARSERS_BY_FIELD: dict[str, Callable[[str], object]] = {
    "name": cell_parsers.parse_text,
    "brand": cell_parsers.parse_text,
    "category": cell_parsers.parse_category,
    "species": cell_parsers.parse_species,
    "life_stage": cell_parsers.parse_life_stage,
    "raw_materials": cell_parsers.parse_label,
    "kcal_per_kg": cell_parsers.parse_kcal_per_kg,
}


@dataclass(frozen=True)
class ProductRow:
    """Only the fields for which the row has a value are set in fields."""

    number: int
    fields: ProductFields
    name_hash: str
    image_names: list[str]

    @property
    def key(self) -> str:
        return self.fields.barcode or self.name_hash


class RowParser:
    def __init__(self, table: Table, defaults: Mapping[str, object], report: ImportReport) -> None:
        for field in ("category", "species"):
            if field not in table.header.column_indexes and field not in defaults:
                raise ImportFileError(f"the file has no {field} column; add one or pass --{field}")
        self._table = table
        self._header = table.header
        self._defaults = defaults
        self._report = report

    def parse_row(self, row: SourceRow) -> ProductRow:
        self._check_structure(row)
        self._report_uncalculated_formulas(row)
        for field in ("name", "brand"):
            if "\n" in (self._parse_cell(row, field, str) or ""):
                self._add_warning(row, field, "joined several lines; check for an unclosed quote")
        values = dict(self._defaults)
        for field, parse_text in _PARSERS_BY_FIELD.items():
            if (value := self._parse_cell(row, field, parse_text)) is not None:
                values[field] = value
        if barcode := self._parse_barcode(row):
            values["barcode"] = barcode
        is_food = values.get("category") is ProductCategory.FOOD
        values["analysis"] = self._parse_analysis(row, is_food=is_food)
        fields = validate_fields(values, self._header)
        image_names = re.split(r"[,;|\n]", self._parse_cell(row, "images", str) or "")
        return ProductRow(
            number=row.number,
            fields=fields,
            name_hash=hash_product_name(fields.brand, fields.name),
            image_names=[name.strip() for name in image_names if name.strip()],
        )

    def _check_structure(self, row: SourceRow) -> None:
        if row.syntax_error:
            raise RowError(None, row.syntax_error)
        cell_count, column_count = len(row.cells), len(self._header.names)
        if self._table.is_workbook or cell_count == column_count:
            return
        counts = f"{cell_count} cells for {column_count} columns"
        if cell_count > column_count:
            raise RowError(None, f"{counts}; quote values that contain the delimiter")
        self._report.add_warning(row.number, None, f"{counts}; the last columns are read as blank")

    def _report_uncalculated_formulas(self, row: SourceRow) -> None:
        cause = "read a formula without a saved result as blank; recalculate and save the workbook"
        for field, index in self._header.column_indexes.items():
            if index in row.uncalculated_formula_indexes:
                self._add_warning(row, field, cause)

    def _parse_cell(
        self, row: SourceRow, field: str, parse_text: Callable[[str], ValueT]
    ) -> ValueT | None:
        index = self._header.column_indexes.get(field)
        if index is None or index >= len(row.cells) or cell_parsers.is_blank(row.cells[index]):
            return None
        try:
            return parse_text(row.cells[index])
        except ValueError as error:
            raise RowError(self._header.names[index], str(error)) from error

    def _parse_barcode(self, row: SourceRow) -> str | None:
        text = self._parse_cell(row, "barcode", str)
        if text is None:
            return None
        # Exports write ="0123" or '0123 to keep leading zeros, and 123.0 for a numeric column.
        barcode = parse_barcode(text.strip("=\"'").removesuffix(".0"))
        if barcode is None:
            cause = f"dropped {text!r}, which is not a valid GTIN of 8, 12, 13 or 14 digits"
            self._add_warning(row, "barcode", cause)
        return barcode

    def _parse_analysis(self, row: SourceRow, *, is_food: bool) -> dict[Nutrient, Decimal]:
        analysis = {}
        for nutrient in Nutrient:
            percent = self._parse_cell(row, nutrient, cell_parsers.parse_percent)
            if percent is None or (
                percent == 0 and is_food and nutrient in _NUTRIENTS_IN_EVERY_FOOD
            ):
                continue
            if nutrient in MINERALS and 0 < percent < MIN_MINERAL_PERCENT:
                cause = f"dropped {percent:f}%, which is under {MIN_MINERAL_PERCENT}%"
                self._add_warning(row, nutrient, cause)
            else:
                analysis[nutrient] = percent
        return analysis

    def _add_warning(self, row: SourceRow, field: str, cause: str) -> None:
        self._report.add_warning(row.number, self._header.get_column_name(field), cause)


def validate_fields(values: Mapping[str, object], header: Header) -> ProductFields:
    """Validate values, and name the file's column for the first error."""
    try:
        return ProductFields.model_validate(values)
    except ValidationError as error:
        issue = error.errors()[0]
        field = [part for part in issue["loc"] if isinstance(part, str)][-1]
        cause = issue["msg"].removeprefix("Value error, ")
        if issue["type"] == "missing":
            cause = f"{field} is required"
        if field != "analysis":
            raise RowError(header.get_column_name(field), cause) from error
        columns = [name for name in PROXIMATE_NUTRIENTS if name in header.column_indexes]
        raise RowError(" + ".join(map(header.get_column_name, columns)), cause) from error
