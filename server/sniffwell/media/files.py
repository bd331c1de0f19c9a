"""Maps an image URL to its two files: <name> and thumbnails/<name>."""

import secrets
from contextlib import suppress

import structlog

from sniffwell.core.error_codes import ErrorCode
from sniffwell.core.errors import ApiError, NotFoundError
from sniffwell.core.media_storage import MediaStorage
from sniffwell.media.images import EncodedImage

URL_PREFIX = "/media/"
THUMBNAIL_KEY_PREFIX = "thumbnails/"

logger = structlog.get_logger()


def generate_image_url() -> str:
    return f"{URL_PREFIX}{secrets.token_hex(16)}.jpg"


def write_image_files(storage: MediaStorage, url: str, image: EncodedImage) -> None:
    """Store both sizes. Commit url's row first: no job deletes a file that has no row."""
    file_name = url.removeprefix(URL_PREFIX)
    try:
        storage.write_file(file_name, image.large)
        storage.write_file(THUMBNAIL_KEY_PREFIX + file_name, image.thumbnail)
    except OSError as error:
        logger.error("media_write_failed", exc_info=error)
        # On a full disk, partial files must not stay until their row expires.
        with suppress(OSError):
            delete_image_files(storage, url)
        raise ApiError(ErrorCode.MEDIA_UNAVAILABLE, "media storage is not writable") from error


def read_image_file(storage: MediaStorage, key: str) -> bytes:
    try:
        content = storage.read_file(key)
    except OSError as error:
        logger.error("media_read_failed", exc_info=error)
        raise ApiError(ErrorCode.MEDIA_UNAVAILABLE, "media storage is not readable") from error
    if content is None:
        raise NotFoundError("Image", key)
    return content


def delete_image_files(storage: MediaStorage, url: str) -> None:
    file_name = url.removeprefix(URL_PREFIX)
    storage.delete_file(file_name)
    storage.delete_file(THUMBNAIL_KEY_PREFIX + file_name)
