from io import BytesIO

from PIL import Image

from tests.support.responses import get_body


def build_image_bytes(size=(40, 20), image_format="JPEG", mode="RGB", **save_options):
    buffer = BytesIO()
    Image.new(mode, size).save(buffer, image_format, **save_options)
    return buffer.getvalue()


def post_image(member, content):
    return member.post("/media", files={"file": ("photo.jpg", content, "image/jpeg")})


def upload_image(member, content=None):
    return get_body(post_image(member, content or build_image_bytes()))["url"]
