"""Validates an image and encodes it again as JPEG, upright and without metadata."""

import struct
from dataclasses import dataclass
from io import BytesIO

from PIL import ExifTags, Image, ImageOps

from sniffwell.core.error_codes import ErrorCode
from sniffwell.core.errors import ApiError

MAX_IMAGE_BYTES = 10 * 1024 * 1024
MAX_IMAGE_PIXELS = 50_000_000
LARGE_SIZE = (1600, 1600)
THUMBNAIL_SIZE = (400, 400)
JPEG_QUALITY = 85
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")


@dataclass(frozen=True)
class EncodedImage:
    large: bytes
    thumbnail: bytes


def process_image(content: bytes) -> EncodedImage:
    if len(content) > MAX_IMAGE_BYTES:
        raise ApiError(ErrorCode.IMAGE_TOO_LARGE, f"image exceeds max_bytes={MAX_IMAGE_BYTES}")
    try:
        image = _decode_image(content)
    except Image.DecompressionBombError:
        raise ApiError(
            ErrorCode.IMAGE_TOO_LARGE, f"image exceeds max_pixels={MAX_IMAGE_PIXELS}"
        ) from None
    # Pillow reports a corrupt file with any of these.
    except (OSError, SyntaxError, ValueError, struct.error):
        raise ApiError(
            ErrorCode.INVALID_IMAGE, "file is not a complete JPEG, PNG or WebP image"
        ) from None
    return encode_image(image)


def encode_image(image: Image.Image) -> EncodedImage:
    thumbnail = image.copy()
    thumbnail.thumbnail(THUMBNAIL_SIZE)
    return EncodedImage(large=_encode_jpeg(image), thumbnail=_encode_jpeg(thumbnail))


def _decode_image(content: bytes) -> Image.Image:
    with Image.open(BytesIO(content), formats=ACCEPTED_FORMATS) as source:
        if source.width * source.height > MAX_IMAGE_PIXELS:
            raise Image.DecompressionBombError
        source.thumbnail(LARGE_SIZE)
        image = source.convert("RGBA")
        orientation = source.getexif().get(ExifTags.Base.Orientation)
    # A new canvas carries none of the source's metadata, and shows transparency as white.
    canvas = Image.new("RGB", image.size, "white")
    canvas.paste(image, mask=image)
    # Given source, exif_transpose would serialize its other tags, and raise on a malformed one.
    canvas.getexif()[ExifTags.Base.Orientation] = orientation
    return ImageOps.exif_transpose(canvas)


def _encode_jpeg(image: Image.Image) -> bytes:
    buffer = BytesIO()
    image.save(buffer, "JPEG", quality=JPEG_QUALITY)
    return buffer.getvalue()
