"""The reviews of an account that is being deleted. Other steps void its points and uploads."""

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from sniffwell.products.service import lock_products
from sniffwell.reviews.aggregates import remove_from_aggregates
from sniffwell.reviews.models import Review


def clear_review_photos(session: Session, author_id: int) -> None:
    session.execute(update(Review).where(Review.author_id == author_id).values(photo_urls=[]))


def delete_reviews(session: Session, author_id: int) -> None:
    reviews = session.scalars(select(Review).where(Review.author_id == author_id)).all()
    products = lock_products(session, [review.product_id for review in reviews])
    for review in reviews:
        if not review.is_hidden:
            remove_from_aggregates(session, products[review.product_id], review)
        session.delete(review)
