"""Bounded queues in front of scarce resources, so that overload is refused, not accumulated."""

import asyncio
from collections.abc import AsyncIterator, Callable
from contextlib import asynccontextmanager
from typing import TypeVar

from anyio import CapacityLimiter, to_thread

from sniffwell.core.error_codes import ErrorCode
from sniffwell.core.errors import ApiError

# The length refuses overload at once. The timeout is long, so that a short burst succeeds.
MAX_QUEUE_LENGTH = 128
QUEUE_TIMEOUT_SECONDS = 10

ResultT = TypeVar("ResultT")


class OverloadError(ApiError):
    def __init__(self, message: str) -> None:
        super().__init__(ErrorCode.SERVICE_UNAVAILABLE, message)
        self.headers["Retry-After"] = "1"


class ConcurrencyLimit:
    """Admits max_count callers at a time. The others wait on the event loop, or are refused."""

    def __init__(self, name: str, max_count: int) -> None:
        self._name = name
        self._semaphore = asyncio.Semaphore(max_count)
        self._thread_limiter = CapacityLimiter(max_count)
        self._queue_length = 0

    @asynccontextmanager
    async def acquire_slot(self) -> AsyncIterator[None]:
        if self._queue_length >= MAX_QUEUE_LENGTH:
            raise OverloadError(f"{self._name} queue reached max_length={MAX_QUEUE_LENGTH}")
        self._queue_length += 1
        try:
            async with asyncio.timeout(QUEUE_TIMEOUT_SECONDS):
                await self._semaphore.acquire()
        except TimeoutError:
            raise OverloadError(
                f"{self._name} queue exceeded timeout={QUEUE_TIMEOUT_SECONDS}s"
            ) from None
        finally:
            self._queue_length -= 1
        try:
            yield
        finally:
            self._semaphore.release()

    async def run_in_thread(self, operation: Callable[[], ResultT]) -> ResultT:
        """Run operation without occupying one of the worker threads that routes share."""
        async with self.acquire_slot():
            return await to_thread.run_sync(operation, limiter=self._thread_limiter)
