from tests.support.concurrency import run_in_parallel
from tests.support.pets import build_pet_fields
from tests.support.responses import get_body, get_error


def post_pet(member, **overrides):
    fields = build_pet_fields(member.client, **overrides)
    return member.post("/pets", json=fields, headers={"Idempotency-Key": "key-1"})


def test_repeated_request_returns_first_result(member):
    first_response = post_pet(member)

    second_response = post_pet(member)

    assert (second_response.status_code, second_response.json()) == (201, first_response.json())


def test_parallel_repeats_create_one_row(member):
    responses = run_in_parallel(lambda _: post_pet(member), range(10))

    assert len({get_body(response)["id"] for response in responses}) == 1


def test_key_reused_with_another_body_is_refused(member):
    post_pet(member)

    assert get_error(post_pet(member, name="Kona")) == (409, "IDEMPOTENCY_KEY_REUSED")


def test_key_of_a_refused_request_can_be_reused(member):
    post_pet(member, birthDate="2030-01-01")

    assert post_pet(member).status_code == 201


def test_keys_are_scoped_to_the_member(member, other_member):
    assert get_body(post_pet(member))["id"] != get_body(post_pet(other_member))["id"]
