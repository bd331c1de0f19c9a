from datetime import datetime
from enum import StrEnum

from pydantic import JsonValue
from sqlalchemy import JSON, ForeignKey, String
from sqlalchemy.orm import Mapped, mapped_column, relationship

from sniffwell.core.models import Base, PrimaryKey
from sniffwell.products.models import Product
from sniffwell.users.models import User

MAX_NOTE_LENGTH = 500

# Label values by camelCase field name. Each nutrient is a key of its own.
Payload = dict[str, JsonValue]


class CatalogueRequestType(StrEnum):
    NEW_PRODUCT = "newProduct"
    INGREDIENT = "ingredient"
    CORRECTION = "correction"


class CatalogueRequestStatus(StrEnum):
    PENDING = "pending"
    APPROVED = "approved"
    REJECTED = "rejected"


class CatalogueRequest(Base):
    __tablename__ = "catalogue_requests"

    id: Mapped[PrimaryKey]
    user_id: Mapped[int] = mapped_column(ForeignKey("users.id"), index=True)
    type: Mapped[CatalogueRequestType]
    # Null for a new product until it is approved.
    product_id: Mapped[int | None] = mapped_column(ForeignKey("products.id"), index=True)
    # The values that the member changed, and those fields' values before the change.
    payload: Mapped[Payload] = mapped_column(JSON)
    original_payload: Mapped[Payload] = mapped_column(JSON)
    photo_urls: Mapped[list[str]]
    member_note: Mapped[str | None] = mapped_column(String(MAX_NOTE_LENGTH))
    status: Mapped[CatalogueRequestStatus] = mapped_column(index=True)
    staff_note: Mapped[str | None] = mapped_column(String(MAX_NOTE_LENGTH))
    created_at: Mapped[datetime]

    user: Mapped[User] = relationship()
    product: Mapped[Product | None] = relationship()
