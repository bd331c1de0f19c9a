from datetime import datetime
from enum import StrEnum

from sqlalchemy import ForeignKey, String, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from sniffwell.core.models import Base, PrimaryKey

MAX_EMAIL_LENGTH = 254
MAX_NICKNAME_LENGTH = 12


class Role(StrEnum):
    MEMBER = "member"
    MODERATOR = "moderator"


class User(Base):
    """An account. Deletion keeps the row for its content and clears the nullable columns."""

    __tablename__ = "users"

    id: Mapped[PrimaryKey]
    email: Mapped[str | None] = mapped_column(String(MAX_EMAIL_LENGTH), unique=True)
    nickname: Mapped[str | None] = mapped_column(String(MAX_NICKNAME_LENGTH))
    # NFKC expands one code point into as many as 18.
    nickname_key: Mapped[str | None] = mapped_column(String(MAX_NICKNAME_LENGTH * 18), unique=True)
    photo_url: Mapped[str | None] = mapped_column(String(64))
    role: Mapped[Role] = mapped_column(default=Role.MEMBER)
    point_balance: Mapped[int] = mapped_column(default=0)
    suspended: Mapped[bool] = mapped_column(default=False, index=True)
    deleted: Mapped[bool] = mapped_column(default=False)
    terms_accepted_at: Mapped[datetime]
    created_at: Mapped[datetime]


class Block(Base):
    __tablename__ = "blocks"
    __table_args__ = (UniqueConstraint("blocker_id", "blocked_id"),)

    id: Mapped[PrimaryKey]
    blocker_id: Mapped[int] = mapped_column(ForeignKey("users.id"))
    blocked_id: Mapped[int] = mapped_column(ForeignKey("users.id"), index=True)
