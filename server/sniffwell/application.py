import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress

from fastapi import FastAPI
from sqlalchemy.exc import DBAPIError

from sniffwell.core.body_limit import BodyLimitMiddleware
from sniffwell.core.cache_control import DefaultCacheControlMiddleware
from sniffwell.core.dependencies import Dependencies
from sniffwell.core.error_handlers import add_error_handlers
from sniffwell.core.errors import ErrorResponse
from sniffwell.core.request_logging import RequestLoggingMiddleware
from sniffwell.idempotency.dependencies import RepeatedRequestError, replay_response
from sniffwell.live_updates.broadcaster import Broadcaster
from sniffwell.live_updates.router import webhooks
from sniffwell.media.router import MAX_UPLOAD_BODY_BYTES
from sniffwell.products.jobs import refresh_search_index
from sniffwell.products.search.batching import SearchBatcher
from sniffwell.routers import ROUTERS
from sniffwell.scheduler import JOB_INTERVALS, JobIntervals, create_scheduler


def create_app(dependencies: Dependencies, job_intervals: JobIntervals = JOB_INTERVALS) -> FastAPI:
    app = define_api()
    app.state.dependencies = dependencies
    app.state.broadcaster = Broadcaster()
    app.state.search_batcher = SearchBatcher()
    app.state.scheduler = create_scheduler(dependencies, job_intervals)
    return app


def define_api() -> FastAPI:
    """Build the routes and middleware. The result can describe itself but not serve requests."""
    app = FastAPI(
        title="Sniffwell API",
        version="1.0.0",
        lifespan=_manage_lifespan,
        generate_unique_id_function=lambda route: route.name,
        responses={"default": {"model": ErrorResponse, "description": "Error"}},
        webhooks=webhooks,
        # Both documentation pages load their scripts from a third-party host.
        docs_url=None,
        redoc_url=None,
    )
    for router in ROUTERS:
        app.include_router(router)
    add_error_handlers(app)
    app.exception_handler(RepeatedRequestError)(replay_response)
    app.add_middleware(BodyLimitMiddleware, max_bytes_by_path={"/media": MAX_UPLOAD_BODY_BYTES})
    app.add_middleware(DefaultCacheControlMiddleware)
    app.add_middleware(RequestLoggingMiddleware)
    return app


@asynccontextmanager
async def _manage_lifespan(app: FastAPI) -> AsyncIterator[None]:
    # The server also starts while the database is unreachable; the job then builds the index.
    with suppress(DBAPIError):
        refresh_search_index(app.state.dependencies)
    # Each full garbage collection would otherwise pause all requests to scan the modules and index.
    gc.freeze()
    app.state.scheduler.start()
    yield
    app.state.scheduler.shutdown()
