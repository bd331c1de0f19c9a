import pytest

from sniffwell.account.jobs import delete_pending_content
from tests.support.community import create_post
from tests.support.sign_in import build_wrong_code


def submit_email(client, email):
    return client.post("/account-deletion", data={"email": email})


def submit_code(client, email, code, **fields):
    return client.post("/account-deletion/confirm", data={"email": email, "code": code, **fields})


@pytest.fixture
def emailed_code(client, member, mailer):
    submit_email(client, member.email)
    return mailer.emails[-1].highlight


def test_emailed_code_deletes_account(client, member, emailed_code):
    response = submit_code(client, member.email, emailed_code)

    assert "Your account was deleted" in response.text
    assert member.get("/me").status_code == 401


def test_address_case_is_ignored(client, member, emailed_code):
    submit_code(client, "ALICE@Example.com", emailed_code)

    assert member.get("/me").status_code == 401


@pytest.mark.parametrize(("fields", "expected_status"), [({}, 200), ({"deleteContent": "on"}, 404)])
def test_checkbox_decides_whether_content_is_deleted(
    client, member, dependencies, emailed_code, fields, expected_status
):
    post = create_post(member)

    submit_code(client, member.email, emailed_code, **fields)
    delete_pending_content(dependencies)

    assert client.get(f"/posts/{post['id']}").status_code == expected_status


def test_result_says_that_content_deletion_is_pending(client, member, emailed_code):
    response = submit_code(client, member.email, emailed_code, deleteContent="on")

    assert "will be gone within a few minutes" in response.text


@pytest.mark.parametrize("malformed_code", ["", "12345", "abcdef"])
def test_malformed_code_shows_error(client, member, malformed_code):
    response = submit_code(client, member.email, malformed_code)

    assert response.status_code == 400
    assert "That code is wrong or has expired." in response.text


def test_wrong_code_keeps_checkbox_state(client, member, emailed_code):
    response = submit_code(client, member.email, build_wrong_code(emailed_code), deleteContent="on")

    assert 'type="checkbox" checked' in response.text


def test_code_does_not_delete_another_account(client, other_member, emailed_code):
    submit_code(client, other_member.email, emailed_code)

    assert other_member.get("/me").status_code == 200


def test_five_wrong_attempts_void_code(client, member, emailed_code):
    for _ in range(5):
        submit_code(client, member.email, build_wrong_code(emailed_code))

    submit_code(client, member.email, emailed_code)

    assert member.get("/me").status_code == 200


def test_code_form_is_identical_for_unknown_address(client, member):
    known_html = submit_email(client, member.email).text
    unknown_html = submit_email(client, "nobody@example.com").text

    assert unknown_html.replace("nobody@example.com", member.email) == known_html


def test_verified_address_without_account_is_explained(client, mailer):
    submit_email(client, "nobody@example.com")

    response = submit_code(client, "nobody@example.com", mailer.emails[-1].highlight)

    assert "There’s nothing to delete" in response.text


def test_invalid_address_is_kept_as_escaped_text(client):
    response = submit_email(client, '"><b>alice')

    assert response.status_code == 422
    assert 'value="&#34;&gt;&lt;b&gt;alice"' in response.text


def test_mail_failure_shows_error(client, mailer):
    mailer.is_failing = True

    response = submit_email(client, "alice@example.com")

    assert response.status_code == 503
    assert "We couldn’t send the email." in response.text


def test_reload_within_resend_interval_still_offers_code_field(client, member, emailed_code):
    response = submit_email(client, member.email)

    assert response.status_code == 429
    assert "Six-digit code" in response.text
