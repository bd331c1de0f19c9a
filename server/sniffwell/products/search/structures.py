"""The data structures of the search index. Each maps integer ids and accepts partial updates."""

from bisect import bisect_left, insort
from collections import defaultdict
from collections.abc import Collection, Hashable, Iterable, Mapping
from functools import lru_cache
from itertools import chain, islice, pairwise

from sniffwell.products.search.bitmaps import build_bitmap, filter_members, list_members

TERM_CACHE_SIZE = 2048
# Above this many changes, one sort is faster than moving each id.
MAX_INCREMENTAL_UPDATE_COUNT = 2000
# Up to this many matches, sorting them is faster than scanning the whole order.
MAX_DIRECT_SORT_COUNT = 400

SortKey = tuple[float, ...]


class WordIndex:
    """Finds the texts that contain a term. It scans distinct words, not the texts."""

    def __init__(self) -> None:
        self._texts: dict[int, str] = {}
        self._ids_by_word: defaultdict[str, set[int]] = defaultdict(set)
        self._words_by_bigram: defaultdict[tuple[str, str], list[str]] = defaultdict(list)
        self.match_term = lru_cache(TERM_CACHE_SIZE)(self._scan_words)

    def update_texts(self, texts: Mapping[int, str]) -> None:
        for text_id, text in texts.items():
            previous_text = self._texts.get(text_id, "")
            if text == previous_text:
                continue
            for word in previous_text.split():
                self._ids_by_word[word].discard(text_id)
            for word in text.split():
                self._add_word(word, text_id)
            self._texts[text_id] = text
            self.match_term.cache_clear()

    def _add_word(self, word: str, text_id: int) -> None:
        if word not in self._ids_by_word:
            for bigram in set(pairwise(word)):
                self._words_by_bigram[bigram].append(word)
        self._ids_by_word[word].add(text_id)

    def _scan_words(self, term: str) -> int:
        # A word that contains term contains each of its bigrams, so scan only the rarest one's.
        words: Collection[str] = self._ids_by_word.keys()
        for bigram in pairwise(term):
            words = min(words, self._words_by_bigram.get(bigram, []), key=len)
        id_sets = [self._ids_by_word[word] for word in words if term in word]
        return build_bitmap(list(chain.from_iterable(id_sets)))


class FacetIndex:
    """Keeps a bitmap of ids for each facet, such as a category or an allergen."""

    def __init__(self) -> None:
        self._bitmaps: dict[Hashable, int] = {}

    def update_facets(self, facets_by_id: Mapping[int, Iterable[Hashable]]) -> None:
        ids_by_facet = defaultdict(list)
        for item_id, facets in facets_by_id.items():
            for facet in facets:
                ids_by_facet[facet].append(item_id)
        unchanged_bitmap = ~build_bitmap(facets_by_id.keys())
        for facet in self._bitmaps.keys() | ids_by_facet.keys():
            retained_bitmap = self._bitmaps.get(facet, 0) & unchanged_bitmap
            self._bitmaps[facet] = retained_bitmap | build_bitmap(ids_by_facet[facet])

    def match_any(self, *facets: Hashable) -> int:
        bitmap = 0
        for facet in facets:
            bitmap |= self._bitmaps.get(facet, 0)
        return bitmap


class SortOrder:
    """Keeps ids in ascending order of their keys. Keys must be unique."""

    def __init__(self) -> None:
        self._keys: dict[int, SortKey] = {}
        self._sorted_ids: list[int] = []

    def update_keys(self, keys: Mapping[int, SortKey]) -> None:
        get_key = self._keys.__getitem__
        if len(keys) > MAX_INCREMENTAL_UPDATE_COUNT:
            self._keys.update(keys)
            self._sorted_ids = sorted(self._keys, key=get_key)
            return
        for item_id, key in keys.items():
            if item_id in self._keys:
                del self._sorted_ids[bisect_left(self._sorted_ids, get_key(item_id), key=get_key)]
            self._keys[item_id] = key
            insort(self._sorted_ids, item_id, key=get_key)

    def slice_members(self, bitmap: int, start: int, stop: int) -> list[int]:
        """Return the slice [start:stop] of the sorted members of bitmap."""
        if bitmap.bit_count() <= MAX_DIRECT_SORT_COUNT:
            return sorted(list_members(bitmap), key=self._keys.__getitem__)[start:stop]
        return list(islice(filter_members(bitmap, self._sorted_ids), start, stop))
