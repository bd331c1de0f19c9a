"""Settings and database access for operator commands, with one-line error messages."""

from collections.abc import Iterator
from contextlib import contextmanager
from typing import NoReturn, TypeVar

import typer
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError, ProgrammingError

from sniffwell.core.database import Database, connect_to_mysql
from sniffwell.core.settings import DatabaseSettings, EnvironmentSettings

SettingsT = TypeVar("SettingsT", bound=EnvironmentSettings)


def exit_with_error(message: str) -> NoReturn:
    typer.echo(f"Error: {message}", err=True)
    raise typer.Exit(1)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    try:
        return settings_class()
    except ValidationError as error:
        issue = error.errors()[0]
        exit_with_error(f"environment variable {str(issue['loc'][0]).upper()}: {issue['msg']}")


@contextmanager
def open_database() -> Iterator[Database]:
    database = connect_to_mysql(load_settings(DatabaseSettings).database_url.get_secret_value())
    try:
        yield database
    except OperationalError as error:
        exit_with_error(f"DATABASE_URL={database.engine.url}: {error.orig}")
    except ProgrammingError as error:
        exit_with_error(f"{error.orig}; run `python -m sniffwell migrate` first")
    finally:
        database.engine.dispose()
