"""The sample events are dated relative to the load, which can run at any time of the week."""

from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import select

from dev.api.stand_ins import ConsoleMailer, MemoryMediaStorage, OffsetClock, create_memory_database
from dev.sample_data.context import SampleContext
from dev.sample_data.logins import BARRED_MEMBER, ESTABLISHED_MEMBER
from dev.sample_data.members import load_members
from dev.sample_data.products.data_files import FEATURED_PRODUCTS
from dev.sample_data.products.generator import generate_products
from dev.sample_data.products.loading import build_fields
from dev.sample_data.trials import load_trials
from sniffwell.core.dependencies import Dependencies
from sniffwell.core.settings import ApiSettings
from sniffwell.database_setup import load_reference_data
from sniffwell.notifications.models import Notification
from sniffwell.products.enums import ProductSource
from sniffwell.products.service import create_products
from sniffwell.trials.applications import list_own_applications
from sniffwell.trials.eligibility import count_remaining_barred_events
from sniffwell.trials.events import list_moderator_events
from sniffwell.trials.statuses import TrialEventStatus

LOAD_TIMES = {
    "Monday 00:01": datetime(2026, 3, 2, 0, 1, tzinfo=UTC),
    "Thursday 11:59": datetime(2026, 3, 5, 11, 59, tzinfo=UTC),
    "Sunday 23:59": datetime(2026, 3, 8, 23, 59, tzinfo=UTC),
}


@pytest.fixture(scope="module", params=list(LOAD_TIMES))
def context(request: pytest.FixtureRequest) -> SampleContext:
    """The members, products and trials, one hour after they were loaded."""
    settings = ApiSettings(
        jwt_secret="secret-of-the-sample-trial-tests", support_email="support@example.com"
    )
    clock = OffsetClock(settings.service_time_zone, LOAD_TIMES[request.param] - datetime.now(UTC))
    database = create_memory_database()
    load_reference_data(database)
    dependencies = Dependencies(settings, database, clock, ConsoleMailer(), MemoryMediaStorage())
    context = SampleContext(database.create_session(), dependencies, len(FEATURED_PRODUCTS))
    load_members(context)
    batch = [build_fields(product, []) for product in generate_products(context.product_count)]
    context.products = create_products(context.session, clock, batch, ProductSource.IMPORT)
    load_trials(context)
    clock.offset += timedelta(hours=1)
    return context


def test_events_cover_every_status(context: SampleContext) -> None:
    events = list_moderator_events(context.session, context.dependencies.clock, None).items

    assert {event.status for event in events} == set(TrialEventStatus)


def test_established_member_has_applied_won_and_lost(context: SampleContext) -> None:
    user = context.members_by_login[ESTABLISHED_MEMBER].user

    page = list_own_applications(context.session, context.dependencies.clock, user.id, None)

    assert [item.status for item in page.items] == ["applied", "selected", "notSelected"]


def test_results_are_notified_during_the_load(context: SampleContext) -> None:
    user = context.members_by_login[ESTABLISHED_MEMBER].user

    statement = select(Notification.type).filter_by(user_id=user.id).order_by(Notification.id)

    assert list(context.session.scalars(statement)) == ["trialNotSelected", "trialSelected"]


def test_barred_member_has_four_barred_events_left(context: SampleContext) -> None:
    user = context.members_by_login[BARRED_MEMBER].user

    assert count_remaining_barred_events(context.session, context.dependencies.clock, user.id) == 4
