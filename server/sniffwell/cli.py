"""Operator commands: python -m sniffwell --help."""

import json
from pathlib import Path

import typer

from sniffwell.application import define_api
from sniffwell.catalogue_import.command import import_products
from sniffwell.core.commands import exit_with_error, open_database
from sniffwell.database_setup import migrate_database
from sniffwell.products.command import refresh_allergens
from sniffwell.users.service import find_user_by_email, grant_moderator_role

OPENAPI_PATH = Path(__file__).parents[1] / "openapi.json"

cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)
cli.command()(import_products)
cli.command()(refresh_allergens)


@cli.command("migrate")
def run_migrations() -> None:
    """Apply pending migrations to DATABASE_URL and load reference data."""
    with open_database() as database:
        migrate_database(database)
    typer.echo("The database is up to date.")


@cli.command()
def grant_moderator(email: str) -> None:
    """Give the moderator role to the account with this address."""
    with open_database() as database, database.create_session.begin() as session:
        user = find_user_by_email(session, email.strip().lower())
        if user is None:
            exit_with_error(f"no account has email={email}; sign in with it once first")
        grant_moderator_role(user)
    typer.echo(f"{user.email} is a moderator.")


@cli.command()
def export_openapi() -> None:
    """Write the API description to openapi.json."""
    OPENAPI_PATH.write_text(json.dumps(define_api().openapi(), indent=2) + "\n")
