"""Create the tables for reviews."""

import sqlalchemy as sa
from alembic import op

from sniffwell.core.models import UtcDateTime

revision = "0020"
down_revision = "0019"


def upgrade() -> None:
    op.create_table(
        "keyword_counts",
        sa.Column("product_id", sa.BigInteger(), nullable=False),
        sa.Column("stem", sa.String(length=30), nullable=False),
        sa.Column("review_count", sa.Integer(), nullable=False),
        sa.Column("counts_by_word", sa.JSON(), nullable=False),
        sa.ForeignKeyConstraint(
            ["product_id"], ["products.id"], name=op.f("fk_keyword_counts_product_id")
        ),
        sa.PrimaryKeyConstraint("product_id", "stem", name=op.f("pk_keyword_counts")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_keyword_counts_product_id_review_count"),
        "keyword_counts",
        ["product_id", "review_count"],
        unique=False,
    )
    op.create_table(
        "reviews",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("product_id", sa.BigInteger(), nullable=False),
        sa.Column("author_id", sa.BigInteger(), nullable=False),
        sa.Column("rating", sa.Integer(), nullable=False),
        sa.Column("usage_period", sa.String(length=32), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("photo_urls", sa.JSON(), nullable=False),
        sa.Column("sponsored", sa.Boolean(), nullable=False),
        sa.Column("trial_application_id", sa.BigInteger(), nullable=True),
        sa.Column("created_at", UtcDateTime(), nullable=False),
        sa.Column("edited_at", UtcDateTime(), nullable=True),
        sa.Column("pet_id", sa.BigInteger(), nullable=True),
        sa.Column("species", sa.String(length=32), nullable=False),
        sa.Column("breed_id", sa.BigInteger(), nullable=False),
        sa.Column("age_group", sa.String(length=32), nullable=False),
        sa.Column("status", sa.String(length=32), nullable=False),
        sa.Column("hidden_reason", sa.String(length=32), nullable=True),
        sa.Column("deleted", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["author_id"], ["users.id"], name=op.f("fk_reviews_author_id")),
        sa.ForeignKeyConstraint(["breed_id"], ["breeds.id"], name=op.f("fk_reviews_breed_id")),
        sa.ForeignKeyConstraint(
            ["pet_id"], ["pets.id"], name=op.f("fk_reviews_pet_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["product_id"], ["products.id"], name=op.f("fk_reviews_product_id")
        ),
        sa.ForeignKeyConstraint(
            ["trial_application_id"],
            ["trial_applications.id"],
            name=op.f("fk_reviews_trial_application_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reviews")),
        sa.UniqueConstraint(
            "author_id", "product_id", name=op.f("uq_reviews_author_id_product_id")
        ),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_reviews_author_id_created_at"),
        "reviews",
        ["author_id", "created_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_reviews_breed_id_product_id_status_created_at"),
        "reviews",
        ["breed_id", "product_id", "status", "created_at"],
        unique=False,
    )
    op.create_index(op.f("ix_reviews_pet_id"), "reviews", ["pet_id"], unique=False)
    op.create_index(
        op.f("ix_reviews_product_id_status_created_at"),
        "reviews",
        ["product_id", "status", "created_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_reviews_product_id_status_rating_created_at"),
        "reviews",
        ["product_id", "status", "rating", "created_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_reviews_trial_application_id"), "reviews", ["trial_application_id"], unique=False
    )
    op.create_table(
        "review_keywords",
        sa.Column("review_id", sa.BigInteger(), nullable=False),
        sa.Column("stem", sa.String(length=30), nullable=False),
        sa.Column("word", sa.String(length=30), nullable=False),
        sa.ForeignKeyConstraint(
            ["review_id"], ["reviews.id"], name=op.f("fk_review_keywords_review_id")
        ),
        sa.PrimaryKeyConstraint("review_id", "stem", name=op.f("pk_review_keywords")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )


def downgrade() -> None:
    op.drop_table("review_keywords")
    op.drop_table("reviews")
    op.drop_table("keyword_counts")
