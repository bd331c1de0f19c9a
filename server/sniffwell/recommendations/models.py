from sqlalchemy import Double, ForeignKey, Index, String
from sqlalchemy.orm import Mapped, mapped_column

from sniffwell.core.models import Base


class SegmentScore(Base):
    """A product's visible reviews from one breed, or from one age group of one species."""

    __tablename__ = "segment_scores"
    __table_args__ = (Index(None, "segment_key", "score"),)

    product_id: Mapped[int] = mapped_column(ForeignKey("products.id"), primary_key=True)
    # "breed:12" or "dog:adult".
    segment_key: Mapped[str] = mapped_column(String(32), primary_key=True)
    review_count: Mapped[int]
    rating_sum: Mapped[int]
    # Null while the reviews are too few or too negative for a recommendation.
    score: Mapped[float | None] = mapped_column(Double)

    @property
    def avg_rating(self) -> float:
        return round(self.rating_sum / self.review_count, 2)
