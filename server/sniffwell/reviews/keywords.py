"""Keeps keyword counts incrementally, so that a write never reads the product's other reviews."""

from collections import Counter, defaultdict
from collections.abc import Iterable, Sequence

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from sniffwell.products.models import Product
from sniffwell.products.schemas import ProductKeyword
from sniffwell.reviews.keyword_extraction import extract_keywords, extract_stems
from sniffwell.reviews.models import KeywordCount, Review, ReviewKeyword

MAX_KEYWORD_COUNT = 8
MIN_REVIEWS_PER_KEYWORD = 2
MIN_REVIEWS_PER_PRODUCT = 3


def add_keywords(session: Session, product_id: int, reviews: Sequence[Review]) -> None:
    keywords = [
        ReviewKeyword(review_id=review.id, stem=stem, word=word)
        for review in reviews
        for stem, word in extract_keywords(review.body).items()
    ]
    session.add_all(keywords)
    _update_keyword_counts(session, product_id, keywords, increment=1)


def remove_keywords(session: Session, review: Review) -> None:
    """Subtract the stored keywords, which stays exact when the extraction rules change."""
    is_of_review = ReviewKeyword.review_id == review.id
    keywords = session.scalars(select(ReviewKeyword).where(is_of_review)).all()
    _update_keyword_counts(session, review.product_id, keywords, increment=-1)
    session.execute(delete(ReviewKeyword).where(is_of_review))


def list_top_keywords(
    session: Session, product: Product, review_count: int
) -> list[ProductKeyword]:
    if review_count < MIN_REVIEWS_PER_PRODUCT:
        return []
    statement = (
        select(KeywordCount)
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
        ProductKeyword(word=_get_most_common_word(row), count=row.review_count)
        for row in session.scalars(statement)
    ]
    return sorted(keywords, key=lambda keyword: (-keyword.count, keyword.word))


def _get_most_common_word(row: KeywordCount) -> str:
    return min(row.counts_by_word, key=lambda word: (-row.counts_by_word[word], word))


def _update_keyword_counts(
    session: Session, product_id: int, keywords: Iterable[ReviewKeyword], increment: int
) -> None:
    changes_by_stem: defaultdict[str, Counter[str]] = defaultdict(Counter)
    for keyword in keywords:
        changes_by_stem[keyword.stem][keyword.word] += increment
    statement = select(KeywordCount).where(
        KeywordCount.product_id == product_id, KeywordCount.stem.in_(changes_by_stem)
    )
    rows_by_stem = {row.stem: row for row in session.scalars(statement)}
    for stem, changes in changes_by_stem.items():
        row = rows_by_stem.get(stem) or KeywordCount(product_id=product_id, stem=stem)
        # Adding counters drops the words whose count reaches 0.
        counts_by_word = Counter(row.counts_by_word) + changes
        if counts_by_word:
            row.counts_by_word = dict(counts_by_word)
            row.review_count = counts_by_word.total()
            session.add(row)
        else:
            session.delete(row)
