"""The dev entry point of the server: python -m dev.api --help."""

import logging
import shutil
from pathlib import Path
from typing import Annotated

import typer
import uvicorn
from fastapi.middleware.cors import CORSMiddleware

from dev.api.mysql import get_database_url, prepare_mysql_database
from dev.api.router import create_dev_router
from dev.api.stand_ins import ConsoleMailer, MemoryMediaStorage, OffsetClock, create_memory_database
from dev.sample_data.loader import DEFAULT_PRODUCT_COUNT, load_sample_data_once
from dev.sample_data.logins import TEST_LOGINS
from sniffwell.application import create_app
from sniffwell.core.database import Database
from sniffwell.core.dependencies import Dependencies
from sniffwell.core.media_storage import DirectoryMediaStorage, MediaStorage
from sniffwell.core.request_logging import configure_logging
from sniffwell.core.settings import ApiSettings
from sniffwell.database_setup import load_reference_data

MEDIA_ROOT_DIRECTORY = Path(__file__).parents[1] / ".data" / "media"
DEV_JWT_SECRET = "development-only-secret-for-signing-tokens"
LOOPBACK_ORIGIN_PATTERN = r"http://(localhost|127\.0\.0\.1)(:\d+)?"


def open_stores(*, fake: bool, reset: bool) -> tuple[Database, MediaStorage]:
    if fake:
        database = create_memory_database()
        load_reference_data(database)
        return database, MemoryMediaStorage()
    url = get_database_url()
    database = prepare_mysql_database(url, reset=reset)
    media_directory = MEDIA_ROOT_DIRECTORY / str(url.database)
    if reset:
        shutil.rmtree(media_directory, ignore_errors=True)
    return database, DirectoryMediaStorage(media_directory)


def serve_api(
    fake: Annotated[bool, typer.Option(help="Keep all data in memory; needs no MySQL.")] = False,
    reset: Annotated[bool, typer.Option(help="Drop the database first.")] = False,
    host: Annotated[str, typer.Option(envvar="DEV_API_HOST")] = "127.0.0.1",
    port: Annotated[int, typer.Option(envvar="DEV_API_PORT")] = 8000,
    product_count: int = DEFAULT_PRODUCT_COUNT,
) -> None:
    """Serve the API with sample data, printed email and test logins."""
    configure_logging(logging.WARNING)
    settings = ApiSettings(jwt_secret=DEV_JWT_SECRET, support_email="support@example.com")
    clock = OffsetClock(settings.service_time_zone)
    mailer = ConsoleMailer()
    database, media_storage = open_stores(fake=fake, reset=reset)
    dependencies = Dependencies(settings, database, clock, mailer, media_storage)
    load_sample_data_once(dependencies, product_count)

    app = create_app(dependencies)
    app.include_router(create_dev_router(clock, mailer))
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=LOOPBACK_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["*"],
    )
    typer.echo(f"API: http://{host}:{port}\nTest logins (one tap on the sign-in screen):")
    for login in TEST_LOGINS:
        typer.echo(f"  {login.label}: {login.email}")
    uvicorn.run(app, host=host, port=port, log_config=None)


if __name__ == "__main__":
    typer.run(serve_api)
