import asyncio
import socket
from dataclasses import replace

import pytest

from sniffwell.core.concurrency import ConcurrencyLimit, OverloadError
from sniffwell.core.database import connect_to_mysql
from tests.support.responses import get_error


@pytest.fixture
def occupied_database(client, database, monkeypatch):
    """A context manager that holds the database's only session slot."""
    monkeypatch.setattr("sniffwell.core.concurrency.QUEUE_TIMEOUT_SECONDS", 0.01)
    monkeypatch.setattr(database, "session_limit", ConcurrencyLimit("database", max_count=1))
    return client.portal.wrap_async_context_manager(database.session_limit.acquire_slot())


def test_exhausted_connections_answer_503_with_retry_after(client, occupied_database):
    with occupied_database:
        response = client.get("/health")

    assert get_error(response) == (503, "SERVICE_UNAVAILABLE")
    assert response.headers["Retry-After"] == "1"


def test_request_succeeds_after_overload_ends(client, occupied_database):
    with occupied_database:
        client.get("/health")

    assert client.get("/health").status_code == 200


def test_callers_beyond_128_waiting_are_refused():
    limit = ConcurrencyLimit("test", max_count=1)

    async def use_slot():
        async with limit.acquire_slot():
            await asyncio.sleep(0)

    async def run_callers():
        return await asyncio.gather(*(use_slot() for _ in range(133)), return_exceptions=True)

    assert sum(isinstance(result, OverloadError) for result in asyncio.run(run_callers())) == 4


def test_stalled_queue_refuses_new_caller_and_serves_waiting_caller(monkeypatch):
    monkeypatch.setattr("sniffwell.core.concurrency.MAX_QUEUE_DELAY_SECONDS", 0.01)
    limit = ConcurrencyLimit("test", max_count=1)

    async def run_callers():
        async with limit.acquire_slot():
            waiting_task = asyncio.create_task(limit.run_in_thread(lambda: "served"))
            # The first sleep lets waiting_task enter the queue.
            await asyncio.sleep(0)
            await asyncio.sleep(0.02)
            with pytest.raises(OverloadError, match="max_delay"):
                await limit.run_in_thread(lambda: "served")
        return await waiting_task

    assert asyncio.run(run_callers()) == "served"


def test_unresponsive_database_answers_503(client, dependencies):
    with socket.create_server(("127.0.0.1", 0)) as unresponsive_server:
        _, port = unresponsive_server.getsockname()
        database = connect_to_mysql(f"mysql+pymysql://root@127.0.0.1:{port}", timeout_seconds=1)
        client.app.state.dependencies = replace(dependencies, database=database)

        assert get_error(client.get("/health")) == (503, "SERVICE_UNAVAILABLE")
