"""Imports a table with one transaction per batch. An interrupted run can be repeated."""

from collections.abc import Iterable, Iterator, Mapping, Sequence
from dataclasses import dataclass
from itertools import islice, zip_longest

from sqlalchemy.orm import Session

from sniffwell.catalogue_import.errors import RowError
from sniffwell.catalogue_import.images import ImageOptions, attach_images, read_images
from sniffwell.catalogue_import.matching import ProductMatcher
from sniffwell.catalogue_import.report import ImportReport, Outcome
from sniffwell.catalogue_import.row_parser import ProductRow, RowParser, validate_fields
from sniffwell.catalogue_import.row_readers import SourceRow
from sniffwell.catalogue_import.tables import Table
from sniffwell.core.clock import Clock
from sniffwell.core.database import Database
from sniffwell.media.files import write_image_files
from sniffwell.media.service import create_upload
from sniffwell.products.enums import ProductSource
from sniffwell.products.models import Product
from sniffwell.products.service import build_product_fields, create_products, update_product

BATCH_SIZE = 250


@dataclass(frozen=True)
class ImportOptions:
    defaults: Mapping[str, object]  # Values by field, for rows that have none.
    images: ImageOptions | None
    dry_run: bool


class Importer:
    def __init__(
        self,
        database: Database,
        clock: Clock,
        table: Table,
        options: ImportOptions,
        report: ImportReport,
    ) -> None:
        self._database = database
        self._clock = clock
        self._header = table.header
        self._options = options
        self._report = report
        self._parser = RowParser(table, options.defaults, report)
        self._matcher = ProductMatcher()

    def import_rows(self, source_rows: Iterable[SourceRow]) -> None:
        rows = self._parse_rows(source_rows)
        while batch := list(islice(rows, BATCH_SIZE)):
            with self._database.create_session.begin() as session:
                imported_rows = self._import_batch(session, batch)
            for row, product in imported_rows:
                self._import_images(row, product)

    def _parse_rows(self, source_rows: Iterable[SourceRow]) -> Iterator[ProductRow]:
        for source_row in source_rows:
            try:
                yield self._parser.parse_row(source_row)
            except RowError as error:
                self._report.reject_row(source_row.number, error)

    def _import_batch(
        self, session: Session, rows: Sequence[ProductRow]
    ) -> list[tuple[ProductRow, Product | None]]:
        """Return the accepted rows with their products. A dry run has None for a new product."""
        self._matcher.lock_candidates(session, rows)
        new_rows, matched_rows = [], []
        for row in rows:
            try:
                product = self._matcher.match_row(row)
                if product is None:
                    new_rows.append(row)
                elif product.source is ProductSource.IMPORT:
                    self._report.row_counts[self._update_product(session, product, row)] += 1
                    matched_rows.append((row, product))
                else:
                    self._report.skip_row(row.number, f"staff corrected product_id={product.id}")
            except RowError as error:
                self._report.reject_row(row.number, error)
        self._report.row_counts[Outcome.CREATED] += len(new_rows)
        new_fields = [] if self._options.dry_run else [row.fields for row in new_rows]
        new_products = create_products(session, self._clock, new_fields, ProductSource.IMPORT)
        return [*matched_rows, *zip_longest(new_rows, new_products)]

    def _update_product(self, session: Session, product: Product, row: ProductRow) -> Outcome:
        """Apply the row's values. A missing column or a blank cell keeps the stored value."""
        stored_values = build_product_fields(product).model_dump()
        row_values = row.fields.model_dump(exclude_unset=True)
        analysis = stored_values["analysis"] | row_values["analysis"]
        values = stored_values | row_values | {"analysis": analysis}
        if values == stored_values:
            return Outcome.UNCHANGED
        fields = validate_fields(values, self._header)
        if not self._options.dry_run:
            update_product(session, self._clock, product, fields, ProductSource.IMPORT)
        return Outcome.UPDATED

    def _import_images(self, row: ProductRow, product: Product | None) -> None:
        options = self._options.images
        if options is None or (product and product.image_urls):
            return
        images = list(read_images(options.directory, row, self._report))
        self._report.image_count += len(images)
        if images and product and not self._options.dry_run:
            with self._database.create_session.begin() as session:
                urls = [create_upload(session, self._clock, owner_id=None) for _ in images]
            for url, image in zip(urls, images, strict=True):
                write_image_files(options.storage, url, image)
            with self._database.create_session.begin() as session:
                attach_images(session, self._clock, product.id, urls)
