from contextlib import suppress

import pytest

from sniffwell.media.images import process_image
from sniffwell.media.jobs import delete_expired_uploads
from tests.support.media import build_image_bytes, crash_after_file_write, post_image
from tests.support.responses import get_error


@pytest.fixture
def interrupted_upload_path(member, tmp_path, monkeypatch):
    crash_after_file_write(monkeypatch)
    with suppress(RuntimeError):
        post_image(member, build_image_bytes())
    [path] = tmp_path.rglob("*.jpg")
    return path


def test_interrupted_upload_is_deleted_after_a_week(interrupted_upload_path, dependencies):
    dependencies.clock.advance_time(days=7)
    delete_expired_uploads(dependencies)

    assert not interrupted_upload_path.exists()


def test_account_deletion_removes_interrupted_upload(interrupted_upload_path, member, dependencies):
    member.delete("/me")
    delete_expired_uploads(dependencies)

    assert not interrupted_upload_path.exists()


def test_upload_is_refused_when_account_is_deleted_during_processing(member, monkeypatch):
    def delete_account_and_process_image(content):
        member.delete("/me")
        return process_image(content)

    monkeypatch.setattr("sniffwell.media.router.process_image", delete_account_and_process_image)

    assert get_error(post_image(member, build_image_bytes())) == (401, "UNAUTHENTICATED")
