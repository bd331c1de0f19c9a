"""Create the table for recommendations."""

import sqlalchemy as sa
from alembic import op

revision = "0018"
down_revision = "0017"


def upgrade() -> None:
    op.create_table(
        "segment_scores",
        sa.Column("product_id", sa.BigInteger(), nullable=False),
        sa.Column("segment_key", sa.String(length=32), nullable=False),
        sa.Column("review_count", sa.Integer(), nullable=False),
        sa.Column("rating_sum", sa.Integer(), nullable=False),
        sa.Column("score", sa.Double(), nullable=True),
        sa.ForeignKeyConstraint(
            ["product_id"], ["products.id"], name=op.f("fk_segment_scores_product_id")
        ),
        sa.PrimaryKeyConstraint("product_id", "segment_key", name=op.f("pk_segment_scores")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_segment_scores_segment_key_score"),
        "segment_scores",
        ["segment_key", "score"],
        unique=False,
    )


def downgrade() -> None:
    op.drop_table("segment_scores")
