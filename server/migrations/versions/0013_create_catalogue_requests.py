"""Create the table for catalogue requests."""

import sqlalchemy as sa
from alembic import op

from sniffwell.core.models import UtcDateTime

revision = "0013"
down_revision = "0012"


def upgrade() -> None:
    op.create_table(
        "catalogue_requests",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("user_id", sa.BigInteger(), nullable=False),
        sa.Column("type", sa.String(length=32), nullable=False),
        sa.Column("product_id", sa.BigInteger(), nullable=True),
        sa.Column("payload", sa.JSON(), nullable=False),
        sa.Column("original_payload", sa.JSON(), nullable=False),
        sa.Column("photo_urls", sa.JSON(), nullable=False),
        sa.Column("member_note", sa.String(length=500), nullable=True),
        sa.Column("status", sa.String(length=32), nullable=False),
        sa.Column("staff_note", sa.String(length=500), nullable=True),
        sa.Column("created_at", UtcDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["product_id"], ["products.id"], name=op.f("fk_catalogue_requests_product_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_catalogue_requests_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_catalogue_requests")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_catalogue_requests_product_id"), "catalogue_requests", ["product_id"], unique=False
    )
    op.create_index(
        op.f("ix_catalogue_requests_status"), "catalogue_requests", ["status"], unique=False
    )
    op.create_index(
        op.f("ix_catalogue_requests_user_id"), "catalogue_requests", ["user_id"], unique=False
    )


def downgrade() -> None:
    op.drop_table("catalogue_requests")
