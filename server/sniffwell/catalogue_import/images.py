"""Adds the image files that a row names to a product that has no photos."""

from collections.abc import Iterator
from dataclasses import dataclass
from pathlib import Path

from sqlalchemy.orm import Session

from sniffwell.catalogue_import.report import ImportReport
from sniffwell.catalogue_import.row_parser import ProductRow
from sniffwell.core.clock import Clock
from sniffwell.core.errors import ApiError
from sniffwell.core.media_storage import MediaStorage
from sniffwell.media.images import MAX_IMAGE_BYTES, EncodedImage, process_image
from sniffwell.products.fields import MAX_IMAGE_COUNT
from sniffwell.products.service import build_product_fields, lock_product, update_product


@dataclass(frozen=True)
class ImageOptions:
    directory: Path
    storage: MediaStorage


def read_images(directory: Path, row: ProductRow, report: ImportReport) -> Iterator[EncodedImage]:
    """Yield the row's valid images, and report a warning for each other one."""
    if len(row.image_names) > MAX_IMAGE_COUNT:
        report.add_warning(
            row.number, None, f"dropped the images after the first {MAX_IMAGE_COUNT}"
        )
    for name in row.image_names[:MAX_IMAGE_COUNT]:
        try:
            yield _read_image(directory, name)
        except (ApiError, OSError, ValueError) as error:
            report.add_warning(row.number, None, f"dropped image {name!r}: {error}")


def attach_images(session: Session, clock: Clock, product_id: int, urls: list[str]) -> None:
    product = lock_product(session, product_id)
    if not product.image_urls:
        fields = build_product_fields(product).model_copy(update={"image_urls": urls})
        update_product(session, clock, product, fields, product.source)


def _read_image(directory: Path, name: str) -> EncodedImage:
    path = (directory / name).resolve()
    # The file may come from a supplier, who must not be able to publish other local images.
    if not path.is_relative_to(directory.resolve()):
        raise ValueError("path is outside --image-directory")
    with path.open("rb") as file:
        return process_image(file.read(MAX_IMAGE_BYTES + 1))
