"""The counts beside a review list, for a viewer who has blocked some of its authors."""

from collections import Counter

from sqlalchemy import Select, func, select
from sqlalchemy.orm import Session

from sniffwell.core.content import ContentStatus
from sniffwell.core.errors import NotFoundError
from sniffwell.products.models import Product
from sniffwell.products.schemas import ProductKeyword
from sniffwell.products.service import get_product
from sniffwell.reviews.keyword_extraction import stem_word
from sniffwell.reviews.keywords import MIN_REVIEWS_PER_KEYWORD, MIN_REVIEWS_PER_PRODUCT
from sniffwell.reviews.models import Review, ReviewKeyword
from sniffwell.reviews.schemas import ReviewCounts
from sniffwell.users.blocks import select_blocked_ids
from sniffwell.users.models import User


def find_viewer_counts(
    session: Session, viewer: User | None, product_id: int
) -> ReviewCounts | None:
    """Return None if the product's own counts apply. Raise NotFoundError for an unknown product."""
    if viewer is None:
        get_product(session, product_id)
        return None

    # One statement for the product and the blocks, so that a member without any costs no more.
    blocked_reviews = _select_blocked_reviews(viewer.id, product_id)
    statement = select(
        Product.review_count,
        Product.keywords,
        blocked_reviews.with_only_columns(func.count()).scalar_subquery(),
    )
    row = session.execute(statement.where(Product.id == product_id)).one_or_none()
    if row is None:
        raise NotFoundError("Product", product_id)
    total_review_count, keywords, blocked_review_count = row
    if not blocked_review_count:
        return None

    counts = ReviewCounts(review_count=total_review_count - blocked_review_count, keywords=[])
    if counts.review_count >= MIN_REVIEWS_PER_PRODUCT:
        product_keywords = [ProductKeyword.model_validate(keyword) for keyword in keywords]
        counts.keywords = _subtract_reviews(session, product_keywords, blocked_reviews)
    return counts


def _select_blocked_reviews(viewer_id: int, product_id: int) -> Select[int]:
    return select(Review.id).where(
        Review.product_id == product_id,
        Review.status == ContentStatus.VISIBLE,
        Review.author_id.in_(select_blocked_ids(viewer_id)),
    )


def _subtract_reviews(
    session: Session, keywords: list[ProductKeyword], review_ids: Select[int]
) -> list[ProductKeyword]:
    statement = select(ReviewKeyword.stem).where(ReviewKeyword.review_id.in_(review_ids))
    counts_by_stem = Counter(session.scalars(statement))
    counts_by_word = Counter(
        {
            keyword.word: keyword.count - counts_by_stem[stem_word(keyword.word)]
            for keyword in keywords
        }
    )
    return [
        ProductKeyword(word=word, count=count)
        for word, count in counts_by_word.most_common()
        if count >= MIN_REVIEWS_PER_KEYWORD
    ]
