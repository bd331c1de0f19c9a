"""Create the tables for trials."""

import sqlalchemy as sa
from alembic import op

from sniffwell.core.models import UtcDateTime

revision = "0019"
down_revision = "0018"


def upgrade() -> None:
    op.create_table(
        "trial_events",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("product_id", sa.BigInteger(), nullable=False),
        sa.Column("title", sa.String(length=80), nullable=False),
        sa.Column("conditions", sa.JSON(), nullable=False),
        sa.Column("slots", sa.Integer(), nullable=False),
        sa.Column("week_start", sa.Date(), nullable=False),
        sa.Column("apply_until", UtcDateTime(), nullable=False),
        sa.Column("announce_at", UtcDateTime(), nullable=False),
        sa.Column("review_due_days", sa.Integer(), nullable=False),
        sa.Column("is_published", sa.Boolean(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("applicant_count", sa.Integer(), nullable=False),
        sa.Column("winner_count", sa.Integer(), nullable=True),
        sa.Column("drawn_at", UtcDateTime(), nullable=True),
        sa.ForeignKeyConstraint(
            ["product_id"], ["products.id"], name=op.f("fk_trial_events_product_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_trial_events")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_trial_events_apply_until"), "trial_events", ["apply_until"], unique=False
    )
    op.create_index(op.f("ix_trial_events_drawn_at"), "trial_events", ["drawn_at"], unique=False)
    op.create_index(
        op.f("ix_trial_events_product_id"), "trial_events", ["product_id"], unique=False
    )
    op.create_table(
        "trial_exclusions",
        sa.Column("user_id", sa.BigInteger(), nullable=False),
        sa.Column("product_id", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["product_id"], ["products.id"], name=op.f("fk_trial_exclusions_product_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_trial_exclusions_user_id")
        ),
        sa.PrimaryKeyConstraint("user_id", "product_id", name=op.f("pk_trial_exclusions")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_trial_exclusions_product_id"), "trial_exclusions", ["product_id"], unique=False
    )
    op.create_table(
        "trial_applications",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("event_id", sa.BigInteger(), nullable=False),
        sa.Column("user_id", sa.BigInteger(), nullable=False),
        sa.Column("pet_id", sa.BigInteger(), nullable=True),
        sa.Column("message", sa.String(length=300), nullable=True),
        sa.Column("created_at", UtcDateTime(), nullable=False),
        sa.Column("review_due_at", UtcDateTime(), nullable=True),
        sa.Column("reviewed_at", UtcDateTime(), nullable=True),
        sa.Column("notify_result_at", UtcDateTime(), nullable=True),
        sa.Column("notify_due_soon_at", UtcDateTime(), nullable=True),
        sa.Column("notify_overdue_at", UtcDateTime(), nullable=True),
        sa.Column("send_email_at", UtcDateTime(), nullable=True),
        sa.ForeignKeyConstraint(
            ["event_id"], ["trial_events.id"], name=op.f("fk_trial_applications_event_id")
        ),
        sa.ForeignKeyConstraint(
            ["pet_id"], ["pets.id"], name=op.f("fk_trial_applications_pet_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_trial_applications_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_trial_applications")),
        sa.UniqueConstraint(
            "user_id", "event_id", name=op.f("uq_trial_applications_user_id_event_id")
        ),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_trial_applications_event_id"), "trial_applications", ["event_id"], unique=False
    )
    op.create_index(
        op.f("ix_trial_applications_event_id_review_due_at"),
        "trial_applications",
        ["event_id", "review_due_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_trial_applications_notify_due_soon_at"),
        "trial_applications",
        ["notify_due_soon_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_trial_applications_notify_overdue_at"),
        "trial_applications",
        ["notify_overdue_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_trial_applications_notify_result_at"),
        "trial_applications",
        ["notify_result_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_trial_applications_pet_id"), "trial_applications", ["pet_id"], unique=False
    )
    op.create_index(
        op.f("ix_trial_applications_send_email_at"),
        "trial_applications",
        ["send_email_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_trial_applications_user_id"), "trial_applications", ["user_id"], unique=False
    )
    op.create_table(
        "delivery_addresses",
        sa.Column("application_id", sa.BigInteger(), nullable=False),
        sa.Column("recipient_name", sa.String(length=100), nullable=False),
        sa.Column("street", sa.String(length=100), nullable=False),
        sa.Column("unit", sa.String(length=100), nullable=True),
        sa.Column("city", sa.String(length=100), nullable=False),
        sa.Column("region", sa.String(length=100), nullable=True),
        sa.Column("postal_code", sa.String(length=12), nullable=False),
        sa.Column("phone_number", sa.String(length=30), nullable=True),
        sa.ForeignKeyConstraint(
            ["application_id"],
            ["trial_applications.id"],
            name=op.f("fk_delivery_addresses_application_id"),
        ),
        sa.PrimaryKeyConstraint("application_id", name=op.f("pk_delivery_addresses")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )


def downgrade() -> None:
    op.drop_table("delivery_addresses")
    op.drop_table("trial_applications")
    op.drop_table("trial_exclusions")
    op.drop_table("trial_events")
