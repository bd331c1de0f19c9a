"""Lists of posts."""

from pydantic import TypeAdapter
from sqlalchemy import ColumnElement, Select, select
from sqlalchemy.orm import Session, selectinload

from sniffwell.community.models import Post
from sniffwell.community.schemas import PostPage, PostSearch, PostSort
from sniffwell.community.search import build_search_condition
from sniffwell.core.content import ContentStatus
from sniffwell.core.errors import InvalidFieldError
from sniffwell.core.pagination import PAGE_SIZE, fetch_page
from sniffwell.core.schemas import Id
from sniffwell.users.blocks import exclude_blocked_authors
from sniffwell.users.models import User

# The popular list ranks only the newest posts, so that its first page keeps changing.
POPULAR_CANDIDATE_COUNT = 500
POPULAR_POST_COUNT = 100

_POST_IDS_ADAPTER = TypeAdapter(list[Id])
_CURSOR_SEPARATOR = "-"

_Conditions = list[ColumnElement[bool]]


def list_posts(session: Session, viewer: User | None, search: PostSearch) -> PostPage:
    conditions = [
        Post.status == ContentStatus.VISIBLE,
        exclude_blocked_authors(Post.author_id, viewer),
    ]
    if search.board:
        conditions.append(Post.board == search.board)
    if search.query:
        conditions.append(build_search_condition(session, search.query))
    if search.sort is PostSort.POPULAR:
        return _fetch_popular_page(session, conditions, search.cursor)
    return _fetch_latest_page(session, conditions, search.cursor)


def list_own_posts(session: Session, author_id: int, cursor: str | None) -> PostPage:
    """Return the author's posts, hidden ones included."""
    return _fetch_latest_page(session, [Post.author_id == author_id], cursor)


def _select_posts(conditions: _Conditions) -> Select[Post]:
    return select(Post).where(*conditions).options(selectinload(Post.author))


def _fetch_latest_page(session: Session, conditions: _Conditions, cursor: str | None) -> PostPage:
    posts, next_cursor = fetch_page(session, _select_posts(conditions), [Post.id], cursor)
    return PostPage(items=posts, next_cursor=next_cursor)


def _fetch_popular_page(session: Session, conditions: _Conditions, cursor: str | None) -> PostPage:
    """Page through the ranking of the first request, then through all other posts, newest first.

    cursor lists the ranked ids and then the id that starts the page. A keyset on like_count
    would repeat or skip a post whose count changes between two pages.
    """
    if cursor:
        *ranked_ids, start_id = _decode_post_ids(cursor)
    elif ranked_ids := _rank_post_ids(session, conditions):
        start_id = ranked_ids[0]
    else:
        return PostPage(items=[], next_cursor=None)
    post_ids = _list_popular_post_ids(session, conditions, ranked_ids, start_id)
    posts = session.scalars(_select_posts([*conditions, Post.id.in_(post_ids[:PAGE_SIZE])]))
    has_next_page = len(post_ids) > PAGE_SIZE
    return PostPage(
        items=sorted(posts, key=lambda post: post_ids.index(post.id)),
        next_cursor=_encode_post_ids([*ranked_ids, post_ids[PAGE_SIZE]]) if has_next_page else None,
    )


def _list_popular_post_ids(
    session: Session, conditions: _Conditions, ranked_ids: list[int], start_id: int
) -> list[int]:
    """Return the ids from start_id onward: more than PAGE_SIZE unless the list ends sooner."""
    post_ids = ranked_ids[ranked_ids.index(start_id) :] if start_id in ranked_ids else []
    if len(post_ids) > PAGE_SIZE:
        return post_ids
    statement = select(Post.id).where(*conditions, Post.id.not_in(ranked_ids))
    if start_id not in ranked_ids:
        statement = statement.where(Post.id <= start_id)
    return [*post_ids, *session.scalars(statement.order_by(Post.id.desc()).limit(PAGE_SIZE + 1))]


def _rank_post_ids(session: Session, conditions: _Conditions) -> list[int]:
    candidates = (
        select(Post.id, Post.like_count, Post.comment_count)
        .where(*conditions)
        .order_by(Post.id.desc())
        .limit(POPULAR_CANDIDATE_COUNT)
        .subquery()
        .columns
    )
    order = [candidates.like_count.desc(), candidates.comment_count.desc(), candidates.id.desc()]
    return list(session.scalars(select(candidates.id).order_by(*order).limit(POPULAR_POST_COUNT)))


def _encode_post_ids(post_ids: list[int]) -> str:
    return _CURSOR_SEPARATOR.join(map(str, post_ids))


def _decode_post_ids(cursor: str) -> list[int]:
    try:
        return _POST_IDS_ADAPTER.validate_python(cursor.split(_CURSOR_SEPARATOR))
    except ValueError:
        raise InvalidFieldError("cursor", "cursor is not a list of post ids") from None
