"""Prepares a development database on a running MySQL server."""

import os

from sqlalchemy import URL, NullPool, create_engine, make_url
from sqlalchemy.exc import OperationalError
from sqlalchemy.schema import CreateSchema, DropSchema

from sniffwell.core.commands import exit_with_error
from sniffwell.core.database import Database, connect_to_mysql
from sniffwell.database_setup import migrate_database

DEFAULT_DATABASE_URL = "mysql+pymysql://root@127.0.0.1:3306/sniffwell"


def get_database_url() -> URL:
    return make_url(os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL)


def create_mysql_database(url: URL, *, reset: bool) -> None:
    if not url.database:
        exit_with_error(f"DATABASE_URL={url} names no database; append /sniffwell")
    try:
        with create_engine(url.set(database=""), poolclass=NullPool).connect() as connection:
            if reset:
                connection.execute(DropSchema(url.database, if_exists=True))
            connection.execute(CreateSchema(url.database, if_not_exists=True))
    except OperationalError as error:
        exit_with_error(
            f"cannot use MySQL at {url}: {error.orig}\n"
            "Start MySQL, set DATABASE_URL to its address, or run `npm run dev:fake`."
        )


def prepare_mysql_database(url: URL, *, reset: bool) -> Database:
    create_mysql_database(url, reset=reset)
    database = connect_to_mysql(url)
    migrate_database(database)
    return database
