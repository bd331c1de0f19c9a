from tests.support.concurrency import count_status_codes, run_in_parallel
from tests.support.responses import get_error
from tests.support.sign_in import post_code_request, request_code

LIMITED = (429, "RATE_LIMITED")


def test_resend_within_sixty_seconds_is_refused_with_retry_after(client, clock):
    request_code(client)
    clock.advance_time(seconds=45)

    response = post_code_request(client)

    assert get_error(response) == LIMITED
    assert response.headers["Retry-After"] == "15"


def test_parallel_code_requests_send_one_email(client, mailer):
    responses = run_in_parallel(lambda _: post_code_request(client), range(20))

    assert count_status_codes(responses) == {200: 1, 429: 19}
    assert len(mailer.emails) == 1


def test_sixth_code_in_an_hour_is_refused(client, clock):
    for _ in range(5):
        request_code(client)
        clock.advance_time(minutes=1)

    assert get_error(post_code_request(client)) == LIMITED


def test_thirty_first_code_in_a_day_is_refused(client, clock):
    for _ in range(30):
        request_code(client)
        clock.advance_time(minutes=30)

    assert get_error(post_code_request(client)) == LIMITED


def test_ip_limit_spans_addresses(client, dependencies):
    dependencies.settings.code_request_limit_per_ip_per_hour = 1
    request_code(client, "first@example.com")

    assert get_error(post_code_request(client, "second@example.com")) == LIMITED


def test_parallel_writes_stop_at_the_write_limit(member, dependencies):
    dependencies.settings.write_limit_per_minute = 5

    responses = run_in_parallel(lambda _: member.put("/me", json={"nickname": "Ada"}), range(20))

    assert count_status_codes(responses) == {200: 5, 429: 15}


def test_write_limit_resets_after_a_minute(member, dependencies, clock):
    dependencies.settings.write_limit_per_minute = 1
    member.put("/me", json={"nickname": "Ada"})
    clock.advance_time(minutes=1)

    assert member.put("/me", json={"nickname": "Ava"}).status_code == 200
