"""Catalogue search on an index that each server process keeps in memory.

No SQL index serves a substring search or a filtered count, so both would scan every product.
Each search first compares the catalogue revision and loads the products that changed, so it
reflects every committed write, whichever process made it.
"""

from collections.abc import Sequence
from threading import Lock

from pydantic_core import to_json
from sqlalchemy import select
from sqlalchemy.orm import Session

from sniffwell.core.pagination import PAGE_SIZE
from sniffwell.products.barcodes import parse_barcode
from sniffwell.products.models import Product
from sniffwell.products.revisions import Revision, get_revision
from sniffwell.products.schemas import ProductPage, ProductSearch, ProductSummary
from sniffwell.products.search.index import IndexedProduct, ProductIndex

FETCH_BATCH_SIZE = 1000

_COLUMN_NAMES = list(dict.fromkeys([*IndexedProduct._fields, *ProductSummary.model_fields]))
_SELECT_PRODUCTS = select(*(getattr(Product, name) for name in _COLUMN_NAMES))
# The JSON of a ProductPage.
_PAGE_TEMPLATE = b'{"items":[%b],"nextPage":%b,"totalCount":%b}'


class _CatalogueReplica:
    """This process's copy of the searchable part of the catalogue."""

    def __init__(self) -> None:
        self._lock = Lock()
        self._reset(epoch="")

    def _reset(self, epoch: str) -> None:
        self._revision = Revision(epoch, number=-1)
        self._index = ProductIndex()
        # As JSON, a summary takes a fraction of a model's memory and is serialized only once.
        self._summary_json_by_id: dict[int, bytes] = {}

    def load_changes(self, session: Session) -> None:
        if get_revision(session) == self._revision:
            return
        with self._lock:
            # Read again: another thread may have loaded a later revision during the lock wait.
            revision = get_revision(session)
            if revision.epoch != self._revision.epoch or revision.number < self._revision.number:
                self._reset(revision.epoch)
            self._load_changed_products(session)
            self._revision = revision

    def _load_changed_products(self, session: Session) -> None:
        statement = _SELECT_PRODUCTS.where(Product.revision_number > self._revision.number)
        products = []
        for row in session.execute(statement.execution_options(yield_per=FETCH_BATCH_SIZE)):
            products.append(IndexedProduct(*row[: len(IndexedProduct._fields)]))
            self._summary_json_by_id[row.id] = to_json(ProductSummary(**row._asdict()))
        self._index.update_products(products)

    def find_page_json(self, session: Session, search: ProductSearch) -> bytes:
        barcode_product_id = _find_barcode_product_id(session, search.query)
        with self._lock:
            product_ids, match_count = self._index.find_page(search, barcode_product_id)
            items = b",".join(self._summary_json_by_id[id] for id in product_ids)
        next_page = search.page + 1 if search.page * PAGE_SIZE < match_count else None
        total_count = match_count if search.page == 1 else None
        return _PAGE_TEMPLATE % (items, to_json(next_page), to_json(total_count))


_replica = _CatalogueReplica()


def update_search_index(session: Session) -> None:
    _replica.load_changes(session)


def search_products(session: Session, search: ProductSearch) -> ProductPage:
    return ProductPage.model_validate_json(run_searches(session, [search])[0])


def run_searches(session: Session, searches: Sequence[ProductSearch]) -> list[bytes]:
    """Return each search's ProductPage as JSON. session has no uncommitted product changes."""
    update_search_index(session)
    return [_replica.find_page_json(session, search) for search in searches]


def _find_barcode_product_id(session: Session, query: str) -> int | None:
    barcode = parse_barcode(query)
    return session.scalar(select(Product.id).filter_by(barcode=barcode)) if barcode else None
