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


def write_image_files(storage: MediaStorage, image: EncodedImage) -> str:
    """Store both sizes under an unguessable name and return the URL of the large one."""
    file_name = f"{secrets.token_hex(16)}.jpg"
    try:
        storage.write_file(file_name, image.large)
        storage.write_file(THUMBNAIL_KEY_PREFIX + file_name, image.thumbnail)
    except OSError as error:
        logger.error("media_write_failed", exc_info=error)
        # No row will refer to a partly written image, so no job would delete it.
        with suppress(OSError):
            delete_image_files(storage, URL_PREFIX + file_name)
        raise ApiError(ErrorCode.MEDIA_UNAVAILABLE, "media storage is not writable") from error
    return URL_PREFIX + file_name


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
