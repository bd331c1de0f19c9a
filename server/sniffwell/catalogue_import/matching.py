"""Decides which product a row describes: by barcode, else by brand and name."""

from collections import defaultdict
from collections.abc import Sequence

from sqlalchemy import select, union
from sqlalchemy.orm import Session

from sniffwell.catalogue_import.errors import RowError
from sniffwell.catalogue_import.row_parser import ProductRow
from sniffwell.products.models import Product
from sniffwell.products.service import lock_products


class ProductMatcher:
    """Matches the rows of one file, so that no two rows write the same product."""

    def __init__(self) -> None:
        self._row_numbers_by_key: dict[str, int] = {}
        self._candidates_by_key: defaultdict[str | None, list[Product]] = defaultdict(list)

    def lock_candidates(self, session: Session, rows: Sequence[ProductRow]) -> None:
        """Lock the stored products that match_row can return for rows."""
        keys = {row.key for row in rows}
        name_hashes = {row.name_hash for row in rows}
        statement = union(
            select(Product.id).where(Product.barcode.in_(keys - name_hashes)),
            select(Product.id).where(Product.name_hash.in_(name_hashes)),
            select(Product.id).where(Product.original_key.in_(keys | name_hashes)),
        )
        self._candidates_by_key.clear()
        for product in lock_products(session, session.scalars(statement)).values():
            for key in {product.barcode, product.name_hash, product.original_key}:
                self._candidates_by_key[key].append(product)

    def match_row(self, row: ProductRow) -> Product | None:
        """Return the stored product that row describes, or None if the product is new."""
        self._check_not_repeated(row.key)
        product = self._match_barcode(row) if row.fields.barcode else self._match_name(row)
        self._row_numbers_by_key[row.key] = row.number
        self._row_numbers_by_key.setdefault(row.name_hash, row.number)
        return product

    def _check_not_repeated(self, key: str) -> None:
        if key in self._row_numbers_by_key:
            raise RowError(None, f"same product as row {self._row_numbers_by_key[key]}")

    def _match_barcode(self, row: ProductRow) -> Product | None:
        if products := self._candidates_by_key[row.key]:
            # The current owner of a barcode takes precedence over its original owner.
            return max(products, key=lambda product: product.barcode == row.key)
        if row.name_hash in self._row_numbers_by_key:
            return None
        # The same name under another barcode is another product, such as a larger pack.
        namesakes = self._candidates_by_key[row.name_hash]
        return next((product for product in namesakes if product.barcode is None), None)

    def _match_name(self, row: ProductRow) -> Product | None:
        namesakes = self._candidates_by_key[row.name_hash]
        products = [product for product in namesakes if product.barcode is None] or namesakes
        if len(products) > 1:
            raise RowError(
                None, f"{len(products)} products have this brand and name; add a barcode"
            )
        return products[0] if products else None
