from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from sniffwell.core.models import Base


class ContentDeletion(Base):
    """A deleted account whose reviews, posts and comments are still to be deleted."""

    __tablename__ = "content_deletions"

    user_id: Mapped[int] = mapped_column(ForeignKey("users.id"), primary_key=True)
