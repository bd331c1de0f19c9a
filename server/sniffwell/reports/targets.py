"""One view of the three kinds of content that can be reported."""

from collections.abc import Collection
from dataclasses import dataclass
from typing import Any

from sqlalchemy import Select, select
from sqlalchemy.orm import Session, joinedload

from sniffwell.community.models import Comment, Post
from sniffwell.core.content import ContentStatus
from sniffwell.core.errors import NotFoundError
from sniffwell.reports.models import ReportTargetType
from sniffwell.reviews.models import Review
from sniffwell.users.service import lock_users

Content = Review | Post | Comment


@dataclass(frozen=True)
class Target:
    content: Content
    text: str
    photo_urls: list[str]
    subject_id: int
    subject_title: str

    @property
    def is_hidden(self) -> bool:
        return self.content.status is ContentStatus.HIDDEN

    @property
    def is_deleted(self) -> bool:
        """A review that was deleted while hidden keeps its row, which still awaits a decision."""
        return isinstance(self.content, Review) and self.content.deleted


def load_targets(
    session: Session, target_type: ReportTargetType, target_ids: Collection[int]
) -> dict[int, Target]:
    """Read the targets from the database and return them by id. Missing ids are omitted."""
    statements: dict[ReportTargetType, Select[Any]] = {
        ReportTargetType.REVIEW: (
            select(Review).where(Review.id.in_(target_ids)).options(joinedload(Review.product))
        ),
        ReportTargetType.POST: select(Post).where(Post.id.in_(target_ids)),
        ReportTargetType.COMMENT: (
            select(Comment).where(Comment.id.in_(target_ids)).options(joinedload(Comment.post))
        ),
    }
    rows = session.scalars(statements[target_type].execution_options(populate_existing=True))
    return {content.id: _build_target(content) for content in rows}


def find_target(session: Session, target_type: ReportTargetType, target_id: int) -> Target | None:
    return load_targets(session, target_type, [target_id]).get(target_id)


def lock_target(
    session: Session, actor_id: int, target_type: ReportTargetType, target_id: int
) -> Target:
    """Lock actor_id and the target's author, then read the target again.

    Every change to content or to the reports on it holds its author's lock.
    """
    author_id = _get_target(session, target_type, target_id).content.author_id
    lock_users(session, [actor_id, author_id])
    return _get_target(session, target_type, target_id)


def _get_target(session: Session, target_type: ReportTargetType, target_id: int) -> Target:
    target = find_target(session, target_type, target_id)
    if target is None:
        raise NotFoundError(target_type.capitalize(), target_id)
    return target


def _build_target(content: Content) -> Target:
    match content:
        case Review(product=product):
            return Target(content, content.body, content.photo_urls, product.id, product.name)
        case Post():
            text = f"{content.title}\n{content.body}"
            return Target(content, text, content.photo_urls, content.id, content.title)
        case Comment(post=post):
            return Target(content, content.body, [], post.id, post.title)
