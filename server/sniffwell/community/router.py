from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Query

from sniffwell.auth.dependencies import ActiveUser, CurrentUser, OptionalUser
from sniffwell.community import comments, feeds, posts
from sniffwell.community.schemas import (
    CommentDetail,
    CommentFields,
    CommentPage,
    CreatedComment,
    CreatedPost,
    PostDetail,
    PostFields,
    PostLikeState,
    PostPage,
    PostSearch,
)
from sniffwell.community.visibility import get_readable_post
from sniffwell.core.dependencies import AppClock, RequestSession
from sniffwell.core.pagination import CursorParameter
from sniffwell.core.schemas import Id
from sniffwell.idempotency.dependencies import ResponseRecorder

router = APIRouter(tags=["community"])


@router.get("/posts")
def list_posts(
    search: Annotated[PostSearch, Query()], viewer: OptionalUser, session: RequestSession
) -> PostPage:
    return feeds.list_posts(session, viewer, search)


@router.get("/me/posts")
def list_my_posts(
    user: CurrentUser, session: RequestSession, cursor: CursorParameter = None
) -> PostPage:
    return feeds.list_own_posts(session, user.id, cursor)


@router.get("/posts/{id}")
def get_post(id: Id, viewer: OptionalUser, session: RequestSession) -> PostDetail:
    return posts.build_post_detail(session, viewer, get_readable_post(session, viewer, id))


@router.post("/posts", status_code=HTTPStatus.CREATED)
def create_post(
    body: PostFields,
    user: ActiveUser,
    session: RequestSession,
    clock: AppClock,
    record_response: ResponseRecorder,
) -> CreatedPost:
    response = posts.create_post(session, clock, user.id, body)
    record_response(response)
    session.commit()
    return response


@router.put("/posts/{id}")
def update_post(
    id: Id, body: PostFields, user: ActiveUser, session: RequestSession, clock: AppClock
) -> PostDetail:
    response = posts.update_post(session, clock, user.id, id, body)
    session.commit()
    return response


@router.delete("/posts/{id}", status_code=HTTPStatus.NO_CONTENT)
def delete_post(id: Id, user: CurrentUser, session: RequestSession, clock: AppClock) -> None:
    posts.delete_post(session, clock, user.id, id)
    session.commit()


@router.put("/posts/{id}/like")
def like_post(id: Id, user: ActiveUser, session: RequestSession, clock: AppClock) -> PostLikeState:
    response = posts.set_post_like(session, clock, user.id, id, is_liked=True)
    session.commit()
    return response


@router.delete("/posts/{id}/like")
def unlike_post(
    id: Id, user: CurrentUser, session: RequestSession, clock: AppClock
) -> PostLikeState:
    response = posts.set_post_like(session, clock, user.id, id, is_liked=False)
    session.commit()
    return response


@router.get("/posts/{id}/comments")
def list_comments(
    id: Id, viewer: OptionalUser, session: RequestSession, cursor: CursorParameter = None
) -> CommentPage:
    return comments.list_comments(session, viewer, id, cursor)


@router.post("/posts/{id}/comments", status_code=HTTPStatus.CREATED)
def create_comment(
    id: Id,
    body: CommentFields,
    user: ActiveUser,
    session: RequestSession,
    clock: AppClock,
    record_response: ResponseRecorder,
) -> CreatedComment:
    response = comments.create_comment(session, clock, user.id, id, body)
    record_response(response)
    session.commit()
    return response


@router.put("/comments/{id}")
def update_comment(
    id: Id, body: CommentFields, user: ActiveUser, session: RequestSession, clock: AppClock
) -> CommentDetail:
    response = comments.update_comment(session, clock, user.id, id, body)
    session.commit()
    return response


@router.delete("/comments/{id}", status_code=HTTPStatus.NO_CONTENT)
def delete_comment(id: Id, user: CurrentUser, session: RequestSession, clock: AppClock) -> None:
    comments.delete_comment(session, clock, user.id, id)
    session.commit()
