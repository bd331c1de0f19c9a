"""Create the tables for products."""

import sqlalchemy as sa
from alembic import op

from sniffwell.core.models import UtcDateTime

revision = "0012"
down_revision = "0011"


def upgrade() -> None:
    op.create_table(
        "catalogue_revision",
        sa.Column("id", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("epoch", sa.String(length=32), nullable=False),
        sa.Column("number", sa.BigInteger(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_catalogue_revision")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_table(
        "products",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("barcode", sa.String(length=14), nullable=True),
        sa.Column("name", sa.String(length=200), nullable=False),
        sa.Column("brand", sa.String(length=100), nullable=False),
        sa.Column("category", sa.String(length=32), nullable=False),
        sa.Column("species", sa.String(length=32), nullable=False),
        sa.Column("life_stage", sa.String(length=32), nullable=True),
        sa.Column("raw_materials", sa.JSON(), nullable=False),
        sa.Column("as_fed_percents", sa.JSON(), nullable=False),
        sa.Column("kcal_per_kg", sa.Double(), nullable=True),
        sa.Column("image_urls", sa.JSON(), nullable=False),
        sa.Column("source", sa.String(length=32), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("updated_at", UtcDateTime(), nullable=False),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.Column("name_hash", sa.String(length=64), nullable=False),
        sa.Column("food_form", sa.String(length=32), nullable=True),
        sa.Column("allergens", sa.JSON(), nullable=False),
        sa.Column("allergen_names", sa.String(length=255), nullable=False),
        sa.Column("has_unknown_allergens", sa.Boolean(), nullable=False),
        sa.Column("original_key", sa.String(length=64), nullable=False),
        sa.Column("rating_counts", sa.JSON(), nullable=False),
        sa.Column("review_count", sa.Integer(), nullable=False),
        sa.Column("avg_rating", sa.Double(), nullable=False),
        sa.Column("rating_score", sa.Double(), nullable=False),
        sa.Column("keywords", sa.JSON(), nullable=False),
        sa.Column("revision_number", sa.BigInteger(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_products")),
        sa.UniqueConstraint("barcode", name=op.f("uq_products_barcode")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(op.f("ix_products_name_hash"), "products", ["name_hash"], unique=False)
    op.create_index(op.f("ix_products_original_key"), "products", ["original_key"], unique=False)
    op.create_index(
        op.f("ix_products_revision_number"), "products", ["revision_number"], unique=False
    )
    op.create_table(
        "saved_products",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("user_id", sa.BigInteger(), nullable=False),
        sa.Column("product_id", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["product_id"], ["products.id"], name=op.f("fk_saved_products_product_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_saved_products_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_saved_products")),
        sa.UniqueConstraint(
            "user_id", "product_id", name=op.f("uq_saved_products_user_id_product_id")
        ),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_saved_products_product_id"), "saved_products", ["product_id"], unique=False
    )
    op.create_index(
        op.f("ix_saved_products_user_id_id"), "saved_products", ["user_id", "id"], unique=False
    )


def downgrade() -> None:
    op.drop_table("saved_products")
    op.drop_table("products")
    op.drop_table("catalogue_revision")
