"""Each worker process builds one MySQL database from the migrations and empties it per test."""

import os
import secrets

import pytest
from fastapi.testclient import TestClient
from hypothesis import settings as hypothesis_settings
from sqlalchemy import create_engine, make_url

from sniffwell.application import create_app
from sniffwell.core.database import connect_to_mysql
from sniffwell.core.dependencies import Dependencies
from sniffwell.core.media_storage import DirectoryMediaStorage
from sniffwell.core.settings import ApiSettings
from sniffwell.database_setup import migrate_database
from tests.support.database import delete_all_rows
from tests.support.members import create_member, create_moderator
from tests.support.stand_ins import FrozenClock, RecordingMailer

DEFAULT_DATABASE_URL = "mysql+pymysql://root@127.0.0.1:3306"

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")


def build_dependencies(database, media_directory):
    return Dependencies(
        settings=ApiSettings(
            jwt_secret="test-secret-that-is-32-characters", support_email="support@example.com"
        ),
        database=database,
        clock=FrozenClock(),
        mailer=RecordingMailer(),
        media_storage=DirectoryMediaStorage(media_directory),
    )


@pytest.fixture(scope="session")
def migrated_database():
    server_url = make_url(os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL)).set(database="")
    database_name = f"sniffwell_test_{secrets.token_hex(4)}"
    with create_engine(server_url).connect() as connection:
        connection.exec_driver_sql(f"CREATE DATABASE {database_name}")
        database = connect_to_mysql(server_url.set(database=database_name))
        try:
            migrate_database(database)
            yield database
        finally:
            database.engine.dispose()
            connection.exec_driver_sql(f"DROP DATABASE {database_name}")


@pytest.fixture(scope="session")
def shared_client(migrated_database, tmp_path_factory):
    dependencies = build_dependencies(migrated_database, tmp_path_factory.mktemp("media"))
    with TestClient(create_app(dependencies, job_intervals={})) as client:
        yield client


@pytest.fixture
def database(migrated_database):
    delete_all_rows(migrated_database)
    return migrated_database


@pytest.fixture
def dependencies(shared_client, database, tmp_path):
    shared_client.app.state.dependencies = build_dependencies(database, tmp_path / "media")
    return shared_client.app.state.dependencies


@pytest.fixture
def client(shared_client, dependencies):
    """A guest's HTTP client."""
    return shared_client


@pytest.fixture
def clock(dependencies):
    return dependencies.clock


@pytest.fixture
def mailer(dependencies):
    return dependencies.mailer


@pytest.fixture
def session(database):
    with database.create_session() as session:
        yield session


@pytest.fixture
def member(client):
    return create_member(client, "Alice")


@pytest.fixture
def other_member(client):
    return create_member(client, "Bob")


@pytest.fixture
def moderator(client):
    return create_moderator(client, "Morgan")


@pytest.fixture
def command_environment(database, tmp_path, monkeypatch):
    """Point operator commands at the test database and media directory."""
    monkeypatch.setenv("DATABASE_URL", database.engine.url.render_as_string(hide_password=False))
    monkeypatch.setenv("MEDIA_DIRECTORY", str(tmp_path / "media"))
