import json

import pytest

from tests.support.responses import get_error

JSON_HEADERS = {"Content-Type": "application/json"}


def test_unknown_route_has_error_body(client):
    assert client.get("/unknown").json() == {
        "code": "NOT_FOUND",
        "message": "Not Found",
        "fieldErrors": [],
    }


def test_body_over_256_kilobytes_is_refused(member):
    response = member.put("/me", json={"nickname": "a" * 256 * 1024})

    assert get_error(response) == (413, "BODY_TOO_LARGE")


def test_chunked_body_over_256_kilobytes_is_refused(member):
    response = member.put("/me", content=iter([b" " * 1024] * 257), headers=JSON_HEADERS)

    assert get_error(response) == (413, "BODY_TOO_LARGE")


def test_malformed_json_is_refused(member):
    response = member.put("/me", content="{", headers=JSON_HEADERS)

    assert get_error(response) == (422, "VALIDATION_FAILED")


@pytest.mark.parametrize(
    "body", [{"nickname": "a\x00b"}, {"nickname": "a\ud800b"}, {"nickname": "Ada", "\ud800": 1}]
)
def test_invalid_character_is_refused(member, body):
    response = member.put("/me", content=json.dumps(body), headers=JSON_HEADERS)

    assert get_error(response) == (422, "VALIDATION_FAILED")


@pytest.mark.parametrize("cursor", ["!", "é", "WzFd", "e30="])
def test_invalid_cursor_is_refused(member, cursor):
    response = member.get("/points/entries", params={"cursor": cursor})

    assert get_error(response) == (422, "VALIDATION_FAILED")


def test_field_errors_are_limited_to_50(member):
    response = member.put("/me", json={f"unknown{index}": 1 for index in range(1000)})

    assert len(response.json()["fieldErrors"]) == 50


def test_each_response_has_its_own_request_id(client):
    request_ids = {client.head("/health").headers["X-Request-Id"] for _ in range(2)}

    assert len(request_ids) == 2
