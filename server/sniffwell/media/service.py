"""Ownership and reference counts of uploads. Their rows are locked last in a transaction."""

from collections.abc import Collection
from datetime import timedelta

from sqlalchemy.orm import Session

from sniffwell.core.clock import Clock
from sniffwell.core.database import select_for_update
from sniffwell.core.error_codes import ErrorCode
from sniffwell.core.errors import ApiError
from sniffwell.media.files import generate_image_url
from sniffwell.media.models import Upload

UNATTACHED_UPLOAD_RETENTION = timedelta(days=7)


def create_upload(session: Session, clock: Clock, owner_id: int | None) -> str:
    """Add a row with a new, unguessable URL, and return that URL for write_image_files."""
    url = generate_image_url()
    expires_at = clock.get_now() + UNATTACHED_UPLOAD_RETENTION
    session.add(Upload(url=url, owner_id=owner_id, expires_at=expires_at))
    return url


def replace_attachments(
    session: Session,
    owner_id: int | None,
    previous_urls: Collection[str | None],
    next_urls: Collection[str | None],
) -> None:
    """Record that one row's photos changed. Each added upload must belong to owner_id."""
    added_urls = {url for url in next_urls if url and url not in previous_urls}
    removed_urls = {url for url in previous_urls if url and url not in next_urls}
    uploads = _lock_uploads(session, added_urls | removed_urls)
    for url in added_urls:
        if url not in uploads or uploads[url].owner_id != owner_id:
            raise ApiError(
                ErrorCode.UPLOAD_NOT_FOUND, f"url={url} is not an upload of owner_id={owner_id}"
            )
        uploads[url].reference_count += 1
    for url in removed_urls & uploads.keys():
        uploads[url].reference_count -= 1


def adopt_uploads(session: Session, owner_id: int, urls: Collection[str]) -> None:
    """Transfer those of urls that owner_id owns to the catalogue, so they outlive the account."""
    for upload in _lock_uploads(session, urls).values():
        if upload.owner_id == owner_id:
            upload.owner_id = None


def expire_user_uploads(session: Session, clock: Clock, owner_id: int) -> None:
    """Make the next run of delete_expired_uploads remove every upload of owner_id."""
    for upload in session.scalars(select_for_update(Upload).where(Upload.owner_id == owner_id)):
        upload.reference_count = 0
        upload.expires_at = clock.get_now()


def _lock_uploads(session: Session, urls: Collection[str]) -> dict[str, Upload]:
    if not urls:
        return {}
    statement = select_for_update(Upload).where(Upload.url.in_(urls)).order_by(Upload.url)
    return {upload.url: upload for upload in session.scalars(statement)}
