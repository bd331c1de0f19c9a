import jwt

from sniffwell.users.service import lock_user, revoke_moderator_role
from tests.support.members import suspend_member
from tests.support.responses import get_body, get_error
from tests.support.sign_in import sign_in

UNAUTHENTICATED = (401, "UNAUTHENTICATED")


def test_missing_token_is_refused(client):
    assert get_error(client.get("/me")) == UNAUTHENTICATED


def test_token_signed_with_another_secret_is_refused(member):
    claims = jwt.decode(member.token, options={"verify_signature": False})
    member.token = jwt.encode(claims, "another-secret-of-32-characters!!", "HS256")

    assert get_error(member.get("/me")) == UNAUTHENTICATED


def test_token_expires_after_thirty_days(member, clock):
    clock.advance_time(days=30)

    assert get_error(member.get("/me")) == UNAUTHENTICATED


def test_sign_out_revokes_the_token(member):
    member.post("/auth/sign-out")

    assert get_error(member.get("/me")) == UNAUTHENTICATED


def test_sign_out_leaves_other_tokens_valid(client, member):
    other_token = get_body(sign_in(client, member.email))["token"]

    client.post("/auth/sign-out", headers={"Authorization": f"Bearer {other_token}"})

    assert member.get("/me").status_code == 200


def test_suspension_applies_to_an_existing_token(member):
    suspend_member(member)

    assert get_error(member.put("/me", json={"nickname": "Ada"})) == (403, "ACCOUNT_SUSPENDED")


def test_revoked_role_applies_to_an_existing_token(moderator, session):
    revoke_moderator_role(lock_user(session, int(moderator.id)))
    session.commit()

    assert get_error(moderator.get("/moderator/reports")) == (403, "FORBIDDEN")
