"""Brings a database to the current schema and reference data."""

from pathlib import Path

from alembic import command
from alembic.config import Config

from sniffwell.core.database import Database
from sniffwell.dictionary.reference_entries import load_dictionary_entries, read_reference_entries
from sniffwell.pets.breeds import load_breeds

PYPROJECT_PATH = Path(__file__).parents[1] / "pyproject.toml"


def migrate_database(database: Database) -> None:
    with database.engine.begin() as connection:
        config = Config(toml_file=PYPROJECT_PATH, attributes={"connection": connection})
        command.upgrade(config, "head")
    load_reference_data(database)


def load_reference_data(database: Database) -> None:
    with database.create_session.begin() as session:
        load_breeds(session)
        load_dictionary_entries(session, read_reference_entries())
