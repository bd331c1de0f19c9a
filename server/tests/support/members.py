import secrets
from dataclasses import dataclass
from functools import partialmethod

from fastapi.testclient import TestClient

from sniffwell.auth.tokens import issue_token
from sniffwell.users.service import create_user, grant_moderator_role, lock_user, set_suspended


@dataclass
class Member:
    """An HTTP client that sends one member's token."""

    client: TestClient
    id: str
    email: str
    token: str

    def send_request(self, method, path, headers=None, **options):
        all_headers = {"Authorization": f"Bearer {self.token}", **(headers or {})}
        return self.client.request(method, path, headers=all_headers, **options)

    get = partialmethod(send_request, "GET")
    post = partialmethod(send_request, "POST")
    put = partialmethod(send_request, "PUT")
    delete = partialmethod(send_request, "DELETE")


def create_member(client, nickname=None):
    dependencies = client.app.state.dependencies
    email = f"{(nickname or secrets.token_hex(6)).lower()}@example.com"
    with dependencies.database.create_session.begin() as session:
        user = create_user(session, dependencies.clock, email, nickname)
        token = issue_token(session, dependencies.clock, dependencies.settings, user)
    return Member(client, str(user.id), email, token)


def create_moderator(client, nickname=None):
    member = create_member(client, nickname)
    with client.app.state.dependencies.database.create_session.begin() as session:
        grant_moderator_role(lock_user(session, int(member.id)))
    return member


def suspend_member(member):
    with member.client.app.state.dependencies.database.create_session.begin() as session:
        set_suspended(lock_user(session, int(member.id)), True)


def renew_token(member):
    """Sign member in again, after a test has advanced the clock past the token's expiry."""
    dependencies = member.client.app.state.dependencies
    with dependencies.database.create_session.begin() as session:
        user = lock_user(session, int(member.id))
        member.token = issue_token(session, dependencies.clock, dependencies.settings, user)
