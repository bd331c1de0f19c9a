"""Create the table for error reports."""

import sqlalchemy as sa
from alembic import op

from sniffwell.core.models import UtcDateTime

revision = "0016"
down_revision = "0015"


def upgrade() -> None:
    op.create_table(
        "error_reports",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("source", sa.String(length=32), nullable=False),
        sa.Column("message", sa.String(length=300), nullable=False),
        sa.Column("stack", sa.Text(), nullable=False),
        sa.Column("device_info", sa.JSON(), nullable=False),
        sa.Column("created_at", UtcDateTime(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_error_reports")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_error_reports_created_at"), "error_reports", ["created_at"], unique=False
    )
    op.create_index(
        op.f("ix_error_reports_message_id"), "error_reports", ["message", "id"], unique=False
    )


def downgrade() -> None:
    op.drop_table("error_reports")
