from io import BytesIO

from PIL import Image

from sniffwell.core.media_storage import DirectoryMediaStorage
from tests.support.responses import get_body


def build_image_bytes(size=(40, 20), image_format="JPEG", mode="RGB", **save_options):
    buffer = BytesIO()
    Image.new(mode, size).save(buffer, image_format, **save_options)
    return buffer.getvalue()


def post_image(member, content):
    return member.post("/media", files={"file": ("photo.jpg", content, "image/jpeg")})


def upload_image(member, content=None):
    return get_body(post_image(member, content or build_image_bytes()))["url"]


def crash_after_file_write(monkeypatch):
    """Raise RuntimeError, which no caller cleans up after, once a media file is written."""
    write_file = DirectoryMediaStorage.write_file

    def write_file_and_crash(*arguments):
        write_file(*arguments)
        raise RuntimeError("simulated crash")

    monkeypatch.setattr(DirectoryMediaStorage, "write_file", write_file_and_crash)
