"""Create the tables for pets."""

import sqlalchemy as sa
from alembic import op

revision = "0011"
down_revision = "0010"


def upgrade() -> None:
    op.create_table(
        "breeds",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("species", sa.String(length=32), nullable=False),
        sa.Column("name", sa.String(length=80), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_breeds")),
        sa.UniqueConstraint("species", "name", name=op.f("uq_breeds_species_name")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_table(
        "pets",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("owner_id", sa.BigInteger(), nullable=False),
        sa.Column("name", sa.String(length=20), nullable=False),
        sa.Column("species", sa.String(length=32), nullable=False),
        sa.Column("breed_id", sa.BigInteger(), nullable=False),
        sa.Column("birth_date", sa.Date(), nullable=False),
        sa.Column("weight_kg", sa.Numeric(precision=6, scale=3), nullable=True),
        sa.Column("neutered", sa.Boolean(), nullable=False),
        sa.Column("avoided_allergens", sa.JSON(), nullable=False),
        sa.Column("photo_url", sa.String(length=64), nullable=True),
        sa.ForeignKeyConstraint(["breed_id"], ["breeds.id"], name=op.f("fk_pets_breed_id")),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_pets_owner_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_pets")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(op.f("ix_pets_breed_id"), "pets", ["breed_id"], unique=False)
    op.create_index(op.f("ix_pets_owner_id"), "pets", ["owner_id"], unique=False)


def downgrade() -> None:
    op.drop_table("pets")
    op.drop_table("breeds")
