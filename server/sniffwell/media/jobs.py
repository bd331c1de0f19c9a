from sqlalchemy import select

from sniffwell.core.dependencies import Dependencies
from sniffwell.core.jobs import DELETE_BATCH_SIZE
from sniffwell.media.files import delete_image_files
from sniffwell.media.models import Upload


def delete_expired_uploads(dependencies: Dependencies) -> None:
    statement = (
        select(Upload)
        .where(Upload.reference_count <= 0, Upload.expires_at <= dependencies.clock.get_now())
        .limit(DELETE_BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    with dependencies.database.create_session() as session:
        while uploads := session.scalars(statement).all():
            for upload in uploads:
                # Files go first: if the process stops here, the next run still finds the row.
                delete_image_files(dependencies.media_storage, upload.url)
                session.delete(upload)
            session.commit()
