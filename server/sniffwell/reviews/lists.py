from sqlalchemy import exists, func, select
from sqlalchemy.orm import Session, selectinload

from sniffwell.core.content import ContentStatus
from sniffwell.core.pagination import fetch_page
from sniffwell.reviews.keyword_extraction import find_words_with_stem, stem_word
from sniffwell.reviews.models import Review, ReviewKeyword
from sniffwell.reviews.schemas import (
    OwnReviewPage,
    ProductReview,
    ProductReviewPage,
    ReviewDetail,
    ReviewFilters,
)
from sniffwell.reviews.viewer_counts import find_viewer_counts
from sniffwell.users.blocks import exclude_blocked_authors
from sniffwell.users.models import User

_SORT_COLUMNS = [Review.created_at, Review.id]
# Separate statements, because MySQL would start a join at the small breeds table and then sort.
_SELECT_REVIEWS = select(Review).options(selectinload(Review.author), selectinload(Review.breed))


def list_product_reviews(
    session: Session, viewer: User | None, product_id: int, filters: ReviewFilters
) -> ProductReviewPage:
    viewer_counts = find_viewer_counts(session, viewer, product_id)
    statement = _SELECT_REVIEWS.where(
        Review.product_id == product_id,
        Review.status == ContentStatus.VISIBLE,
        exclude_blocked_authors(Review.author_id, viewer),
    )
    stem = stem_word(filters.keyword)
    if filters.keyword:
        statement = statement.where(
            exists().where(ReviewKeyword.review_id == Review.id, ReviewKeyword.stem == stem)
        )
    if filters.rating is not None:
        statement = statement.where(Review.rating == filters.rating)
    if filters.breed_id is not None:
        statement = statement.where(Review.breed_id == filters.breed_id)
    if filters.exclude_sponsored:
        statement = statement.where(~Review.sponsored)
    reviews, next_cursor = fetch_page(session, statement, _SORT_COLUMNS, filters.cursor)
    items = [
        ProductReview(
            **dict(ReviewDetail.model_validate(review)),
            highlighted_words=find_words_with_stem(review.body, stem) if stem else [],
        )
        for review in reviews
    ]
    return ProductReviewPage(items=items, next_cursor=next_cursor, viewer_counts=viewer_counts)


def list_own_reviews(session: Session, author_id: int, cursor: str | None) -> OwnReviewPage:
    statement = _SELECT_REVIEWS.options(selectinload(Review.product)).where(
        Review.author_id == author_id, ~Review.deleted
    )
    reviews, next_cursor = fetch_page(session, statement, _SORT_COLUMNS, cursor)
    return OwnReviewPage(items=reviews, next_cursor=next_cursor)


def count_own_reviews(session: Session, author_id: int) -> int:
    statement = select(func.count()).where(Review.author_id == author_id, ~Review.deleted)
    return session.scalars(statement).one()
