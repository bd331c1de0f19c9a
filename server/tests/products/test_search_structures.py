"""Each structure must agree with a plain scan after any sequence of partial updates."""

from hypothesis import given
from hypothesis import strategies as st

from sniffwell.products.search.bitmaps import build_bitmap, list_members
from sniffwell.products.search.structures import FacetIndex, SortOrder, WordIndex


def generate_updates(values):
    return st.lists(st.dictionaries(st.integers(0, 20), values, max_size=8), min_size=1, max_size=5)


@given(
    updates=generate_updates(st.text("ab ", max_size=6)), term=st.text("ab", min_size=1, max_size=3)
)
def test_word_index_equals_substring_scan(updates, term):
    index, texts = WordIndex(), {}
    for update in updates:
        index.update_texts(update)
        texts |= update

        expected_ids = sorted(text_id for text_id, text in texts.items() if term in text)
        assert list_members(index.match_term(term)) == expected_ids


@given(updates=generate_updates(st.sets(st.sampled_from("abc"))))
def test_facet_index_equals_membership_scan(updates):
    index, facets_by_id = FacetIndex(), {}
    for update in updates:
        index.update_facets(update)
        facets_by_id |= update

    expected_ids = sorted(key for key, facets in facets_by_id.items() if facets & {"a", "b"})
    assert list_members(index.match_any("a", "b")) == expected_ids


@given(updates=generate_updates(st.integers(0, 5)))
def test_sort_order_equals_full_sort(updates):
    order, keys = SortOrder(), {}
    for update in updates:
        changed_keys = {item_id: (score, item_id) for item_id, score in update.items()}
        order.update_keys(changed_keys)
        keys |= changed_keys

    assert order.slice_members(build_bitmap(keys), 0, 100) == sorted(keys, key=keys.get)


def test_sort_order_slices_a_large_match():
    order = SortOrder()
    order.update_keys({item_id: (-item_id,) for item_id in range(3000)})

    assert order.slice_members(build_bitmap(range(0, 2000, 2)), 1, 4) == [1996, 1994, 1992]
