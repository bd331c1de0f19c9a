"""The reviews of a deleted account. The caller has locked it, and voids its points and uploads."""

from sqlalchemy import delete, select, update
from sqlalchemy.orm import Session

from sniffwell.products.service import lock_products
from sniffwell.reviews.aggregates import remove_from_aggregates
from sniffwell.reviews.models import Review


def remove_review_photos(session: Session, author_id: int) -> None:
    session.execute(update(Review).filter_by(author_id=author_id).values(photo_urls=[]))


def delete_author_reviews(session: Session, author_id: int, max_count: int) -> int:
    """Return the number of deleted reviews."""
    reviews = session.scalars(select(Review).filter_by(author_id=author_id).limit(max_count)).all()
    if not reviews:
        return 0
    products = lock_products(session, [review.product_id for review in reviews])
    for review in reviews:
        review.product = products[review.product_id]
    remove_from_aggregates(session, [review for review in reviews if not review.is_hidden])
    session.execute(delete(Review).where(Review.id.in_([review.id for review in reviews])))
    return len(reviews)
