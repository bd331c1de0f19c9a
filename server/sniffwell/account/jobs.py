"""Deletes the content of deleted accounts.

A member can have thousands of reviews. One transaction for all of them would lock their products
for longer than a request may take, so each batch has its own.
"""

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from sniffwell.account.models import ContentDeletion
from sniffwell.community.account_deletion import delete_author_comments, delete_author_posts
from sniffwell.core.clock import Clock
from sniffwell.core.dependencies import Dependencies
from sniffwell.reports.account_deletion import delete_reports_on_author
from sniffwell.reviews.account_deletion import delete_author_reviews
from sniffwell.users.service import lock_user

CONTENT_BATCH_SIZE = 25


def delete_pending_content(dependencies: Dependencies) -> None:
    with dependencies.database.create_session() as session:
        while user_ids := session.scalars(select(ContentDeletion.user_id)).all():
            for user_id in user_ids:
                _delete_next_batch(session, dependencies.clock, user_id)
                session.commit()


def _delete_next_batch(session: Session, clock: Clock, user_id: int) -> None:
    lock_user(session, user_id)
    deleted_count = (
        delete_author_posts(session, clock, user_id, CONTENT_BATCH_SIZE)
        or delete_author_comments(session, clock, user_id, CONTENT_BATCH_SIZE)
        or delete_author_reviews(session, user_id, CONTENT_BATCH_SIZE)
    )
    if not deleted_count:
        delete_reports_on_author(session, clock, user_id)
        session.execute(delete(ContentDeletion).filter_by(user_id=user_id))
