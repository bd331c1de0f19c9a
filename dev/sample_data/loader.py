"""Loads deterministic sample data through the real services."""

from sqlalchemy import select

from dev.sample_data.community.loading import load_community
from dev.sample_data.context import SampleContext
from dev.sample_data.donations import load_donations
from dev.sample_data.error_reports import load_error_reports
from dev.sample_data.inquiries import load_inquiries
from dev.sample_data.members import load_members
from dev.sample_data.moderation import load_moderation
from dev.sample_data.notifications import load_read_notifications
from dev.sample_data.products.loading import load_products
from dev.sample_data.reports import load_reports
from dev.sample_data.reviews.loading import load_reviews
from dev.sample_data.trials import load_trials
from sniffwell.core.dependencies import Dependencies
from sniffwell.users.models import User

DEFAULT_PRODUCT_COUNT = 4200
LOADING_STEPS = [
    load_members,
    load_products,
    load_reviews,
    load_community,
    load_reports,
    load_trials,
    load_donations,
    load_moderation,
    load_inquiries,
    load_error_reports,
    load_read_notifications,
]


def load_sample_data_once(dependencies: Dependencies, product_count: int) -> None:
    """Fill an empty database in one transaction, so that an interrupted load leaves it empty."""
    with dependencies.database.create_session.begin() as session:
        if session.scalar(select(User.id).limit(1)) is not None:
            return
        print("Loading sample data (first start only); the API starts afterward...", flush=True)
        context = SampleContext(session, dependencies, product_count)
        for load_step in LOADING_STEPS:
            load_step(context)
