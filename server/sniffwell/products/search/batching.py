"""Runs concurrent searches in one transaction, which costs more than a search itself."""

import asyncio
from typing import NamedTuple

from sniffwell.core.concurrency import ConcurrencyLimit
from sniffwell.core.database import Database
from sniffwell.products.schemas import ProductSearch
from sniffwell.products.search.service import run_searches

MAX_BATCH_SIZE = 20


class _Batch(NamedTuple):
    searches: list[ProductSearch]
    task: asyncio.Task[list[bytes]]


class SearchBatcher:
    """Searches that arrive while one batch runs form the next batch."""

    def __init__(self) -> None:
        self._limit = ConcurrencyLimit("search", max_count=1)
        self._open_batch: _Batch | None = None

    async def find_page_json(self, database: Database, search: ProductSearch) -> bytes:
        if self._open_batch is None or len(self._open_batch.searches) >= MAX_BATCH_SIZE:
            searches: list[ProductSearch] = []
            task = asyncio.create_task(self._run_batch(database, searches))
            self._open_batch = _Batch(searches, task)
        searches, task = self._open_batch
        index = len(searches)
        searches.append(search)
        # A cancelled request must not cancel the other searches of its batch.
        return (await asyncio.shield(task))[index]

    async def _run_batch(self, database: Database, searches: list[ProductSearch]) -> list[bytes]:
        try:
            async with self._limit.acquire_slot():
                # A search that joined after the revision was read could miss a committed write.
                self._close_batch(searches)
                return await database.run_transaction(
                    lambda session: run_searches(session, searches)
                )
        finally:
            self._close_batch(searches)

    def _close_batch(self, searches: list[ProductSearch]) -> None:
        if self._open_batch and self._open_batch.searches is searches:
            self._open_batch = None
