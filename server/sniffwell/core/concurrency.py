"""Bounded queues in front of scarce resources, so that overload is refused, not accumulated."""

import asyncio
import time
from collections.abc import AsyncIterator, Callable
from contextlib import asynccontextmanager
from typing import TypeVar

from anyio import CapacityLimiter, to_thread

from sniffwell.core.error_codes import ErrorCode
from sniffwell.core.errors import ApiError

# A new caller is refused at once if the queue is this long, or its head has waited this long.
MAX_QUEUE_LENGTH = 128
MAX_QUEUE_DELAY_SECONDS = 3
# A caller that is already in the queue waits longer, so that a short burst succeeds.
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
        self._enqueue_times: list[float] = []

    @asynccontextmanager
    async def acquire_slot(self) -> AsyncIterator[None]:
        now = time.monotonic()
        if len(self._enqueue_times) >= MAX_QUEUE_LENGTH:
            raise OverloadError(f"{self._name} queue reached max_length={MAX_QUEUE_LENGTH}")
        if self._enqueue_times and now - self._enqueue_times[0] > MAX_QUEUE_DELAY_SECONDS:
            raise OverloadError(f"{self._name} queue reached max_delay={MAX_QUEUE_DELAY_SECONDS}s")
        self._enqueue_times.append(now)
        try:
            async with asyncio.timeout(QUEUE_TIMEOUT_SECONDS):
                await self._semaphore.acquire()
        except TimeoutError:
            raise OverloadError(
                f"{self._name} queue exceeded timeout={QUEUE_TIMEOUT_SECONDS}s"
            ) from None
        finally:
            self._enqueue_times.remove(now)
        try:
            yield
        finally:
            self._semaphore.release()

    async def run_in_thread(self, operation: Callable[[], ResultT]) -> ResultT:
        """Run operation without occupying one of the worker threads that routes share."""
        async with self.acquire_slot():
            return await to_thread.run_sync(operation, limiter=self._thread_limiter)
