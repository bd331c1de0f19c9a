from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Path, Response, UploadFile

from sniffwell.auth.dependencies import TokenId, authenticate_user, check_not_suspended
from sniffwell.core.concurrency import ConcurrencyLimit
from sniffwell.core.dependencies import AppDependencies
from sniffwell.core.media_storage import MediaStorage
from sniffwell.media.files import THUMBNAIL_KEY_PREFIX, read_image_file, write_image_files
from sniffwell.media.images import MAX_IMAGE_BYTES, process_image
from sniffwell.media.schemas import FILE_NAME_PATTERN, UploadResult
from sniffwell.media.service import record_upload

# The image plus the multipart boundaries and headers.
MAX_UPLOAD_BODY_BYTES = MAX_IMAGE_BYTES + 16 * 1024
IMAGE_HEADERS = {
    "Cache-Control": "public, max-age=31536000, immutable",
    "X-Content-Type-Options": "nosniff",
}

FileName = Annotated[str, Path(pattern=f"^{FILE_NAME_PATTERN}$")]

router = APIRouter(tags=["media"])
# Decoding one image of the maximum size takes up to 800 MB.
_image_limit = ConcurrencyLimit("image", max_count=2)


@router.post("/media", status_code=HTTPStatus.CREATED)
async def upload_image(
    file: UploadFile, token_id: TokenId, dependencies: AppDependencies
) -> UploadResult:
    # Two transactions, so that no connection is held while the image is processed.
    user = await dependencies.database.run_transaction(
        lambda session: authenticate_user(session, dependencies, token_id, is_write=True)
    )
    check_not_suspended(user)
    url = await _image_limit.run_in_thread(
        lambda: write_image_files(dependencies.media_storage, process_image(file.file.read()))
    )
    await dependencies.database.run_transaction(
        lambda session: record_upload(session, dependencies.clock, url, user.id)
    )
    return UploadResult(url=url)


@router.get("/media/{file_name}", include_in_schema=False)
def get_image(file_name: FileName, dependencies: AppDependencies) -> Response:
    return _build_image_response(dependencies.media_storage, file_name)


@router.get("/media/thumbnails/{file_name}", include_in_schema=False)
def get_thumbnail(file_name: FileName, dependencies: AppDependencies) -> Response:
    return _build_image_response(dependencies.media_storage, THUMBNAIL_KEY_PREFIX + file_name)


def _build_image_response(storage: MediaStorage, key: str) -> Response:
    return Response(read_image_file(storage, key), media_type="image/jpeg", headers=IMAGE_HEADERS)
