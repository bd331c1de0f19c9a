from enum import StrEnum

from pydantic import ConfigDict, Field

from sniffwell.core.schemas import Id, RequestModel, ResponseModel
from sniffwell.core.species import Species
from sniffwell.products.enums import ProductCategory
from sniffwell.products.schemas import ProductSummary


class Segment(StrEnum):
    BREED = "breed"
    AGE_GROUP = "ageGroup"


class RecommendationFilters(RequestModel):
    model_config = ConfigDict(extra="ignore")

    pet_id: Id | None = None
    segment: Segment | None = Field(
        default=None, description="Defaults to the first segment of the pet that has a ranking."
    )
    species: Species | None = Field(default=None, description="Required without petId.")
    category: ProductCategory | None = None


class SegmentRating(ResponseModel):
    avg_rating: float
    review_count: int
    score: float


class RecommendedProduct(ProductSummary):
    segment_rating: SegmentRating | None


class RecommendationList(ResponseModel):
    items: list[RecommendedProduct]
    segment: Segment | None = Field(description="Null when items are the species' top products.")
