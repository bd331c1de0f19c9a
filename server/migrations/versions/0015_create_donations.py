"""Create the table for donations."""

import sqlalchemy as sa
from alembic import op

from sniffwell.core.models import UtcDateTime

revision = "0015"
down_revision = "0014"


def upgrade() -> None:
    op.create_table(
        "campaigns",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("title", sa.String(length=60), nullable=False),
        sa.Column("shelter_name", sa.String(length=60), nullable=False),
        sa.Column("shelter_description", sa.String(length=2000), nullable=False),
        sa.Column("photo_url", sa.String(length=64), nullable=True),
        sa.Column("goal_points", sa.Integer(), nullable=False),
        sa.Column("raised_points", sa.Integer(), nullable=False),
        sa.Column("donor_count", sa.Integer(), nullable=False),
        sa.Column("ends_at", UtcDateTime(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_campaigns")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(op.f("ix_campaigns_ends_at"), "campaigns", ["ends_at"], unique=False)


def downgrade() -> None:
    op.drop_table("campaigns")
