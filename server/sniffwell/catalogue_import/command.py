from pathlib import Path
from typing import Annotated
from zoneinfo import ZoneInfo

import typer
from rich.console import Console
from rich.progress import track

from sniffwell.catalogue_import.encodings import ASSUMED_ENCODING
from sniffwell.catalogue_import.errors import ImportFileError
from sniffwell.catalogue_import.images import ImageOptions
from sniffwell.catalogue_import.report import ImportReport, Outcome
from sniffwell.catalogue_import.service import Importer, ImportOptions
from sniffwell.catalogue_import.tables import Table, open_table
from sniffwell.core.clock import Clock
from sniffwell.core.commands import exit_with_error, load_settings, open_database
from sniffwell.core.errors import ApiError
from sniffwell.core.media_storage import DirectoryMediaStorage
from sniffwell.core.settings import MediaSettings
from sniffwell.products.enums import ProductCategory, ProductSpecies


def import_products(
    file: Annotated[Path, typer.Argument(exists=True, dir_okay=False, help="CSV, TSV or XLSX.")],
    category: Annotated[
        ProductCategory | None, typer.Option(case_sensitive=False, help="For rows without one.")
    ] = None,
    species: Annotated[
        ProductSpecies | None, typer.Option(case_sensitive=False, help="For rows without one.")
    ] = None,
    image_directory: Annotated[
        Path | None,
        typer.Option(exists=True, file_okay=False, help="Contains the image column's files."),
    ] = None,
    encoding: Annotated[
        str | None, typer.Option(help="Replaces the detected encoding, for example cp1250.")
    ] = None,
    dry_run: Annotated[bool, typer.Option("--dry-run", help="Report, but write nothing.")] = False,
) -> None:
    """Add or update the products of a file. Each rejected row is listed with its cause."""
    defaults = {"category": category, "species": species}
    options = ImportOptions(
        defaults={field: value for field, value in defaults.items() if value},
        images=_build_image_options(image_directory) if image_directory else None,
        dry_run=dry_run,
    )
    try:
        table = open_table(file, encoding)
        if encoding is None and table.encoding == ASSUMED_ENCODING:
            typer.echo(
                f"Warning: the file is not Unicode, so {ASSUMED_ENCODING} (Western) is assumed. "
                "Pass --encoding if it was saved in another code page."
            )
        _run_import(table, options)
    except ImportFileError as error:
        exit_with_error(str(error))
    except ApiError as error:
        exit_with_error(f"{error.message}; earlier batches are saved, so repeat the command")


def _build_image_options(directory: Path) -> ImageOptions:
    storage = DirectoryMediaStorage(load_settings(MediaSettings).media_directory)
    return ImageOptions(directory, storage)


def _run_import(table: Table, options: ImportOptions) -> None:
    # Notices quote cells, which must not be read as console markup.
    console = Console(markup=False, emoji=False, highlight=False, soft_wrap=True)
    console.print(f"Reading {table.row_count} rows from {table.description}.")
    if ignored_columns := table.header.list_ignored_columns():
        console.print(f"Ignored columns: {', '.join(map(repr, ignored_columns))}")
    if "images" in table.header.column_indexes and options.images is None:
        console.print("Ignored the image column, because --image-directory is not set.")
    if "images" not in table.header.column_indexes and options.images:
        raise ImportFileError("--image-directory requires an 'image' column with file names")

    report = ImportReport(write_notice=console.print)
    with open_database() as database:
        importer = Importer(database, Clock(ZoneInfo("UTC")), table, options, report)
        importer.import_rows(
            track(table.read_rows(), "Importing", table.row_count, console=console)
        )
    console.print(report.format_summary())
    if options.dry_run:
        console.print("Dry run: nothing was written.")
    if report.row_counts[Outcome.REJECTED] == table.row_count:
        exit_with_error("the file has no valid row")
