from datetime import datetime

from pydantic import ConfigDict, Field

from sniffwell.core.content import ContentStatus, HiddenReason
from sniffwell.core.pagination import CursorPage, CursorParameter
from sniffwell.core.schemas import Id, RequestModel, ResponseModel, UserText
from sniffwell.core.species import AgeGroup, Species
from sniffwell.media.schemas import MediaUrl
from sniffwell.points.schemas import PointAward
from sniffwell.products.schemas import MAX_QUERY_LENGTH, ProductKeyword, ProductSummary
from sniffwell.reviews.models import UsagePeriod
from sniffwell.users.schemas import UserSummary

MIN_BODY_LENGTH = 20
MAX_BODY_LENGTH = 2000
MAX_PHOTO_COUNT = 5


class ReviewFields(RequestModel):
    pet_id: Id | None = Field(default=None, description="Null keeps the review's pet.")
    rating: int = Field(ge=1, le=5, strict=True)
    usage_period: UsagePeriod
    body: UserText = Field(min_length=MIN_BODY_LENGTH, max_length=MAX_BODY_LENGTH)
    photo_urls: list[MediaUrl] = Field(default=[], max_length=MAX_PHOTO_COUNT)
    sponsored: bool = False


class NewReviewFields(ReviewFields):
    product_id: Id
    pet_id: Id


class ReviewFilters(RequestModel):
    model_config = ConfigDict(extra="ignore")

    keyword: UserText = Field(default="", max_length=MAX_QUERY_LENGTH)
    rating: int | None = Field(default=None, ge=1, le=5)
    breed_id: Id | None = None
    exclude_sponsored: bool = False
    cursor: CursorParameter = None


class ReviewDetail(ResponseModel):
    id: Id
    product_id: Id
    author: UserSummary
    pet_id: Id | None = Field(description="Null once the pet is deleted.")
    species: Species
    breed_name: str
    age_group: AgeGroup
    rating: int
    usage_period: UsagePeriod
    body: str
    photo_urls: list[str]
    sponsored: bool
    status: ContentStatus
    hidden_reason: HiddenReason | None
    created_at: datetime
    edited_at: datetime | None


class SavedReview(ReviewDetail):
    point_award: PointAward


class ProductReview(ReviewDetail):
    highlighted_words: list[str] = Field(
        description="The words of body that match the keyword filter, exactly as written."
    )


class ReviewCounts(ResponseModel):
    review_count: int
    keywords: list[ProductKeyword]


class ProductReviewPage(CursorPage[ProductReview]):
    viewer_counts: ReviewCounts | None = Field(
        description="The counts without blocked authors. Null if no reviewer is blocked."
    )


class OwnReview(ReviewDetail):
    product: ProductSummary


class OwnReviewPage(CursorPage[OwnReview]):
    pass


class OwnReviewCount(ResponseModel):
    review_count: int


class OwnReviewStatus(ResponseModel):
    """What the member can do about reviewing one product."""

    review: ReviewDetail | None
    hidden_reason: HiddenReason | None = Field(
        description="Set while moderation prevents writing, even after the review is deleted."
    )
    is_trial_review: bool = Field(description="Whether the server forces sponsored to true.")
    point_amount: int = Field(description="The points that a new review would earn now.")
