"""Post search: every word of the query must start a word of the title or body."""

import re
from collections.abc import Iterable

from sqlalchemy import ColumnElement, Select, and_, false, select
from sqlalchemy.orm import Session

from sniffwell.community.models import MAX_TERM_LENGTH, Post, PostTerm
from sniffwell.core.bulk_writes import build_key_condition, delete_rows, insert_rows
from sniffwell.core.text import fold_text

# This many terms of MAX_TERM_LENGTH four-byte characters fit in a TEXT column.
MAX_TERMS_PER_POST = 1000
# Above this many matches, a scan from the newest post fills a page sooner than the index does.
# It is multiplied by the query's term count, since each further term lengthens that scan.
MAX_SELECTIVE_MATCH_COUNT = 2000
# Bounds the statements of one search. Further terms still filter the result.
MAX_COUNTED_TERM_COUNT = 4

_WORD_PATTERN = re.compile(r"[^\W_]+")


def index_post(session: Session, post: Post) -> None:
    unindex_posts(session, [post])
    terms = extract_terms(f"{post.title} {post.body}")[:MAX_TERMS_PER_POST]
    post.search_text = "".join(f" {term}" for term in terms)
    insert_rows(session, PostTerm, [{"term": term, "post_id": post.id} for term in terms])


def unindex_posts(session: Session, posts: Iterable[Post]) -> None:
    if keys := [(post.id, term) for post in posts for term in post.search_text.split()]:
        delete_rows(session, PostTerm, build_key_condition(PostTerm.post_id, PostTerm.term, keys))


def build_search_condition(session: Session, query: str) -> ColumnElement[bool]:
    """Return a WHERE condition on Post, narrowed by the inverted index if a term is selective."""
    terms = extract_terms(query)
    if not terms:
        return false()
    conditions = [Post.search_text.like(f"% {term}%") for term in terms]
    longest_terms = sorted(terms, key=len, reverse=True)[:MAX_COUNTED_TERM_COUNT]
    for term in longest_terms:
        if _is_selective_term(session, term, MAX_SELECTIVE_MATCH_COUNT * len(terms)):
            return and_(Post.id.in_(_select_post_ids(term)), *conditions)
    return and_(*conditions)


def extract_terms(text: str) -> list[str]:
    """Return the distinct folded words. They are alphanumeric, so LIKE needs no escaping."""
    words = _WORD_PATTERN.findall(fold_text(text))
    return list(dict.fromkeys(word[:MAX_TERM_LENGTH] for word in words))


def _select_post_ids(term: str) -> Select[int]:
    return select(PostTerm.post_id).where(PostTerm.term.like(f"{term}%"))


def _is_selective_term(session: Session, term: str, max_match_count: int) -> bool:
    excess_match = _select_post_ids(term).offset(max_match_count).limit(1)
    return session.scalar(excess_match) is None
