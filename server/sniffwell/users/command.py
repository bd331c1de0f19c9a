"""The commands that change an account's role."""

from collections.abc import Callable

import typer

from sniffwell.core.commands import exit_with_error, open_database
from sniffwell.users.models import User
from sniffwell.users.service import find_user_by_email, grant_moderator_role, revoke_moderator_role


def grant_moderator(email: str) -> None:
    """Give the moderator role to the account with this address."""
    _change_role(email, grant_moderator_role)


def revoke_moderator(email: str) -> None:
    """Make the account with this address an ordinary member."""
    _change_role(email, revoke_moderator_role)


def _change_role(email: str, apply_change: Callable[[User], None]) -> None:
    with open_database() as database, database.create_session.begin() as session:
        user = find_user_by_email(session, email.strip().lower())
        if user is None:
            exit_with_error(f"no account has email={email}; sign in with it once first")
        apply_change(user)
    typer.echo(f"{user.email} is now a {user.role}.")
