"""Account deletion. Each package supplies the step that clears its own tables."""

from sqlalchemy.orm import Session

from sniffwell.account.models import ContentDeletion
from sniffwell.auth.service import revoke_credentials
from sniffwell.catalogue_requests.service import delete_catalogue_requests
from sniffwell.community.account_deletion import remove_post_photos
from sniffwell.core.clock import Clock
from sniffwell.core.settings import ApiSettings
from sniffwell.idempotency.service import delete_idempotency_records
from sniffwell.inquiries.service import delete_inquiries
from sniffwell.media.service import expire_user_uploads
from sniffwell.notifications.service import delete_notifications
from sniffwell.pets.service import delete_pets
from sniffwell.points.ledger import void_points
from sniffwell.products.saved_products import delete_saved_products
from sniffwell.reports.account_deletion import erase_report_data, list_reported_author_ids
from sniffwell.reviews.account_deletion import remove_review_photos
from sniffwell.suspensions.account_deletion import erase_suspension_data
from sniffwell.trials.account_deletion import erase_trial_data
from sniffwell.users.service import anonymize_user, lock_users


def delete_account(
    session: Session, clock: Clock, settings: ApiSettings, user_id: int, *, delete_content: bool
) -> None:
    """Erase the member's personal data. delete_content also queues their content for deletion."""
    user = lock_users(session, [user_id, *list_reported_author_ids(session, user_id)])[user_id]
    erase_report_data(session, clock, user.id)
    erase_trial_data(session, user.id)
    remove_review_photos(session, user.id)
    remove_post_photos(session, user.id)
    delete_catalogue_requests(session, clock, user.id)
    delete_inquiries(session, clock, user.id)
    erase_suspension_data(session, user.id)
    delete_pets(session, user.id)
    delete_saved_products(session, user.id)
    delete_notifications(session, user.id)
    delete_idempotency_records(session, user.id)
    void_points(session, clock, user)
    expire_user_uploads(session, clock, user.id)
    revoke_credentials(session, clock, settings, user)
    anonymize_user(session, user)
    if delete_content:
        session.add(ContentDeletion(user_id=user.id))
