"""Create the table for dictionary."""

import sqlalchemy as sa
from alembic import op

revision = "0008"
down_revision = "0007"


def upgrade() -> None:
    op.create_table(
        "dictionary_entries",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("reference_key", sa.String(length=60), nullable=True),
        sa.Column("name", sa.String(length=60), nullable=False),
        sa.Column("name_key", sa.String(length=255), nullable=False),
        sa.Column("aliases", sa.JSON(), nullable=False),
        sa.Column("verdict_dog", sa.String(length=32), nullable=False),
        sa.Column("verdict_cat", sa.String(length=32), nullable=False),
        sa.Column("summary", sa.String(length=30), nullable=False),
        sa.Column("reason", sa.String(length=1000), nullable=False),
        sa.Column("amount_note", sa.String(length=500), nullable=False),
        sa.Column("symptoms", sa.String(length=500), nullable=False),
        sa.Column("source_url", sa.String(length=500), nullable=True),
        sa.Column("illustration", sa.String(length=60), nullable=True),
        sa.Column("featured", sa.Boolean(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("edited_by_moderator", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_dictionary_entries")),
        sa.UniqueConstraint("name_key", name=op.f("uq_dictionary_entries_name_key")),
        sa.UniqueConstraint("reference_key", name=op.f("uq_dictionary_entries_reference_key")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )


def downgrade() -> None:
    op.drop_table("dictionary_entries")
