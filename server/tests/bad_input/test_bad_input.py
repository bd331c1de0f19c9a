"""Generated bad input must be accepted or refused, and never cause a server error."""

from random import Random

import pytest
from PIL import ExifTags, Image
from sqlalchemy.orm import sessionmaker

from tests.bad_input.mutations import encode_parameter, generate_mutations, send_api_request
from tests.bad_input.valid_requests import build_valid_requests
from tests.bad_input.values import list_bad_values
from tests.support.media import build_image_bytes, post_image

SEED = 1
CORRUPTED_IMAGE_COUNT = 40


@pytest.fixture
def api_description(client):
    return client.app.openapi()


@pytest.fixture
def valid_requests(api_description, member, moderator):
    return build_valid_requests(api_description, member, moderator)


@pytest.fixture
def send_and_roll_back(valid_requests, database, monkeypatch):
    """Turn commits into savepoints, so that every request finds the same rows."""
    with database.engine.connect() as connection:
        create_session = sessionmaker(
            connection, expire_on_commit=False, join_transaction_mode="create_savepoint"
        )
        monkeypatch.setattr(database, "create_session", create_session)

        def send_request(request):
            with connection.begin() as transaction:
                response = send_api_request(request)
                transaction.rollback()
            return response

        yield send_request


def test_unchanged_request_of_every_operation_succeeds(valid_requests, send_and_roll_back):
    responses = {name: send_and_roll_back(request) for name, request in valid_requests.items()}

    assert {name: response.text for name, response in responses.items() if response.is_error} == {}


def test_one_bad_value_never_causes_server_error(
    api_description, valid_requests, send_and_roll_back
):
    for operation_id, valid_request in valid_requests.items():
        random = Random(f"{SEED} {operation_id}")
        for description, request in generate_mutations(api_description, valid_request, random):
            try:
                assert send_and_roll_back(request).status_code < 500
            except Exception as error:
                error.add_note(f"operation_id={operation_id} {description}")
                raise


@pytest.mark.parametrize("path", ["/account-deletion", "/account-deletion/confirm"])
@pytest.mark.parametrize("field_name", ["email", "code", "deleteContent"])
def test_bad_form_value_never_causes_server_error(client, path, field_name):
    for value in list_bad_values(field_name, {"type": "string"}, Random(SEED)):
        fields = {"email": "owner@example.com", "code": "123456", field_name: value}
        response = client.post(
            path,
            content="&".join(f"{name}={encode_parameter(text)}" for name, text in fields.items()),
            headers={"Content-Type": "application/x-www-form-urlencoded"},
        )

        assert response.status_code < 500


@pytest.mark.parametrize(
    "content",
    [b"[" * 100_000, b'{"nickname": ' + b"9" * 10_000 + b"}", b'{"nickname": "\xff"}', b""],
    ids=["deep nesting", "long integer", "invalid UTF-8", "empty"],
)
def test_unparsable_body_is_refused(member, content):
    response = member.put("/me", content=content, headers={"Content-Type": "application/json"})

    assert response.status_code in (400, 422)


@pytest.mark.parametrize("token", [b"", b"a.b.c", b"\xff.\xfe.\xfd", b"W10.W10.W10"])
def test_malformed_token_is_refused(client, token):
    assert client.get("/me", headers={b"Authorization": b"Bearer " + token}).status_code == 401


@pytest.mark.filterwarnings("ignore::UserWarning:PIL")
@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_corrupted_image_never_causes_server_error(member, image_format):
    random = Random(SEED)
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.Base.Make] = "Camera"
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (51.0, 30.0, 0.0)}
    for _ in range(CORRUPTED_IMAGE_COUNT):
        content = bytearray(build_image_bytes(image_format=image_format, exif=exif))
        # The headers and the metadata are in the first 200 bytes.
        content[random.randrange(min(len(content), 200))] = random.randrange(16)

        assert post_image(member, bytes(content)).status_code in (201, 413, 422)
