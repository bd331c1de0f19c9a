from datetime import datetime
from typing import Annotated, Self

from pydantic import Field, model_validator

from sniffwell.catalogue_requests.models import (
    MAX_NOTE_LENGTH,
    CatalogueRequestStatus,
    CatalogueRequestType,
)
from sniffwell.core.pagination import CursorPage
from sniffwell.core.schemas import BlankAsNone, Id, RequestModel, ResponseModel, UserText
from sniffwell.media.schemas import MediaUrl
from sniffwell.nutrition.aafco import LifeStage
from sniffwell.products.enums import ProductCategory, ProductSpecies
from sniffwell.products.fields import MAX_LABEL_LENGTH, LabelFields, SingleLineText
from sniffwell.products.schemas import NutrientValues
from sniffwell.users.schemas import UserSummary

MAX_PHOTO_COUNT = 5

_OptionalNote = Annotated[UserText | None, Field(max_length=MAX_NOTE_LENGTH), BlankAsNone]


class CatalogueRequestFields(LabelFields):
    type: CatalogueRequestType
    product_id: Id | None = None
    original_fields: LabelFields | None = Field(
        default=None, description="The product's values that filled the member's form."
    )
    photo_urls: list[MediaUrl] = Field(default=[], max_length=MAX_PHOTO_COUNT)
    member_note: _OptionalNote = None

    @model_validator(mode="after")
    def check_product_reference(self) -> Self:
        is_new_product = self.type is CatalogueRequestType.NEW_PRODUCT
        references = (self.product_id, self.original_fields)
        if any((reference is None) != is_new_product for reference in references):
            requirement = "must be null" if is_new_product else "are required"
            raise ValueError(f"productId and originalFields {requirement} for type={self.type}")
        return self


class CatalogueRequestApproval(LabelFields):
    """The label values to store, which the moderator may have amended."""

    product_version: int | None = Field(
        default=None, description="The version that the moderator saw; null for a new product."
    )
    adopted_photo_urls: list[MediaUrl] = Field(default=[], max_length=MAX_PHOTO_COUNT)
    staff_note: _OptionalNote = None


class CatalogueRequestRejection(RequestModel):
    staff_note: UserText = Field(min_length=1, max_length=MAX_NOTE_LENGTH)


class LabelText(RequestModel):
    text: SingleLineText = Field(max_length=MAX_LABEL_LENGTH)


class LabelSplit(ResponseModel):
    raw_materials: list[str]


class LabelValues(ResponseModel):
    barcode: str | None
    name: str
    brand: str
    category: ProductCategory
    species: ProductSpecies
    life_stage: LifeStage | None
    raw_materials: list[str]
    analysis: NutrientValues
    kcal_per_kg: float | None


class RequestedProduct(ResponseModel):
    """A product of the catalogue, or a proposed one with its label photos and no id."""

    id: Id | None
    name: str
    brand: str
    category: ProductCategory
    image_urls: list[str]


class CatalogueRequestSummary(ResponseModel):
    id: Id
    type: CatalogueRequestType
    status: CatalogueRequestStatus
    user: UserSummary
    product: RequestedProduct
    changed_field_names: list[str] = Field(description="Empty for a new product.")
    photo_urls: list[str]
    member_note: str | None
    staff_note: str | None
    created_at: datetime


class CatalogueRequestPage(CursorPage[CatalogueRequestSummary]):
    pass


class CatalogueRequestDetail(CatalogueRequestSummary):
    product_version: int | None
    current_values: LabelValues | None
    proposed_values: LabelValues = Field(description="currentValues with the member's changes.")
    conflicting_field_names: list[str] = Field(
        description="Changed fields that another edit has since set to a different value."
    )
