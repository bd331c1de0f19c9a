"""Catalogue search on an index that each server process keeps in memory.

No SQL index serves a substring search or a filtered count, so both would scan every product.
Each search first compares the catalogue revision and loads the products that changed, so it
reflects every committed write, whichever process made it.
"""

from collections import OrderedDict
from collections.abc import Sequence
from threading import Lock

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from sniffwell.core.pagination import PAGE_SIZE
from sniffwell.products.barcodes import parse_barcode
from sniffwell.products.models import Product
from sniffwell.products.revisions import Revision, get_revision
from sniffwell.products.schemas import ProductPage, ProductSearch, ProductSummary
from sniffwell.products.search.index import IndexedProduct, ProductIndex, ProductRevision

SUMMARY_CACHE_SIZE = 10_000

_INDEX_COLUMNS = [getattr(Product, name) for name in IndexedProduct._fields]
_SUMMARY_COLUMNS = [getattr(Product, name) for name in ProductSummary.model_fields]
_SELECT_SUMMARIES = select(*_SUMMARY_COLUMNS).where(Product.id.in_(bindparam("ids")))


class _SummaryCache:
    """The most recently used summaries. A changed product has a new key, so none is stale."""

    def __init__(self) -> None:
        self._lock = Lock()
        self._summaries: OrderedDict[ProductRevision, ProductSummary] = OrderedDict()

    def load_summaries(
        self, session: Session, keys: Sequence[ProductRevision]
    ) -> list[ProductSummary]:
        with self._lock:
            summaries = {key.id: self._summaries[key] for key in keys if key in self._summaries}
        if missing_ids := [key.id for key in keys if key.id not in summaries]:
            rows = session.connection().execute(_SELECT_SUMMARIES, {"ids": missing_ids}).all()
            summaries |= {row.id: ProductSummary.model_validate(row) for row in rows}
        with self._lock:
            for key in keys:
                self._summaries[key] = summaries[key.id]
                self._summaries.move_to_end(key)
            while len(self._summaries) > SUMMARY_CACHE_SIZE:
                self._summaries.popitem(last=False)
        return [summaries[key.id] for key in keys]


class _CatalogueReplica:
    """This process's copy of the searchable part of the catalogue."""

    def __init__(self) -> None:
        self._lock = Lock()
        self._reset(epoch="")

    def _reset(self, epoch: str) -> None:
        self._revision = Revision(epoch, number=-1)
        self._index = ProductIndex()
        self._summary_cache = _SummaryCache()

    def load_changes(self, session: Session) -> None:
        if get_revision(session) == self._revision:
            return
        with self._lock:
            # Read again: another thread may have loaded a later revision during the lock wait.
            revision = get_revision(session)
            if revision.epoch != self._revision.epoch or revision.number < self._revision.number:
                self._reset(revision.epoch)
            rows = session.execute(
                select(*_INDEX_COLUMNS).where(Product.revision_number > self._revision.number)
            )
            self._index.update_products([IndexedProduct(*row) for row in rows])
            self._revision = revision

    def find_page(self, session: Session, search: ProductSearch) -> ProductPage:
        barcode_product_id = _find_barcode_product_id(session, search.query)
        with self._lock:
            keys, total_count = self._index.find_page(search, barcode_product_id)
        return ProductPage(
            items=self._summary_cache.load_summaries(session, keys),
            next_page=search.page + 1 if search.page * PAGE_SIZE < total_count else None,
            total_count=total_count if search.page == 1 else None,
        )


_replica = _CatalogueReplica()


def update_search_index(session: Session) -> None:
    _replica.load_changes(session)


def search_products(session: Session, search: ProductSearch) -> ProductPage:
    return run_searches(session, [search])[0]


def run_searches(session: Session, searches: Sequence[ProductSearch]) -> list[ProductPage]:
    """Return one page per search. session must have no uncommitted product changes."""
    update_search_index(session)
    return [_replica.find_page(session, search) for search in searches]


def _find_barcode_product_id(session: Session, query: str) -> int | None:
    barcode = parse_barcode(query)
    return session.scalar(select(Product.id).filter_by(barcode=barcode)) if barcode else None
