from io import BytesIO

import pytest
from PIL import ExifTags, Image

from tests.support.media import build_image_bytes, post_image, upload_image
from tests.support.members import suspend_member
from tests.support.responses import get_error


def download_image(client, url):
    return Image.open(BytesIO(client.get(url).content))


def build_rotated_photo_with_location():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (51.0, 30.0, 0.0)}
    return build_image_bytes((40, 20), exif=exif, comment="private note")


def test_exif_orientation_is_applied(client, member):
    url = upload_image(member, build_rotated_photo_with_location())

    assert download_image(client, url).size == (20, 40)


def test_metadata_is_removed(client, member):
    image = download_image(client, upload_image(member, build_rotated_photo_with_location()))

    assert [key for key in image.info if not key.startswith("jfif")] == []


def test_large_image_is_reduced(client, member):
    url = upload_image(member, build_image_bytes((3200, 1600)))

    assert download_image(client, url).size == (1600, 800)


def test_thumbnail_is_served(client, member):
    url = upload_image(member, build_image_bytes((800, 400)))

    assert download_image(client, url.replace("/media/", "/media/thumbnails/")).size == (400, 200)


@pytest.mark.parametrize("image_format", ["PNG", "WEBP"])
def test_transparency_becomes_white(client, member, image_format):
    url = upload_image(member, build_image_bytes(image_format=image_format, mode="RGBA"))

    assert download_image(client, url).getpixel((0, 0)) == (255, 255, 255)


def test_image_is_served_as_immutable(client, member):
    response = client.get(upload_image(member))

    assert response.headers["Cache-Control"] == "public, max-age=31536000, immutable"


@pytest.mark.parametrize(
    "content",
    [
        b"plain text",
        b"",
        build_image_bytes(image_format="GIF"),
        build_image_bytes((400, 400))[:800],
    ],
    ids=["text", "empty", "gif", "truncated"],
)
def test_invalid_image_is_refused(member, content):
    assert get_error(post_image(member, content)) == (422, "INVALID_IMAGE")


def test_image_over_ten_megabytes_is_refused(member):
    content = build_image_bytes().ljust(10 * 1024 * 1024 + 1, b"\0")

    assert get_error(post_image(member, content)) == (413, "IMAGE_TOO_LARGE")


def test_image_over_fifty_megapixels_is_refused(member):
    content = build_image_bytes((7100, 7100), "PNG", mode="1")

    assert get_error(post_image(member, content)) == (413, "IMAGE_TOO_LARGE")


def test_suspended_member_cannot_upload(member):
    suspend_member(member)

    assert get_error(post_image(member, build_image_bytes())) == (403, "ACCOUNT_SUSPENDED")


def test_unwritable_storage_is_a_typed_error(member, tmp_path):
    (tmp_path / "media").write_text("a file where the directory should be")

    assert get_error(post_image(member, build_image_bytes())) == (503, "MEDIA_UNAVAILABLE")


def test_unknown_image_is_not_found(client):
    assert get_error(client.get(f"/media/{'0' * 32}.jpg")) == (404, "NOT_FOUND")


def test_unreadable_storage_is_a_typed_error(client, tmp_path):
    (tmp_path / "media").write_text("a file where the directory should be")

    assert get_error(client.get(f"/media/{'0' * 32}.jpg")) == (503, "MEDIA_UNAVAILABLE")


def test_failed_thumbnail_write_leaves_no_image_file(member, tmp_path):
    (tmp_path / "media").mkdir()
    (tmp_path / "media" / "thumbnails").write_text("a file where the directory should be")

    post_image(member, build_image_bytes())

    assert list(tmp_path.rglob("*.jpg")) == []


def test_photo_with_malformed_exif_tag_is_accepted_and_rotated(client, member):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.Base.Make] = "Camera"
    text_make_tag, text_resolution_tag = b"\x01\x0f\x00\x02", b"\x01\x1a\x00\x02"
    exif_bytes = exif.tobytes().replace(text_make_tag, text_resolution_tag)

    url = upload_image(member, build_image_bytes((40, 20), exif=exif_bytes))

    assert download_image(client, url).size == (20, 40)
