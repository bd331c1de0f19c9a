from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Query

from sniffwell.auth.dependencies import ActiveUser, CurrentUser, OptionalUser
from sniffwell.core.dependencies import AppClock, RequestSession
from sniffwell.core.pagination import CursorParameter
from sniffwell.core.schemas import Id
from sniffwell.idempotency.dependencies import ResponseRecorder
from sniffwell.reviews import lists, service
from sniffwell.reviews.schemas import (
    NewReviewFields,
    OwnReviewCount,
    OwnReviewPage,
    OwnReviewStatus,
    ProductReviewPage,
    ReviewFields,
    ReviewFilters,
    SavedReview,
)

router = APIRouter(tags=["reviews"])


@router.get("/products/{id}/reviews")
def list_product_reviews(
    id: Id, filters: Annotated[ReviewFilters, Query()], user: OptionalUser, session: RequestSession
) -> ProductReviewPage:
    return lists.list_product_reviews(session, user, id, filters)


@router.get("/products/{id}/own-review")
def get_own_review_status(
    id: Id, user: CurrentUser, session: RequestSession, clock: AppClock
) -> OwnReviewStatus:
    return service.get_own_review_status(session, clock, user.id, id)


@router.get("/me/reviews")
def list_own_reviews(
    user: CurrentUser, session: RequestSession, cursor: CursorParameter = None
) -> OwnReviewPage:
    return lists.list_own_reviews(session, user.id, cursor)


@router.get("/me/review-count")
def count_own_reviews(user: CurrentUser, session: RequestSession) -> OwnReviewCount:
    return OwnReviewCount(review_count=lists.count_own_reviews(session, user.id))


@router.post("/reviews", status_code=HTTPStatus.CREATED)
def create_review(
    body: NewReviewFields,
    user: ActiveUser,
    session: RequestSession,
    clock: AppClock,
    record_response: ResponseRecorder,
) -> SavedReview:
    response = service.create_review(session, clock, user.id, body)
    record_response(response)
    session.commit()
    return response


@router.put("/reviews/{id}")
def update_review(
    id: Id, body: ReviewFields, user: ActiveUser, session: RequestSession, clock: AppClock
) -> SavedReview:
    response = service.update_review(session, clock, user.id, id, body)
    session.commit()
    return response


@router.delete("/reviews/{id}", status_code=HTTPStatus.NO_CONTENT)
def delete_review(id: Id, user: CurrentUser, session: RequestSession, clock: AppClock) -> None:
    service.delete_review(session, clock, user.id, id)
    session.commit()
