from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Path, Response, UploadFile
from fastapi.concurrency import run_in_threadpool
from sqlalchemy.orm import Session

from sniffwell.auth.dependencies import (
    TokenId,
    UnauthenticatedError,
    authenticate_user,
    check_not_suspended,
)
from sniffwell.core.clock import Clock
from sniffwell.core.concurrency import ConcurrencyLimit
from sniffwell.core.dependencies import AppDependencies
from sniffwell.core.media_storage import MediaStorage
from sniffwell.media.files import THUMBNAIL_KEY_PREFIX, read_image_file, write_image_files
from sniffwell.media.images import MAX_IMAGE_BYTES, process_image
from sniffwell.media.schemas import FILE_NAME_PATTERN, UploadResult
from sniffwell.media.service import create_upload
from sniffwell.users.service import lock_user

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
    image = await _image_limit.run_in_thread(lambda: process_image(file.file.read()))
    url = await dependencies.database.run_transaction(
        lambda session: _create_member_upload(session, dependencies.clock, user.id)
    )
    await run_in_threadpool(write_image_files, dependencies.media_storage, url, image)
    return UploadResult(url=url)


@router.get("/media/{file_name}", include_in_schema=False)
def get_image(file_name: FileName, dependencies: AppDependencies) -> Response:
    return _build_image_response(dependencies.media_storage, file_name)


@router.get("/media/thumbnails/{file_name}", include_in_schema=False)
def get_thumbnail(file_name: FileName, dependencies: AppDependencies) -> Response:
    return _build_image_response(dependencies.media_storage, THUMBNAIL_KEY_PREFIX + file_name)


def _create_member_upload(session: Session, clock: Clock, user_id: int) -> str:
    # The account may have been deleted while the image was processed.
    if lock_user(session, user_id).deleted:
        raise UnauthenticatedError
    return create_upload(session, clock, user_id)


def _build_image_response(storage: MediaStorage, key: str) -> Response:
    return Response(read_image_file(storage, key), media_type="image/jpeg", headers=IMAGE_HEADERS)
