"""Location of the product table in a CSV, TSV or XLSX file, within the import limits."""

from collections.abc import Callable, Iterator
from dataclasses import dataclass
from functools import partial
from itertools import islice
from pathlib import Path
from xml.etree.ElementTree import ParseError
from zipfile import BadZipFile, ZipFile, is_zipfile

from sniffwell.catalogue_import.encodings import detect_encoding
from sniffwell.catalogue_import.errors import ImportFileError
from sniffwell.catalogue_import.headers import (
    Header,
    is_further_header_row,
    is_header_row,
    parse_header,
)
from sniffwell.catalogue_import.row_readers import (
    SourceRow,
    list_worksheet_names,
    read_delimited_rows,
    read_worksheet_rows,
)

MAX_FILE_BYTES = 100 * 1024 * 1024
MAX_UNCOMPRESSED_BYTES = 5 * MAX_FILE_BYTES
MAX_ROW_COUNT = 200_000
HEADER_SEARCH_ROW_COUNT = 50

DELIMITERS = ",;\t|"

RowReader = Callable[[], Iterator[SourceRow]]


@dataclass(frozen=True)
class Table:
    description: str
    encoding: str | None  # None for a workbook.
    header: Header
    row_count: int
    read_rows: RowReader

    @property
    def is_workbook(self) -> bool:
        return self.encoding is None


def open_table(path: Path, encoding: str | None = None) -> Table:
    """Find the header and read the file once, so that a file error precedes any write."""
    _check_limit("file_bytes", path.stat().st_size, MAX_FILE_BYTES)
    try:
        encoding = None if is_zipfile(path) else encoding or detect_encoding(path)
        readers = _list_dialects(path, encoding) if encoding else _list_worksheets(path)
        description, header_row = _find_header_row(readers)
        read_rows = partial(_read_data_rows, readers[description], header_row)
        row_count = sum(1 for _ in islice(read_rows(), MAX_ROW_COUNT + 1))
    except (BadZipFile, LookupError, OSError, ParseError, UnicodeError) as error:
        raise ImportFileError(f"cannot read {path.name} as CSV, TSV or XLSX: {error}") from error
    _check_limit("row_count", row_count, MAX_ROW_COUNT)
    return Table(description, encoding, parse_header(header_row.cells), row_count, read_rows)


def _check_limit(name: str, value: int, limit: int) -> None:
    if value > limit:
        raise ImportFileError(f"{name} exceeds the limit of {limit:,}; split the file")


def _list_worksheets(path: Path) -> dict[str, RowReader]:
    with ZipFile(path) as archive:
        uncompressed_bytes = sum(member.file_size for member in archive.infolist())
    _check_limit("uncompressed_bytes", uncompressed_bytes, MAX_UNCOMPRESSED_BYTES)
    return {
        f"worksheet {name!r}": partial(read_worksheet_rows, path, name)
        for name in list_worksheet_names(path)
    }


def _list_dialects(path: Path, encoding: str) -> dict[str, RowReader]:
    return {
        f"{encoding} text delimited by {delimiter!r}": partial(
            read_delimited_rows, path, encoding, delimiter
        )
        for delimiter in DELIMITERS
    }


def _find_header_row(readers: dict[str, RowReader]) -> tuple[str, SourceRow]:
    """Return the key of the only reader that yields a header row, and that row."""
    header_rows: dict[str, SourceRow] = {}
    for description, read_rows in readers.items():
        for row in islice(read_rows(), HEADER_SEARCH_ROW_COUNT):
            if is_header_row(row.cells):
                header_rows[description] = row
                break
    if not header_rows:
        raise ImportFileError(
            f"no header in the first {HEADER_SEARCH_ROW_COUNT} rows; "
            "expected a 'name' column and a 'brand' or 'barcode' column"
        )
    if len(header_rows) > 1:
        raise ImportFileError(
            f"found product tables in {' and '.join(header_rows)}; save each in its own file"
        )
    return header_rows.popitem()


def _read_data_rows(read_rows: RowReader, header_row: SourceRow) -> Iterator[SourceRow]:
    for row in islice(read_rows(), header_row.number, None):
        if row.cells == header_row.cells:
            continue
        if is_further_header_row(row.cells):
            raise ImportFileError(
                f"row {row.number} is a header that differs from row {header_row.number}; "
                "save each table in its own file"
            )
        if row.syntax_error or row.uncalculated_formula_indexes or any(row.cells):
            yield row
