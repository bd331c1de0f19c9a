"""A list whose statement count grows with its rows sends the same statement more than once."""

import json
import secrets
from collections import Counter
from itertools import chain

import pytest
from fastapi.testclient import TestClient
from sqlalchemy.schema import DropSchema

from dev.api.mysql import prepare_mysql_database
from dev.api.stand_ins import ConsoleMailer, MemoryMediaStorage
from dev.benchmark.data.datasets import CLOCK, LOADING_STAGES, build_database_url, run_loading_step
from dev.benchmark.data.sizes import DatasetSize
from sniffwell.application import create_app
from sniffwell.auth.tokens import issue_token
from sniffwell.cli import OPENAPI_PATH
from sniffwell.core.dependencies import Dependencies
from sniffwell.core.settings import ApiSettings
from sniffwell.users.models import User
from sniffwell.users.service import grant_moderator_role
from tests.support.database import record_statements

SIZE = DatasetSize("tiny", product_count=40, review_count=400, post_count=1000, member_count=300)
# The member, product and trial event with id 1 have the most rows, as does the newest post.
URLS_BY_PATH = {
    "/posts/{id}/comments": f"/posts/{SIZE.post_count}/comments",
    "/recommendations": "/recommendations?petId=1&segment=ageGroup",
}


@pytest.fixture
def database():
    url = build_database_url(f"test_{secrets.token_hex(4)}")
    database = prepare_mysql_database(url, reset=False)
    try:
        for step in chain.from_iterable(LOADING_STAGES):
            run_loading_step(step, url, SIZE)
        yield database
    finally:
        with database.engine.connect() as connection:
            connection.execute(DropSchema(url.database))
        database.engine.dispose()


@pytest.fixture
def client(database):
    settings = ApiSettings(jwt_secret=secrets.token_hex(32), support_email="support@example.com")
    with database.create_session.begin() as session:
        user = session.get(User, 1)
        grant_moderator_role(user)
        token = issue_token(session, CLOCK, settings, user)
    dependencies = Dependencies(settings, database, CLOCK, ConsoleMailer(), MemoryMediaStorage())
    app = create_app(dependencies, job_intervals={})
    with TestClient(app, headers={"Authorization": f"Bearer {token}"}) as client:
        yield client


def find_list_urls():
    openapi = json.loads(OPENAPI_PATH.read_text())
    for path, operations in openapi["paths"].items():
        if "get" in operations:
            schema = operations["get"]["responses"]["200"]["content"]["application/json"]["schema"]
            schema_name = schema["$ref"].rpartition("/")[2]
            if "items" in openapi["components"]["schemas"][schema_name]["properties"]:
                yield URLS_BY_PATH.get(path, path.format(id=1))


def test_no_list_route_repeats_a_statement(client, database):
    repeated_statements_by_url = {}
    for url in find_list_urls():
        with record_statements(database) as statements:
            items = client.get(url).json()["items"]
        assert len(items) >= 2, f"url={url} needs more rows in the dataset"
        repeated_statements_by_url[url] = [
            statement for statement, count in Counter(statements).items() if count > 1
        ]

    assert "/products" in repeated_statements_by_url
    assert {url: repeats for url, repeats in repeated_statements_by_url.items() if repeats} == {}
