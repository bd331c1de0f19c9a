from sniffwell.media.jobs import delete_expired_uploads
from tests.support.media import upload_image
from tests.support.pets import build_pet_fields, create_pet
from tests.support.responses import get_error


def run_cleanup_after(dependencies, days):
    dependencies.clock.advance_time(days=days)
    delete_expired_uploads(dependencies)


def test_upload_of_another_member_cannot_be_attached(client, member, other_member):
    fields = build_pet_fields(client, photoUrl=upload_image(other_member))

    assert get_error(member.post("/pets", json=fields)) == (422, "UPLOAD_NOT_FOUND")


def test_unattached_upload_is_kept_for_six_days(client, member, dependencies):
    url = upload_image(member)

    run_cleanup_after(dependencies, days=6)

    assert client.get(url).status_code == 200


def test_unattached_upload_is_deleted_after_a_week(member, dependencies, tmp_path):
    upload_image(member)

    run_cleanup_after(dependencies, days=7)

    assert list(tmp_path.rglob("*.jpg")) == []


def test_upload_is_kept_while_one_row_refers_to_it(client, member, dependencies):
    url = upload_image(member)
    create_pet(member, photoUrl=url)
    member.delete(f"/pets/{create_pet(member, photoUrl=url)['id']}")

    run_cleanup_after(dependencies, days=8)

    assert client.get(url).status_code == 200


def test_detached_upload_is_deleted(client, member, dependencies):
    url = upload_image(member)
    member.delete(f"/pets/{create_pet(member, photoUrl=url)['id']}")

    run_cleanup_after(dependencies, days=8)

    assert client.get(url).status_code == 404
