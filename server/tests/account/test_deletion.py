from sqlalchemy import select

from sniffwell.auth.jobs import delete_expired_credentials
from sniffwell.auth.models import DeletedEmail
from sniffwell.core.models import Base
from sniffwell.media.jobs import delete_expired_uploads
from sniffwell.pets.models import Pet
from sniffwell.points.ledger import PointSubject, award_points
from sniffwell.points.models import PointEntry, PointReason
from sniffwell.users.models import User
from sniffwell.users.service import lock_user
from tests.support.media import upload_image
from tests.support.members import suspend_member
from tests.support.pets import create_pet
from tests.support.responses import get_body, get_error
from tests.support.sign_in import sign_in

# A new foreign key to users fails the first test until delete_account handles it.
DELETED_REFERENCES = {
    "access_tokens.user_id",
    "blocks.blocked_id",
    "blocks.blocker_id",
    "catalogue_requests.user_id",
    "content_deletions.user_id",
    "idempotency_records.user_id",
    "inquiries.user_id",
    "notifications.user_id",
    "pets.owner_id",
    "saved_products.user_id",
    "suspensions.user_id",
    "trial_exclusions.user_id",
    "uploads.owner_id",
}
CONDITIONALLY_DELETED_REFERENCES = {
    "comments.author_id",
    "posts.author_id",
    "reports.author_id",
    "reports.reporter_id",
    "reviews.author_id",
    "trial_applications.user_id",
}
ANONYMIZED_REFERENCES = {
    "audit_entries.moderator_id",
    "point_entries.user_id",
    "post_likes.user_id",
}


def test_deletion_handles_every_foreign_key_to_users():
    references = {
        str(foreign_key.parent)
        for table in Base.metadata.tables.values()
        for foreign_key in table.foreign_keys
        if foreign_key.column.table.name == "users"
    }

    assert references == (
        DELETED_REFERENCES | CONDITIONALLY_DELETED_REFERENCES | ANONYMIZED_REFERENCES
    )


def test_deletion_revokes_tokens(member):
    member.delete("/me")

    assert get_error(member.get("/me")) == (401, "UNAUTHENTICATED")


def test_deletion_erases_profile(member, session):
    member.put("/me", json={"nickname": "Alice", "photoUrl": upload_image(member)})

    member.delete("/me")

    user = session.get(User, int(member.id))
    assert (user.email, user.nickname, user.photo_url) == (None, None, None)


def test_deletion_removes_pets(member, session):
    create_pet(member)

    member.delete("/me")

    assert session.scalars(select(Pet)).all() == []


def test_deletion_removes_attached_photos(client, member, dependencies):
    url = create_pet(member, photoUrl=upload_image(member))["photoUrl"]

    member.delete("/me")
    delete_expired_uploads(dependencies)

    assert client.get(url).status_code == 404


def test_deletion_voids_balance_with_ledger_entry(member, session, clock):
    subject = PointSubject(PointReason.POST, 1, "First walk")
    award_points(session, clock, lock_user(session, int(member.id)), subject)
    session.commit()

    member.delete("/me")

    assert session.scalars(select(PointEntry.amount).order_by(PointEntry.id)).all() == [10, -10]


def test_suspended_member_can_delete_account(member):
    suspend_member(member)

    assert member.delete("/me").status_code == 204


def test_address_cannot_register_within_thirty_days(client, member, clock):
    member.delete("/me")
    clock.advance_time(days=29)

    assert get_error(sign_in(client, member.email)) == (403, "EMAIL_RECENTLY_DELETED")


def test_address_registers_as_new_member_after_thirty_days(client, member, clock):
    member.delete("/me")
    clock.advance_time(days=30)

    assert get_body(sign_in(client, member.email))["isNewUser"] is True


def test_address_hash_is_erased_after_thirty_days(member, clock, dependencies, session):
    member.delete("/me")
    clock.advance_time(days=30)

    delete_expired_credentials(dependencies)

    assert session.scalars(select(DeletedEmail)).all() == []
