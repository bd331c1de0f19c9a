"""Keeps keyword counts incrementally, so that a write never reads the product's other reviews."""

from collections import Counter, defaultdict
from collections.abc import Sequence

from sqlalchemy import select
from sqlalchemy.orm import Session

from sniffwell.core.bulk_writes import build_key_condition, delete_rows, insert_rows
from sniffwell.products.models import Product
from sniffwell.products.schemas import ProductKeyword
from sniffwell.reviews.contributions import Contribution
from sniffwell.reviews.keyword_extraction import extract_keywords, extract_stems
from sniffwell.reviews.models import KeywordCount, ReviewKeyword

MAX_KEYWORD_COUNT = 8
MIN_REVIEWS_PER_KEYWORD = 2
MIN_REVIEWS_PER_PRODUCT = 3

# By product id and stem.
_KeywordChanges = defaultdict[tuple[int, str], Counter[str]]


def update_keywords(
    session: Session, removed: Sequence[Contribution], added: Sequence[Contribution]
) -> None:
    changes_by_key: _KeywordChanges = defaultdict(Counter)
    for product_id, stem, word in _delete_review_keywords(session, removed):
        changes_by_key[product_id, stem][word] -= 1
    rows = []
    for contribution in added:
        for stem, word in extract_keywords(contribution.body).items():
            changes_by_key[contribution.product.id, stem][word] += 1
            rows.append({"review_id": contribution.review_id, "stem": stem, "word": word})
    insert_rows(session, ReviewKeyword, rows)
    _update_keyword_counts(session, changes_by_key)


def list_top_keywords(
    session: Session, product: Product, review_count: int
) -> list[ProductKeyword]:
    if review_count < MIN_REVIEWS_PER_PRODUCT:
        return []
    statement = (
        select(KeywordCount.counts_by_word, KeywordCount.review_count)
        .where(
            KeywordCount.product_id == product.id,
            KeywordCount.review_count >= MIN_REVIEWS_PER_KEYWORD,
            KeywordCount.stem.not_in(extract_stems(product.full_name)),
        )
        # Both descend, so that the index provides the order.
        .order_by(KeywordCount.review_count.desc(), KeywordCount.stem.desc())
        .limit(MAX_KEYWORD_COUNT)
    )
    keywords = [
        ProductKeyword(word=_get_most_common_word(counts_by_word), count=count)
        for counts_by_word, count in session.execute(statement)
    ]
    return sorted(keywords, key=lambda keyword: (-keyword.count, keyword.word))


def _get_most_common_word(counts_by_word: dict[str, int]) -> str:
    return min(counts_by_word, key=lambda word: (-counts_by_word[word], word))


def _delete_review_keywords(
    session: Session, contributions: Sequence[Contribution]
) -> list[tuple[int, str, str]]:
    """Return the stored (product_id, stem, word), which stay exact if extraction rules change."""
    if not contributions:
        return []
    product_ids = {item.review_id: item.product.id for item in contributions}
    is_removed = ReviewKeyword.review_id.in_(product_ids)
    statement = select(ReviewKeyword.review_id, ReviewKeyword.stem, ReviewKeyword.word)
    rows = session.execute(statement.where(is_removed)).all()
    delete_rows(session, ReviewKeyword, is_removed)
    return [(product_ids[review_id], stem, word) for review_id, stem, word in rows]


def _update_keyword_counts(session: Session, changes_by_key: _KeywordChanges) -> None:
    key_columns = KeywordCount.product_id, KeywordCount.stem
    is_changed = build_key_condition(*key_columns, changes_by_key)
    statement = select(*key_columns, KeywordCount.counts_by_word).where(is_changed)
    stored_counts = {
        (product_id, stem): counts for product_id, stem, counts in session.execute(statement)
    }
    # Adding counters drops the words whose count reaches 0.
    counts_by_key = {
        key: Counter(stored_counts.get(key)) + changes for key, changes in changes_by_key.items()
    }
    rows = [
        {
            "product_id": product_id,
            "stem": stem,
            "review_count": counts_by_word.total(),
            "counts_by_word": counts_by_word,
        }
        for (product_id, stem), counts_by_word in counts_by_key.items()
        if counts_by_word
    ]
    delete_rows(session, KeywordCount, is_changed)
    insert_rows(session, KeywordCount, rows)
