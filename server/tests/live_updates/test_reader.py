import pytest
from sqlalchemy import select

from sniffwell.live_updates.jobs import delete_expired_live_updates
from sniffwell.live_updates.models import LiveUpdate, LiveUpdateType
from sniffwell.live_updates.reader import LiveUpdateReader
from tests.support.live_updates import publish_topics


@pytest.fixture
def read_topics(session, clock):
    reader = LiveUpdateReader()
    return lambda: reader.read_changed_topics(session, clock)


@pytest.fixture
def open_transaction(database, clock):
    """A transaction that holds an id for an update of post 1 and has not committed."""
    with database.create_session() as session:
        session.add(LiveUpdate(type=LiveUpdateType.POST, subject_id=1, created_at=clock.get_now()))
        session.flush()
        yield session


def test_updates_before_first_read_are_skipped(dependencies, read_topics):
    publish_topics(dependencies, ("post", 1))

    assert [read_topics(), read_topics()] == [set(), set()]


def test_update_is_read_once(dependencies, read_topics):
    read_topics()
    publish_topics(dependencies, ("post", 1))

    assert [read_topics(), read_topics()] == [{("post", 1)}, set()]


def test_lower_id_that_commits_later_is_read_once(dependencies, read_topics, open_transaction):
    read_topics()
    publish_topics(dependencies, ("post", 2))
    read_topics()

    open_transaction.commit()

    assert [read_topics(), read_topics()] == [{("post", 1)}, set()]


def test_transaction_open_during_first_read_is_read(dependencies, read_topics, open_transaction):
    publish_topics(dependencies, ("post", 2))
    read_topics()

    open_transaction.commit()

    assert read_topics() == {("post", 1)}


def test_skipped_id_is_dropped_after_60_seconds(dependencies, clock, read_topics, open_transaction):
    publish_topics(dependencies, ("post", 2))
    read_topics()

    clock.advance_time(seconds=60)
    open_transaction.commit()

    assert read_topics() == set()


def test_job_deletes_updates_after_10_minutes(dependencies, clock, session):
    publish_topics(dependencies, ("post", 1))
    clock.advance_time(seconds=1)
    publish_topics(dependencies, ("post", 2))
    clock.advance_time(minutes=9, seconds=59)

    delete_expired_live_updates(dependencies)

    assert session.scalars(select(LiveUpdate.subject_id)).all() == [2]
