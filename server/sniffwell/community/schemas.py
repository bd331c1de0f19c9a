from datetime import datetime
from enum import StrEnum

from pydantic import Field

from sniffwell.community.models import MAX_COMMENT_LENGTH, MAX_POST_TITLE_LENGTH, Board
from sniffwell.core.content import ContentStatus, HiddenReason
from sniffwell.core.pagination import CursorPage
from sniffwell.core.schemas import Id, RequestModel, ResponseModel, UserText
from sniffwell.media.schemas import MediaUrl
from sniffwell.points.schemas import PointAward
from sniffwell.users.schemas import UserSummary

MAX_POST_BODY_LENGTH = 5000
MAX_POST_PHOTO_COUNT = 10


class PostSort(StrEnum):
    LATEST = "latest"
    POPULAR = "popular"


class PostSearch(RequestModel):
    board: Board | None = None
    sort: PostSort = PostSort.LATEST
    query: UserText = Field(default="", max_length=100)
    cursor: str | None = Field(default=None, max_length=2000)


class PostFields(RequestModel):
    board: Board
    title: UserText = Field(min_length=1, max_length=MAX_POST_TITLE_LENGTH)
    body: UserText = Field(min_length=1, max_length=MAX_POST_BODY_LENGTH)
    photo_urls: list[MediaUrl] = Field(default=[], max_length=MAX_POST_PHOTO_COUNT)


class _AuthoredContent(ResponseModel):
    id: Id
    author: UserSummary
    body: str
    status: ContentStatus
    hidden_reason: HiddenReason | None
    created_at: datetime
    edited_at: datetime | None


class PostSummary(_AuthoredContent):
    board: Board
    title: str
    photo_urls: list[str]
    like_count: int
    comment_count: int


class PostDetail(PostSummary):
    is_liked: bool


class PostPage(CursorPage[PostSummary]):
    pass


class CreatedPost(PostDetail):
    point_award: PointAward


class PostLikeState(ResponseModel):
    is_liked: bool
    like_count: int


class CommentFields(RequestModel):
    body: UserText = Field(min_length=1, max_length=MAX_COMMENT_LENGTH)


class CommentDetail(_AuthoredContent):
    post_id: Id


class CommentPage(CursorPage[CommentDetail]):
    pass


class CreatedComment(CommentDetail):
    point_award: PointAward
