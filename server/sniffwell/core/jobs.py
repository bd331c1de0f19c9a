"""Removal of expired rows."""

from sqlalchemy import ColumnElement, delete, select
from sqlalchemy.orm import class_mapper

from sniffwell.core.database import Database
from sniffwell.core.dependencies import Dependencies
from sniffwell.core.models import Base
from sniffwell.core.rate_limits import RateLimitCounter

DELETE_BATCH_SIZE = 1000


def delete_in_batches(
    database: Database, model: type[Base], condition: ColumnElement[bool]
) -> None:
    """Delete the matching rows in short transactions, skipping rows that a request has locked."""
    key_column = class_mapper(model).primary_key[0]
    statement = (
        select(key_column)
        .where(condition)
        .limit(DELETE_BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    with database.create_session() as session:
        while keys := session.scalars(statement).all():
            session.execute(delete(model).where(key_column.in_(keys)))
            session.commit()


def delete_expired_rate_limit_counters(dependencies: Dependencies) -> None:
    is_expired = RateLimitCounter.expires_at <= dependencies.clock.get_now()
    delete_in_batches(dependencies.database, RateLimitCounter, is_expired)
