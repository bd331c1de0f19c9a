"""Keyset pagination for feeds. A cursor holds the sort key of the previous page's last row."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from datetime import datetime
from typing import Annotated, Any, Generic, TypeVar

from fastapi import Query
from pydantic import Field, TypeAdapter
from sqlalchemy import ColumnElement, Select, and_, or_
from sqlalchemy.orm import InstrumentedAttribute, Session

from sniffwell.core.errors import InvalidFieldError
from sniffwell.core.models import UtcDateTime
from sniffwell.core.schemas import MAX_BIGINT, ResponseModel, Timestamp

PAGE_SIZE = 20

ItemT = TypeVar("ItemT")
SortColumns = Sequence[InstrumentedAttribute[Any]]
CursorParameter = Annotated[str | None, Query(max_length=200)]

_SORT_KEY_ADAPTER = TypeAdapter(list[Annotated[int, Field(ge=0, le=MAX_BIGINT)] | Timestamp])


class CursorPage(ResponseModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


def fetch_page(
    session: Session,
    statement: Select[ItemT],
    sort_columns: SortColumns,
    cursor: str | None,
    *,
    ascending: bool = False,
    page_size: int = PAGE_SIZE,
) -> tuple[list[ItemT], str | None]:
    """Return the rows after cursor, and the cursor of the next page if there is one.

    sort_columns are integer or timestamp columns of the selected model; the last is unique.
    """
    if cursor:
        sort_key = _decode_cursor(cursor, sort_columns)
        statement = statement.where(_build_keyset_condition(sort_columns, sort_key, ascending))
    order = [column.asc() if ascending else column.desc() for column in sort_columns]
    rows = list(session.scalars(statement.order_by(*order).limit(page_size + 1)))
    if len(rows) <= page_size:
        return rows, None
    last_sort_key = [getattr(rows[page_size - 1], column.key) for column in sort_columns]
    return rows[:page_size], urlsafe_b64encode(_SORT_KEY_ADAPTER.dump_json(last_sort_key)).decode()


def _decode_cursor(cursor: str, sort_columns: SortColumns) -> list[int | datetime]:
    try:
        sort_key = _SORT_KEY_ADAPTER.validate_json(urlsafe_b64decode(cursor), strict=True)
    except ValueError:
        raise InvalidFieldError("cursor", "cursor is malformed") from None
    expected_types = [
        datetime if isinstance(column.type, UtcDateTime) else int for column in sort_columns
    ]
    if [type(value) for value in sort_key] != expected_types:
        raise InvalidFieldError("cursor", "cursor belongs to another list or sort order")
    return sort_key


def _build_keyset_condition(
    sort_columns: SortColumns, sort_key: Sequence[int | datetime], ascending: bool
) -> ColumnElement[bool]:
    # MySQL uses no index range for a row comparison such as (a, b) < (1, 2).
    column, value = sort_columns[0], sort_key[0]
    follows_value = column > value if ascending else column < value
    if len(sort_columns) == 1:
        return follows_value
    tie_condition = _build_keyset_condition(sort_columns[1:], sort_key[1:], ascending)
    return or_(follows_value, and_(column == value, tie_condition))
