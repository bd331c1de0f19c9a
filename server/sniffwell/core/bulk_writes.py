"""Writes many rows in a constant number of statements. The ORM sends one UPDATE per row."""

from collections import defaultdict
from collections.abc import Iterable, Mapping, Sequence

from sqlalchemy import ColumnElement, and_, delete, false, insert, or_
from sqlalchemy.orm import InstrumentedAttribute, Session

from sniffwell.core.models import Base


def build_key_condition(
    id_column: InstrumentedAttribute[int],
    name_column: InstrumentedAttribute[str],
    keys: Iterable[tuple[int, str]],
) -> ColumnElement[bool]:
    """Match the rows whose composite key (id_column, name_column) is one of keys."""
    names_by_id = defaultdict(list)
    for row_id, name in keys:
        names_by_id[row_id].append(name)
    conditions = [
        and_(id_column == row_id, name_column.in_(names)) for row_id, names in names_by_id.items()
    ]
    return or_(false(), *conditions)


def insert_rows(session: Session, model: type[Base], rows: Sequence[Mapping[str, object]]) -> None:
    if rows:
        session.connection().execute(insert(model), rows)


def delete_rows(session: Session, model: type[Base], condition: ColumnElement[bool]) -> None:
    """Delete without a flush, and without updating the objects that session has loaded."""
    session.connection().execute(delete(model).where(condition))
