import pytest

from tests.support.trials import (
    ANNOUNCE_AT,
    create_application,
    create_event,
    get_latest_application,
    run_trial_jobs,
)


@pytest.fixture
def event(moderator):
    """An open event for dogs, with 2 slots."""
    return create_event(moderator)


@pytest.fixture
def won_application(member, event, clock, dependencies):
    """member's application to event, at the instant of the announcement."""
    create_application(member, event)
    clock.now = ANNOUNCE_AT
    run_trial_jobs(dependencies)
    return get_latest_application(member)
