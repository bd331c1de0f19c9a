"""Streaming readers that turn delimited text and worksheets into rows of trimmed text."""

import csv
import re
from collections.abc import Iterator, Sequence
from contextlib import closing
from dataclasses import dataclass
from decimal import Decimal
from itertools import count
from pathlib import Path

from openpyxl import load_workbook
from openpyxl.cell.cell import TYPE_FORMULA, TYPE_NUMERIC
from openpyxl.cell.read_only import EMPTY_CELL, ReadOnlyCell

# In a number format, a quoted or escaped percent sign is a suffix and does not scale the value.
_FORMAT_LITERAL_PATTERN = re.compile(r'"[^"]*"|\\.')


@dataclass(frozen=True)
class SourceRow:
    number: int  # As a spreadsheet shows it: a cell with line breaks occupies one row.
    cells: list[str]
    syntax_error: str | None = None
    uncalculated_formula_indexes: frozenset[int] = frozenset()


def read_delimited_rows(path: Path, encoding: str, delimiter: str) -> Iterator[SourceRow]:
    with path.open(encoding=encoding, newline="") as file:
        lines = (line.removeprefix("\ufeff") for line in file)
        reader = csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=True)
        for row_number in count(1):
            first_line_number = reader.line_num + 1
            try:
                cells = next(reader)
            except StopIteration:
                return
            except csv.Error as error:
                line_range = f"lines {first_line_number} to {reader.line_num}"
                yield SourceRow(row_number, [], f"invalid quoting in {line_range}: {error}")
            else:
                yield SourceRow(row_number, [cell.strip() for cell in cells])


def list_worksheet_names(path: Path) -> list[str]:
    with path.open("rb") as file, closing(load_workbook(file, read_only=True)) as workbook:
        return [sheet.title for sheet in workbook.worksheets if sheet.sheet_state == "visible"]


def read_worksheet_rows(path: Path, worksheet_name: str) -> Iterator[SourceRow]:
    # openpyxl reads either results or formulas, so a second reader advances on demand.
    formula_rows = _iterate_cell_rows(path, worksheet_name, data_only=False)
    for row_number, cells in _iterate_cell_rows(path, worksheet_name, data_only=True):
        indexes = [index for index, cell in enumerate(cells) if _is_stored_without_value(cell)]
        if indexes:
            formula_cells = next(row for number, row in formula_rows if number == row_number)
            indexes = [index for index in indexes if formula_cells[index].data_type == TYPE_FORMULA]
        texts = [_format_cell(cell.value, cell.number_format) for cell in cells]
        yield SourceRow(row_number, texts, uncalculated_formula_indexes=frozenset(indexes))


def _iterate_cell_rows(
    path: Path, worksheet_name: str, *, data_only: bool
) -> Iterator[tuple[int, Sequence[ReadOnlyCell]]]:
    with (
        path.open("rb") as file,
        closing(load_workbook(file, read_only=True, data_only=data_only)) as workbook,
    ):
        worksheet = workbook[worksheet_name]
        # Some programs store wrong dimensions, which would truncate the rows.
        worksheet.reset_dimensions()
        yield from enumerate(worksheet.iter_rows(), start=1)


def _is_stored_without_value(cell: ReadOnlyCell) -> bool:
    """A formula whose saved result is "" also has value None, but a string data_type."""
    return cell is not EMPTY_CELL and cell.value is None and cell.data_type == TYPE_NUMERIC


def _format_cell(value: object, number_format: str) -> str:
    if value is None:
        return ""
    if isinstance(value, bool) or not isinstance(value, int | float):
        return str(value).strip()
    number = Decimal(str(value))
    if "%" in _FORMAT_LITERAL_PATTERN.sub("", number_format):
        return f"{number * 100:f}%"
    # A format such as 000000000000 shows a barcode's leading zeros.
    digit_count = len(number_format) if set(number_format) == {"0"} else 0
    return f"{number.normalize():f}".zfill(digit_count)
