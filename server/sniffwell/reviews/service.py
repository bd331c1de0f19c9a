"""What an author does with a review."""

from sqlalchemy import select
from sqlalchemy.orm import Session

from sniffwell.core.clock import Clock
from sniffwell.core.content import check_authorship, check_not_hidden
from sniffwell.core.database import get_row
from sniffwell.core.error_codes import ErrorCode
from sniffwell.core.errors import ApiError, NotFoundError
from sniffwell.core.species import calculate_age_group
from sniffwell.media.service import replace_attachments
from sniffwell.pets.service import get_own_pet
from sniffwell.points.ledger import reverse_points
from sniffwell.points.models import PointReason
from sniffwell.points.schemas import PointAward
from sniffwell.products.models import Product
from sniffwell.products.service import get_product, lock_product
from sniffwell.reviews.aggregates import (
    add_to_aggregates,
    remove_from_aggregates,
    update_aggregates,
)
from sniffwell.reviews.contributions import read_contribution
from sniffwell.reviews.models import Review
from sniffwell.reviews.promotional_content import contains_link_or_email
from sniffwell.reviews.rewards import estimate_new_review_points, reward_review
from sniffwell.reviews.schemas import (
    NewReviewFields,
    OwnReviewStatus,
    ReviewDetail,
    ReviewFields,
    SavedReview,
)
from sniffwell.trials.review_obligations import find_pending_trial, reopen_trial_application
from sniffwell.users.service import lock_user


def get_own_review_status(
    session: Session, clock: Clock, author_id: int, product_id: int
) -> OwnReviewStatus:
    product = get_product(session, product_id)
    review = _find_review(session, author_id, product.id)
    trial = find_pending_trial(session, clock, author_id, product.id)
    return OwnReviewStatus(
        review=review if review and not review.deleted else None,
        hidden_reason=review.hidden_reason if review else None,
        is_trial_review=trial is not None or (review is not None and review.is_trial_review),
        point_amount=estimate_new_review_points(session, clock, author_id, trial),
    )


def create_review(
    session: Session, clock: Clock, author_id: int, fields: NewReviewFields
) -> SavedReview:
    author = lock_user(session, author_id)
    if existing_review := _find_review(session, author.id, fields.product_id):
        check_not_hidden(existing_review)
        raise ApiError(
            ErrorCode.REVIEW_EXISTS,
            f"author_id={author.id} has already reviewed product_id={fields.product_id}",
        )
    product = lock_product(session, fields.product_id)
    review = build_review(session, clock, author.id, product, fields)
    session.add(review)
    session.flush()
    point_award = reward_review(session, clock, author, review, is_new=True)
    add_to_aggregates(session, [review])
    return _build_saved_review(review, point_award)


def build_review(
    session: Session, clock: Clock, author_id: int, product: Product, fields: NewReviewFields
) -> Review:
    """Validate fields, attach the photos and return the unsaved row."""
    review = Review(author_id=author_id, product=product, created_at=clock.get_now())
    _apply_fields(session, clock, review, fields)
    return review


def update_review(
    session: Session, clock: Clock, author_id: int, review_id: int, fields: ReviewFields
) -> SavedReview:
    author = lock_user(session, author_id)
    review = _get_own_review(session, author.id, review_id)
    check_not_hidden(review)
    review.product = lock_product(session, review.product_id)
    previous_contribution = read_contribution(review)
    _apply_fields(session, clock, review, fields)
    review.edited_at = clock.get_now()
    point_award = reward_review(session, clock, author, review, is_new=False)
    update_aggregates(session, removed=[previous_contribution], added=[read_contribution(review)])
    return _build_saved_review(review, point_award)


def delete_review(session: Session, clock: Clock, author_id: int, review_id: int) -> None:
    author = lock_user(session, author_id)
    review = _get_own_review(session, author.id, review_id)
    product = lock_product(session, review.product_id)
    reverse_points(session, clock, author, PointReason.REVIEW, review.id)
    reopen_trial_application(session, author.id, product.id)
    replace_attachments(session, author.id, review.photo_urls, [])
    if review.is_hidden:
        review.deleted = True
        review.body = ""
        review.photo_urls = []
    else:
        remove_from_aggregates(session, [review])
        session.delete(review)


def _find_review(session: Session, author_id: int, product_id: int) -> Review | None:
    return session.scalar(select(Review).filter_by(author_id=author_id, product_id=product_id))


def _get_own_review(session: Session, author_id: int, review_id: int) -> Review:
    review = get_row(session, Review, review_id)
    if review.deleted:
        raise NotFoundError("Review", review_id)
    check_authorship(review, author_id)
    return review


def _apply_fields(session: Session, clock: Clock, review: Review, fields: ReviewFields) -> None:
    if contains_link_or_email(fields.body):
        raise ApiError(
            ErrorCode.PROMOTIONAL_CONTENT, "body contains a link or an email address", field="body"
        )
    if fields.pet_id is not None and fields.pet_id != review.pet_id:
        _apply_pet(session, clock, review, fields.pet_id)
    replace_attachments(session, review.author_id, review.photo_urls or [], fields.photo_urls)
    review.rating = fields.rating
    review.usage_period = fields.usage_period
    review.body = fields.body
    review.photo_urls = list(dict.fromkeys(fields.photo_urls))
    review.sponsored = fields.sponsored or review.is_trial_review


def _apply_pet(session: Session, clock: Clock, review: Review, pet_id: int) -> None:
    pet = get_own_pet(session, review.author_id, pet_id)
    if pet.species not in review.product.species.pet_species:
        raise ApiError(
            ErrorCode.SPECIES_MISMATCH,
            f"pet species={pet.species} differs from product species={review.product.species}",
            field="petId",
        )
    review.pet_id = pet.id
    review.species = pet.species
    review.breed_id = pet.breed_id
    review.age_group = calculate_age_group(pet.birth_date, clock.get_today())


def _build_saved_review(review: Review, point_award: PointAward) -> SavedReview:
    return SavedReview(**dict(ReviewDetail.model_validate(review)), point_award=point_award)
