from sqlalchemy import select

from sniffwell.auth.models import SignInCode
from sniffwell.users.models import User
from tests.support.concurrency import count_status_codes, run_in_parallel
from tests.support.responses import get_body, get_error
from tests.support.sign_in import (
    build_wrong_code,
    post_code_request,
    request_code,
    sign_in,
    verify_code,
)

REFUSED = (400, "INVALID_SIGN_IN_CODE")


def test_first_sign_in_creates_member(client):
    result = get_body(sign_in(client))

    assert result["isNewUser"] is True
    assert (result["user"]["role"], result["user"]["pointBalance"]) == ("member", 0)


def test_first_sign_in_generates_nickname_of_at_most_12_characters(client, monkeypatch):
    monkeypatch.setattr("secrets.choice", lambda prefixes: "Biscuit")
    monkeypatch.setattr("secrets.randbelow", lambda upper_bound: upper_bound - 1)

    assert get_body(sign_in(client))["user"]["nickname"] == "Biscuit99999"


def test_first_sign_in_records_acceptance_of_terms(client, session, clock):
    sign_in(client)

    assert session.scalar(select(User.terms_accepted_at)) == clock.now


def test_issued_token_authenticates(client):
    token = get_body(sign_in(client))["token"]

    account = get_body(client.get("/me", headers={"Authorization": f"Bearer {token}"}))

    assert account["email"] == "owner@example.com"


def test_address_case_is_ignored(client, member):
    code = request_code(client, "ALICE@Example.com")

    result = get_body(verify_code(client, code, "Alice@example.COM"))

    assert (result["user"]["id"], result["isNewUser"]) == (member.id, False)


def test_code_keeps_leading_zeros(client, monkeypatch):
    monkeypatch.setattr("secrets.randbelow", lambda upper_bound: 4217)

    assert request_code(client) == "004217"
    assert verify_code(client, "004217").status_code == 200


def test_code_is_not_stored_in_plain_text(client, session):
    code = request_code(client)

    assert code not in session.scalar(select(SignInCode.code_hash))


def test_response_is_identical_for_known_and_unknown_address(client, member):
    known_response = post_code_request(client, member.email)
    unknown_response = post_code_request(client, "unknown@example.com")

    assert get_body(known_response) == get_body(unknown_response)


def test_wrong_code_is_refused(client):
    code = request_code(client)

    assert get_error(verify_code(client, build_wrong_code(code))) == REFUSED


def test_code_of_another_address_is_refused(client):
    code = request_code(client)

    assert get_error(verify_code(client, code, "other@example.com")) == REFUSED


def test_code_is_valid_just_before_ten_minutes(client, clock):
    code = request_code(client)
    clock.advance_time(minutes=9, seconds=59)

    assert verify_code(client, code).status_code == 200


def test_code_expires_at_ten_minutes(client, clock):
    code = request_code(client)
    clock.advance_time(minutes=10)

    assert get_error(verify_code(client, code)) == REFUSED


def test_resend_leaves_earlier_code_valid(client, clock):
    first_code = request_code(client)
    clock.advance_time(seconds=60)
    request_code(client)

    assert verify_code(client, first_code).status_code == 200


def test_success_consumes_all_codes(client, clock):
    first_code = request_code(client)
    clock.advance_time(seconds=60)
    sign_in(client)

    assert get_error(verify_code(client, first_code)) == REFUSED


def test_code_is_valid_after_four_wrong_attempts(client):
    code = request_code(client)
    for _ in range(4):
        verify_code(client, build_wrong_code(code))

    assert verify_code(client, code).status_code == 200


def test_five_parallel_wrong_attempts_void_the_code(client):
    code = request_code(client)

    run_in_parallel(lambda _: verify_code(client, build_wrong_code(code)), range(5))

    assert get_error(verify_code(client, code)) == REFUSED


def test_parallel_verifications_consume_the_code_once(client):
    code = request_code(client)

    responses = run_in_parallel(lambda _: verify_code(client, code), range(10))

    assert count_status_codes(responses) == {200: 1, 400: 9}


def test_mail_failure_is_a_typed_error(client, mailer):
    mailer.is_failing = True

    assert get_error(post_code_request(client)) == (503, "MAIL_UNAVAILABLE")


def test_request_can_be_retried_at_once_after_mail_failure(client, mailer):
    mailer.is_failing = True
    post_code_request(client)
    mailer.is_failing = False

    assert sign_in(client).status_code == 200


def test_address_with_encoded_word_is_refused(client):
    response = post_code_request(client, "=?utf-8?q?=0A?=@example.com")

    assert get_error(response) == (422, "VALIDATION_FAILED")
