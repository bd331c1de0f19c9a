import pytest

from tests.support.concurrency import count_status_codes, run_in_parallel
from tests.support.media import upload_image
from tests.support.responses import get_body, get_error


def put_nickname(member, nickname):
    return member.put("/me", json={"nickname": nickname})


def test_profile_is_updated(member):
    url = upload_image(member)

    member.put("/me", json={"nickname": " Mochi & me ", "photoUrl": url})

    account = get_body(member.get("/me"))
    assert (account["nickname"], account["photoUrl"]) == ("Mochi & me", url)


@pytest.mark.parametrize("nickname", ["Alice", "aLICE", "Ａｌｉｃｅ", "Ali\u200bce"])
def test_equivalent_nickname_is_taken(member, other_member, nickname):
    assert get_error(put_nickname(other_member, nickname)) == (409, "NICKNAME_TAKEN")


def test_member_can_change_case_of_own_nickname(member):
    assert get_body(put_nickname(member, "ALICE"))["nickname"] == "ALICE"


@pytest.mark.parametrize("nickname", ["A", "A" * 13, "\u200b\u200b\u200b"])
def test_nickname_outside_length_limits_is_refused(member, nickname):
    assert get_error(put_nickname(member, nickname)) == (422, "VALIDATION_FAILED")


@pytest.mark.parametrize("nickname", ["🐶" * 12, "e\u0301" * 12])
def test_nickname_length_counts_code_points_after_nfc(member, nickname):
    assert len(get_body(put_nickname(member, nickname))["nickname"]) == 12


def test_parallel_claims_of_one_nickname_have_one_winner(member, other_member):
    responses = run_in_parallel(lambda caller: put_nickname(caller, "Kona"), [member, other_member])

    assert count_status_codes(responses) == {200: 1, 409: 1}
