"""The catalogue's matching and ordering rules, evaluated in memory."""

from collections.abc import Callable, Sequence
from typing import NamedTuple

from sniffwell.core.pagination import PAGE_SIZE
from sniffwell.core.text import fold_text
from sniffwell.nutrition.aafco import LifeStage
from sniffwell.products.enums import ProductCategory, ProductSort, ProductSpecies
from sniffwell.products.schemas import ProductSearch
from sniffwell.products.search.bitmaps import build_bitmap
from sniffwell.products.search.structures import FacetIndex, SortKey, SortOrder, WordIndex


class IndexedProduct(NamedTuple):
    """The columns of Product that the index reads."""

    id: int
    search_text: str
    category: ProductCategory
    species: ProductSpecies
    life_stage: LifeStage | None
    allergen_names: str
    review_count: int
    rating_score: float


_SORT_KEYS: dict[ProductSort, Callable[[IndexedProduct], SortKey]] = {
    ProductSort.MOST_REVIEWED: lambda row: (-row.review_count, -row.id),
    ProductSort.TOP_RATED: lambda row: (-row.rating_score, -row.review_count, -row.id),
    ProductSort.NEWEST: lambda row: (-row.id,),
}


class ProductIndex:
    def __init__(self) -> None:
        self._all_products_bitmap = 0
        self._words = WordIndex()
        self._facets = FacetIndex()
        self._orders = {sort: SortOrder() for sort in ProductSort}

    def update_products(self, rows: Sequence[IndexedProduct]) -> None:
        self._all_products_bitmap |= build_bitmap([row.id for row in rows])
        self._words.update_texts({row.id: row.search_text for row in rows})
        self._facets.update_facets({row.id: _list_facets(row) for row in rows})
        for sort, build_key in _SORT_KEYS.items():
            self._orders[sort].update_keys({row.id: build_key(row) for row in rows})

    def find_page(
        self, search: ProductSearch, barcode_product_id: int | None
    ) -> tuple[list[int], int]:
        """Return the product ids on search.page and the number of matches on all pages."""
        bitmap = self._match_query(search.query)
        if barcode_product_id is not None:
            bitmap |= build_bitmap([barcode_product_id]) & self._all_products_bitmap
        bitmap &= self._match_filters(search)
        stop = search.page * PAGE_SIZE
        product_ids = self._orders[search.sort].slice_members(bitmap, stop - PAGE_SIZE, stop)
        return product_ids, bitmap.bit_count()

    def _match_query(self, query: str) -> int:
        bitmap = self._all_products_bitmap
        for term in fold_text(query).split():
            bitmap &= self._words.match_term(term)
            if not bitmap:
                break
        return bitmap

    def _match_filters(self, search: ProductSearch) -> int:
        bitmap = ~self._facets.match_any(*search.excluded_allergens)
        if search.category:
            bitmap &= self._facets.match_any(search.category)
        if search.species:
            bitmap &= self._facets.match_any(search.species, ProductSpecies.BOTH)
        if search.life_stage:
            bitmap &= self._facets.match_any(search.life_stage, LifeStage.ALL)
        return bitmap


def _list_facets(row: IndexedProduct) -> list[str | None]:
    # The four enums share no value, so their members can share one index.
    return [row.category, row.species, row.life_stage, *row.allergen_names.split()]
