"""The reviews of an account that is being deleted. Other steps void its points and uploads."""

from sqlalchemy import delete, select, update
from sqlalchemy.orm import Session

from sniffwell.products.service import lock_products
from sniffwell.reviews.aggregates import remove_from_aggregates
from sniffwell.reviews.models import Review


def erase_review_data(session: Session, author_id: int, *, delete_content: bool) -> None:
    if delete_content:
        _delete_reviews(session, author_id)
    session.execute(update(Review).where(Review.author_id == author_id).values(photo_urls=[]))


def _delete_reviews(session: Session, author_id: int) -> None:
    is_own_review = Review.author_id == author_id
    reviews = session.scalars(select(Review).where(is_own_review)).all()
    products = lock_products(session, [review.product_id for review in reviews])
    if products:
        remove_from_aggregates(session, [review for review in reviews if not review.is_hidden])
        session.execute(delete(Review).where(is_own_review))
