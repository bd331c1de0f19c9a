from datetime import datetime
from enum import StrEnum

from sqlalchemy import ForeignKey, Index, String, Text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from sniffwell.core.content import ContentStatus, HiddenReason
from sniffwell.core.models import ID_TYPE, Base, PrimaryKey
from sniffwell.users.models import User

MAX_POST_TITLE_LENGTH = 60
MAX_COMMENT_LENGTH = 500
MAX_EXCERPT_LENGTH = 60
MAX_TERM_LENGTH = 16


class Board(StrEnum):
    DAILY = "daily"
    TIPS = "tips"
    WORRIES = "worries"


class Post(Base):
    """A post. Its row lock also guards its comments, likes and search terms."""

    __tablename__ = "posts"
    __table_args__ = (Index(None, "status", "id"), Index(None, "board", "status", "id"))

    id: Mapped[PrimaryKey]
    author_id: Mapped[int] = mapped_column(ForeignKey("users.id"), index=True)
    board: Mapped[Board]
    title: Mapped[str] = mapped_column(String(MAX_POST_TITLE_LENGTH))
    body: Mapped[str] = mapped_column(Text)
    photo_urls: Mapped[list[str]]
    # The distinct search terms of title and body, each preceded by a space.
    search_text: Mapped[str] = mapped_column(Text, deferred=True)
    like_count: Mapped[int] = mapped_column(default=0)
    # Visible comments only.
    comment_count: Mapped[int] = mapped_column(default=0)
    status: Mapped[ContentStatus] = mapped_column(default=ContentStatus.VISIBLE)
    hidden_reason: Mapped[HiddenReason | None]
    created_at: Mapped[datetime]
    edited_at: Mapped[datetime | None]

    author: Mapped[User] = relationship()


class PostTerm(Base):
    """The inverted index of Post.search_text. A foreign key would double its size."""

    __tablename__ = "post_terms"

    term: Mapped[str] = mapped_column(String(MAX_TERM_LENGTH), primary_key=True)
    post_id: Mapped[int] = mapped_column(ID_TYPE, primary_key=True)


class PostLike(Base):
    __tablename__ = "post_likes"

    post_id: Mapped[int] = mapped_column(
        ForeignKey("posts.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[int] = mapped_column(ForeignKey("users.id"), primary_key=True, index=True)


class Comment(Base):
    __tablename__ = "comments"

    id: Mapped[PrimaryKey]
    post_id: Mapped[int] = mapped_column(ForeignKey("posts.id", ondelete="CASCADE"), index=True)
    author_id: Mapped[int] = mapped_column(ForeignKey("users.id"), index=True)
    body: Mapped[str] = mapped_column(String(MAX_COMMENT_LENGTH))
    status: Mapped[ContentStatus] = mapped_column(default=ContentStatus.VISIBLE)
    hidden_reason: Mapped[HiddenReason | None]
    created_at: Mapped[datetime]
    edited_at: Mapped[datetime | None]

    author: Mapped[User] = relationship()
    post: Mapped[Post] = relationship()

    @property
    def excerpt(self) -> str:
        """The start of body, which names the comment in its author's history and inbox.

        A copy of the post's title there would remain after the post's author has deleted it.
        """
        text = " ".join(self.body.split())
        return text if len(text) <= MAX_EXCERPT_LENGTH else f"{text[:MAX_EXCERPT_LENGTH].rstrip()}…"
