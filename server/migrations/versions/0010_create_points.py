"""Create the table for points."""

import sqlalchemy as sa
from alembic import op

from sniffwell.core.models import UtcDateTime

revision = "0010"
down_revision = "0009"


def upgrade() -> None:
    op.create_table(
        "point_entries",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("user_id", sa.BigInteger(), nullable=False),
        sa.Column("amount", sa.Integer(), nullable=False),
        sa.Column("reason", sa.String(length=32), nullable=False),
        sa.Column("kind", sa.String(length=32), nullable=False),
        sa.Column("ref_id", sa.BigInteger(), nullable=False),
        sa.Column("subject_title", sa.String(length=200), nullable=False),
        sa.Column("created_at", UtcDateTime(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_point_entries_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_point_entries")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_point_entries_user_id_created_at"),
        "point_entries",
        ["user_id", "created_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_point_entries_user_id_reason_ref_id"),
        "point_entries",
        ["user_id", "reason", "ref_id"],
        unique=False,
    )


def downgrade() -> None:
    op.drop_table("point_entries")
