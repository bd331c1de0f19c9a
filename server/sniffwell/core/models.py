"""The declarative base and the column types that every table shares."""

import enum
from datetime import UTC, datetime
from typing import Annotated, Any

from sqlalchemy import (
    JSON,
    BigInteger,
    DateTime,
    Dialect,
    Enum,
    Integer,
    MetaData,
    Table,
    TypeDecorator,
)
from sqlalchemy.dialects import mysql
from sqlalchemy.orm import DeclarativeBase, mapped_column, registry

# SQLite generates ids only for INTEGER primary keys.
ID_TYPE = BigInteger().with_variant(Integer(), "sqlite")

PrimaryKey = Annotated[int, mapped_column(ID_TYPE, primary_key=True)]

# Ledger entries, notifications and audit entries keep a copy of their subject's title.
MAX_SUBJECT_TITLE_LENGTH = 200


class UtcDateTime(TypeDecorator[datetime]):
    """An aware timestamp stored in UTC, with microseconds so that MySQL does not round it."""

    impl = DateTime().with_variant(mysql.DATETIME(fsp=6), "mysql")
    cache_ok = True

    def process_bind_param(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        return None if value is None else value.astimezone(UTC).replace(tzinfo=None)

    def process_result_value(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        return None if value is None else value.replace(tzinfo=UTC)


class Base(DeclarativeBase):
    registry = registry(
        metadata=MetaData(
            naming_convention={
                "pk": "pk_%(table_name)s",
                "fk": "fk_%(table_name)s_%(column_0_name)s",
                "ix": "ix_%(table_name)s_%(column_0_N_name)s",
                "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            }
        ),
        type_annotation_map={
            datetime: UtcDateTime,
            list[str]: JSON,
            # VARCHAR, so that a new enum member needs no migration.
            enum.Enum: Enum(
                enum.Enum,
                native_enum=False,
                length=32,
                values_callable=lambda members: [member.value for member in members],
            ),
        },
    )

    @classmethod
    def __table_cls__(cls, *arguments: Any, **options: Any) -> Table:
        """Give every table utf8mb4, whatever the server's default, and ids that never recur."""
        return Table(
            *arguments,
            mysql_charset="utf8mb4",
            mysql_collate="utf8mb4_bin",
            sqlite_autoincrement=True,
            **options,
        )
