from datetime import datetime

from sqlalchemy import ForeignKey, String
from sqlalchemy.orm import Mapped, mapped_column

from sniffwell.core.models import Base, PrimaryKey


class SignInCode(Base):
    __tablename__ = "sign_in_codes"

    id: Mapped[PrimaryKey]
    email_hash: Mapped[str] = mapped_column(String(64), index=True)
    code_hash: Mapped[str] = mapped_column(String(64))
    failed_attempt_count: Mapped[int] = mapped_column(default=0)
    expires_at: Mapped[datetime]


class AccessToken(Base):
    """A bearer token is valid while the row named by its jti claim exists and has not expired."""

    __tablename__ = "access_tokens"

    id: Mapped[str] = mapped_column(String(32), primary_key=True)
    user_id: Mapped[int] = mapped_column(ForeignKey("users.id"), index=True)
    expires_at: Mapped[datetime] = mapped_column(index=True)


class DeletedEmail(Base):
    """The keyed hash of a deleted account's address, which cannot register until expires_at."""

    __tablename__ = "deleted_emails"

    email_hash: Mapped[str] = mapped_column(String(64), primary_key=True)
    expires_at: Mapped[datetime]
