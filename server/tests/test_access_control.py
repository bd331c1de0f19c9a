"""Checks every operation of the OpenAPI file, so that a new route cannot lack its guard."""

import json
import re
from pathlib import Path

from tests.support.members import suspend_member
from tests.support.responses import get_error

OPENAPI_PATHS = json.loads((Path(__file__).parents[1] / "openapi.json").read_text())["paths"]
OPERATIONS = [(method.upper(), path) for path, item in OPENAPI_PATHS.items() for method in item]
MODERATOR_OPERATIONS = [
    (method, path) for method, path in OPERATIONS if path.startswith("/moderator/")
]
WRITE_OPERATIONS = [(method, path) for method, path in OPERATIONS if method not in ("GET", "HEAD")]


def collect_errors(send_request, operations):
    """Call each operation without a body, and return (status_code, error code) by operation."""
    return {
        (method, path): get_error(send_request(method, re.sub(r"\{\w+\}", "1", path)))
        for method, path in operations
    }


def test_openapi_file_lists_every_operation_of_the_application(client):
    assert {path: set(item) for path, item in client.app.openapi()["paths"].items()} == {
        path: set(item) for path, item in OPENAPI_PATHS.items()
    }


def test_moderator_operations_refuse_guest(client):
    errors = collect_errors(client.request, MODERATOR_OPERATIONS)

    assert errors == dict.fromkeys(MODERATOR_OPERATIONS, (401, "UNAUTHENTICATED"))


def test_moderator_operations_refuse_member(member):
    errors = collect_errors(member.send_request, MODERATOR_OPERATIONS)

    assert errors == dict.fromkeys(MODERATOR_OPERATIONS, (403, "FORBIDDEN"))


def test_moderator_operations_refuse_suspended_moderator(moderator):
    suspend_member(moderator)

    errors = collect_errors(moderator.send_request, MODERATOR_OPERATIONS)

    assert errors == dict.fromkeys(MODERATOR_OPERATIONS, (403, "ACCOUNT_SUSPENDED"))


def test_only_public_write_operations_admit_guest(client):
    """The public deletion page also admits guests; it is HTML and not in the OpenAPI file."""
    errors = collect_errors(client.request, WRITE_OPERATIONS)

    assert {operation for operation, (status, _) in errors.items() if status != 401} == {
        ("POST", "/auth/request-code"),
        ("POST", "/auth/verify"),
        ("POST", "/error-reports"),
    }
